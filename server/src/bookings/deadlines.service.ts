import { and, eq, inArray, isNull, lt, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { carers } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/transaction.js';
import { processEach } from '../jobs/process-each.js';
import {
  buildFreeCondition,
  buildLicenseCondition,
  buildWorkingCondition,
} from '../matching/availability.js';
import { buildNoMatchMessage } from '../matching/matching.notifications.js';
import { offerToNextCandidate, releaseOffer } from '../matching/offers.service.js';
import { offers } from '../matching/offers.tables.js';
import { notifyFamily, notifyStaff } from '../notifications/notify.service.js';
import { buildLateArrivalMessage, buildOverrunMessage } from '../steps/steps.notifications.js';
import { addHours, addMinutes } from '../time/thai-time.js';
import type { BookingAction } from './booking-actions.service.js';
import { lockBooking, publishBookingChange, updateBooking } from './booking-status.service.js';
import { bookings } from './bookings.tables.js';
import { cancelExpiredBooking } from './cancellation.service.js';

const isUnmatched = eq(bookings.status, 'pending_match');

function listBookingIds(context: Context, condition: SQL | undefined): Promise<{ id: string }[]> {
  return context.database
    .select({ id: bookings.id })
    .from(bookings)
    .where(condition)
    .orderBy(bookings.startsAt);
}

/**
 * Runs `action` on each booking that matches `isDue`. The condition is checked again under the row
 * lock, so with several processes only the first applies it, provided that `action` makes it false.
 */
async function processDueBookings(
  context: Context,
  isDue: SQL | undefined,
  action: BookingAction,
): Promise<void> {
  await processEach(context, await listBookingIds(context, isDue), ({ id }) =>
    runTransaction(context, async transaction => {
      const [booking] = await transaction.database
        .select()
        .from(bookings)
        .where(and(eq(bookings.id, id), isDue))
        .for('no key update');
      if (booking) await action(transaction, booking);
    }),
  );
}

export async function cancelUnmatchedBookings(context: Context): Promise<void> {
  const now = context.clock.now();
  const isDue = and(
    isUnmatched,
    lte(bookings.startsAt, addHours(now, context.config.rules.unmatchedCutoffHours)),
    or(isNull(bookings.returnReason), lte(bookings.startsAt, now)),
  );
  await processEach(context, await listBookingIds(context, isDue), ({ id }) =>
    cancelExpiredBooking(context, id),
  );
}

/** Closes the open offers of carers who have since taken another job, time off, or lost their status. */
export async function releaseUnavailableOffers(context: Context): Promise<void> {
  const isAvailable = sql`(${carers.status} = 'verified' AND ${buildLicenseCondition(bookings)}
    AND ${buildWorkingCondition(bookings)} AND ${buildFreeCondition(carers.userId, bookings)})`;
  const rows = await context.database
    .select({ offerId: offers.id, bookingId: offers.bookingId })
    .from(offers)
    .innerJoin(bookings, eq(bookings.id, offers.bookingId))
    .innerJoin(carers, eq(carers.userId, offers.carerId))
    .where(and(eq(offers.status, 'open'), isUnmatched, not(isAvailable)));

  await processEach(context, rows, ({ offerId, bookingId }) =>
    runTransaction(context, async transaction => {
      const booking = await lockBooking(transaction, bookingId);
      const [offer] = await transaction.database
        .select()
        .from(offers)
        .where(eq(offers.id, offerId));
      if (offer?.status === 'open') await releaseOffer(transaction, booking, offer, 'unavailable');
    }),
  );
}

export function sendDueOffers(context: Context): Promise<void> {
  const isDue = and(isUnmatched, lte(bookings.nextOfferAt, context.clock.now()));
  return processDueBookings(context, isDue, offerToNextCandidate);
}

export function sendNoMatchNotices(context: Context): Promise<void> {
  const now = context.clock.now();
  return processDueBookings(
    context,
    and(isUnmatched, lte(bookings.noMatchNoticeAt, now)),
    async (transaction, booking) => {
      await updateBooking(transaction, booking, { noMatchNoticeAt: null, noMatchNoticedAt: now });
      await publishBookingChange(transaction, booking);
      await notifyFamily(transaction, booking.elderId, buildNoMatchMessage(booking));
    },
  );
}

/** It includes `awaiting_deposit`, in which an unreviewed slip prevents the departure. */
export function alertLateArrivals(context: Context): Promise<void> {
  const now = context.clock.now();
  const isDue = and(
    inArray(bookings.status, ['awaiting_deposit', 'confirmed', 'in_progress']),
    lte(bookings.startsAt, addMinutes(now, -context.config.rules.lateArrivalMinutes)),
    or(isNull(bookings.currentStep), eq(bookings.currentStep, 'departed')),
    isNull(bookings.lateAlertedAt),
  );
  return processDueBookings(context, isDue, async (transaction, booking) => {
    await updateBooking(transaction, booking, { lateAlertedAt: now });
    await publishBookingChange(transaction, booking);
    await notifyFamily(transaction, booking.elderId, buildLateArrivalMessage(booking, 'booking'));
    await notifyStaff(transaction, buildLateArrivalMessage(booking, 'attention'));
  });
}

export function alertOverruns(context: Context): Promise<void> {
  const now = context.clock.now();
  const isDue = and(
    eq(bookings.status, 'in_progress'),
    lt(bookings.endsAt, now),
    isNull(bookings.overrunAlertedAt),
  );
  return processDueBookings(context, isDue, async (transaction, booking) => {
    await updateBooking(transaction, booking, { overrunAlertedAt: now });
    await publishBookingChange(transaction, booking);
    await notifyStaff(transaction, buildOverrunMessage(booking));
  });
}
