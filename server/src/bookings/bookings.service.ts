import { eq } from 'drizzle-orm';
import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { lockFamilyElder } from '../elders/elders.service.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { ApiError } from '../http/api-error.js';
import { REFUSED_OFFER_STATUSES } from '../matching/offers.codes.js';
import {
  closeOpenOffers,
  listOfferedCarerIds,
  offerToCarer,
  offerToNextCandidate,
} from '../matching/offers.service.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { addHours } from '../time/thai-time.js';
import { findBookingRow, runFamilyAction } from './booking-actions.service.js';
import type { MatchingChange, NewBooking } from './booking-input.schemas.js';
import { getQuote } from './booking-options.service.js';
import {
  assertBookingStatus,
  publishBookingChange,
  updateBooking,
} from './booking-status.service.js';
import { buildNewBookingMessage } from './bookings.notifications.js';
import { bookingHistory, bookings, type BookingRow } from './bookings.tables.js';
import { cancelBooking, cancelExpiredBooking } from './cancellation.service.js';
import { generateReference } from './reference.js';
import { calculateSchedule } from './schedule.js';
import { listOverlappingBookings } from './schedule.service.js';

async function assertHospitalActive(context: Context, hospitalId: string): Promise<void> {
  const [hospital] = await context.database
    .select({ active: hospitals.active })
    .from(hospitals)
    .where(eq(hospitals.id, hospitalId));
  if (!hospital?.active) {
    throw new ApiError('hospital_inactive', `Hospital ${hospitalId} is not an active partner`, {
      fields: { hospitalId: 'hospital_inactive' },
    });
  }
}

/** Draws another reference when the first is in use. */
async function insertBooking(
  transaction: Transaction,
  values: Omit<typeof bookings.$inferInsert, 'reference'>,
): Promise<BookingRow> {
  const [booking] = await transaction.database
    .insert(bookings)
    .values({ ...values, reference: generateReference() })
    .onConflictDoNothing({ target: bookings.reference })
    .returning();
  return booking ?? insertBooking(transaction, values);
}

async function submitBooking(
  transaction: Transaction,
  user: CurrentUser,
  input: NewBooking,
): Promise<BookingRow> {
  const { rules } = transaction.config;
  const { price, deposit } = await getQuote(transaction, input);
  if (price !== input.expectedPrice) {
    throw new ApiError(
      'price_changed',
      `The price is ${price}, not expectedPrice ${input.expectedPrice}`,
      {
        details: { price, deposit },
      },
    );
  }
  const { hospitalId, department } = input;
  const destination = input.service === 'escort' ? { hospitalId, department } : {};
  if (destination.hospitalId) await assertHospitalActive(transaction, destination.hospitalId);

  const now = transaction.clock.now();
  const booking = await insertBooking(transaction, {
    id: input.id,
    elderId: input.elderId,
    bookedBy: user.id,
    status: 'pending_match',
    service: input.service,
    ...calculateSchedule(rules, input),
    ...destination,
    carerKind: input.carerKind,
    traits: input.traits,
    languages: input.languages,
    price,
    deposit,
    noMatchNoticeAt: addHours(now, rules.noMatchNoticeHours),
    createdAt: now,
  });
  await transaction.database
    .insert(bookingHistory)
    .values({ bookingId: booking.id, status: booking.status, byUserId: user.id, at: now });
  return booking;
}

/** Gives the only offer to `carerId`, or starts best match without one. */
async function startMatching(
  transaction: Transaction,
  booking: BookingRow,
  carerId: string | undefined,
): Promise<void> {
  if (carerId) {
    await closeOpenOffers(transaction, booking.id, 'cancelled', [carerId]);
    await offerToCarer(transaction, booking, carerId, 'chosen');
    await updateBooking(transaction, booking, { chosenCarerId: carerId, nextOfferAt: null });
  } else {
    await offerToNextCandidate(
      transaction,
      await updateBooking(transaction, booking, { chosenCarerId: null }),
    );
  }
  await publishBookingChange(transaction, booking);
}

/** A retry with the same `id` changes nothing. */
export async function createBooking(
  context: Context,
  user: CurrentUser,
  input: NewBooking,
): Promise<void> {
  await assertFamilyAccess(context, user, input.elderId);
  const schedule = calculateSchedule(context.config.rules, input);
  for (const booking of await listOverlappingBookings(context, input.elderId, schedule)) {
    await cancelExpiredBooking(context, booking.id);
  }

  await runTransaction(context, async transaction => {
    await lockFamilyElder(transaction, user, input.elderId);
    const existingBooking = await findBookingRow(transaction, input.id);
    if (existingBooking?.elderId === input.elderId) return;

    const booking = await submitBooking(transaction, user, input);
    await startMatching(transaction, booking, input.carerId);
    await notifyFamily(
      transaction,
      booking.elderId,
      buildNewBookingMessage(booking, user.displayName),
      user.id,
    );
  });
}

/** Chooses another carer, switches to best match, or changes the filters of an unmatched booking. */
export function changeMatching(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  change: MatchingChange,
): Promise<void> {
  return runFamilyAction(context, user, bookingId, async (transaction, booking) => {
    assertBookingStatus(booking, ['pending_match']);
    const { carerId, traits = booking.traits, languages = booking.languages } = change;
    const refusedIds = await listOfferedCarerIds(transaction, booking, REFUSED_OFFER_STATUSES);
    if (carerId && refusedIds.includes(carerId)) {
      throw new ApiError('carer_unavailable', `Carer ${carerId} has declined booking ${bookingId}`);
    }

    const isNarrower =
      traits.some(trait => !booking.traits.includes(trait)) ||
      booking.languages.some(language => !languages.includes(language));
    const isWider =
      booking.traits.some(trait => !traits.includes(trait)) ||
      languages.some(language => !booking.languages.includes(language));
    const isBestMatchRetry = !carerId && !booking.chosenCarerId && !isNarrower && !isWider;
    if (isBestMatchRetry) return;

    if (isNarrower) await closeOpenOffers(transaction, booking.id, 'cancelled');
    await startMatching(
      transaction,
      await updateBooking(transaction, booking, { traits, languages }),
      carerId,
    );
  });
}

export function cancelFamilyBooking(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<void> {
  return runFamilyAction(context, user, bookingId, async (transaction, booking) => {
    if (booking.status === 'cancelled') return;
    await cancelBooking(transaction, booking, { reason: 'family', byUserId: user.id });
  });
}
