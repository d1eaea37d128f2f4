import { and, eq, inArray, lte } from 'drizzle-orm';
import { lockBooking, publishBookingChange } from '../bookings/booking-status.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import { cancelExpiredBooking } from '../bookings/cancellation.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { processEach } from '../jobs/process-each.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { addHours } from '../time/thai-time.js';
import { findCurrentPayment, updatePayment } from './payment-lifecycle.service.js';
import { needsReminder, UNPAID_STATUSES } from './payment-rules.js';
import { buildPaymentReminderMessage } from './payments.notifications.js';
import { payments, type PaymentRow } from './payments.tables.js';

/** Periodic task: cancels the bookings whose deposit is unpaid, or unreviewed, for too long. */
export async function expireDeposits(context: Context): Promise<void> {
  const now = context.clock.now();
  const expiryConditions = [
    and(inArray(payments.status, UNPAID_STATUSES), lte(payments.dueAt, now)),
    and(
      eq(payments.status, 'slip_uploaded'),
      lte(bookings.startsAt, addHours(now, -context.config.rules.slipReviewCutoffHours)),
    ),
  ];
  for (const isExpired of expiryConditions) {
    const rows = await context.database
      .select({ id: bookings.id })
      .from(payments)
      .innerJoin(bookings, eq(bookings.id, payments.bookingId))
      .where(and(eq(payments.part, 'deposit'), eq(bookings.status, 'awaiting_deposit'), isExpired));
    await processEach(context, rows, booking => cancelExpiredBooking(context, booking.id));
  }
}

/** Periodic task. After downtime a payment gets one reminder, not one for each that it missed. */
export async function sendPaymentReminders(context: Context): Promise<void> {
  const rows = await context.database
    .select({ bookingId: payments.bookingId, part: payments.part })
    .from(payments)
    .where(lte(payments.remindAt, context.clock.now()));
  await processEach(context, rows, row =>
    runTransaction(context, transaction => sendReminder(transaction, row)),
  );
}

async function sendReminder(
  transaction: Transaction,
  { bookingId, part }: Pick<PaymentRow, 'bookingId' | 'part'>,
): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const payment = await findCurrentPayment(transaction, bookingId, part);
  const now = transaction.clock.now();
  // Another process may have sent the reminder while this one waited for the lock.
  if (!payment?.remindAt || payment.remindAt > now) return;

  // An update with no changes moves `remindAt` to the next reminder.
  await updatePayment(transaction, payment, {});
  if (!needsReminder(payment, booking, now)) return;

  await notifyFamily(transaction, booking.elderId, buildPaymentReminderMessage(booking, payment));
  await publishBookingChange(transaction, booking);
}
