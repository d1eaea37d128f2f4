import { and, desc, eq, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { elders } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import {
  buildPage,
  decodeCursor,
  instantCursorSchema,
  type Page,
  type PageQuery,
} from '../http/pagination.js';
import { users } from '../users/users.tables.js';
import { decryptSlip, PAYMENT_BOOKING_COLUMNS, SLIP_COLUMNS } from './payment-columns.js';
import { payments, slips, type SlipRow } from './payments.tables.js';
import type { QueuedSlip, SlipReuse, SlipReview } from './staff-payments.schemas.js';

const MAX_REUSE_COUNT = 5;

const queueCursorSchema = z.tuple([z.boolean(), ...instantCursorSchema.def.items]);
const deciders = alias(users, 'deciders');
const pendingSlips = alias(slips, 'pending_slips');

/** Pending slips, soonest job first. Balances come last, because their jobs are already done. */
export async function listSlipQueue(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<QueuedSlip>> {
  const sortKey = decodeCursor(cursor, queueCursorSchema);
  const sortColumns = sql`${slips.isBalance}, ${slips.jobStartsAt}, ${slips.id}`;
  const rows = await context.database
    .select({
      id: slips.id,
      part: payments.part,
      amount: payments.amount,
      booking: PAYMENT_BOOKING_COLUMNS,
    })
    .from(slips)
    .innerJoin(payments, eq(payments.id, slips.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .where(and(eq(slips.status, 'pending'), sortKey && sql`(${sortColumns}) > ${sortKey}`))
    .orderBy(sortColumns)
    .limit(limit + 1);
  return buildPage(rows, limit, row => [row.part === 'balance', row.booking.startsAt, row.id]);
}

export async function getSlipReview(context: Context, slipId: string): Promise<SlipReview> {
  const [row] = await context.database
    .select({
      slip: SLIP_COLUMNS,
      part: payments.part,
      amount: payments.amount,
      booking: PAYMENT_BOOKING_COLUMNS,
      deciderName: deciders.displayName,
      replacementSlipId: pendingSlips.id,
    })
    .from(slips)
    .innerJoin(users, eq(users.id, slips.uploadedBy))
    .innerJoin(payments, eq(payments.id, slips.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(deciders, eq(deciders.id, slips.decidedBy))
    .leftJoin(
      pendingSlips,
      and(
        eq(pendingSlips.paymentId, slips.paymentId),
        eq(pendingSlips.status, 'pending'),
        ne(pendingSlips.id, slips.id),
      ),
    )
    .where(eq(slips.id, slipId));
  if (!row) throw new ApiError('not_found', `Slip ${slipId} does not exist`);

  return {
    ...row,
    slip: decryptSlip(context, row.slip),
    payeeName: context.config.promptpayPayeeName,
    reuses: await listSlipReuses(context, row.slip),
  };
}

/** Approved slips come first, so that the limit never hides one. */
async function listSlipReuses(context: Context, slip: SlipRow): Promise<SlipReuse[]> {
  const { bankCode, transactionReference } = slip;
  const hasSameReference =
    bankCode && transactionReference
      ? and(eq(slips.bankCode, bankCode), eq(slips.transactionReference, transactionReference))
      : undefined;
  const rows = await context.database
    .select({
      slipId: slips.id,
      slipStatus: slips.status,
      fileHash: slips.fileHash,
      bookingId: bookings.id,
      bookingReference: bookings.reference,
      part: payments.part,
      amount: payments.amount,
      uploadedAt: slips.uploadedAt,
    })
    .from(slips)
    .innerJoin(payments, eq(payments.id, slips.paymentId))
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(
      and(
        ne(slips.paymentId, slip.paymentId),
        or(eq(slips.fileHash, slip.fileHash), hasSameReference),
      ),
    )
    .orderBy(desc(eq(slips.status, 'approved')), desc(slips.sequence))
    .limit(MAX_REUSE_COUNT);
  return rows.map(({ fileHash, ...row }) => ({
    ...row,
    matchedBy: fileHash === slip.fileHash ? 'file' : 'reference',
  }));
}
