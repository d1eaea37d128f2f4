import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { elderLinks } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import type { Page, PageQuery } from '../http/pagination.js';
import { loadCriteria } from '../matching/candidates.service.js';
import type { CarerMatch } from '../matching/carer-search.schemas.js';
import { listCarerMatches } from '../matching/carer-search.service.js';
import { offerToCarer } from '../matching/offers.service.js';
import { offers } from '../matching/offers.tables.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { findCurrentPayment } from '../payments/payment-lifecycle.service.js';
import { canWriteOff } from '../payments/payment-rules.js';
import { reschedules } from '../reschedules/reschedules.tables.js';
import { buildStaffEndMessage } from '../steps/steps.notifications.js';
import { completeJob } from '../steps/steps.service.js';
import { users } from '../users/users.tables.js';
import { getBookingRow, runBookingAction, type BookingAction } from './booking-actions.service.js';
import { loadBookingRecords } from './booking-reads.service.js';
import { assertBookingStatus, updateBooking } from './booking-status.service.js';
import { buildBooking } from './booking-views.js';
import { bookingHistory, type BookingRow } from './bookings.tables.js';
import { cancelBooking } from './cancellation.service.js';
import { isOverrun } from './deadline-rules.js';
import type { JobEnd, StaffBooking } from './staff-bookings.schemas.js';

const contactColumns = {
  id: users.id,
  name: users.displayName,
  role: users.role,
  phone: users.phone,
};

function getMinAdjustment(booking: BookingRow): number {
  return booking.deposit - booking.price;
}

async function loadActivity(
  { database, cipher }: Context,
  booking: BookingRow,
): Promise<Pick<StaffBooking, 'family' | 'history' | 'offers' | 'reschedules'>> {
  const [family, historyRows, offerRows, rescheduleRows] = await Promise.all([
    database
      .select(contactColumns)
      .from(elderLinks)
      .innerJoin(users, eq(users.id, elderLinks.userId))
      .where(eq(elderLinks.elderId, booking.elderId))
      .orderBy(elderLinks.createdAt),
    database
      .select({ entry: bookingHistory, by: contactColumns })
      .from(bookingHistory)
      .leftJoin(users, eq(users.id, bookingHistory.byUserId))
      .where(eq(bookingHistory.bookingId, booking.id))
      .orderBy(bookingHistory.id),
    database
      .select({ offer: offers, carer: contactColumns })
      .from(offers)
      .innerJoin(users, eq(users.id, offers.carerId))
      .where(eq(offers.bookingId, booking.id))
      .orderBy(offers.createdAt, offers.closedAt),
    database
      .select()
      .from(reschedules)
      .where(eq(reschedules.bookingId, booking.id))
      .orderBy(reschedules.createdAt),
  ]);
  return {
    family,
    history: historyRows.map(({ entry, by }) => ({
      ...entry,
      by,
      note: cipher.decryptNullable(entry.note),
    })),
    offers: offerRows.map(({ offer, carer }) => ({ ...offer, carer })),
    reschedules: rescheduleRows,
  };
}

export async function getStaffBooking(context: Context, bookingId: string): Promise<StaffBooking> {
  const [record] = await loadBookingRecords(context, [bookingId]);
  if (!record) throw new ApiError('not_found', `Booking ${bookingId} does not exist`);

  const { booking, carer } = record;
  const view = buildBooking(context, record);
  const balance = await findCurrentPayment(context, bookingId, 'balance');
  return {
    ...view,
    ...(await loadActivity(context, booking)),
    province: (await loadCriteria(context, booking)).location.province,
    carerContact: carer && { ...carer, role: 'carer' },
    isOverrun: isOverrun(booking, context.clock.now()),
    minAdjustment: getMinAdjustment(booking),
    actions: {
      canDirect: view.actions.canRematch,
      canCancel: view.actions.canCancel,
      canEnd: booking.status === 'in_progress',
      canWriteOff: balance !== undefined && canWriteOff(balance, context.clock.now()),
    },
  };
}

/** It includes carers who declined, whom staff may have persuaded by phone. */
export async function listEligibleCarers(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  query: PageQuery,
): Promise<Page<CarerMatch>> {
  const booking = await getBookingRow(context, user, bookingId);
  const criteria = await loadCriteria(context, booking);
  return listCarerMatches(context, { ...query, elderId: booking.elderId, criteria });
}

async function runStaffAction(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  action: BookingAction,
): Promise<void> {
  await runBookingAction(context, user, await getBookingRow(context, user, bookingId), action);
}

/** Adds an offer beside any that are open. The carer still accepts or declines. */
export function directBooking(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  carerId: string,
): Promise<void> {
  return runStaffAction(context, user, bookingId, async (transaction, booking) => {
    assertBookingStatus(booking, ['pending_match']);
    await offerToCarer(transaction, booking, carerId, 'staff');
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: 'booking_directed',
      bookingId,
      elderId: booking.elderId,
      carerId,
    });
  });
}

export function cancelStaffBooking(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  reason: string,
): Promise<void> {
  return runStaffAction(context, user, bookingId, async (transaction, booking) => {
    if (booking.status === 'cancelled') return;
    await cancelBooking(transaction, booking, { reason: 'staff', byUserId: user.id, note: reason });
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: 'booking_cancelled',
      bookingId,
      elderId: booking.elderId,
    });
  });
}

/** A retry with the same `reason` and `adjustment` changes nothing. */
export function endJob(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  { reason, adjustment }: JobEnd,
): Promise<void> {
  return runStaffAction(context, user, bookingId, async (transaction, booking) => {
    const { cipher } = transaction;
    const isRetry =
      cipher.decryptNullable(booking.endReason) === reason && booking.adjustment === adjustment;
    if (isRetry) return;
    assertBookingStatus(booking, ['in_progress']);
    const minAdjustment = getMinAdjustment(booking);
    if (adjustment < minAdjustment) {
      throw new ApiError(
        'adjustment_too_low',
        `adjustment ${adjustment} is below ${minAdjustment}`,
        {
          fields: { adjustment: 'adjustment_too_low' },
          details: { minAdjustment },
        },
      );
    }
    const { elderId, carerId } = booking;
    const endReason = cipher.encrypt(reason);
    await completeJob(
      transaction,
      await updateBooking(transaction, booking, { adjustment, endReason }),
      user.id,
      reason,
    );
    await notifyFamily(transaction, elderId, buildStaffEndMessage(booking, 'booking'));
    if (carerId) await notifyUsers(transaction, [carerId], buildStaffEndMessage(booking, 'jobs'));
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: 'booking_ended',
      bookingId,
      elderId,
      carerId,
      details: { adjustment },
    });
  });
}
