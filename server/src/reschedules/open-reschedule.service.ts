import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../database/transaction.js';
import { reschedules } from './reschedules.tables.js';

// Both functions expect the caller to hold `lockBooking`, and do nothing without an open request.

export async function closeOpenReschedule(
  { database, clock }: Transaction,
  bookingId: string,
  status: 'applied' | 'dismissed',
): Promise<void> {
  await database
    .update(reschedules)
    .set({ status, closedAt: clock.now() })
    .where(and(eq(reschedules.bookingId, bookingId), isNull(reschedules.closedAt)));
}

/** Hands the open request back to the family, who keep the old time or choose a new match. */
export async function declineOpenReschedule(
  { database }: Transaction,
  bookingId: string,
): Promise<void> {
  await database
    .update(reschedules)
    .set({ status: 'declined' })
    .where(and(eq(reschedules.bookingId, bookingId), isNull(reschedules.closedAt)));
}
