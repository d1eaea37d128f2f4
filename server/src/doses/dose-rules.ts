import type { Rules } from '../config/rules.js';
import { addHours, addMinutes, getThaiTime } from '../time/thai-time.js';
import { findEarliest, type ScheduledDose } from './dose-schedule.js';
import type { Adherence, DoseStatus } from './doses.schemas.js';
import type { DoseLogRow } from './doses.tables.js';

/** A day shows the first of these that one of its doses has. */
const STATUS_PRECEDENCE: DoseStatus[] = ['missed', 'pending', 'taken_late'];

export function getOpeningTime(dose: ScheduledDose, rules: Rules): Date {
  return addHours(dose.scheduledAt, -rules.doseEarlyHours);
}

/** The last instant at which the dose is pending. */
export function getDeadline(dose: ScheduledDose, rules: Rules): Date {
  return addHours(dose.scheduledAt, rules.doseMissedHours);
}

function getUndoDeadline(log: DoseLogRow, rules: Rules): Date {
  return addMinutes(log.confirmedAt, rules.doseUndoMinutes);
}

export function getDoseStatus(dose: ScheduledDose, now: Date, rules: Rules): DoseStatus {
  if (dose.log?.outcome === 'taken') return dose.log.isLate ? 'taken_late' : 'taken';
  return dose.log || now > getDeadline(dose, rules) ? 'missed' : 'pending';
}

export function canUndoLog(log: DoseLogRow, userId: string, now: Date, rules: Rules): boolean {
  return log.confirmedBy === userId && now <= getUndoDeadline(log, rules);
}

export function findNextChangeTime(doses: ScheduledDose[], now: Date, rules: Rules): Date | null {
  const changeTimes = doses.flatMap(dose =>
    dose.log
      ? [getUndoDeadline(dose.log, rules)]
      : [getOpeningTime(dose, rules), dose.scheduledAt, getDeadline(dose, rules)],
  );
  return findEarliest(changeTimes.filter(changeTime => changeTime >= now));
}

export function getDayStatus(statuses: DoseStatus[]): DoseStatus {
  return STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'taken';
}

/** Pending doses are not counted. The percentage is rounded down, so 100 means none missed. */
export function calculateAdherence(statuses: DoseStatus[]): Adherence {
  const countStatus = (expected: DoseStatus): number =>
    statuses.filter(status => status === expected).length;
  const lateCount = countStatus('taken_late');
  const takenCount = countStatus('taken') + lateCount;
  const missedCount = countStatus('missed');
  const dueCount = takenCount + missedCount;
  const percent = dueCount > 0 ? Math.floor((100 * takenCount) / dueCount) : null;
  return { takenCount, lateCount, missedCount, percent };
}

/**
 * Tells whether an edit moves a dose that is already taken or due to a later time today.
 * `todayDoses` are one medication's doses before the edit, `editedTimes` its times after it, and
 * `remainingTimes` the doses that the edit would schedule for the rest of today.
 */
export function isDoseRepeated(
  todayDoses: ScheduledDose[],
  { editedTimes, remainingTimes }: { editedTimes: string[]; remainingTimes: Date[] },
  now: Date,
  rules: Rules,
): boolean {
  const removesUsedTime = todayDoses.some(
    dose =>
      (dose.log !== null || dose.scheduledAt < now) &&
      getDoseStatus(dose, now, rules) !== 'missed' &&
      !editedTimes.includes(getThaiTime(dose.scheduledAt)),
  );
  const addsTime = remainingTimes.some(
    time => !todayDoses.some(dose => +dose.scheduledAt === +time),
  );
  return removesUsedTime && addsTime;
}
