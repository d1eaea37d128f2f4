import { useTranslation } from 'react-i18next';

import type { BookingSummary, Slot } from '../../api/generated';
import type { IconName } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/text';

interface Schedule {
  date: string;
  slot?: Slot | null;
  appointmentTime?: string | null;
}

export interface HospitalNames {
  nameTh: string;
  nameEn: string | null;
}

type StatusFields = Pick<BookingSummary, 'status' | 'matching' | 'openPayment' | 'isLate'>;

interface StatusBadge {
  label: string;
  tone: Tone;
}

interface BookingText {
  /** A hospital without an English name shows its Thai one. */
  getHospitalName: (hospital: HospitalNames) => string;
  /** "Thu 14 Jan · Full day" or "Tomorrow · appointment 09:30" */
  formatSchedule: (schedule: Schedule) => string;
  /** The status as the family needs it: an exception that needs attention replaces the plain status. */
  getStatusBadge: (booking: StatusFields) => StatusBadge;
}

export const SERVICE_ICONS = { home_care: 'home', escort: 'plus-square' } as const satisfies Record<
  string,
  IconName
>;

export const STATUS_TONES: Record<BookingSummary['status'], Tone> = {
  pending_match: 'primary',
  matched: 'primary',
  awaiting_deposit: 'warning',
  confirmed: 'success',
  in_progress: 'solid',
  completed: 'success',
  awaiting_balance: 'warning',
  closed: 'success',
  cancelled: 'neutral',
};

export function useBookingText(): BookingText {
  const { t, i18n } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();

  function getStatusBadge({ status, matching, openPayment, isLate }: StatusFields): StatusBadge {
    if (matching) {
      return matching.state === 'choice_needed'
        ? { label: t('booking.status.choiceNeeded'), tone: 'warning' }
        : { label: t('codes.bookingStatus.pending_match'), tone: 'primary' };
    }
    if (isLate) {
      return { label: t('booking.status.late'), tone: 'danger' };
    }
    if (openPayment?.status === 'slip_uploaded') {
      return { label: t('booking.status.slipUnderReview'), tone: 'primary' };
    }
    if (openPayment?.status === 'rejected') {
      return { label: t('booking.status.slipRejected'), tone: 'danger' };
    }
    if (openPayment?.part === 'balance' && openPayment.isOverdue) {
      return { label: t('booking.status.overdue'), tone: 'danger' };
    }
    return { label: t(`codes.bookingStatus.${status}`), tone: STATUS_TONES[status] };
  }

  return {
    getStatusBadge,
    getHospitalName: ({ nameTh, nameEn }) => (i18n.language === 'en' && nameEn) || nameTh,
    formatSchedule: ({ date, slot, appointmentTime }) =>
      joinDetails(
        formatRelativeDay(date),
        slot && t(`codes.slot.${slot}`),
        appointmentTime && t('booking.appointmentAt', { time: formatTime(appointmentTime) }),
      ),
  };
}
