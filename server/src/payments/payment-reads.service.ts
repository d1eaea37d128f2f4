import { and, desc, eq, sql } from 'drizzle-orm';
import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { BOOKING_TRANSITIONS } from '../bookings/booking-status.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import { cancelExpiredBooking } from '../bookings/cancellation.service.js';
import { getExpiryReason } from '../bookings/deadline-rules.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { elderLinks, elders } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page, type PageQuery } from '../http/pagination.js';
import { users } from '../users/users.tables.js';
import { decryptSlip, PAYMENT_BOOKING_COLUMNS, SLIP_COLUMNS } from './payment-columns.js';
import { calculateBalance, canCancelPayment, getReceiptNumber, isOpen } from './payment-rules.js';
import { findRefundSummary, summarizePayment, summarizeRefund } from './payment-summary.service.js';
import type {
  BookingPayments,
  Payment,
  PaymentBooking,
  PaymentHistoryItem,
  Slip,
} from './payments.schemas.js';
import { payments, refunds, slips, type PaymentRow } from './payments.tables.js';
import { createPromptPayPayload } from './promptpay.js';

const getBookingPaymentsQuery = definePreparedQuery(database =>
  database
    .select({
      booking: { ...PAYMENT_BOOKING_COLUMNS, returnReason: bookings.returnReason },
      payment: payments,
    })
    .from(bookings)
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(payments, eq(payments.bookingId, bookings.id))
    .where(eq(bookings.id, sql.placeholder('bookingId')))
    .orderBy(desc(payments.part), sql`${payments.status} <> 'cancelled'`, payments.createdAt)
    .prepare('list_booking_payments'),
);

const getBookingSlipsQuery = definePreparedQuery(database =>
  database
    .select(SLIP_COLUMNS)
    .from(slips)
    .innerJoin(payments, eq(payments.id, slips.paymentId))
    .innerJoin(users, eq(users.id, slips.uploadedBy))
    .where(eq(payments.bookingId, sql.placeholder('bookingId')))
    .orderBy(desc(slips.sequence))
    .prepare('list_booking_slips'),
);

export async function getBookingPayments(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<BookingPayments> {
  const { config, clock, database } = context;
  const rows = await getBookingPaymentsQuery(database).execute({ bookingId });
  const booking = rows[0]?.booking;
  if (!booking) throw new ApiError('not_found', `Booking ${bookingId} does not exist`);
  await assertFamilyAccess(context, user, booking.elderId);

  const paymentRows = rows.flatMap(row => row.payment ?? []);
  if (paymentRows.some(row => getExpiryReason(config.rules, booking, row, clock.now()))) {
    await cancelExpiredBooking(context, bookingId);
    return getBookingPayments(context, user, bookingId);
  }

  const slipRows = await getBookingSlipsQuery(database).execute({ bookingId });
  return {
    booking,
    balance: calculateBalance(booking),
    payeeName: config.promptpayPayeeName,
    supportPhone: config.supportPhone,
    payments: paymentRows.map(payment => {
      const paymentSlips = slipRows
        .filter(slip => slip.paymentId === payment.id)
        .map(slip => decryptSlip(context, slip));
      return describePayment(context, payment, booking, paymentSlips);
    }),
    refund: await findRefundSummary(context, booking),
    canCancelBooking: BOOKING_TRANSITIONS[booking.status].includes('cancelled'),
  };
}

function describePayment(
  { config, clock }: Context,
  payment: PaymentRow,
  booking: PaymentBooking,
  paymentSlips: Slip[],
): Payment {
  const now = clock.now();
  return {
    ...summarizePayment(payment, booking, now),
    qrPayload: isOpen(payment)
      ? createPromptPayPayload(config.promptpayPayee, payment.amount)
      : null,
    receiptNumber: getReceiptNumber(payment, booking.reference),
    canUploadSlip: isOpen(payment),
    canCancel: canCancelPayment(payment, booking, now),
    slips: paymentSlips,
  };
}

/** The payments of every elder in the user's family, newest first. */
export async function listPaymentHistory(
  context: Context,
  user: CurrentUser,
  { cursor, limit }: PageQuery,
): Promise<Page<PaymentHistoryItem>> {
  const rows = await context.database
    .select({ payment: payments, booking: PAYMENT_BOOKING_COLUMNS, refund: refunds })
    .from(elderLinks)
    .innerJoin(elders, eq(elders.id, elderLinks.elderId))
    .innerJoin(bookings, eq(bookings.elderId, elders.id))
    .innerJoin(payments, eq(payments.bookingId, bookings.id))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(
      and(
        eq(elderLinks.userId, user.id),
        buildCursorCondition(cursor, [payments.createdAt, payments.id], 'descending'),
      ),
    )
    .orderBy(desc(payments.createdAt), desc(payments.id))
    .limit(limit + 1);

  const items = rows.map(({ payment, booking, refund }) => ({
    ...summarizePayment(payment, booking, context.clock.now()),
    createdAt: payment.createdAt,
    booking,
    refund: refund && summarizeRefund(context, refund),
  }));
  return buildPage(items, limit, item => [item.createdAt, item.id]);
}
