import { and, eq, isNull, lte } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import { runCarerAction, runFamilyAction } from '../bookings/booking-actions.service.js';
import {
  assertBookingStatus,
  lockBooking,
  publishBookingChange,
  updateBooking,
} from '../bookings/booking-status.service.js';
import { UNSTARTED_STATUSES } from '../bookings/bookings.codes.js';
import { buildJobCancellationMessage } from '../bookings/bookings.notifications.js';
import type { BookingRow } from '../bookings/bookings.tables.js';
import { getBlockCount } from '../bookings/pricing.js';
import { calculateSchedule, type Schedule } from '../bookings/schedule.js';
import {
  assertElderFree,
  assertLeadTime,
  listOverlappingBookings,
} from '../bookings/schedule.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { processEach } from '../jobs/process-each.js';
import { assertCarerCanWork } from '../matching/carer-offers.service.js';
import { restartOffers } from '../matching/offers.service.js';
import { offers } from '../matching/offers.tables.js';
import { unassignCarer } from '../matching/returns.service.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { rescheduleDeposit } from '../payments/payment-lifecycle.service.js';
import { addHours } from '../time/thai-time.js';
import { closeOpenReschedule, declineOpenReschedule } from './open-reschedule.service.js';
import {
  buildRescheduledMessage,
  buildRescheduleExpiryMessage,
  buildRescheduleRefusalMessage,
  buildRescheduleRequestMessage,
} from './reschedules.notifications.js';
import type { NewReschedule, RescheduleParams } from './reschedules.schemas.js';
import { reschedules, type RescheduleRow } from './reschedules.tables.js';

interface RescheduleTarget {
  booking: BookingRow;
  reschedule: RescheduleRow | undefined;
  user: CurrentUser;
}

async function findReschedule(
  context: Context,
  { bookingId, rescheduleId }: RescheduleParams,
): Promise<RescheduleRow | undefined> {
  const [reschedule] = await context.database
    .select()
    .from(reschedules)
    .where(and(eq(reschedules.id, rescheduleId), eq(reschedules.bookingId, bookingId)));
  return reschedule;
}

/** A request lapses when its new start is this close. */
function getLatestLapsedStart({ clock, config }: Context): Date {
  return addHours(clock.now(), config.rules.unmatchedCutoffHours);
}

function assertRescheduleStatus(
  context: Context,
  reschedule: RescheduleRow | undefined,
  expectedStatus: 'pending' | 'declined',
): asserts reschedule is RescheduleRow {
  if (
    reschedule?.status !== expectedStatus ||
    reschedule.startsAt <= getLatestLapsedStart(context)
  ) {
    throw new ApiError('reschedule_closed', `The reschedule request is not ${expectedStatus}`);
  }
}

function calculateNewSchedule(
  context: Context,
  booking: BookingRow,
  input: NewReschedule,
): Schedule {
  const { rules } = context.config;
  const { service } = booking;
  const timeField = service === 'escort' ? 'appointmentTime' : 'slot';
  if (!input[timeField]) {
    throw new ApiError('invalid_input', `${timeField} is required for ${service}`, {
      fields: { [timeField]: 'required' },
    });
  }
  if (getBlockCount(rules, { ...input, service }) !== getBlockCount(rules, booking)) {
    throw new ApiError(
      'reschedule_price_differs',
      `slot ${input.slot} is priced differently from ${booking.slot}`,
      {
        fields: { slot: 'reschedule_price_differs' },
      },
    );
  }
  const schedule = calculateSchedule(rules, { ...input, service });
  if (schedule.startsAt.getTime() === booking.startsAt.getTime()) {
    throw new ApiError('reschedule_unchanged', `Booking ${booking.id} already has this time`);
  }
  assertLeadTime(context, schedule);
  return schedule;
}

async function moveBooking(
  transaction: Transaction,
  booking: BookingRow,
  { date, slot, appointmentTime, startsAt, endsAt }: Schedule,
  byUserId: string,
): Promise<BookingRow> {
  const movedBooking = await updateBooking(transaction, booking, {
    date,
    slot,
    appointmentTime,
    startsAt,
    endsAt,
    lateAlertedAt: null,
  });
  await transaction.database
    .update(offers)
    .set({ startsAt })
    .where(and(eq(offers.bookingId, booking.id), eq(offers.status, 'accepted')));
  await closeOpenReschedule(transaction, booking.id, 'applied');
  await rescheduleDeposit(transaction, movedBooking);
  await publishBookingChange(transaction, movedBooking);
  await notifyFamily(
    transaction,
    booking.elderId,
    buildRescheduledMessage(booking, startsAt),
    byUserId,
  );
  return movedBooking;
}

/** Asks the carer for a new time, replacing any open request. An unmatched booking moves at once. */
export function requestReschedule(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  input: NewReschedule,
): Promise<void> {
  return runFamilyAction(context, user, bookingId, async (transaction, booking) => {
    if (await findReschedule(transaction, { bookingId, rescheduleId: input.id })) return;
    assertBookingStatus(booking, UNSTARTED_STATUSES);
    const schedule = calculateNewSchedule(transaction, booking, input);
    await assertElderFree(transaction, booking.elderId, schedule, bookingId);

    await closeOpenReschedule(transaction, bookingId, 'dismissed');
    await transaction.database.insert(reschedules).values({
      id: input.id,
      bookingId,
      status: 'pending',
      ...schedule,
      requestedBy: user.id,
      createdAt: transaction.clock.now(),
    });
    if (booking.carerId) {
      await publishBookingChange(transaction, booking);
      await notifyUsers(
        transaction,
        [booking.carerId],
        buildRescheduleRequestMessage(booking, schedule.startsAt),
      );
    } else {
      await restartOffers(transaction, await moveBooking(transaction, booking, schedule, user.id));
    }
  });
}

/** The result skips `action` for a retry, which finds the request already in `resultStatus`. */
function defineRescheduleAction(
  runAction: typeof runFamilyAction,
  resultStatus: RescheduleRow['status'],
  action: (transaction: Transaction, target: RescheduleTarget) => Promise<void>,
): (context: Context, user: CurrentUser, params: RescheduleParams) => Promise<void> {
  return (context, user, params) =>
    runAction(context, user, params.bookingId, async (transaction, booking) => {
      const reschedule = await findReschedule(transaction, params);
      if (reschedule?.status !== resultStatus)
        await action(transaction, { booking, reschedule, user });
    });
}

export const acceptReschedule = defineRescheduleAction(
  runCarerAction,
  'applied',
  async (transaction, { booking, reschedule, user }) => {
    assertRescheduleStatus(transaction, reschedule, 'pending');
    const { elderId, id } = booking;
    if ((await listOverlappingBookings(transaction, elderId, reschedule, id)).length > 0) {
      throw new ApiError('reschedule_closed', 'The family has since booked the requested time');
    }
    await assertCarerCanWork(transaction, user.id, { ...reschedule, id });
    await moveBooking(transaction, booking, reschedule, user.id);
  },
);

export const declineReschedule = defineRescheduleAction(
  runCarerAction,
  'declined',
  async (transaction, { booking, reschedule }) => {
    assertRescheduleStatus(transaction, reschedule, 'pending');
    await declineOpenReschedule(transaction, booking.id);
    await publishBookingChange(transaction, booking);
    await notifyFamily(transaction, booking.elderId, buildRescheduleRefusalMessage(booking));
  },
);

/** Keeps the old time, whether the request is pending or declined. */
export const dismissReschedule = defineRescheduleAction(
  runFamilyAction,
  'dismissed',
  async (transaction, { booking, reschedule }) => {
    if (!reschedule || reschedule.closedAt) {
      throw new ApiError('reschedule_closed', 'The reschedule request is not open');
    }
    await closeOpenReschedule(transaction, booking.id, 'dismissed');
    await publishBookingChange(transaction, booking);
  },
);

/** Moves the booking to the time that its carer declined, and looks for another carer. */
export const rematchReschedule = defineRescheduleAction(
  runFamilyAction,
  'applied',
  async (transaction, { booking, reschedule, user }) => {
    assertRescheduleStatus(transaction, reschedule, 'declined');
    await assertElderFree(transaction, booking.elderId, reschedule, booking.id);

    const { carerId } = booking;
    const unmatchedBooking = carerId
      ? await unassignCarer(transaction, booking, { reason: 'rescheduled', byUserId: user.id })
      : booking;
    const movedBooking = await moveBooking(transaction, unmatchedBooking, reschedule, user.id);
    if (carerId) {
      // The refusal carries over to the new start, so that best match does not ask this carer.
      await transaction.database
        .update(offers)
        .set({ startsAt: reschedule.startsAt })
        .where(and(eq(offers.bookingId, booking.id), eq(offers.carerId, carerId)));
      await notifyUsers(transaction, [carerId], buildJobCancellationMessage(booking));
    }
    await restartOffers(transaction, movedBooking);
  },
);

/** Periodic task: closes the open requests whose new start is too close to arrange. */
export async function expireReschedules(context: Context): Promise<void> {
  const rows = await context.database
    .select({ bookingId: reschedules.bookingId, rescheduleId: reschedules.id })
    .from(reschedules)
    .where(
      and(isNull(reschedules.closedAt), lte(reschedules.startsAt, getLatestLapsedStart(context))),
    );
  await processEach(context, rows, params =>
    runTransaction(context, async transaction => {
      const booking = await lockBooking(transaction, params.bookingId);
      if ((await findReschedule(transaction, params))?.closedAt) return;
      await closeOpenReschedule(transaction, booking.id, 'dismissed');
      await publishBookingChange(transaction, booking);
      await notifyFamily(transaction, booking.elderId, buildRescheduleExpiryMessage(booking));
    }),
  );
}
