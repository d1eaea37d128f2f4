import type { Dose, DoseStatus } from '../../../api/generated';
import type { IconName } from '../../../components';
import type { Tone } from '../../../theme';

export const STATUS_STYLES = {
  taken: { icon: 'check', tone: 'success' },
  taken_late: { icon: 'clock', tone: 'warning' },
  missed: { icon: 'x', tone: 'danger' },
  pending: { icon: 'pill', tone: 'primary' },
} as const satisfies Record<DoseStatus, { icon: IconName; tone: Tone }>;

export function getDoseId(dose: Dose): string {
  return `${dose.medicationId} ${dose.scheduledAt}`;
}

export function isDoseTaken(dose: Dose): boolean {
  return dose.status === 'taken' || dose.status === 'taken_late';
}

/** A stored copy can still say `pending` after the dose has become overdue. */
export function isDosePending(dose: Dose, now: Date): boolean {
  return dose.status === 'pending' && now <= new Date(dose.dueUntil);
}

export function isDoseDue(dose: Dose, now: Date): boolean {
  return isDosePending(dose, now) && new Date(dose.scheduledAt) <= now;
}
