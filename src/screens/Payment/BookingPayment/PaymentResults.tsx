import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingPayments, Payment } from '../../../api/generated';
import { Button, Notice, StatusDisc } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { formatBaht } from '../../../utils/text';
import { getShortName } from '../../../utils/shortName';
import { RefundCard } from '../RefundCard';
import { PAYMENT_STATUS_STYLES } from '../statusStyles';
import { usePaymentText } from '../usePaymentText';
import { ReceiptList, SlipList } from './PaymentLists';
import { PriceBreakdown } from './PriceBreakdown';

interface BookingCancelledProps {
  details: BookingPayments;
}

interface PaymentApprovedProps extends BookingCancelledProps {
  payment: Payment;
}

interface SlipUnderReviewProps extends PaymentApprovedProps {
  onCancelBooking: () => void;
}

export function SlipUnderReview({
  details,
  payment,
  onCancelBooking,
}: SlipUnderReviewProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { getUploaderName } = usePaymentText();
  const slip = payment.slips[0];
  const title =
    slip && slip.uploadedBy !== user.id
      ? t('payment.review.titleForRelative', { name: getUploaderName(slip) })
      : t('payment.review.title');
  useAnnouncement(title);

  return (
    <>
      <StatusDisc
        {...PAYMENT_STATUS_STYLES.slip_uploaded}
        title={title}
        message={t(`payment.review.${payment.part}`)}
      />
      <PriceBreakdown details={details} />
      <SlipList details={details} />
      <ReceiptList details={details} />
      {details.canCancelBooking && (
        <Button label={t('payment.cancelBooking')} variant="neutral" onPress={onCancelBooking} />
      )}
    </>
  );
}

export function PaymentApproved({ details, payment }: PaymentApprovedProps): ReactElement {
  const { t } = useTranslation();
  const { booking, balance } = details;
  const title =
    payment.amount === 0
      ? t('payment.paid.noBalanceTitle')
      : t(`payment.paid.${payment.part}Title`);
  const depositMessage =
    booking.status === 'pending_match'
      ? t('payment.paid.unmatched')
      : t('payment.paid.confirmed', { balance: formatBaht(balance) });
  useAnnouncement(title);

  return (
    <>
      <StatusDisc
        {...PAYMENT_STATUS_STYLES.approved}
        title={title}
        message={
          payment.part === 'deposit'
            ? depositMessage
            : t('payment.paid.closed', { name: getShortName(booking.elderName, []) })
        }
      />
      <PriceBreakdown details={details} />
      <ReceiptList details={details} />
      <SlipList details={details} />
    </>
  );
}

export function BookingCancelled({ details }: BookingCancelledProps): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const { booking, refund, supportPhone } = details;
  const title = t('payment.cancelled.title');
  useAnnouncement(title);

  return (
    <>
      <StatusDisc
        {...PAYMENT_STATUS_STYLES.cancelled}
        title={title}
        message={booking.cancelReason ? t(`codes.cancelReason.${booking.cancelReason}`) : undefined}
      />
      {refund ? (
        <RefundCard refund={refund} />
      ) : (
        <Notice message={t('payment.cancelled.nothingOwed')} />
      )}
      <Button
        label={t('payment.callSupport')}
        icon="phone"
        variant="secondary"
        onPress={() => dialPhone(supportPhone)}
      />
      <ReceiptList details={details} />
      <SlipList details={details} />
    </>
  );
}
