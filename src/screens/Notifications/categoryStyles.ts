import type { NotificationCategory } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  bookings: { icon: 'calendar', tone: 'primary' },
  job_status: { icon: 'navigation', tone: 'teal' },
  payments: { icon: 'credit-card', tone: 'success' },
  doses: { icon: 'pill', tone: 'orange' },
  family: { icon: 'users', tone: 'violet' },
  urgent: { icon: 'alert-triangle', tone: 'danger' },
};
