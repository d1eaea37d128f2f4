import type { Context } from '../context.js';
import { addHours, getThaiDate } from '../time/thai-time.js';
import {
  canUndoLog,
  findNextChangeTime,
  getDeadline,
  getDoseStatus,
  getOpeningTime,
} from './dose-rules.js';
import { findEarliest, getDatePeriod, type Period } from './dose-schedule.js';
import { loadDoses, type StoredDose } from './doses.queries.js';
import type { DayDoses, Dose } from './doses.schemas.js';

/** The user that a dose's allowed actions are computed for, and the side that confirms now. */
export interface DoseViewer {
  userId: string;
  confirmsAs: 'family' | 'carer' | null;
}

export function buildDose(context: Context, dose: StoredDose, viewer: DoseViewer): Dose {
  const { cipher, clock, config } = context;
  const { version, scheduledAt, log } = dose;
  const now = clock.now();
  const opensAt = getOpeningTime(dose, config.rules);
  const isOpen = viewer.confirmsAs !== null && now >= opensAt;
  return {
    medicationId: version.medicationId,
    scheduledAt,
    ...cipher.decrypt(version.details),
    photoFileId: version.photoFileId,
    status: getDoseStatus(dose, now, config.rules),
    log: log && {
      confirmedByName: log.confirmedByName,
      isOwn: log.confirmedBy === viewer.userId,
      confirmedAt: log.confirmedAt,
      note: cipher.decryptNullable(log.note),
    },
    opensAt,
    dueUntil: getDeadline(dose, config.rules),
    canConfirm: isOpen && log?.outcome !== 'taken',
    canMarkMissed: isOpen && viewer.confirmsAs === 'carer' && log === null,
    canUndo: log !== null && canUndoLog(log, viewer.userId, now, config.rules),
  };
}

/** Today, and the end of yesterday while a dose from then can still be pending. */
function getTodayPeriod({ clock, config }: Context): Period {
  const now = clock.now();
  const { from, until } = getDatePeriod(getThaiDate(now));
  const pendingFrom = addHours(now, -config.rules.doseMissedHours);
  return { from: pendingFrom < from ? pendingFrom : from, until };
}

/**
 * Returns the doses of `date`, or today's, for the family member `userId`. Shortly after midnight,
 * today's start with yesterday's doses that are not yet overdue. The caller checks access.
 */
export async function listDayDoses(
  context: Context,
  userId: string,
  elderId: string,
  date?: string,
): Promise<DayDoses> {
  const now = context.clock.now();
  const period = date ? getDatePeriod(date) : getTodayPeriod(context);
  const { doses, presentCarerName } = await loadDoses(context, elderId, period);
  const viewer: DoseViewer = { userId, confirmsAs: presentCarerName === null ? 'family' : null };
  const nextChangeTime = findNextChangeTime(doses, now, context.config.rules);
  return {
    date: date ?? getThaiDate(now),
    doses: doses.map(dose => buildDose(context, dose, viewer)),
    presentCarerName,
    refreshAt: date ? nextChangeTime : findEarliest([nextChangeTime ?? period.until, period.until]),
  };
}
