import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import type { PaymentHistoryItem } from '../../../api/generated';
import { Button, EmptyState, PagedList, Screen, SectionHeader, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { ScreenProps } from '../../../navigation/types';
import { PaymentCard } from './PaymentCard';

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const query = usePagedQuery(api.endpoints.listPayments, {});

  function openPayment({ id, status, booking }: PaymentHistoryItem): void {
    if (status === 'approved') {
      navigation.navigate('Receipt', { bookingId: booking.id, paymentId: id });
    } else {
      navigation.navigate('Payment', { bookingId: booking.id });
    }
  }

  function renderPayment(payment: PaymentHistoryItem, index: number): ReactElement {
    const month = formatMonth(payment.createdAt);
    const previousPayment = query.items[index - 1];
    const isNewMonth = !previousPayment || formatMonth(previousPayment.createdAt) !== month;
    return (
      <Stack gap="sm">
        {isNewMonth && <SectionHeader title={month} />}
        <PaymentCard payment={payment} onPress={() => openPayment(payment)} />
      </Stack>
    );
  }

  return (
    <Screen title={t('payment.history.title')} query={query} isScrollable={false}>
      <PagedList
        query={query}
        getKey={payment => payment.id}
        renderItem={renderPayment}
        empty={
          <EmptyState
            illustration="document"
            title={t('payment.history.emptyTitle')}
            message={t('payment.history.emptyMessage')}
          >
            <Button
              label={t('payment.history.book')}
              icon="plus"
              onPress={() => navigation.navigate('NewBooking')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
