import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelBookingMutation, useGetBookingQuery } from '../../api/generated';
import { ConfirmDialog, useToast } from '../../components';
import { formatBaht } from '../../utils/text';

interface CancelBookingDialogProps {
  bookingId: string;
  isVisible: boolean;
  onClose: () => void;
  onCancelled?: () => void;
}

/** States what cancelling does to the deposit and the carer, then cancels. */
export function CancelBookingDialog({
  bookingId,
  isVisible,
  onClose,
  onCancelled,
}: CancelBookingDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const bookingQuery = useGetBookingQuery({ bookingId }, { skip: !isVisible });
  const [cancelBooking, cancellation] = useCancelBookingMutation();
  const booking = bookingQuery.currentData;

  const consequences = [
    booking?.cancellationOpensRefund &&
      t('booking.cancel.refund', { amount: formatBaht(booking.deposit) }),
    booking?.cancellationOpensRefund === false && t('booking.cancel.free'),
    booking?.carer && t('booking.cancel.carerTold', { name: booking.carer.name }),
    t('booking.cancel.final'),
  ];

  function closeDialog(): void {
    cancellation.reset();
    onClose();
  }

  async function confirmCancellation(): Promise<void> {
    const { error } = await cancelBooking({ bookingId });
    if (!error) {
      showSuccess(t('booking.cancel.done'));
      closeDialog();
      onCancelled?.();
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('booking.cancel.title')}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t('booking.cancel.confirm')}
      cancelLabel={t('booking.cancel.keep')}
      isDestructive
      requiresConnection
      isLoading={cancellation.isLoading || (!booking && bookingQuery.isFetching)}
      error={cancellation.error}
      onConfirm={confirmCancellation}
      onCancel={closeDialog}
    />
  );
}
