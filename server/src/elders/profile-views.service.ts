import { and, count, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { auditLog } from '../audit/audit.tables.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import { users } from '../users/users.tables.js';
import type { ProfileView } from './elders.schemas.js';

const viewDate = sql`(${auditLog.at} AT TIME ZONE 'Asia/Bangkok')::date`;

/**
 * Lists audited reads of the health profile, one item per viewer and booking, newest first. Reads
 * that were audited without a booking are grouped by Thai date.
 */
export async function listProfileViews(
  context: Context,
  elderId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProfileView>> {
  const [beforeId] = decodeCursor(cursor, z.tuple([z.int()])) ?? [];
  const lastEntryId = sql`max(${auditLog.id})`.mapWith(Number);
  const rows = await context.database
    .select({
      id: lastEntryId,
      viewerName: users.displayName,
      viewerRole: users.role,
      visitDate: bookings.date,
      viewCount: count(),
      lastViewedAt: sql`max(${auditLog.at})`.mapWith(auditLog.at),
    })
    .from(auditLog)
    .innerJoin(users, eq(users.id, auditLog.actorId))
    .leftJoin(bookings, eq(bookings.id, auditLog.bookingId))
    .where(and(eq(auditLog.elderId, elderId), eq(auditLog.action, 'health_profile_viewed')))
    .groupBy(users.id, bookings.id, sql`CASE WHEN ${bookings.id} IS NULL THEN ${viewDate} END`)
    .having(beforeId === undefined ? undefined : lt(lastEntryId, beforeId))
    .orderBy(desc(lastEntryId))
    .limit(limit + 1);
  return buildPage(rows, limit, row => [row.id]);
}
