import { and, eq, inArray } from 'drizzle-orm';
import { changeBookingStatus, lockBooking } from '../bookings/booking-status.service.js';
import { ACCEPTED_STATUSES, type ReturnReason } from '../bookings/bookings.codes.js';
import { buildJobCancellationMessage } from '../bookings/bookings.notifications.js';
import { bookings, type BookingRow } from '../bookings/bookings.tables.js';
import { cancelBooking } from '../bookings/cancellation.service.js';
import { endCarerAccess } from '../bookings/carer-access.service.js';
import { getMatchDeadline } from '../bookings/deadline-rules.js';
import { acquireLock, type Transaction } from '../database/transaction.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { publishAccessEnded } from '../realtime/realtime.service.js';
import { declineOpenReschedule } from '../reschedules/open-reschedule.service.js';
import { addHours } from '../time/thai-time.js';
import { buildReturnMessage } from './matching.notifications.js';
import type { OfferStatus } from './offers.codes.js';
import { offerToNextCandidate } from './offers.service.js';
import { offers } from './offers.tables.js';

const OFFER_STATUS_BY_REASON: Record<ReturnReason, OfferStatus> = {
  carer_withdrew: 'carer_withdrew',
  carer_unavailable: 'unavailable',
  rescheduled: 'declined',
};

interface Return {
  reason: ReturnReason;
  byUserId: string | null;
  note?: string;
}

/** Takes a locked booking from its carer and switches it to best match. It makes no offer. */
export async function unassignCarer(
  transaction: Transaction,
  booking: BookingRow,
  { reason, byUserId, note }: Return,
): Promise<BookingRow> {
  const { database, config, clock } = transaction;
  const noMatchNoticeAt = booking.noMatchNoticedAt
    ? null
    : addHours(clock.now(), config.rules.noMatchNoticeHours);
  const returnedBooking = await changeBookingStatus(transaction, booking, {
    status: 'pending_match',
    byUserId,
    note,
    values: {
      carerId: null,
      chosenCarerId: null,
      returnReason: reason,
      noMatchNoticeAt,
      lateAlertedAt: null,
    },
  });
  await database
    .update(offers)
    .set({ status: OFFER_STATUS_BY_REASON[reason] })
    .where(and(eq(offers.bookingId, booking.id), eq(offers.status, 'accepted')));
  await endCarerAccess(transaction, booking);
  return returnedBooking;
}

/**
 * Looks for another carer for a locked booking whose carer cannot come, and tells the family. Past
 * the match deadline nobody could accept an offer, so it cancels the booking.
 */
export async function returnBooking(
  transaction: Transaction,
  booking: BookingRow,
  details: Return,
): Promise<void> {
  const returnedBooking = await unassignCarer(transaction, booking, details);
  const { config, clock } = transaction;
  const isRematching = clock.now() < getMatchDeadline(config.rules, returnedBooking);
  await notifyFamily(transaction, booking.elderId, buildReturnMessage(booking, isRematching));
  if (isRematching) {
    await declineOpenReschedule(transaction, booking.id);
    await offerToNextCandidate(transaction, returnedBooking);
  } else {
    await cancelBooking(transaction, returnedBooking, { reason: 'no_match', byUserId: null });
  }
}

/**
 * Returns the unstarted jobs of a carer who is no longer verified, and ends their access. Change the
 * carer's status first. A job in progress stays assigned, for staff to end.
 */
export async function returnCarerJobs(transaction: Transaction, carerId: string): Promise<void> {
  await acquireLock(transaction, `carer:${carerId}`);
  const jobs = await transaction.database
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.carerId, carerId),
        inArray(bookings.status, [...ACCEPTED_STATUSES, 'in_progress']),
      ),
    )
    .orderBy(bookings.id);

  for (const job of jobs) {
    const booking = await lockBooking(transaction, job.id);
    if (booking.status === 'in_progress') {
      await publishAccessEnded(transaction, carerId, booking.elderId);
    } else if (ACCEPTED_STATUSES.includes(booking.status)) {
      await returnBooking(transaction, booking, { reason: 'carer_unavailable', byUserId: null });
      await notifyUsers(transaction, [carerId], buildJobCancellationMessage(booking));
    }
  }
}
