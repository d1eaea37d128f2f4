import { and, desc, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { publishBookingChange } from '../bookings/booking-status.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/transaction.js';
import { elders } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page } from '../http/pagination.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import { decryptSlip, PAYMENT_BOOKING_COLUMNS, SLIP_COLUMNS } from './payment-columns.js';
import { calculateMaxRefund } from './payment-rules.js';
import { summarizeRefund } from './payment-summary.service.js';
import { buildRefundSettledMessage } from './payments.notifications.js';
import { payments, refunds, slips } from './payments.tables.js';
import type { RefundCase, RefundQuery, RefundSettlement } from './staff-payments.schemas.js';

const settlers = alias(users, 'settlers');

async function selectRefundCases(
  context: Context,
  condition: SQL | undefined,
  order: (SQL | PgColumn)[],
  limit: number,
): Promise<RefundCase[]> {
  const rows = await context.database
    .select({
      refund: refunds,
      payment: payments,
      booking: PAYMENT_BOOKING_COLUMNS,
      slip: SLIP_COLUMNS,
      payerPhone: users.phone,
      settlerName: settlers.displayName,
    })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .innerJoin(slips, eq(slips.id, refunds.slipId))
    .innerJoin(users, eq(users.id, slips.uploadedBy))
    .innerJoin(bookings, eq(bookings.id, refunds.bookingId))
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(settlers, eq(settlers.id, refunds.settledBy))
    .where(condition)
    .orderBy(...order)
    .limit(limit);

  return rows.map(({ refund, payment, slip, ...row }) => ({
    ...summarizeRefund(context, refund),
    ...row,
    slip: decryptSlip(context, slip),
    depositAmount: payment.amount,
    maxAmount: calculateMaxRefund(payment, row.booking),
  }));
}

export async function getRefundCase(context: Context, refundId: string): Promise<RefundCase> {
  const [refundCase] = await selectRefundCases(context, eq(refunds.id, refundId), [], 1);
  if (!refundCase) throw new ApiError('not_found', `Refund ${refundId} does not exist`);
  return refundCase;
}

/** Open cases are listed oldest first, and settled cases newest first. */
export async function listRefundCases(
  context: Context,
  { state, cursor, limit }: RefundQuery,
): Promise<Page<RefundCase>> {
  const { createdAt, settledAt, id } = refunds;
  const { condition, order } =
    state === 'open'
      ? {
          condition: and(
            isNull(settledAt),
            buildCursorCondition(cursor, [createdAt, id], 'ascending'),
          ),
          order: [createdAt, id],
        }
      : {
          condition: and(
            isNotNull(settledAt),
            buildCursorCondition(cursor, [settledAt, id], 'descending'),
          ),
          order: [desc(settledAt), desc(id)],
        };

  const items = await selectRefundCases(context, condition, order, limit + 1);
  return buildPage(items, limit, item => [item.settledAt ?? item.createdAt, item.id]);
}

/** Records the decision and tells the family. A retry does nothing. */
export function settleRefund(
  context: Context,
  staff: CurrentUser,
  refundId: string,
  settlement: RefundSettlement,
): Promise<void> {
  const { amount, transferReference } =
    settlement.status === 'refunded' ? settlement : { amount: 0, transferReference: null };

  return runTransaction(context, async transaction => {
    const { database, cipher, clock } = transaction;
    const [refund] = await database
      .select({ ...getTableColumns(refunds), payment: payments, booking: bookings })
      .from(refunds)
      .innerJoin(payments, eq(payments.id, refunds.paymentId))
      .innerJoin(bookings, eq(bookings.id, refunds.bookingId))
      .where(eq(refunds.id, refundId))
      .for('no key update', { of: refunds });
    if (!refund) throw new ApiError('not_found', `Refund ${refundId} does not exist`);

    if (refund.status !== 'open') {
      const isRetry =
        refund.settledBy === staff.id &&
        refund.amount === amount &&
        refund.transferReference === transferReference;
      if (isRetry) return;
      throw new ApiError('refund_already_settled', `Refund ${refundId} is ${refund.status}`);
    }
    const { booking, payment } = refund;
    assertRefundAmount(amount, calculateMaxRefund(payment, booking));

    await database
      .update(refunds)
      .set({
        status: settlement.status,
        amount,
        transferReference,
        note: cipher.encryptNullable(settlement.note || null),
        settledBy: staff.id,
        settledAt: clock.now(),
      })
      .where(eq(refunds.id, refundId));
    await recordAuditEntry(transaction, {
      actorId: staff.id,
      action: 'refund_settled',
      bookingId: booking.id,
      elderId: booking.elderId,
      details: { status: settlement.status, amount },
    });
    await notifyFamily(transaction, booking.elderId, buildRefundSettledMessage(booking, amount));
    await publishBookingChange(transaction, booking);
    await publishStaffChange(transaction, ['Refunds']);
  });
}

function assertRefundAmount(amount: number, maxAmount: number): void {
  if (amount <= maxAmount) return;
  throw new ApiError('refund_amount_too_large', `amount ${amount} exceeds ${maxAmount}`, {
    fields: { amount: 'refund_amount_too_large' },
    details: { maxAmount },
  });
}
