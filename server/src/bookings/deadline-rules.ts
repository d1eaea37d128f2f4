import type { CancelReason } from '../codes/booking.codes.js';
import type { Rules } from '../config/rules.js';
import { getDepositExpiryReason } from '../payments/payment-rules.js';
import type { PaymentRow } from '../payments/payments.tables.js';
import { addHours, addMinutes } from '../time/thai-time.js';
import type { BookingRow } from './bookings.tables.js';

/** The instant at which a booking that is still unmatched is cancelled. */
export function getMatchDeadline(
  rules: Rules,
  { startsAt, returnReason }: Pick<BookingRow, 'startsAt' | 'returnReason'>,
): Date {
  return returnReason ? startsAt : addHours(startsAt, -rules.unmatchedCutoffHours);
}

/** Returns the reason for which a deadline cancels `booking` at `now`, or null. */
export function getExpiryReason(
  rules: Rules,
  booking: Pick<BookingRow, 'status' | 'startsAt' | 'returnReason'>,
  deposit: PaymentRow | null | undefined,
  now: Date,
): CancelReason | null {
  if (booking.status === 'pending_match') {
    return getMatchDeadline(rules, booking) <= now ? 'no_match' : null;
  }
  return deposit ? getDepositExpiryReason(rules, deposit, booking, now) : null;
}

export function isLate(
  rules: Rules,
  { status, currentStep, startsAt }: Pick<BookingRow, 'status' | 'currentStep' | 'startsAt'>,
  now: Date,
): boolean {
  const isExpected =
    status === 'confirmed' || (status === 'in_progress' && currentStep === 'departed');
  return isExpected && addMinutes(startsAt, rules.lateArrivalMinutes) <= now;
}

export function isOverrun(booking: Pick<BookingRow, 'status' | 'endsAt'>, now: Date): boolean {
  return booking.status === 'in_progress' && booking.endsAt < now;
}
