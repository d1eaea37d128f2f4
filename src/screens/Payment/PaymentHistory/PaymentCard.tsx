import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaymentHistoryItem } from '../../../api/generated';
import { Card, IconTile, Pill, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing, useTheme } from '../../../theme';
import { formatBaht, formatDetails, joinDetails } from '../../../utils/text';
import { getShortName } from '../../../utils/shortName';
import { PAYMENT_STATUS_STYLES, REFUND_STATUS_STYLES } from '../statusStyles';

interface PaymentCardProps {
  payment: PaymentHistoryItem;
  onPress: () => void;
}

export function PaymentCard({ payment, onPress }: PaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { isStacked, isElder, isNarrow } = useTheme();
  const { part, amount, status, isOverdue, booking, refund } = payment;

  let state = { ...PAYMENT_STATUS_STYLES[status], label: t(`codes.paymentStatus.${status}`) };
  if (refund) {
    state = {
      ...REFUND_STATUS_STYLES[refund.status],
      label: joinDetails(
        t(`codes.refundStatus.${refund.status}`),
        refund.amount ? formatBaht(refund.amount) : null,
      ),
    };
  } else if (isOverdue) {
    state = { icon: 'clock', tone: 'danger', label: t('payment.deadline.overdue') };
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      {!isNarrow && <IconTile icon={state.icon} tone={state.tone} />}
      <View style={styles.content}>
        <Row isWrapping gap="xs" style={styles.line}>
          <Text weight="semibold">{t(`codes.paymentPart.${part}`)}</Text>
          <Text weight="bold">{formatBaht(amount)}</Text>
        </Row>
        <Text variant="caption" color="secondary">
          {formatDetails(
            [
              !isElder && getShortName(booking.elderName, []),
              t('payment.history.visitDate', { date: formatDay(booking.startsAt) }),
            ],
            isStacked,
          )}
        </Text>
        <Row isWrapping gap="xs" style={[styles.line, styles.status]}>
          <Pill label={state.label} tone={state.tone} />
          <Text variant="caption" color="secondary">
            {booking.reference}
          </Text>
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1 },
  line: { justifyContent: 'space-between' },
  status: { marginTop: spacing.xs },
});
