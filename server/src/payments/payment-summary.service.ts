import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { BookingRow } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { getRunningDeadline, isPastDeadline, isUnpaid } from './payment-rules.js';
import type { PaymentSummary, RefundSummary } from './payment-summary.schemas.js';
import { payments, refunds, type PaymentRow, type RefundRow } from './payments.tables.js';

type BookingState = Pick<BookingRow, 'id' | 'status' | 'startsAt'>;

const getCurrentPaymentsQuery = definePreparedQuery(database =>
  database
    .select()
    .from(payments)
    .where(
      and(eq(payments.bookingId, sql.placeholder('bookingId')), ne(payments.status, 'cancelled')),
    )
    .orderBy(desc(payments.part))
    .prepare('list_current_payments'),
);

/** The booking's payments that are not cancelled: the deposit, then the balance. */
export function listCurrentPayments(context: Context, bookingId: string): Promise<PaymentRow[]> {
  return getCurrentPaymentsQuery(context.database).execute({ bookingId });
}

export function summarizePayment(
  payment: PaymentRow,
  booking: Omit<BookingState, 'id'>,
  now: Date,
): PaymentSummary {
  return {
    id: payment.id,
    part: payment.part,
    amount: payment.amount,
    status: payment.status,
    dueAt: getRunningDeadline(payment, booking),
    isOverdue: isUnpaid(payment) && isPastDeadline(payment, booking, now),
    approvedAt: payment.approvedAt,
  };
}

export async function listPaymentSummaries(
  context: Context,
  booking: BookingState,
): Promise<PaymentSummary[]> {
  const rows = await listCurrentPayments(context, booking.id);
  return rows.map(payment => summarizePayment(payment, booking, context.clock.now()));
}

export function summarizeRefund(context: Context, refund: RefundRow): RefundSummary {
  return { ...refund, note: context.cipher.decryptNullable(refund.note) };
}

export async function findRefundSummary(
  context: Context,
  booking: BookingState,
): Promise<RefundSummary | null> {
  if (booking.status !== 'cancelled') return null;
  const [refund] = await context.database
    .select()
    .from(refunds)
    .where(eq(refunds.bookingId, booking.id));
  return refund ? summarizeRefund(context, refund) : null;
}
