import { and, count, desc, eq, gte, inArray, lt, lte, ne, sql } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import { selectBookingRecords } from '../bookings/booking-record.js';
import { COMPLETED_STATUSES } from '../bookings/bookings.codes.js';
import { bookings } from '../bookings/bookings.tables.js';
import { carers, carerTimeOff, type CarerRow } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import { buildJob } from '../steps/carer-jobs.service.js';
import { getInstant, getWeekday, shiftDate } from '../time/thai-time.js';
import type { AgendaDay, AgendaQuery, CarerAccount, WorkMonth } from './carer-account.schemas.js';

export async function getCarerRow({ database }: Context, carerId: string): Promise<CarerRow> {
  return getOnlyRow(await database.select().from(carers).where(eq(carers.userId, carerId)));
}

export async function getCarerAccount(context: Context, user: CurrentUser): Promise<CarerAccount> {
  const carer = await getCarerRow(context, user.id);
  return {
    ...carer,
    id: user.id,
    name: user.displayName,
    isIdentityChecked: carer.identityCheckedAt !== null,
    isBackgroundChecked: carer.backgroundCheckedAt !== null,
    supportPhone: context.config.supportPhone,
  };
}

export async function listAgendaDays(
  context: Context,
  carerId: string,
  { startDate, dayCount }: AgendaQuery,
): Promise<AgendaDay[]> {
  const { database } = context;
  const endDate = shiftDate(startDate, dayCount - 1);
  const { workingWeekdays } = await getCarerRow(context, carerId);
  const periods = await database
    .select()
    .from(carerTimeOff)
    .where(
      and(
        eq(carerTimeOff.carerId, carerId),
        gte(carerTimeOff.endDate, startDate),
        lte(carerTimeOff.startDate, endDate),
      ),
    );
  // An escort for an appointment just after midnight starts on the day before its date.
  const records = await selectBookingRecords(database)
    .where(
      and(
        eq(bookings.carerId, carerId),
        gte(bookings.startsAt, getInstant(shiftDate(startDate, -1))),
        lt(bookings.startsAt, getInstant(shiftDate(endDate, 1))),
        ne(bookings.status, 'cancelled'),
      ),
    )
    .orderBy(bookings.startsAt);

  return Array.from({ length: dayCount }, (_, dayIndex): AgendaDay => {
    const date = shiftDate(startDate, dayIndex);
    const isTimeOff = periods.some(period => period.startDate <= date && date <= period.endDate);
    const weekdayAvailability = workingWeekdays.includes(getWeekday(date)) ? 'working' : 'day_off';
    return {
      date,
      availability: isTimeOff ? 'time_off' : weekdayAvailability,
      jobs: records
        .filter(record => record.booking.date === date)
        .map(record => buildJob(context, record)),
    };
  });
}

/** Returns each month that has a completed job, newest first. */
export function listWorkMonths({ database }: Context, carerId: string): Promise<WorkMonth[]> {
  const month = sql<string>`to_char(${bookings.date}, 'YYYY-MM')`;
  return database
    .select({
      month,
      jobCount: count(),
      totalAmount: sql`sum(${bookings.price} + ${bookings.adjustment})`.mapWith(Number),
    })
    .from(bookings)
    .where(and(eq(bookings.carerId, carerId), inArray(bookings.status, COMPLETED_STATUSES)))
    .groupBy(month)
    .orderBy(desc(month));
}
