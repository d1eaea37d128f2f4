import type { MedicationVersionRow } from '../medications/medications.tables.js';
import { getInstant, getThaiDate, getWeekday, shiftDate } from '../time/thai-time.js';
import type { DoseLogRow } from './doses.tables.js';

/** The half-open interval `[from, until)`. */
export interface Period {
  from: Date;
  until: Date;
}

type VersionedSchedule = Pick<
  MedicationVersionRow,
  'times' | 'weekdays' | 'startDate' | 'endDate' | 'effectiveFrom' | 'effectiveUntil'
>;

export interface ScheduledDose<Version = MedicationVersionRow, Log = DoseLogRow> {
  scheduledAt: Date;
  version: Version;
  log: Log | null;
}

export function getDatePeriod(firstDate: string, dayCount = 1): Period {
  return { from: getInstant(firstDate), until: getInstant(shiftDate(firstDate, dayCount)) };
}

export function getMonthPeriod(month: string): Period {
  const nextMonth = shiftDate(`${month}-01`, 31).slice(0, 7);
  return { from: getInstant(`${month}-01`), until: getInstant(`${nextMonth}-01`) };
}

/** Yields the dose times of `schedule` at or after `from`, in order; endlessly if it has no end. */
function* iterateDoseTimes(schedule: VersionedSchedule, from: Date): Generator<Date> {
  const { times, weekdays, startDate, endDate, effectiveFrom, effectiveUntil } = schedule;
  const start = new Date(Math.max(+from, +effectiveFrom, +getInstant(startDate)));

  for (let date = getThaiDate(start); !endDate || date <= endDate; date = shiftDate(date, 1)) {
    if (!weekdays.includes(getWeekday(date))) continue;
    for (const time of times) {
      const doseTime = getInstant(date, time);
      if (effectiveUntil && doseTime >= effectiveUntil) return;
      if (doseTime >= start) yield doseTime;
    }
  }
}

/** `schedule.times` must be sorted. */
export function listDoseTimes(schedule: VersionedSchedule, period: Period): Date[] {
  const doseTimes: Date[] = [];
  for (const doseTime of iterateDoseTimes(schedule, period.from)) {
    if (doseTime >= period.until) break;
    doseTimes.push(doseTime);
  }
  return doseTimes;
}

export function findNextDoseTime(schedules: VersionedSchedule[], from: Date): Date | null {
  const nextTimes = schedules.flatMap(schedule => {
    const [nextTime] = iterateDoseTimes(schedule, from);
    return nextTime ?? [];
  });
  return findEarliest(nextTimes);
}

export function findEarliest(instants: Date[]): Date | null {
  return instants.length > 0 ? new Date(Math.min(...instants.map(Number))) : null;
}

/**
 * Returns the doses of `period` in time order. `logs` must be those of the same period. A logged
 * dose keeps the version that it was confirmed under, even if an edit has since removed its time.
 */
export function buildDoses<Version extends MedicationVersionRow, Log extends DoseLogRow>(
  versions: Version[],
  logs: Log[],
  period: Period,
): ScheduledDose<Version, Log>[] {
  const doses = new Map<string, ScheduledDose<Version, Log>>();
  for (const version of versions) {
    for (const scheduledAt of listDoseTimes(version, period)) {
      doses.set(`${version.medicationId} ${+scheduledAt}`, { scheduledAt, version, log: null });
    }
  }
  for (const log of logs) {
    const key = `${log.medicationId} ${+log.scheduledAt}`;
    const version = versions.find(
      candidate => candidate.medicationId === log.medicationId && candidate.version === log.version,
    );
    if (version && doses.get(key)?.log?.outcome !== 'taken') {
      doses.set(key, { scheduledAt: log.scheduledAt, version, log });
    }
  }
  return [...doses.values()].sort((first, second) => +first.scheduledAt - +second.scheduledAt);
}
