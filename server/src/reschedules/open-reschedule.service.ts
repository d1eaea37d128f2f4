import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { Transaction } from '../database/transaction.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { buildRescheduleRequestMessage } from './reschedules.notifications.js';
import { reschedules } from './reschedules.tables.js';

// Each export expects the caller to hold `lockBooking`, and does nothing without an open request.

function buildOpenCondition(bookingId: string): SQL | undefined {
  return and(eq(reschedules.bookingId, bookingId), isNull(reschedules.closedAt));
}

export async function closeOpenReschedule(
  { database, clock }: Transaction,
  bookingId: string,
  status: 'applied' | 'dismissed',
): Promise<void> {
  await database
    .update(reschedules)
    .set({ status, closedAt: clock.now() })
    .where(buildOpenCondition(bookingId));
}

/** Hands the open request back to the family, who keep the old time or choose a new match. */
export async function declineOpenReschedule(
  { database }: Transaction,
  bookingId: string,
): Promise<void> {
  await database
    .update(reschedules)
    .set({ status: 'declined' })
    .where(buildOpenCondition(bookingId));
}

/** Asks `carerId`, who has just accepted the old time, about the request of a returned booking. */
export async function forwardOpenReschedule(
  transaction: Transaction,
  booking: NotifiedBooking,
  carerId: string,
): Promise<void> {
  const [reschedule] = await transaction.database
    .update(reschedules)
    .set({ status: 'pending' })
    .where(buildOpenCondition(booking.id))
    .returning();
  if (!reschedule) return;
  await notifyUsers(
    transaction,
    [carerId],
    buildRescheduleRequestMessage(booking, reschedule.startsAt),
  );
}
