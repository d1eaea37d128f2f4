import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { publishBookingChange, updateBooking } from '../bookings/booking-status.service.js';
import type { BookingRow } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { publishChange } from '../realtime/realtime.service.js';
import { addMinutes } from '../time/thai-time.js';
import {
  findCandidate,
  listCandidates,
  loadCriteria,
  type Candidate,
} from './candidates.service.js';
import { buildChosenCarerRefusalMessage, buildOfferMessage } from './matching.notifications.js';
import { REFUSED_OFFER_STATUSES, type OfferSource, type OfferStatus } from './offers.codes.js';
import { offers, type OfferRow } from './offers.tables.js';

// Every function that takes a `Transaction` expects the caller to hold `lockBooking`.

/** The carers whose offer for the booking's current start has one of `statuses`. */
export async function listOfferedCarerIds(
  context: Context,
  booking: Pick<BookingRow, 'id' | 'startsAt'>,
  statuses: OfferStatus[],
): Promise<string[]> {
  const rows = await context.database
    .select({ carerId: offers.carerId })
    .from(offers)
    .where(
      and(
        eq(offers.bookingId, booking.id),
        eq(offers.startsAt, booking.startsAt),
        inArray(offers.status, statuses),
      ),
    );
  return rows.map(row => row.carerId);
}

/** Does nothing if the candidate already has an open offer for the booking. */
async function insertOffer(
  transaction: Transaction,
  booking: BookingRow,
  candidate: Candidate,
  source: OfferSource,
): Promise<void> {
  const insertedRows = await transaction.database
    .insert(offers)
    .values({
      bookingId: booking.id,
      carerId: candidate.id,
      source,
      status: 'open',
      startsAt: booking.startsAt,
      distanceKm:
        candidate.distanceKm === null ? null : Math.max(1, Math.ceil(candidate.distanceKm)),
      createdAt: transaction.clock.now(),
    })
    .onConflictDoNothing()
    .returning({ id: offers.id });
  if (insertedRows.length === 0) return;

  await notifyUsers(transaction, [candidate.id], buildOfferMessage(booking));
  await publishBookingChange(transaction, { elderId: booking.elderId, carerId: candidate.id });
}

/** Offers the booking to one named carer, or throws 409 if they are not a candidate. */
export async function offerToCarer(
  transaction: Transaction,
  booking: BookingRow,
  carerId: string,
  source: OfferSource,
): Promise<void> {
  const candidate = await findCandidate(
    transaction,
    await loadCriteria(transaction, booking),
    carerId,
  );
  if (!candidate) {
    throw new ApiError(
      'carer_unavailable',
      `Carer ${carerId} is not a candidate for booking ${booking.id}`,
      {
        fields: { carerId: 'carer_unavailable' },
      },
    );
  }
  await insertOffer(transaction, booking, candidate, source);
}

/** Offers the booking to the best candidate who has not been asked, and schedules the next search. */
export async function offerToNextCandidate(
  transaction: Transaction,
  booking: BookingRow,
): Promise<void> {
  const { offerIntervalMinutes, offerRetryMinutes } = transaction.config.rules;
  const excludedIds = await listOfferedCarerIds(transaction, booking, [
    'open',
    ...REFUSED_OFFER_STATUSES,
  ]);
  const criteria = await loadCriteria(transaction, booking);
  const [candidate] = await listCandidates(transaction, criteria, { limit: 1, excludedIds });
  if (candidate) await insertOffer(transaction, booking, candidate, 'best_match');

  const delayMinutes = candidate ? offerIntervalMinutes : offerRetryMinutes;
  await updateBooking(transaction, booking, {
    nextOfferAt: addMinutes(transaction.clock.now(), delayMinutes),
  });
}

export async function setOfferStatus(
  { database, clock }: Transaction,
  offerId: string,
  status: OfferStatus,
): Promise<void> {
  await database
    .update(offers)
    .set({ status, closedAt: clock.now() })
    .where(eq(offers.id, offerId));
}

/** Closes an open offer that its carer will not take, and moves the matching on. */
export async function releaseOffer(
  transaction: Transaction,
  booking: BookingRow,
  offer: OfferRow,
  status: 'declined' | 'unavailable',
): Promise<void> {
  await setOfferStatus(transaction, offer.id, status);
  await publishBookingChange(transaction, { elderId: booking.elderId, carerId: offer.carerId });
  if (!booking.chosenCarerId) {
    await offerToNextCandidate(transaction, booking);
  } else if (booking.chosenCarerId === offer.carerId) {
    await notifyFamily(transaction, booking.elderId, buildChosenCarerRefusalMessage(booking));
  }
}

export async function closeOpenOffers(
  transaction: Transaction,
  bookingId: string,
  status: 'taken' | 'cancelled',
  keptCarerIds: string[] = [],
): Promise<void> {
  const closedOffers = await transaction.database
    .update(offers)
    .set({ status, closedAt: transaction.clock.now() })
    .where(
      and(
        eq(offers.bookingId, bookingId),
        eq(offers.status, 'open'),
        notInArray(offers.carerId, keptCarerIds),
      ),
    )
    .returning({ carerId: offers.carerId });
  await publishChange(
    transaction,
    closedOffers.map(offer => offer.carerId),
    ['Bookings'],
  );
}

/** Replaces the offers of a booking that has moved. */
export async function restartOffers(transaction: Transaction, booking: BookingRow): Promise<void> {
  await closeOpenOffers(transaction, booking.id, 'cancelled');
  const chosenCandidate =
    booking.chosenCarerId &&
    (await findCandidate(
      transaction,
      await loadCriteria(transaction, booking),
      booking.chosenCarerId,
    ));
  if (chosenCandidate) {
    await insertOffer(transaction, booking, chosenCandidate, 'chosen');
  } else if (!booking.chosenCarerId) {
    await offerToNextCandidate(transaction, booking);
  } else {
    await notifyFamily(transaction, booking.elderId, buildChosenCarerRefusalMessage(booking));
  }
}
