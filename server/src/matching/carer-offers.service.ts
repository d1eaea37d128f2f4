import { and, eq, sql } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import {
  getBookingRow,
  runBookingAction,
  runCarerAction,
} from '../bookings/booking-actions.service.js';
import { assertBookingStatus, changeBookingStatus } from '../bookings/booking-status.service.js';
import { ACCEPTED_STATUSES } from '../bookings/bookings.codes.js';
import { bookings, type BookingRow } from '../bookings/bookings.tables.js';
import { getMatchDeadline } from '../bookings/deadline-rules.js';
import { carers } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page, type PageQuery } from '../http/pagination.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { openDeposit } from '../payments/payment-lifecycle.service.js';
import { forwardOpenReschedule } from '../reschedules/open-reschedule.service.js';
import { buildFreeCondition, buildLicenseCondition } from './availability.js';
import { buildAcceptanceMessage } from './matching.notifications.js';
import type { Offer } from './offers.schemas.js';
import { closeOpenOffers, releaseOffer, setOfferStatus } from './offers.service.js';
import { offers, type OfferRow } from './offers.tables.js';
import { returnBooking } from './returns.service.js';
import { formatShortName } from './short-name.js';

type OfferAction = (
  transaction: Transaction,
  booking: BookingRow,
  offer: OfferRow,
) => Promise<void>;

/** The open offers that the carer can still accept, soonest job first. */
export async function listOffers(
  context: Context,
  user: CurrentUser,
  { cursor, limit }: PageQuery,
): Promise<Page<Offer>> {
  const rows = await context.database
    .select({ offer: offers, booking: bookings, hospital: hospitals })
    .from(offers)
    .innerJoin(bookings, eq(bookings.id, offers.bookingId))
    .innerJoin(carers, eq(carers.userId, offers.carerId))
    .leftJoin(hospitals, eq(hospitals.id, bookings.hospitalId))
    .where(
      and(
        eq(offers.carerId, user.id),
        eq(offers.status, 'open'),
        eq(carers.status, 'verified'),
        buildFreeCondition(offers.carerId, bookings),
        buildCursorCondition(cursor, [offers.startsAt, offers.id], 'ascending'),
      ),
    )
    .orderBy(offers.startsAt, offers.id)
    .limit(limit + 1);

  const page = buildPage(rows, limit, ({ offer }) => [offer.startsAt, offer.id]);
  const items = page.items
    .filter(({ booking }) => getMatchDeadline(context.config.rules, booking) > context.clock.now())
    .map(({ offer, booking, hospital }) => ({ ...booking, ...offer, hospital }));
  return { ...page, items };
}

async function getOwnOffer(
  context: Context,
  user: CurrentUser,
  offerId: string,
): Promise<OfferRow> {
  const [offer] = await context.database
    .select()
    .from(offers)
    .where(and(eq(offers.id, offerId), eq(offers.carerId, user.id)));
  if (!offer) throw new ApiError('forbidden', `User ${user.id} has no offer ${offerId}`);
  return offer;
}

/** Returns the booking's ID. */
async function runOfferAction(
  context: Context,
  user: CurrentUser,
  offerId: string,
  action: OfferAction,
): Promise<string> {
  const { bookingId } = await getOwnOffer(context, user, offerId);
  const booking = await getBookingRow(context, user, bookingId);
  await runBookingAction(context, user, booking, async (transaction, lockedBooking) =>
    action(transaction, lockedBooking, await getOwnOffer(transaction, user, offerId)),
  );
  return bookingId;
}

/** Throws 409 unless the carer may work at the job's time. The caller holds the carer's lock. */
export async function assertCarerCanWork(
  transaction: Transaction,
  carerId: string,
  job: Pick<BookingRow, 'id' | 'date' | 'startsAt' | 'endsAt'>,
): Promise<void> {
  const [carer] = await transaction.database
    .select({ isFree: sql<boolean>`${buildFreeCondition(sql`${carerId}`, job)}` })
    .from(carers)
    .where(
      and(eq(carers.userId, carerId), eq(carers.status, 'verified'), buildLicenseCondition(job)),
    );
  if (!carer) {
    throw new ApiError(
      'carer_not_eligible',
      `Carer ${carerId} is not verified and licensed on ${job.date}`,
    );
  }
  if (!carer.isFree) {
    throw new ApiError(
      'carer_schedule_conflict',
      `Carer ${carerId} has a job that overlaps booking ${job.id}`,
    );
  }
}

async function assignCarer(
  transaction: Transaction,
  booking: BookingRow,
  user: CurrentUser,
): Promise<void> {
  const matchedBooking = await changeBookingStatus(transaction, booking, {
    status: 'matched',
    byUserId: user.id,
    values: { carerId: user.id, nextOfferAt: null },
  });
  const deposit = await openDeposit(transaction, matchedBooking);
  await changeBookingStatus(transaction, matchedBooking, {
    status: deposit.status === 'approved' ? 'confirmed' : 'awaiting_deposit',
    byUserId: user.id,
  });
  await notifyFamily(
    transaction,
    booking.elderId,
    buildAcceptanceMessage(booking, formatShortName(user.displayName), deposit),
  );
  await forwardOpenReschedule(transaction, booking, user.id);
}

/** The first acceptance wins, and a retry changes nothing. Returns the booking's ID. */
export function acceptOffer(context: Context, user: CurrentUser, offerId: string): Promise<string> {
  return runOfferAction(context, user, offerId, async (transaction, booking, offer) => {
    if (offer.status === 'accepted') return;
    if (offer.status === 'taken') {
      throw new ApiError('offer_taken', `Another carer accepted booking ${booking.id}`);
    }
    await assertCarerCanWork(transaction, user.id, booking);
    if (offer.status !== 'open') {
      throw new ApiError('offer_closed', `Offer ${offerId} is ${offer.status}`);
    }
    await setOfferStatus(transaction, offerId, 'accepted');
    await closeOpenOffers(transaction, booking.id, 'taken');
    await assignCarer(transaction, booking, user);
  });
}

/** Declining an offer that has already closed changes nothing. */
export async function declineOffer(
  context: Context,
  user: CurrentUser,
  offerId: string,
): Promise<void> {
  await runOfferAction(context, user, offerId, async (transaction, booking, offer) => {
    if (offer.status === 'accepted') {
      throw new ApiError(
        'offer_closed',
        `Offer ${offerId} is accepted; withdraw from the job instead`,
      );
    }
    if (offer.status === 'open') await releaseOffer(transaction, booking, offer, 'declined');
  });
}

export async function withdrawFromJob(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  reason: string,
): Promise<void> {
  const { carerId } = await getBookingRow(context, user, bookingId);
  const isOwnWithdrawal = and(
    eq(offers.bookingId, bookingId),
    eq(offers.carerId, user.id),
    eq(offers.status, 'carer_withdrew'),
  );
  const isRetry =
    carerId !== user.id && (await context.database.$count(offers, isOwnWithdrawal)) > 0;
  if (isRetry) return;

  await runCarerAction(context, user, bookingId, (transaction, booking) => {
    assertBookingStatus(booking, ACCEPTED_STATUSES);
    return returnBooking(transaction, booking, {
      reason: 'carer_withdrew',
      byUserId: user.id,
      note: reason,
    });
  });
}
