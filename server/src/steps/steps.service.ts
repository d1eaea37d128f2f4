import { and, eq } from 'drizzle-orm';
import { assertJobAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { runCarerAction } from '../bookings/booking-actions.service.js';
import {
  assertBookingStatus,
  changeBookingStatus,
  publishBookingChange,
  updateBooking,
} from '../bookings/booking-status.service.js';
import { ACCEPTED_STATUSES } from '../bookings/bookings.codes.js';
import { statusEvents, type BookingRow } from '../bookings/bookings.tables.js';
import { endCarerAccess } from '../bookings/carer-access.service.js';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { assertDosesResolved } from '../doses/visit-doses.service.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { openBalance } from '../payments/payment-lifecycle.service.js';
import { publishStatus } from '../realtime/realtime.service.js';
import { assertReportSubmitted } from '../reports/job-reports.service.js';
import { closeOpenReschedule } from '../reschedules/open-reschedule.service.js';
import type { NewStep } from './carer-jobs.schemas.js';
import { getDepartureOpensAt, getNextStep, getStepBlocker, isSkippable } from './step-rules.js';
import { buildStepMessage } from './steps.notifications.js';

async function assertStepAllowed(
  transaction: Transaction,
  user: CurrentUser,
  booking: BookingRow,
  { step, outcome }: NewStep,
): Promise<void> {
  assertBookingStatus(booking, [...ACCEPTED_STATUSES, 'in_progress']);
  await assertJobAccess(transaction, user, booking);
  const expectedStep = getNextStep(booking);
  if (step !== expectedStep) {
    throw new ApiError('step_out_of_order', `The next step is ${expectedStep}, not ${step}`);
  }
  if (outcome === 'not_needed' && !isSkippable(step)) {
    throw new ApiError('step_not_skippable', `Step ${step} cannot be recorded as not_needed`);
  }
  const { rules } = transaction.config;
  const blocker = getStepBlocker(rules, booking, transaction.clock.now());
  if (blocker) {
    throw new ApiError(blocker, `Booking ${booking.id} is not ready for departure`, {
      details: { opensAt: getDepartureOpensAt(rules, booking) },
    });
  }
  if (step === 'done') {
    await assertDosesResolved(transaction, booking);
    assertReportSubmitted(booking);
  }
}

/** Takes a locked job through `completed`, opens its balance and ends the carer's access. */
export async function completeJob(
  transaction: Transaction,
  booking: BookingRow,
  byUserId: string,
  note?: string,
): Promise<void> {
  const completedBooking = await changeBookingStatus(transaction, booking, {
    status: 'completed',
    byUserId,
    note,
  });
  await openBalance(
    transaction,
    await changeBookingStatus(transaction, completedBooking, {
      status: 'awaiting_balance',
      byUserId,
    }),
  );
  await endCarerAccess(transaction, booking);
}

/** A retry of a recorded step changes nothing. */
export function recordStep(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  input: NewStep,
): Promise<void> {
  return runCarerAction(context, user, bookingId, async (transaction, booking) => {
    const { database, cipher, clock } = transaction;
    const { step, outcome, note } = input;
    const isSameStep = and(eq(statusEvents.bookingId, bookingId), eq(statusEvents.step, step));
    if ((await database.$count(statusEvents, isSameStep)) > 0) return;
    await assertStepAllowed(transaction, user, booking, input);

    const event = { bookingId, step, at: clock.now(), byUserId: user.id };
    await database
      .insert(statusEvents)
      .values({ ...event, outcome, note: cipher.encryptNullable(note || null) });
    await publishStatus(transaction, event);
    const advancedBooking = await updateBooking(transaction, booking, { currentStep: step });
    if (step === 'departed') {
      await changeBookingStatus(transaction, advancedBooking, {
        status: 'in_progress',
        byUserId: user.id,
      });
      await closeOpenReschedule(transaction, bookingId, 'dismissed');
    } else if (step === 'done') {
      await completeJob(transaction, advancedBooking, user.id);
    } else {
      await publishBookingChange(transaction, advancedBooking);
    }
    await notifyFamily(transaction, booking.elderId, buildStepMessage(booking, input));
  });
}
