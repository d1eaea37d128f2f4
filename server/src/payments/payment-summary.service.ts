import { eq } from 'drizzle-orm';
import type { BookingRow } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { getRunningDeadline, isPastDeadline, isUnpaid } from './payment-rules.js';
import type { PaymentSummary, RefundSummary } from './payment-summary.schemas.js';
import { refunds, type PaymentRow, type RefundRow } from './payments.tables.js';

type BookingState = Pick<BookingRow, 'id' | 'status' | 'startsAt'>;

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
