import type { Service, Slot } from '../codes/booking.codes.js';
import type { Rules } from '../config/rules.js';
import { addDays, addHours, getInstant } from '../time/thai-time.js';

export const SLOT_TIMES: Record<Slot, { startTime: string; endTime: string }> = {
  morning: { startTime: '08:00', endTime: '12:00' },
  afternoon: { startTime: '12:00', endTime: '16:00' },
  evening: { startTime: '16:00', endTime: '20:00' },
  full_day: { startTime: '08:00', endTime: '20:00' },
};

/** Half-open: `endsAt` is not part of it. */
export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

interface ScheduleInput {
  service: Service;
  date: string;
  slot?: Slot | null;
  appointmentTime?: string | null;
}

export interface Schedule extends Interval {
  date: string;
  slot: Slot | null;
  appointmentTime: string | null;
}

/** Home care needs `slot` and an escort `appointmentTime`. The other one is ignored. */
export function calculateSchedule(rules: Rules, input: ScheduleInput): Schedule {
  const { service, date, slot, appointmentTime } = input;
  if (service === 'escort' && appointmentTime) {
    const startsAt = addHours(getInstant(date, appointmentTime), -rules.escortLeadHours);
    const endsAt = addHours(startsAt, rules.escortDurationHours);
    return { date, slot: null, appointmentTime, startsAt, endsAt };
  }
  if (service === 'home_care' && slot) {
    const startsAt = getInstant(date, SLOT_TIMES[slot].startTime);
    const endsAt = getInstant(date, SLOT_TIMES[slot].endTime);
    return { date, slot, appointmentTime: null, startsAt, endsAt };
  }
  throw new TypeError(`service ${service} is missing its slot or appointmentTime`);
}

/** Both limits are inclusive. */
export function getStartLimits(rules: Rules, now: Date): { earliestAt: Date; latestAt: Date } {
  return {
    earliestAt: addHours(now, rules.minLeadHours),
    latestAt: addDays(now, rules.maxLeadDays),
  };
}

export function getLeadTimeViolation(
  rules: Rules,
  startsAt: Date,
  now: Date,
): 'too_soon' | 'too_far' | null {
  const { earliestAt, latestAt } = getStartLimits(rules, now);
  if (startsAt < earliestAt) return 'too_soon';
  return startsAt > latestAt ? 'too_far' : null;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}
