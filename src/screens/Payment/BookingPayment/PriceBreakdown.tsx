import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingPayments, Payment } from '../../../api/generated';
import { Card, Divider, KeyValueRow, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatBaht } from '../../../utils/text';

interface PriceBreakdownProps {
  details: BookingPayments;
}

const LABEL_KEYS = {
  deposit: { future: 'deposit', open: 'depositNow', review: 'depositReview', paid: 'depositPaid' },
  balance: {
    future: 'balanceLater',
    open: 'balanceNow',
    review: 'balanceReview',
    paid: 'balancePaid',
  },
} as const;

function getStage(payment: Payment | undefined): keyof typeof LABEL_KEYS.deposit {
  if (!payment) {
    return 'future';
  }
  if (payment.status === 'slip_uploaded') {
    return 'review';
  }
  return payment.status === 'approved' ? 'paid' : 'open';
}

export function PriceBreakdown({ details }: PriceBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const { price, deposit, adjustment } = details.booking;
  const amounts = { deposit, balance: details.balance };
  const percent = Math.round((deposit / price) * 100);

  return (
    <Card style={styles.card}>
      {(['deposit', 'balance'] as const).map(part => {
        const stage = getStage(details.payments.filter(payment => payment.part === part).at(-1));
        return (
          <KeyValueRow
            key={part}
            isEmphasized={stage === 'open'}
            label={t(`payment.breakdown.${LABEL_KEYS[part][stage]}`, { percent })}
            value={formatBaht(amounts[part])}
          />
        );
      })}
      <Divider />
      <KeyValueRow
        isEmphasized
        label={t('payment.breakdown.total')}
        value={formatBaht(price + adjustment)}
      />
      {adjustment !== 0 && (
        <Text variant="caption" color="secondary">
          {t('payment.breakdown.adjusted', {
            price: formatBaht(price),
            adjustment: `${adjustment > 0 ? '+' : ''}${formatBaht(adjustment)}`,
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
});
