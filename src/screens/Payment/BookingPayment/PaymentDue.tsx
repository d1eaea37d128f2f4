import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingPayments, Payment } from '../../../api/generated';
import { Card, IconTile, Notice, Row, Text } from '../../../components';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useTheme } from '../../../theme';
import { DeadlineNotice } from './DeadlineNotice';
import { ReceiptList, SlipList } from './PaymentLists';
import { PriceBreakdown } from './PriceBreakdown';
import { PromptPayCard } from './PromptPayCard';

interface PaymentDueProps {
  details: BookingPayments;
  payment: Payment;
  onDeadline: () => void;
}

const INSTRUCTIONS = [
  { key: 'save', icon: 'download' },
  { key: 'scan', icon: 'maximize' },
  { key: 'upload', icon: 'upload' },
] as const;

export function PaymentDue({ details, payment, onDeadline }: PaymentDueProps): ReactElement {
  const { t } = useTranslation();
  const { hasSideColumn } = useTheme();
  const dialPhone = useDialPhone();
  const { rejectReason, rejectNote } = payment.slips[0] ?? {};

  return (
    <>
      {rejectReason && (
        <Notice
          isAlert
          tone="danger"
          title={t('payment.rejected.title', {
            reason: t(`codes.slipRejectReason.${rejectReason}`),
          })}
          message={
            rejectNote
              ? t('payment.staffNote', { note: rejectNote })
              : t(`payment.rejected.advice.${rejectReason}`)
          }
          action={{
            label: t('payment.callSupport'),
            onPress: () => dialPhone(details.supportPhone),
          }}
        />
      )}
      <DeadlineNotice payment={payment} onDeadline={onDeadline} />
      {payment.qrPayload && (
        <PromptPayCard
          payload={payment.qrPayload}
          amount={payment.amount}
          payeeName={details.payeeName}
          fileName={`klaijai-${details.booking.reference}-${payment.part}.png`}
        />
      )}
      <PriceBreakdown details={details} />
      <Card title={t('payment.instructions.title')}>
        {INSTRUCTIONS.map(({ key, icon }, index) => (
          <Row key={key}>
            {hasSideColumn ? (
              <IconTile icon={icon} size={40} />
            ) : (
              <Text weight="bold" color="primary" style={styles.number}>
                {index + 1}
              </Text>
            )}
            <Text style={styles.instruction}>{t(`payment.instructions.${key}`)}</Text>
          </Row>
        ))}
        {payment.part === 'deposit' && payment.dueAt && (
          <Text variant="caption" color="secondary">
            {t('payment.deadline.depositConsequence')}
          </Text>
        )}
      </Card>
      <ReceiptList details={details} />
      <SlipList details={details} />
    </>
  );
}

const styles = StyleSheet.create({
  number: { alignSelf: 'flex-start' },
  instruction: { flex: 1 },
});
