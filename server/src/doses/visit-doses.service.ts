import { and, eq, inArray } from 'drizzle-orm';
import { assertHealthAccess, assertJobAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { getBookingRow } from '../bookings/booking-actions.service.js';
import { statusEvents, type BookingRow } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { addHours } from '../time/thai-time.js';
import { findNextChangeTime } from './dose-rules.js';
import { loadDoses, type StoredDose } from './doses.queries.js';
import type { CarerVisitDoses, VisitDoses } from './doses.schemas.js';
import { buildDose, type DoseViewer } from './doses.service.js';

type VisitBooking = Pick<
  BookingRow,
  'id' | 'elderId' | 'carerId' | 'status' | 'startsAt' | 'endsAt'
>;

interface Visit {
  doses: StoredDose[];
  isCarerPresent: boolean;
  unresolvedCount: number;
}

/**
 * Before arrival, a visit's doses are those of the booked hours. From arrival they also include
 * the doses that the carer can confirm on time, since nobody else may.
 */
export async function loadVisit(context: Context, booking: VisitBooking): Promise<Visit> {
  const events = await context.database
    .select({ step: statusEvents.step, at: statusEvents.at })
    .from(statusEvents)
    .where(
      and(eq(statusEvents.bookingId, booking.id), inArray(statusEvents.step, ['arrived', 'done'])),
    );
  const arrivedAt = events.find(event => event.step === 'arrived')?.at;
  if (!arrivedAt) {
    const period = { from: booking.startsAt, until: booking.endsAt };
    const { doses } = await loadDoses(context, booking.elderId, period);
    return { doses, isCarerPresent: false, unresolvedCount: 0 };
  }

  const { doseEarlyHours, doseMissedHours } = context.config.rules;
  const isCarerPresent = booking.status === 'in_progress';
  const presentUntil = isCarerPresent
    ? context.clock.now()
    : (events.find(event => event.step === 'done')?.at ?? booking.endsAt);
  const { doses } = await loadDoses(context, booking.elderId, {
    from: addHours(arrivedAt, -doseMissedHours),
    until: new Date(Math.max(+booking.endsAt, +addHours(presentUntil, doseEarlyHours) + 1)),
  });
  const isDueInVisit = (dose: StoredDose): boolean =>
    dose.scheduledAt >= arrivedAt && dose.scheduledAt <= presentUntil;

  if (!isCarerPresent) {
    const finishedDoses = doses.filter(
      dose => isDueInVisit(dose) || dose.log?.confirmedBy === booking.carerId,
    );
    return { doses: finishedDoses, isCarerPresent, unresolvedCount: 0 };
  }
  const unresolvedCount = doses.filter(dose => isDueInVisit(dose) && !dose.log).length;
  return { doses, isCarerPresent, unresolvedCount };
}

/** Returns the doses of a job, with the actions allowed to `userId`. The caller checks access. */
export async function listVisitDoses(
  context: Context,
  booking: VisitBooking,
  userId: string,
): Promise<VisitDoses> {
  const { doses, isCarerPresent, unresolvedCount } = await loadVisit(context, booking);
  const isConfirming = isCarerPresent && userId === booking.carerId;
  const viewer: DoseViewer = { userId, confirmsAs: isConfirming ? 'carer' : null };
  return {
    doses: doses.map(dose => buildDose(context, dose, viewer)),
    isCarerPresent,
    unresolvedCount,
    refreshAt: findNextChangeTime(doses, context.clock.now(), context.config.rules),
  };
}

export async function getCarerVisitDoses(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<CarerVisitDoses> {
  const booking = await getBookingRow(context, user, bookingId);
  await assertJobAccess(context, user, booking);
  const { elderId } = booking;
  const { offlineExpiresAt } = await assertHealthAccess(context, user, elderId);
  return { ...(await listVisitDoses(context, booking, user.id)), elderId, offlineExpiresAt };
}

/** Throws 409 unless each dose that fell due since the carer arrived has a recorded outcome. */
export async function assertDosesResolved(context: Context, booking: VisitBooking): Promise<void> {
  const { unresolvedCount } = await loadVisit(context, booking);
  if (unresolvedCount > 0) {
    throw new ApiError(
      'doses_unresolved',
      `Booking ${booking.id} has ${unresolvedCount} due doses without an outcome`,
      { details: { unresolvedCount } },
    );
  }
}
