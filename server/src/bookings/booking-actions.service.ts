import { eq } from 'drizzle-orm';
import { assertAssignedCarer, assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { lockBooking } from './booking-status.service.js';
import { bookings, type BookingRow } from './bookings.tables.js';
import { cancelExpiredBooking } from './cancellation.service.js';

export type BookingAction = (transaction: Transaction, booking: BookingRow) => Promise<unknown>;

export async function findBookingRow(
  context: Context,
  bookingId: string,
): Promise<BookingRow | undefined> {
  const [booking] = await context.database
    .select()
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  return booking;
}

/** An unknown `bookingId` gives 404 for staff, and for others the 403 of someone else's booking. */
export async function getBookingRow(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await findBookingRow(context, bookingId);
  if (booking) return booking;
  const code = user.role === 'staff' ? 'not_found' : 'forbidden';
  throw new ApiError(code, `Booking ${bookingId} is not available to user ${user.id}`);
}

/** Applies the booking's deadlines, then runs `action` holding the elder, carer and booking locks. */
export async function runBookingAction(
  context: Context,
  user: CurrentUser,
  booking: BookingRow,
  action: BookingAction,
): Promise<void> {
  if (booking.status === 'pending_match' || booking.status === 'awaiting_deposit') {
    await cancelExpiredBooking(context, booking.id);
  }
  await runTransaction(context, async transaction => {
    await acquireLock(transaction, `elder:${booking.elderId}`);
    if (user.role === 'carer') await acquireLock(transaction, `carer:${user.id}`);
    await action(transaction, await lockBooking(transaction, booking.id));
  });
}

export async function runFamilyAction(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  action: BookingAction,
): Promise<void> {
  const booking = await getBookingRow(context, user, bookingId);
  await assertFamilyAccess(context, user, booking.elderId);
  await runBookingAction(context, user, booking, async (transaction, lockedBooking) => {
    // The user can have been unlinked while this request waited for the locks.
    await assertFamilyAccess(transaction, user, booking.elderId);
    await action(transaction, lockedBooking);
  });
}

export async function runCarerAction(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  action: BookingAction,
): Promise<void> {
  const booking = await getBookingRow(context, user, bookingId);
  assertAssignedCarer(user, booking);
  await runBookingAction(context, user, booking, (transaction, lockedBooking) => {
    // The job can have returned to matching while this request waited for the locks.
    assertAssignedCarer(user, lockedBooking);
    return action(transaction, lockedBooking);
  });
}
