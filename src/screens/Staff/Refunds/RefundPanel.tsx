import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetRefundCaseQuery } from '../../../api/generated';
import type { RefundCase } from '../../../api/generated';
import { KeyValue, Notice, QueryView } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatBaht, formatPhone, joinDetails } from '../../../utils/text';
import { usePaymentText } from '../../Payment/usePaymentText';
import { AmountFact, BankReferenceFact, BookingFact } from '../Slips/SlipFacts';
import { SlipLayout, SlipLayoutSkeleton } from '../Slips/SlipLayout';
import { SettlementActions } from './SettlementActions';

interface RefundPanelProps {
  refundId: string;
  onSettled: () => void;
}

interface RefundProps {
  refund: RefundCase;
}

export function RefundPanel({ refundId, onSettled }: RefundPanelProps): ReactElement {
  const query = useGetRefundCaseQuery({ refundId });
  return (
    <QueryView query={query} skeleton={<SlipLayoutSkeleton />}>
      {refund => (
        <SlipLayout
          fileId={refund.slip.fileId}
          footer={
            <>
              {refund.settledAt && <SettlementNotice refund={refund} />}
              <SettlementActions refund={refund} onSettled={onSettled} />
            </>
          }
        >
          <RefundFacts refund={refund} />
        </SlipLayout>
      )}
    </QueryView>
  );
}

function RefundFacts({ refund }: RefundProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getUploaderName } = usePaymentText();
  const { booking, slip, payerPhone } = refund;

  return (
    <>
      <AmountFact label={t('staffPayments.refunds.deposit')} amount={refund.depositAmount} />
      {refund.status === 'open' && slip.status !== 'approved' && (
        <Notice tone="warning" message={t('staffPayments.refunds.unverified')} />
      )}
      <BookingFact booking={booking} />
      <KeyValue
        label={t('staffPayments.refunds.visitStart')}
        value={formatDateTime(booking.startsAt)}
      />
      <KeyValue
        label={
          booking.cancelReason
            ? t(`codes.cancelReason.${booking.cancelReason}`)
            : t('codes.bookingStatus.cancelled')
        }
        value={formatDateTime(refund.createdAt)}
      />
      <KeyValue
        label={t('staffPayments.refunds.payer')}
        value={joinDetails(getUploaderName(slip), payerPhone && formatPhone(payerPhone))}
      />
      <BankReferenceFact slip={slip} />
    </>
  );
}

function SettlementNotice({ refund }: RefundProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { status, amount, settledAt, settlerName, transferReference, note } = refund;
  const lines = [
    settledAt &&
      t('staffPayments.timeByName', { time: formatDateTime(settledAt), name: settlerName }),
    transferReference && `${t('staffPayments.refunds.transferReference')}: ${transferReference}`,
    note,
  ];

  return (
    <Notice
      tone={status === 'refunded' ? 'success' : 'neutral'}
      title={joinDetails(t(`codes.refundStatus.${status}`), amount ? formatBaht(amount) : null)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
