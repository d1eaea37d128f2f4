import type { CancelReason } from '../codes/booking.codes.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { closeOpenOffers } from '../matching/offers.service.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { closePayments, findCurrentPayment } from '../payments/payment-lifecycle.service.js';
import { closeOpenReschedule } from '../reschedules/open-reschedule.service.js';
import { changeBookingStatus, lockBooking } from './booking-status.service.js';
import { buildCancellationMessage, buildJobCancellationMessage } from './bookings.notifications.js';
import type { BookingRow } from './bookings.tables.js';
import { endCarerAccess } from './carer-access.service.js';
import { getExpiryReason } from './deadline-rules.js';

interface Cancellation {
  reason: CancelReason;
  /** Null when a deadline cancels the booking. */
  byUserId: string | null;
  note?: string;
}

/** Cancels a locked booking, closes its offers, reschedule and payments, and notifies both sides. */
export async function cancelBooking(
  transaction: Transaction,
  booking: BookingRow,
  { reason, byUserId, note }: Cancellation,
): Promise<BookingRow> {
  const cancelledBooking = await changeBookingStatus(transaction, booking, {
    status: 'cancelled',
    byUserId,
    note,
    values: { cancelReason: reason, cancelledBy: byUserId },
  });
  await closeOpenOffers(transaction, booking.id, 'cancelled');
  await closeOpenReschedule(transaction, booking.id, 'dismissed');
  const { hasRefund } = await closePayments(transaction, cancelledBooking);

  await notifyFamily(
    transaction,
    booking.elderId,
    buildCancellationMessage(booking, reason, hasRefund),
    byUserId,
  );
  if (booking.carerId) {
    await notifyUsers(transaction, [booking.carerId], buildJobCancellationMessage(booking));
    await endCarerAccess(transaction, booking);
  }
  return cancelledBooking;
}

/**
 * Cancels the booking if it is past its match or deposit deadline. It commits on its own, so a
 * request calls it first and the cancellation stands even if the request is then refused.
 */
export function cancelExpiredBooking(context: Context, bookingId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const booking = await lockBooking(transaction, bookingId);
    const deposit = await findCurrentPayment(transaction, bookingId, 'deposit');
    const reason = getExpiryReason(context.config.rules, booking, deposit, context.clock.now());
    if (reason) await cancelBooking(transaction, booking, { reason, byUserId: null });
  });
}
