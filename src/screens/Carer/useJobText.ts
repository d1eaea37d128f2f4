import { useTranslation } from 'react-i18next';

import type { Job } from '../../api/generated';
import { useFormat } from '../../hooks/useFormat';
import { useTheme, type Tone } from '../../theme';
import { formatDetails, joinDetails } from '../../utils/text';
import { STATUS_TONES, useBookingText } from '../Booking/useBookingText';

type JobTime = Pick<Job, 'date' | 'startsAt' | 'endsAt'>;
type Appointment = Pick<Job, 'hospital' | 'appointmentTime'> & Partial<Pick<Job, 'department'>>;

interface JobText {
  /** "Tomorrow · 08:00–12:00", on two lines at large text so that the range stays whole. */
  formatJobTime: (job: JobTime) => string;
  /** "Lerdsin Hospital · Cardiology · appointment 09:30", or an empty string for home care. */
  formatAppointment: (job: Appointment) => string;
  /** "Home care · 08:00–12:00", on two lines in a narrow window. */
  formatServiceTime: (job: Job) => string;
  /** "Home care · Malee Wongsa", on two lines at large text so that the name stays whole. */
  formatServiceElder: (job: Job) => string;
  getJobBadge: (job: Job) => { label: string; tone: Tone };
}

export function isCompleted({ status }: Job): boolean {
  return status === 'awaiting_balance' || status === 'closed';
}

export function useJobText(): JobText {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, formatTimeRange } = useFormat();
  const { isNarrow, isStacked } = useTheme();
  const { getHospitalName } = useBookingText();

  return {
    formatJobTime({ date, startsAt, endsAt }) {
      const parts = [formatRelativeDay(date), formatTimeRange(startsAt, endsAt)];
      return formatDetails(parts, isStacked);
    },
    formatAppointment: ({ hospital, department, appointmentTime }) =>
      joinDetails(
        hospital && getHospitalName(hospital),
        department && t(`codes.department.${department}`),
        appointmentTime && t('booking.appointmentAt', { time: formatTime(appointmentTime) }),
      ),
    formatServiceTime({ service, startsAt, endsAt }) {
      const parts = [t(`codes.service.${service}`), formatTimeRange(startsAt, endsAt)];
      return formatDetails(parts, isNarrow);
    },
    formatServiceElder: ({ service, elder }) =>
      formatDetails([t(`codes.service.${service}`), elder?.name], isStacked),
    getJobBadge(job) {
      if (job.isLate) {
        return { label: t('carer.job.late'), tone: 'danger' };
      }
      // Whether the family has paid the balance is not the carer's concern.
      const status = isCompleted(job) ? 'completed' : job.status;
      return { label: t(`codes.bookingStatus.${status}`), tone: STATUS_TONES[status] };
    },
  };
}
