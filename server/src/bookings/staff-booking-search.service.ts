import { and, eq, ilike, inArray, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { convertThaiDigits, phoneSchema } from '../auth/phone.js';
import type { Context } from '../context.js';
import { buildSubstringPattern } from '../database/text-search.js';
import { elderLinks, elders } from '../elders/elders.tables.js';
import type { Page } from '../http/pagination.js';
import { users } from '../users/users.tables.js';
import { listBookingRecords } from './booking-reads.service.js';
import { buildBookingSummary } from './booking-views.js';
import type { BookingSummary } from './bookings.schemas.js';
import { bookings } from './bookings.tables.js';
import { normalizeReference } from './reference.js';
import type { StaffBookingSearch } from './staff-bookings.schemas.js';

/** Bounds the work for a common name. A longer name or a phone number narrows the search. */
const MAX_MATCHED_PERSON_COUNT = 200;

function buildSearchCondition({ database }: Context, search: string): SQL {
  const phone = phoneSchema.safeParse(search).data;
  const namePattern = buildSubstringPattern(search).replace(/\s+/g, '%');
  const userIds = database
    .select({ id: users.id })
    .from(users)
    .where(phone ? eq(users.phone, phone) : ilike(users.displayName, namePattern))
    .limit(MAX_MATCHED_PERSON_COUNT);
  const linkedElderIds = database
    .select({ id: elderLinks.elderId })
    .from(elderLinks)
    .where(inArray(elderLinks.userId, userIds));
  const namedElderIds = database
    .select({ id: elders.id })
    .from(elders)
    .where(ilike(elders.name, namePattern))
    .limit(MAX_MATCHED_PERSON_COUNT);

  // A union lets each alternative use its own index, which OR would not.
  const selectIds = (condition: SQL) =>
    database.select({ id: bookings.id }).from(bookings).where(condition);
  const matchedIds = unionAll(
    selectIds(eq(bookings.reference, normalizeReference(convertThaiDigits(search)))),
    selectIds(inArray(bookings.carerId, userIds)),
    selectIds(inArray(bookings.elderId, linkedElderIds)),
    selectIds(inArray(bookings.elderId, namedElderIds)),
  );
  return inArray(bookings.id, matchedIds);
}

/** Latest start first. */
export async function searchBookings(
  context: Context,
  query: StaffBookingSearch,
): Promise<Page<BookingSummary>> {
  const condition = and(
    query.search ? buildSearchCondition(context, query.search) : undefined,
    query.status && eq(bookings.status, query.status),
  );
  const page = await listBookingRecords(context, condition, query, 'descending');
  return { ...page, items: page.items.map(record => buildBookingSummary(context, record)) };
}
