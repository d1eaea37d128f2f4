import { and, between, eq, gte, inArray, lte } from 'drizzle-orm';
import { RESERVING_STATUSES } from '../bookings/bookings.codes.js';
import { bookings } from '../bookings/bookings.tables.js';
import { carers, carerTimeOff } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import { acquireLock, runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import type { ErrorCode } from '../http/error-codes.js';
import { getInstant, getThaiDate, shiftDate } from '../time/thai-time.js';
import type { Availability, NewTimeOff } from './carer-account.schemas.js';
import { getCarerRow } from './carer-account.service.js';

type Period = Pick<NewTimeOff, 'startDate' | 'endDate'>;

async function listAcceptedDates(
  { database }: Context,
  carerId: string,
  { startDate, endDate }: Period,
): Promise<string[]> {
  const jobs = await database
    .select({ date: bookings.date })
    .from(bookings)
    .where(
      and(
        eq(bookings.carerId, carerId),
        gte(bookings.startsAt, getInstant(shiftDate(startDate, -1))),
        between(bookings.date, startDate, endDate),
        inArray(bookings.status, RESERVING_STATUSES),
      ),
    );
  return jobs.map(job => job.date);
}

function getOpenPeriod({ clock, config }: Context): Period {
  const today = getThaiDate(clock.now());
  return { startDate: today, endDate: shiftDate(today, config.rules.timeOffMaxLeadDays) };
}

export async function getAvailability(context: Context, carerId: string): Promise<Availability> {
  const openPeriod = getOpenPeriod(context);
  const { workingWeekdays } = await getCarerRow(context, carerId);
  const jobDates = await listAcceptedDates(context, carerId, openPeriod);
  const periods = await context.database
    .select()
    .from(carerTimeOff)
    .where(and(eq(carerTimeOff.carerId, carerId), gte(carerTimeOff.endDate, openPeriod.startDate)))
    .orderBy(carerTimeOff.startDate);
  return {
    workingWeekdays,
    timeOff: periods.map(period => ({
      ...period,
      jobCount: jobDates.filter(date => period.startDate <= date && date <= period.endDate).length,
    })),
  };
}

export async function setWorkingWeekdays(
  { database }: Context,
  carerId: string,
  weekdays: number[],
): Promise<void> {
  await database
    .update(carers)
    .set({ workingWeekdays: [...new Set(weekdays)].sort() })
    .where(eq(carers.userId, carerId));
}

function createDateError(code: ErrorCode, field: keyof Period, message: string): ApiError {
  return new ApiError(code, `${field} ${message}`, { fields: { [field]: code } });
}

function assertValidPeriod(context: Context, { startDate, endDate }: Period): void {
  const limits = getOpenPeriod(context);
  if (startDate < limits.startDate) {
    throw createDateError('time_off_in_past', 'startDate', `is before ${limits.startDate}`);
  }
  if (endDate < startDate)
    throw createDateError('time_off_order', 'endDate', 'is before startDate');
  if (endDate > limits.endDate) {
    throw createDateError('time_off_too_far', 'endDate', `is after ${limits.endDate}`);
  }
}

/** Time off never cancels an accepted job. A retry with the same `id` changes nothing. */
export function addTimeOff(
  context: Context,
  carerId: string,
  { id, areJobsAcknowledged, ...period }: NewTimeOff,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await acquireLock(transaction, `carer:${carerId}`);
    const [existing] = await database.select().from(carerTimeOff).where(eq(carerTimeOff.id, id));
    if (existing?.carerId === carerId) return;
    if (existing) throw new ApiError('id_conflict', `Time off ${id} belongs to another carer`);

    assertValidPeriod(transaction, period);
    const isOverlapping = and(
      eq(carerTimeOff.carerId, carerId),
      gte(carerTimeOff.endDate, period.startDate),
      lte(carerTimeOff.startDate, period.endDate),
    );
    if ((await database.$count(carerTimeOff, isOverlapping)) > 0) {
      throw new ApiError('time_off_overlap', 'The period overlaps existing time off');
    }
    const jobCount = (await listAcceptedDates(transaction, carerId, period)).length;
    if (jobCount > 0 && !areJobsAcknowledged) {
      throw new ApiError('time_off_has_jobs', `The period has ${jobCount} accepted jobs`, {
        details: { jobCount },
      });
    }
    await database.insert(carerTimeOff).values({ id, carerId, ...period });
  });
}

export async function deleteTimeOff(
  { database }: Context,
  carerId: string,
  timeOffId: string,
): Promise<void> {
  await database
    .delete(carerTimeOff)
    .where(and(eq(carerTimeOff.id, timeOffId), eq(carerTimeOff.carerId, carerId)));
}
