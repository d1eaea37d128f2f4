import { eq } from 'drizzle-orm';
import { listFamilyUserIds } from '../access/access.service.js';
import type { BookingStatus } from '../codes/booking.codes.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { publishChange, publishStaffChange } from '../realtime/realtime.service.js';
import { bookingHistory, bookings, type BookingRow } from './bookings.tables.js';

export const BOOKING_TRANSITIONS: Record<BookingStatus, BookingStatus[]> = {
  pending_match: ['matched', 'cancelled'],
  matched: ['awaiting_deposit', 'confirmed'],
  awaiting_deposit: ['confirmed', 'pending_match', 'cancelled'],
  confirmed: ['in_progress', 'pending_match', 'cancelled'],
  in_progress: ['completed'],
  completed: ['awaiting_balance'],
  awaiting_balance: ['closed'],
  closed: [],
  cancelled: [],
};

type BookingValues = Partial<Omit<BookingRow, 'id' | 'status'>>;

interface StatusChange {
  status: BookingStatus;
  /** Null when a deadline causes the change. */
  byUserId: string | null;
  note?: string | null;
  /** Other columns to set in the same update. */
  values?: BookingValues;
}

/** Takes the row lock that guards a booking, its offers, payments, slips and steps. */
export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow> {
  const [booking] = await transaction.database
    .select()
    .from(bookings)
    .where(eq(bookings.id, bookingId))
    .for('no key update');
  if (!booking) throw new ApiError('not_found', `Booking ${bookingId} does not exist`);
  return booking;
}

/** The only function that changes a booking's status. `booking` must come from `lockBooking`. */
export async function changeBookingStatus(
  transaction: Transaction,
  booking: BookingRow,
  { status, byUserId, note, values }: StatusChange,
): Promise<BookingRow> {
  if (!BOOKING_TRANSITIONS[booking.status].includes(status)) {
    throw new ApiError(
      'booking_state_changed',
      `Booking ${booking.id} cannot change from ${booking.status} to ${status}`,
    );
  }
  const { database, cipher, clock } = transaction;
  const updatedBooking = getOnlyRow(
    await database
      .update(bookings)
      .set({ ...values, status })
      .where(eq(bookings.id, booking.id))
      .returning(),
  );
  await database.insert(bookingHistory).values({
    bookingId: booking.id,
    status,
    byUserId,
    note: cipher.encryptNullable(note),
    at: clock.now(),
  });
  await publishBookingChange(transaction, {
    elderId: booking.elderId,
    carerId: updatedBooking.carerId ?? booking.carerId,
  });
  return updatedBooking;
}

/** Refreshes the booking's screens for its family, its carer and staff. */
export async function publishBookingChange(
  context: Context,
  { elderId, carerId }: Pick<BookingRow, 'elderId' | 'carerId'>,
): Promise<void> {
  const familyUserIds = await listFamilyUserIds(context, elderId);
  const userIds = carerId ? [...familyUserIds, carerId] : familyUserIds;
  await publishChange(context, userIds, ['Bookings', 'Payments']);
  await publishStaffChange(context, ['Bookings', 'Payments', 'Attention']);
}

/** Sets columns other than the status. `booking` must come from `lockBooking`. */
export async function updateBooking(
  transaction: Transaction,
  booking: BookingRow,
  values: BookingValues,
): Promise<BookingRow> {
  await transaction.database.update(bookings).set(values).where(eq(bookings.id, booking.id));
  return { ...booking, ...values };
}

export function assertBookingStatus(booking: BookingRow, expectedStatuses: BookingStatus[]): void {
  if (!expectedStatuses.includes(booking.status)) {
    throw new ApiError(
      'booking_state_changed',
      `Booking ${booking.id} is ${booking.status}; expected ${expectedStatuses.join(' or ')}`,
    );
  }
}
