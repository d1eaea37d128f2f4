import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentBooking, Slip } from '../../../api/generated';
import { IconButton, KeyValue, Row, Text } from '../../../components';
import { formatBaht, joinDetails } from '../../../utils/text';
import { usePaymentText } from '../../Payment/usePaymentText';
import { useStaffNavigation } from '../components';

interface AmountFactProps {
  label: string;
  amount: number;
  detail?: string;
}

export function AmountFact({ label, amount, detail }: AmountFactProps): ReactElement {
  return (
    <View>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="display" color="primary">
        {formatBaht(amount)}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function BookingFact({ booking }: { booking: PaymentBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const { describeService } = usePaymentText();
  return (
    <Row gap="xs">
      <View style={styles.fill}>
        <KeyValue
          label={t('staffPayments.booking')}
          value={joinDetails(booking.reference, describeService(booking))}
        />
      </View>
      <IconButton
        icon="arrow-up-right"
        variant="plain"
        label={t('staffPayments.openBooking', { reference: booking.reference })}
        onPress={() => navigation.push('Bookings', { bookingId: booking.id })}
      />
    </Row>
  );
}

export function BankReferenceFact({ slip }: { slip: Slip }): ReactElement {
  const { t } = useTranslation();
  const { bankCode, transactionReference } = slip;
  return (
    <KeyValue
      label={t('staffPayments.decoded')}
      value={
        transactionReference
          ? t('staffPayments.bankReference', { bankCode, transactionReference })
          : t('staffPayments.noQrCode')
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
