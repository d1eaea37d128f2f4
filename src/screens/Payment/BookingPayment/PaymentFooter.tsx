import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingPayments } from '../../../api/generated';
import { Button } from '../../../components';
import { useTheme } from '../../../theme';

export type PaymentOverlay = 'upload' | 'cancelPayment' | 'cancelBooking';

interface PaymentCancelButtonProps {
  details: BookingPayments;
  onOpen: (overlay: PaymentOverlay) => void;
}

interface PaymentFooterProps extends PaymentCancelButtonProps {
  onViewBooking: () => void;
}

/** Cancels the payment while its slip is under review, and the booking while the payment is due. */
export function PaymentCancelButton({
  details,
  onOpen,
}: PaymentCancelButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const payment = details.payments.at(-1);
  if (!payment?.canUploadSlip) {
    return null;
  }
  const isUnderReview = payment.status === 'slip_uploaded';
  const canCancel = isUnderReview ? payment.canCancel : details.canCancelBooking;
  return canCancel ? (
    <Button
      label={t(isUnderReview ? 'payment.cancelPayment.open' : 'payment.cancelBooking')}
      variant="dangerText"
      onPress={() => onOpen(isUnderReview ? 'cancelPayment' : 'cancelBooking')}
    />
  ) : null;
}

export function PaymentFooter({
  details,
  onOpen,
  onViewBooking,
}: PaymentFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const payment = details.payments.at(-1);
  if (!payment?.canUploadSlip) {
    return <Button label={t('payment.viewBooking')} onPress={onViewBooking} />;
  }

  const isUnderReview = payment.status === 'slip_uploaded';
  return (
    <>
      <Button
        label={t(isUnderReview ? 'payment.upload.replace' : 'payment.upload.open')}
        icon={isUnderReview ? 'repeat' : 'upload'}
        variant={isUnderReview ? 'secondary' : 'primary'}
        requiresConnection
        onPress={() => onOpen('upload')}
      />
      {!isShort && <PaymentCancelButton details={details} onOpen={onOpen} />}
    </>
  );
}
