import { and, eq, inArray, ne } from 'drizzle-orm';
import { changeBookingStatus } from '../bookings/booking-status.service.js';
import type { BookingRow } from '../bookings/bookings.tables.js';
import type { PaymentPart, SlipStatus } from '../codes/payment.codes.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import type { Transaction } from '../database/transaction.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { addHours } from '../time/thai-time.js';
import {
  calculateBalance,
  calculateDepositDeadline,
  calculateNextReminder,
  isOpen,
} from './payment-rules.js';
import { payments, refunds, slips, type PaymentRow } from './payments.tables.js';

// Every function that takes a `Transaction` expects the caller to hold `lockBooking`.

export async function findCurrentPayment(
  context: Context,
  bookingId: string,
  part: PaymentPart,
): Promise<PaymentRow | undefined> {
  const [payment] = await context.database
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.bookingId, bookingId),
        eq(payments.part, part),
        ne(payments.status, 'cancelled'),
      ),
    );
  return payment;
}

export async function insertPayment(
  { database, config, clock }: Transaction,
  payment: Pick<PaymentRow, 'bookingId' | 'part' | 'amount' | 'dueAt'>,
): Promise<PaymentRow> {
  const now = clock.now();
  const remindAt = calculateNextReminder(config.rules, payment, now);
  return getOnlyRow(
    await database
      .insert(payments)
      .values({ ...payment, status: 'awaiting', remindAt, createdAt: now })
      .returning(),
  );
}

/** Applies `changes` and reschedules the reminder to match them. */
export async function updatePayment(
  { database, config, clock }: Transaction,
  payment: PaymentRow,
  changes: Partial<Pick<PaymentRow, 'status' | 'dueAt' | 'approvedAt' | 'cancelledBy'>>,
): Promise<PaymentRow> {
  const updatedPayment = { ...payment, ...changes };
  const remindAt = isOpen(updatedPayment)
    ? calculateNextReminder(config.rules, updatedPayment, clock.now())
    : null;
  await database
    .update(payments)
    .set({ ...changes, remindAt })
    .where(eq(payments.id, payment.id));
  return { ...updatedPayment, remindAt };
}

/** Takes the payment's pending slip, if it has one, out of the review queue. */
export async function dequeuePendingSlip(
  transaction: Transaction,
  paymentId: string,
  status: Extract<SlipStatus, 'replaced' | 'cancelled'>,
): Promise<void> {
  await transaction.database
    .update(slips)
    .set({ status })
    .where(and(eq(slips.paymentId, paymentId), eq(slips.status, 'pending')));
}

/** At acceptance: creates the deposit or restarts its deadline. An approved one is unchanged. */
export async function openDeposit(
  transaction: Transaction,
  booking: BookingRow,
): Promise<PaymentRow> {
  const deposit = await moveDepositDeadline(transaction, booking);
  if (deposit) return deposit;
  return insertPayment(transaction, {
    bookingId: booking.id,
    part: 'deposit',
    amount: booking.deposit,
    dueAt: calculateDepositDeadline(
      transaction.config.rules,
      transaction.clock.now(),
      booking.startsAt,
    ),
  });
}

/** At a reschedule: moves the deposit's deadline, and its slip's position in the review queue. */
export async function rescheduleDeposit(
  transaction: Transaction,
  booking: BookingRow,
): Promise<void> {
  const deposit = await moveDepositDeadline(transaction, booking);
  if (!deposit) return;
  await transaction.database
    .update(slips)
    .set({ jobStartsAt: booking.startsAt })
    .where(eq(slips.paymentId, deposit.id));
}

/** Restarts an unapproved deposit's deadline for `booking.startsAt`, and returns the deposit. */
async function moveDepositDeadline(
  transaction: Transaction,
  booking: BookingRow,
): Promise<PaymentRow | undefined> {
  const { config, clock } = transaction;
  const deposit = await findCurrentPayment(transaction, booking.id, 'deposit');
  if (!deposit || !isOpen(deposit)) return deposit;
  const dueAt = calculateDepositDeadline(config.rules, clock.now(), booking.startsAt);
  return updatePayment(transaction, deposit, { dueAt });
}

/**
 * Opens the balance of an `awaiting_balance` booking. A balance of 0 closes the booking at once,
 * with `closure` in its history.
 */
export async function openBalance(
  transaction: Transaction,
  booking: BookingRow,
  closure: { byUserId: string | null; note?: string } = { byUserId: null },
): Promise<PaymentRow> {
  const amount = calculateBalance(booking);
  if (amount < 0) throw new RangeError(`Booking ${booking.id} has a negative balance: ${amount}`);

  const now = transaction.clock.now();
  const balance = await insertPayment(transaction, {
    bookingId: booking.id,
    part: 'balance',
    amount,
    dueAt: addHours(now, transaction.config.rules.balanceDueHours),
  });
  if (amount > 0) return balance;

  await changeBookingStatus(transaction, booking, { status: 'closed', ...closure });
  return updatePayment(transaction, balance, { status: 'approved', approvedAt: now });
}

/** At cancellation: cancels an open deposit. An approved or pending slip opens the refund case. */
export async function closePayments(
  transaction: Transaction,
  booking: BookingRow,
): Promise<{ hasRefund: boolean }> {
  const deposit = await findCurrentPayment(transaction, booking.id, 'deposit');
  if (!deposit) return { hasRefund: false };

  const [slip] = await transaction.database
    .select({ id: slips.id })
    .from(slips)
    .where(and(eq(slips.paymentId, deposit.id), inArray(slips.status, ['pending', 'approved'])));
  if (isOpen(deposit)) {
    await dequeuePendingSlip(transaction, deposit.id, 'cancelled');
    await updatePayment(transaction, deposit, { status: 'cancelled' });
  }
  if (!slip) return { hasRefund: false };

  await transaction.database.insert(refunds).values({
    bookingId: booking.id,
    paymentId: deposit.id,
    slipId: slip.id,
    status: 'open',
    createdAt: transaction.clock.now(),
  });
  await publishStaffChange(transaction, ['Refunds']);
  return { hasRefund: true };
}
