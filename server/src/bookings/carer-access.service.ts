import { listCarerAccessJobs } from '../access/access.service.js';
import type { Transaction } from '../database/transaction.js';
import { evictFromBooking, publishAccessEnded } from '../realtime/realtime.service.js';
import type { BookingRow } from './bookings.tables.js';

/** Call it after a status change that ended the job for `carerId`. Another job keeps the profile. */
export async function endCarerAccess(
  transaction: Transaction,
  { id, carerId, elderId }: Pick<BookingRow, 'id' | 'carerId' | 'elderId'>,
): Promise<void> {
  if (!carerId) return;
  await evictFromBooking(transaction, carerId, id);
  const otherJobs = await listCarerAccessJobs(transaction, carerId, elderId);
  if (otherJobs.length === 0) await publishAccessEnded(transaction, carerId, elderId);
}
