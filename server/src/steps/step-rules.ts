import type { BookingRow } from '../bookings/bookings.tables.js';
import { stepSchema, type Service, type Step } from '../codes/booking.codes.js';
import type { Rules } from '../config/rules.js';
import { addHours } from '../time/thai-time.js';

export const SERVICE_STEPS: Record<Service, Step[]> = {
  home_care: ['departed', 'arrived', 'done'],
  escort: stepSchema.options,
};

export function getNextStep(booking: Pick<BookingRow, 'service' | 'currentStep'>): Step | null {
  const steps = SERVICE_STEPS[booking.service];
  return steps[booking.currentStep ? steps.indexOf(booking.currentStep) + 1 : 0] ?? null;
}

/** True if `step` can be recorded as not needed. */
export function isSkippable(step: Step): boolean {
  return !['departed', 'arrived', 'done'].includes(step);
}

export function getDepartureOpensAt(rules: Rules, booking: Pick<BookingRow, 'startsAt'>): Date {
  return addHours(booking.startsAt, -rules.departureWindowHours);
}

type StepBlocker = 'deposit_not_approved' | 'departure_too_early';

/** Returns what keeps the carer of an accepted booking from departing, or null. */
export function getStepBlocker(
  rules: Rules,
  booking: Pick<BookingRow, 'status' | 'startsAt'>,
  now: Date,
): StepBlocker | null {
  if (booking.status === 'awaiting_deposit') return 'deposit_not_approved';
  const isEarly = booking.status === 'confirmed' && now < getDepartureOpensAt(rules, booking);
  return isEarly ? 'departure_too_early' : null;
}
