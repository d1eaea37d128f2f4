import { eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { bookings } from '../bookings/bookings.tables.js';
import { carers } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import { elders } from '../elders/elders.tables.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import { refunds, slips } from '../payments/payments.tables.js';
import { users } from '../users/users.tables.js';
import { buildAttentionSource, RANKS } from './attention-sources.js';
import type { AttentionItem, AttentionKind, QueueCounts } from './attention.schemas.js';

const cursorSchema = z.tuple([
  z.int32(),
  z.iso.datetime().transform(text => new Date(text)),
  z.uuid(),
  z.string().regex(/^\w+$/),
]);

function getUrgency(rank: number): AttentionItem['urgency'] {
  if (rank <= RANKS.runningJob) return 'now';
  return rank <= RANKS.blocked ? 'today' : 'later';
}

/** Lists what staff must resolve, most urgent first. */
export async function listAttentionItems(
  context: Context,
  query: PageQuery,
): Promise<Page<AttentionItem>> {
  const cursor = decodeCursor(query.cursor, cursorSchema);
  const sortKey = sql`item.rank, item.at, item.id, item.kind`;
  const pageSource = sql`(
    SELECT * FROM ${buildAttentionSource(context)}
    ${cursor ? sql`WHERE (${sortKey}) > ${cursor}` : sql``}
    ORDER BY ${sortKey} LIMIT ${query.limit + 1}
  ) AS item`;

  const rows = await context.database
    .select({
      kind: sql<AttentionKind>`item.kind`,
      id: sql<string>`item.id`,
      rank: sql<number>`item.rank`,
      at: sql`item.at`.mapWith(bookings.startsAt),
      amount: sql<number | null>`item.amount`,
      booking: { id: bookings.id, reference: bookings.reference, service: bookings.service },
      elderName: elders.name,
      carerName: users.displayName,
    })
    .from(pageSource)
    .leftJoin(bookings, eq(bookings.id, sql`item.booking_id`))
    .leftJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(users, eq(users.id, sql`item.carer_id`))
    .orderBy(sortKey);

  const items = rows.map(row => ({ ...row, urgency: getUrgency(row.rank) }));
  return buildPage(items, query.limit, item => [item.rank, item.at, item.id, item.kind]);
}

export async function countQueues(context: Context): Promise<QueueCounts> {
  const { database } = context;
  const rows = await database
    .select({
      attention: sql<number>`count(*)::int`,
      slips: database.$count(slips, eq(slips.status, 'pending')),
      carers: database.$count(carers, eq(carers.status, 'pending')),
      refunds: database.$count(refunds, isNull(refunds.settledAt)),
    })
    .from(buildAttentionSource(context));
  return getOnlyRow(rows);
}
