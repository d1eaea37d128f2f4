import { and, asc, desc, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import {
  assertFamilyAccess,
  buildFamilyCondition,
  hasFamilyAccess,
} from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { BookingStatus } from '../codes/booking.codes.js';
import type { Context } from '../context.js';
import { defineBatchedQuery } from '../database/batched-query.js';
import { buildAnyCondition, definePreparedQuery } from '../database/prepared-query.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page, type PageQuery } from '../http/pagination.js';
import type { BookingListQuery, ScopeQuery } from './booking-input.schemas.js';
import { selectBookingRecords, type BookingRecord } from './booking-record.js';
import { buildBooking, buildBookingSummary } from './booking-views.js';
import { ACTIVE_STATUSES, RESERVING_STATUSES } from './bookings.codes.js';
import type { Booking, BookingSummary } from './bookings.schemas.js';
import { bookings } from './bookings.tables.js';
import { cancelExpiredBooking } from './cancellation.service.js';
import { getExpiryReason } from './deadline-rules.js';

const getRecordsQuery = definePreparedQuery(database =>
  selectBookingRecords(database)
    .where(buildAnyCondition(bookings.id, 'keys'))
    .prepare('list_booking_records'),
);

const findBookingRecord = defineBatchedQuery(getRecordsQuery, record => record.booking.id);

const getNextBookingQuery = definePreparedQuery(database => {
  const nextBookingId = database
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, sql.placeholder('elderId')),
        inArray(bookings.status, RESERVING_STATUSES).inlineParams(),
      ),
    )
    .orderBy(bookings.startsAt);
  return selectBookingRecords(database)
    .where(eq(bookings.id, sql`(${nextBookingId} LIMIT 1)`))
    .prepare('find_next_booking');
});

/** Runs `readRecords`, and again after cancelling any of its bookings that are past a deadline. */
export async function readCurrentRecords(
  context: Context,
  readRecords: () => Promise<BookingRecord[]>,
): Promise<BookingRecord[]> {
  const records = await readRecords();
  const expiredRecords = records.filter(({ booking, deposit }) =>
    getExpiryReason(context.config.rules, booking, deposit, context.clock.now()),
  );
  if (expiredRecords.length === 0) return records;

  for (const { booking } of expiredRecords) await cancelExpiredBooking(context, booking.id);
  return readCurrentRecords(context, readRecords);
}

/** Throws 403 unless `user` is in the elder's family. An unknown `bookingId` also gives 403. */
export async function getBooking(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<Booking> {
  const [record] = await readCurrentRecords(context, async () => {
    const storedRecord = await findBookingRecord(context.database, bookingId);
    return storedRecord && hasFamilyAccess(user, storedRecord.familyUserIds) ? [storedRecord] : [];
  });
  if (!record) {
    throw new ApiError('forbidden', `User ${user.id} has no access to booking ${bookingId}`);
  }
  return buildBooking(context, record);
}

/** The elder's earliest booking that has not ended. The caller checks access. */
export async function findNextBooking(
  context: Context,
  elderId: string,
): Promise<BookingSummary | null> {
  const [record] = await readCurrentRecords(context, () =>
    getNextBookingQuery(context.database).execute({ elderId }),
  );
  return record ? buildBookingSummary(context, record) : null;
}

/** Returns the records of those of `bookingIds` that exist, in the same order. */
export async function loadBookingRecords(
  context: Context,
  bookingIds: string[],
): Promise<BookingRecord[]> {
  const records = await readCurrentRecords(context, () =>
    getRecordsQuery(context.database).execute({ keys: bookingIds }),
  );
  return bookingIds.flatMap(id => records.find(record => record.booking.id === id) ?? []);
}

/** Returns a page of the bookings that match `condition`, ordered by start. */
export async function listBookingRecords(
  context: Context,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
  direction: 'ascending' | 'descending',
): Promise<Page<BookingRecord>> {
  const order = direction === 'ascending' ? asc : desc;
  const afterCursor = buildCursorCondition(cursor, [bookings.startsAt, bookings.id], direction);
  const rows = await context.database
    .select({ id: bookings.id, startsAt: bookings.startsAt })
    .from(bookings)
    .where(and(condition, afterCursor))
    .orderBy(order(bookings.startsAt), order(bookings.id))
    .limit(limit + 1);
  const page = buildPage(rows, limit, row => [row.startsAt, row.id]);
  return {
    ...page,
    items: await loadBookingRecords(
      context,
      page.items.map(row => row.id),
    ),
  };
}

/** Upcoming bookings are listed soonest first, and all others latest first. */
export function listRecordsInScope(
  context: Context,
  condition: SQL,
  upcomingStatuses: BookingStatus[],
  query: ScopeQuery,
): Promise<Page<BookingRecord>> {
  const isUpcoming = query.scope === 'upcoming';
  const inScope = (isUpcoming ? inArray : notInArray)(bookings.status, upcomingStatuses);
  return listBookingRecords(
    context,
    and(condition, inScope),
    query,
    isUpcoming ? 'ascending' : 'descending',
  );
}

export async function listBookings(
  context: Context,
  user: CurrentUser,
  query: BookingListQuery,
): Promise<Page<BookingSummary>> {
  if (query.elderId) await assertFamilyAccess(context, user, query.elderId);
  const condition = query.elderId
    ? eq(bookings.elderId, query.elderId)
    : buildFamilyCondition(user.id, bookings.elderId);
  const page = await listRecordsInScope(context, condition, ACTIVE_STATUSES, query);
  return { ...page, items: page.items.map(record => buildBookingSummary(context, record)) };
}

export async function hasActiveBooking(
  context: Context,
  participant: { elderId: string } | { carerId: string },
): Promise<boolean> {
  const condition =
    'elderId' in participant
      ? eq(bookings.elderId, participant.elderId)
      : eq(bookings.carerId, participant.carerId);
  const isActive = inArray(bookings.status, ACTIVE_STATUSES);
  return (await context.database.$count(bookings, and(condition, isActive))) > 0;
}
