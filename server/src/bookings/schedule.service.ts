import { and, eq, gt, inArray, lt, ne } from 'drizzle-orm';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { RESERVING_STATUSES } from './bookings.codes.js';
import { bookings } from './bookings.tables.js';
import { getLeadTimeViolation, getStartLimits, type Interval } from './schedule.js';

export function listOverlappingBookings(
  context: Context,
  elderId: string,
  { startsAt, endsAt }: Interval,
  exceptBookingId?: string,
): Promise<(Interval & { id: string })[]> {
  return context.database
    .select({ id: bookings.id, startsAt: bookings.startsAt, endsAt: bookings.endsAt })
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, elderId),
        inArray(bookings.status, RESERVING_STATUSES),
        lt(bookings.startsAt, endsAt),
        gt(bookings.endsAt, startsAt),
        exceptBookingId ? ne(bookings.id, exceptBookingId) : undefined,
      ),
    )
    .orderBy(bookings.startsAt);
}

export async function assertElderFree(
  context: Context,
  elderId: string,
  interval: Interval,
  exceptBookingId?: string,
): Promise<void> {
  const [booking] = await listOverlappingBookings(context, elderId, interval, exceptBookingId);
  if (booking) {
    throw new ApiError('booking_overlap', `Elder ${elderId} has booking ${booking.id} then`, {
      details: { bookingId: booking.id },
    });
  }
}

export function assertLeadTime({ config, clock }: Context, { startsAt }: Interval): void {
  const { rules } = config;
  const now = clock.now();
  const violation = getLeadTimeViolation(rules, startsAt, now);
  if (!violation) return;

  const code = `booking_${violation}` as const;
  const { minLeadHours, maxLeadDays } = rules;
  throw new ApiError(
    code,
    `The start ${startsAt.toISOString()} must be from ${minLeadHours} hours to ${maxLeadDays} days ahead`,
    {
      fields: { date: code },
      details: { ...getStartLimits(rules, now), minLeadHours, maxLeadDays },
    },
  );
}
