import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { getBookingRow, runBookingAction } from '../bookings/booking-actions.service.js';
import { updateBooking } from '../bookings/booking-status.service.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { findCurrentPayment, openBalance, updatePayment } from './payment-lifecycle.service.js';
import { canWriteOff } from './payment-rules.js';
import { buildBalanceWrittenOffMessage } from './payments.notifications.js';

/** Cancels an overdue balance and subtracts it from the adjustment, which closes the booking. */
export async function writeOffBalance(
  context: Context,
  staff: CurrentUser,
  bookingId: string,
  reason: string,
): Promise<void> {
  const bookingRow = await getBookingRow(context, staff, bookingId);
  await runBookingAction(context, staff, bookingRow, async (transaction, booking) => {
    const balance = await findCurrentPayment(transaction, bookingId, 'balance');
    const isRetry = balance?.amount === 0;
    if (isRetry) return;
    if (!balance || !canWriteOff(balance, transaction.clock.now())) {
      throw new ApiError(
        'balance_not_overdue',
        `Booking ${bookingId} has no unpaid balance past its dueAt`,
      );
    }

    await updatePayment(transaction, balance, { status: 'cancelled', cancelledBy: staff.id });
    const adjustment = booking.adjustment - balance.amount;
    const adjustedBooking = await updateBooking(transaction, booking, { adjustment });
    await openBalance(transaction, adjustedBooking, { byUserId: staff.id, note: reason });

    await notifyFamily(
      transaction,
      booking.elderId,
      buildBalanceWrittenOffMessage(booking, balance),
    );
    await recordAuditEntry(transaction, {
      actorId: staff.id,
      action: 'balance_written_off',
      bookingId,
      elderId: booking.elderId,
      details: { amount: balance.amount },
    });
  });
}
