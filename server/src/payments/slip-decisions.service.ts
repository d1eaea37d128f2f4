import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { changeBookingStatus, publishBookingChange } from '../bookings/booking-status.service.js';
import type { BookingRow } from '../bookings/bookings.tables.js';
import { cancelBooking } from '../bookings/cancellation.service.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily, notifyUsers } from '../notifications/notify.service.js';
import { updatePayment } from './payment-lifecycle.service.js';
import {
  calculateDeadlineAfterRejection,
  getDepositExpiryReason,
  getRunningDeadline,
} from './payment-rules.js';
import {
  buildJobConfirmedMessage,
  buildSlipApprovedMessage,
  buildSlipRejectedMessage,
} from './payments.notifications.js';
import { runWithLockedPayment, type LockedPayment } from './payments.service.js';
import { payments, slips, type SlipRow } from './payments.tables.js';
import type { SlipRejection } from './staff-payments.schemas.js';

type SlipDecision = { status: 'approved' } | ({ status: 'rejected' } & SlipRejection);

/** Approves or rejects the named slip, if it is still pending. A retry does nothing. */
export async function decideSlip(
  context: Context,
  staff: CurrentUser,
  slipId: string,
  decision: SlipDecision,
): Promise<void> {
  const [slipPayment] = await context.database
    .select({ id: payments.id, bookingId: payments.bookingId })
    .from(slips)
    .innerJoin(payments, eq(payments.id, slips.paymentId))
    .where(eq(slips.id, slipId));
  if (!slipPayment) throw new ApiError('not_found', `Slip ${slipId} does not exist`);

  await runWithLockedPayment(context, slipPayment, async (transaction, lockedPayment) => {
    const { database, cipher, clock } = transaction;
    const slip = getOnlyRow(await database.select().from(slips).where(eq(slips.id, slipId)));
    if (slip.status === decision.status && slip.decidedBy === staff.id) return;
    assertPending(slip);

    const rejection = decision.status === 'rejected' ? decision : undefined;
    await database
      .update(slips)
      .set({
        status: decision.status,
        rejectReason: rejection?.reason,
        rejectNote: cipher.encryptNullable(rejection?.note || null),
        decidedBy: staff.id,
        decidedAt: clock.now(),
      })
      .where(eq(slips.id, slipId));

    const { booking, payment } = lockedPayment;
    await recordAuditEntry(transaction, {
      actorId: staff.id,
      action: `slip_${decision.status}`,
      bookingId: booking.id,
      elderId: booking.elderId,
      details: {
        part: payment.part,
        amount: payment.amount,
        ...(rejection && { reason: rejection.reason }),
      },
    });
    if (rejection) await rejectPayment(transaction, lockedPayment);
    else await approvePayment(transaction, lockedPayment, staff.id);
    await publishBookingChange(transaction, booking);
  });
}

function assertPending({ id, status }: SlipRow): void {
  if (status === 'pending') return;
  const message = `Slip ${id} is ${status}, not pending`;
  if (status === 'replaced') throw new ApiError('slip_replaced', message);
  if (status === 'cancelled') throw new ApiError('slip_withdrawn', message);
  throw new ApiError('slip_already_decided', message);
}

async function approvePayment(
  transaction: Transaction,
  { booking, payment }: LockedPayment,
  staffId: string,
): Promise<void> {
  const approvedAt = transaction.clock.now();
  await updatePayment(transaction, payment, { status: 'approved', approvedAt });

  const paidBooking = await advancePaidBooking(transaction, booking, staffId);
  await notifyFamily(transaction, booking.elderId, buildSlipApprovedMessage(paidBooking, payment));
  if (paidBooking.status === 'confirmed' && paidBooking.carerId) {
    await notifyUsers(transaction, [paidBooking.carerId], buildJobConfirmedMessage(paidBooking));
  }
}

/** A booking that waits for another carer stays as it is: the next acceptance confirms it. */
async function advancePaidBooking(
  transaction: Transaction,
  booking: BookingRow,
  staffId: string,
): Promise<BookingRow> {
  if (booking.status === 'pending_match') return booking;
  const status = booking.status === 'awaiting_deposit' ? 'confirmed' : 'closed';
  return changeBookingStatus(transaction, booking, { status, byUserId: staffId });
}

async function rejectPayment(
  transaction: Transaction,
  { booking, payment }: LockedPayment,
): Promise<void> {
  const { rules } = transaction.config;
  const rejectedAt = transaction.clock.now();
  const isDeposit = payment.part === 'deposit';
  const dueAt = isDeposit
    ? calculateDeadlineAfterRejection(rules, {
        dueAt: payment.dueAt,
        rejectedAt,
        startsAt: booking.startsAt,
      })
    : payment.dueAt;
  const rejectedPayment = await updatePayment(transaction, payment, { status: 'rejected', dueAt });

  // A deposit slip rejected after the job's start leaves no time for another.
  const reason = getDepositExpiryReason(rules, rejectedPayment, booking, rejectedAt);
  if (reason) {
    await cancelBooking(transaction, booking, { reason, byUserId: null });
    return;
  }

  const deadline = isDeposit ? getRunningDeadline(rejectedPayment, booking) : null;
  await notifyFamily(transaction, booking.elderId, buildSlipRejectedMessage(booking, deadline));
}
