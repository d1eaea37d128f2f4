import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetBookingPaymentsQuery } from '../../../api/generated';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  KeyValueRow,
  Pill,
  QueryView,
  Screen,
  Skeleton,
  Stack,
  Text,
  useToast,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';
import { RefundCard } from '../RefundCard';
import { PAYMENT_STATUS_STYLES } from '../statusStyles';
import { useReceipt } from './useReceipt';
import type { Receipt } from './useReceipt';

interface ReceiptCardProps {
  receipt: Receipt;
}

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showError } = useToast();
  const { bookingId, paymentId } = route.params;
  const query = useGetBookingPaymentsQuery({ bookingId });
  const receipt = useReceipt(query.currentData, paymentId);

  return (
    <Screen
      title={t('payment.receipt.title')}
      query={query}
      footer={
        receipt && (
          <Button
            label={t('payment.receipt.share')}
            icon="share"
            onPress={() =>
              share.shareText(receipt.text).catch(() => showError(t('payment.receipt.shareFailed')))
            }
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton heroHeight={420} cardCount={0} />}>
        {({ refund }) =>
          receipt ? (
            <>
              <ReceiptCard receipt={receipt} />
              {refund && <RefundCard refund={refund} />}
            </>
          ) : (
            <EmptyState
              illustration="document"
              title={t('payment.receipt.missingTitle')}
              message={t('payment.receipt.missingMessage')}
            >
              <Button
                label={t('payment.receipt.viewPayment')}
                onPress={() => navigation.navigate('Payment', { bookingId }, { pop: true })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ReceiptCard({ receipt }: ReceiptCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="xs" style={styles.summary}>
        <Text weight="semibold" color="secondary">
          {receipt.partLabel}
        </Text>
        <Text variant="display" color="primary">
          {receipt.amount}
        </Text>
        <Pill {...PAYMENT_STATUS_STYLES.approved} label={t('codes.paymentStatus.approved')} />
      </Stack>
      {receipt.sections.map((lines, index) => (
        <Stack key={index}>
          <Divider />
          <Stack gap="sm">
            {lines.map(line => (
              <KeyValueRow key={line.label} {...line} />
            ))}
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.sm },
});
