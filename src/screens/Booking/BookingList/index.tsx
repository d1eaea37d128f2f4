import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import type { ListBookingsApiArg } from '../../../api/generated';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Screen,
  SegmentedControl,
} from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { BookingCard } from './BookingCard';

export function BookingListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<ListBookingsApiArg['scope']>('upcoming');
  const query = usePagedQuery(api.endpoints.listBookings, { scope });
  const openWizard = (): void => navigation.navigate('NewBooking');

  return (
    <Screen
      title={t('booking.list.title')}
      action={
        <Row gap="sm">
          <IconButton
            icon="credit-card"
            label={t('booking.list.paymentHistory')}
            onPress={() => navigation.navigate('PaymentHistory')}
          />
          <IconButton
            icon="plus"
            variant="primary"
            label={t('booking.list.newBooking')}
            onPress={openWizard}
          />
        </Row>
      }
      isScrollable={false}
      query={query}
    >
      <PagedList
        query={query}
        header={
          <SegmentedControl
            label={t('booking.list.title')}
            options={[
              { value: 'upcoming', label: t('booking.list.upcoming') },
              { value: 'past', label: t('booking.list.past') },
            ]}
            value={scope}
            onChange={setScope}
          />
        }
        getKey={booking => booking.id}
        renderItem={booking => <BookingCard booking={booking} />}
        empty={
          <EmptyState
            illustration={scope === 'upcoming' ? 'calendar' : 'document'}
            title={t(`booking.list.empty.${scope}.title`)}
            message={t(`booking.list.empty.${scope}.message`)}
          >
            <Button label={t('booking.bookCare')} icon="plus" onPress={openWizard} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
