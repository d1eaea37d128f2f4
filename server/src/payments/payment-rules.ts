import type { BookingRow } from '../bookings/bookings.tables.js';
import type { CancelReason } from '../codes/booking.codes.js';
import type { PaymentStatus } from '../codes/payment.codes.js';
import type { Rules } from '../config/rules.js';
import { addDays, addHours, DAY_MS } from '../time/thai-time.js';
import type { PaymentRow } from './payments.tables.js';

type PaymentState = Pick<PaymentRow, 'part' | 'status' | 'dueAt'>;
type BookingState = Pick<BookingRow, 'status' | 'startsAt'>;

/** The statuses in which the family has yet to send a slip. */
export const UNPAID_STATUSES: PaymentStatus[] = ['awaiting', 'rejected'];

export function isUnpaid(payment: Pick<PaymentRow, 'status'>): boolean {
  return UNPAID_STATUSES.includes(payment.status);
}

/** True until the payment is approved or cancelled. */
export function isOpen(payment: Pick<PaymentRow, 'status'>): boolean {
  return isUnpaid(payment) || payment.status === 'slip_uploaded';
}

export function calculateBalance(
  booking: Pick<BookingRow, 'price' | 'adjustment' | 'deposit'>,
): number {
  return booking.price + booking.adjustment - booking.deposit;
}

/** Only an approved payment has a receipt, and a booking has at most one for each part. */
export function getReceiptNumber(
  { part, status }: Pick<PaymentRow, 'part' | 'status'>,
  bookingReference: string,
): string | null {
  if (status !== 'approved') return null;
  return `${bookingReference}-${part === 'deposit' ? 'D' : 'B'}`;
}

/** A slip that staff never verified can hold any amount up to the whole price. */
export function calculateMaxRefund(
  payment: Pick<PaymentRow, 'status' | 'amount'>,
  booking: Pick<BookingRow, 'price'>,
): number {
  return payment.status === 'approved' ? payment.amount : booking.price;
}

function getEarlierInstant(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function calculateDepositDeadline(rules: Rules, acceptedAt: Date, startsAt: Date): Date {
  if (startsAt < addHours(acceptedAt, rules.unmatchedCutoffHours)) return startsAt;
  return getEarlierInstant(
    addHours(acceptedAt, rules.depositDueHours),
    addHours(startsAt, -rules.depositCutoffHours),
  );
}

export function calculateDeadlineAfterRejection(
  rules: Rules,
  { dueAt, rejectedAt, startsAt }: { dueAt: Date; rejectedAt: Date; startsAt: Date },
): Date {
  const graceEndsAt = addHours(rejectedAt, rules.slipRejectionGraceHours);
  return getEarlierInstant(dueAt > graceEndsAt ? dueAt : graceEndsAt, startsAt);
}

/**
 * Returns the first reminder time after `now`, or null if none remains. A deposit has one reminder
 * before `dueAt`; a balance has one a day from `dueAt` on.
 */
export function calculateNextReminder(
  rules: Rules,
  { part, dueAt }: Pick<PaymentRow, 'part' | 'dueAt'>,
  now: Date,
): Date | null {
  if (part === 'deposit') {
    const remindAt = addHours(dueAt, -rules.depositReminderHours);
    return remindAt > now ? remindAt : null;
  }
  const dayIndex = Math.max(0, Math.floor((now.getTime() - dueAt.getTime()) / DAY_MS) + 1);
  return dayIndex < rules.balanceReminderDays ? addDays(dueAt, dayIndex) : null;
}

/** A deposit has no running deadline while its booking waits for another carer. */
export function getRunningDeadline(payment: PaymentState, booking: BookingState): Date | null {
  return isOpen(payment) && booking.status !== 'pending_match' ? payment.dueAt : null;
}

export function isPastDeadline(payment: PaymentState, booking: BookingState, now: Date): boolean {
  const deadline = getRunningDeadline(payment, booking);
  return deadline !== null && deadline <= now;
}

/** A deposit needs its reminder only before the deadline, and a balance only after it. */
export function needsReminder(payment: PaymentState, booking: BookingState, now: Date): boolean {
  const deadline = getRunningDeadline(payment, booking);
  if (!isUnpaid(payment) || !deadline) return false;
  return payment.part === 'deposit' ? now < deadline : now >= deadline;
}

/** Past the deadline, the new deposit payment would expire at once and cancel the booking. */
export function canCancelPayment(payment: PaymentState, booking: BookingState, now: Date): boolean {
  return isOpen(payment) && !(payment.part === 'deposit' && isPastDeadline(payment, booking, now));
}

/** A balance whose slip awaits review may have been paid, so staff decide the slip first. */
export function canWriteOff(payment: PaymentState, now: Date): boolean {
  return payment.part === 'balance' && isUnpaid(payment) && payment.dueAt <= now;
}

/** Returns the reason to cancel `booking` because of `deposit`, or null if there is none. */
export function getDepositExpiryReason(
  rules: Rules,
  deposit: PaymentState,
  booking: BookingState,
  now: Date,
): CancelReason | null {
  if (booking.status !== 'awaiting_deposit') return null;
  if (isUnpaid(deposit)) return deposit.dueAt <= now ? 'deposit_unpaid' : null;
  const isUnreviewed =
    deposit.status === 'slip_uploaded' &&
    addHours(booking.startsAt, rules.slipReviewCutoffHours) <= now;
  return isUnreviewed ? 'slip_unreviewed' : null;
}
