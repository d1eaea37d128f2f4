import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary, StaffBooking } from '../../../api/generated';
import { Pill } from '../../../components';
import { useBookingText } from '../../Booking/useBookingText';

export function BookingStatusPill({
  booking,
}: {
  booking: BookingSummary | StaffBooking;
}): ReactElement {
  const { t } = useTranslation();
  const { getStatusBadge } = useBookingText();

  // The family's label for this state is addressed to them.
  return !booking.matching && booking.openPayment?.status === 'slip_uploaded' ? (
    <Pill label={t('staff.bookings.slipToReview')} tone="warning" />
  ) : (
    <Pill {...getStatusBadge(booking)} />
  );
}
