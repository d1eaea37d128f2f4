import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { elders } from '../elders/elders.tables.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { buildPage, decodeCursor, type Page } from '../http/pagination.js';
import { addDays, getInstant } from '../time/thai-time.js';
import { buildUserSearchCondition } from '../users/user-search.js';
import { users } from '../users/users.tables.js';
import type { AuditEntry, AuditSearch } from './audit.schemas.js';
import { auditLog } from './audit.tables.js';

const carerUsers = alias(users, 'carer_users');
const cursorSchema = z.tuple([z.iso.datetime().transform(text => new Date(text)), z.int()]);

function buildCondition(query: AuditSearch): SQL | undefined {
  const { action, actor, bookingId, carerId, fromDate, toDate } = query;
  const cursor = decodeCursor(query.cursor, cursorSchema);
  return and(
    action && eq(auditLog.action, action),
    buildUserSearchCondition(actor),
    bookingId ? eq(auditLog.bookingId, bookingId) : undefined,
    carerId ? eq(auditLog.carerId, carerId) : undefined,
    fromDate ? gte(auditLog.at, getInstant(fromDate)) : undefined,
    toDate ? lt(auditLog.at, addDays(getInstant(toDate), 1)) : undefined,
    cursor && sql`(${auditLog.at}, ${auditLog.id}) < (${cursor[0]}, ${cursor[1]})`,
  );
}

/** Lists audit entries, newest first. */
export async function searchAuditLog(
  context: Context,
  query: AuditSearch,
): Promise<Page<AuditEntry>> {
  const rows = await context.database
    .select({
      id: auditLog.id,
      at: auditLog.at,
      action: auditLog.action,
      details: auditLog.details,
      actor: { name: users.displayName, role: users.role },
      booking: { id: bookings.id, reference: bookings.reference },
      carer: { id: carerUsers.id, name: carerUsers.displayName },
      hospital: { id: hospitals.id, nameTh: hospitals.nameTh, nameEn: hospitals.nameEn },
      elderName: elders.name,
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .leftJoin(bookings, eq(bookings.id, auditLog.bookingId))
    .leftJoin(carerUsers, eq(carerUsers.id, auditLog.carerId))
    .leftJoin(hospitals, eq(hospitals.id, auditLog.hospitalId))
    .leftJoin(elders, eq(elders.id, auditLog.elderId))
    .where(buildCondition(query))
    .orderBy(desc(auditLog.at), desc(auditLog.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, row => [row.at, row.id]);
}
