import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingPayments } from '../../../api/generated';
import { Button } from '../../../components';

export type PaymentOverlay = 'upload' | 'cancelPayment' | 'cancelBooking';

interface PaymentFooterProps {
  details: BookingPayments;
  onOpen: (overlay: PaymentOverlay) => void;
  onViewBooking: () => void;
}

export function PaymentFooter({
  details,
  onOpen,
  onViewBooking,
}: PaymentFooterProps): ReactElement {
  const { t } = useTranslation();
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
      {isUnderReview && payment.canCancel && (
        <Button
          label={t('payment.cancelPayment.open')}
          variant="dangerText"
          onPress={() => onOpen('cancelPayment')}
        />
      )}
      {!isUnderReview && details.canCancelBooking && (
        <Button
          label={t('payment.cancelBooking')}
          variant="dangerText"
          onPress={() => onOpen('cancelBooking')}
        />
      )}
    </>
  );
}
