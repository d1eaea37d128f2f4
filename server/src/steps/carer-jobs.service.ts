import { and, eq, sql } from 'drizzle-orm';
import { CARER_ACCESS_STATUSES } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { ScopeQuery } from '../bookings/booking-input.schemas.js';
import { listRecordsInScope, readCurrentRecords } from '../bookings/booking-reads.service.js';
import { selectBookingRecords, type BookingRecord } from '../bookings/booking-record.js';
import { buildBookingCore, buildTimeline } from '../bookings/booking-views.js';
import { ACCEPTED_STATUSES, RESERVING_STATUSES } from '../bookings/bookings.codes.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { ApiError } from '../http/api-error.js';
import type { Page } from '../http/pagination.js';
import { addHours } from '../time/thai-time.js';
import type { Job } from './carer-jobs.schemas.js';
import { getDepartureOpensAt, getNextStep, getStepBlocker, isSkippable } from './step-rules.js';

const getJobQuery = definePreparedQuery(database =>
  selectBookingRecords(database)
    .where(
      and(
        eq(bookings.id, sql.placeholder('bookingId')),
        eq(bookings.carerId, sql.placeholder('carerId')),
      ),
    )
    .prepare('get_carer_job'),
);

export function buildJob(context: Context, record: BookingRecord): Job {
  const { booking } = record;
  const { rules } = context.config;
  const step = getNextStep(booking);
  const job = {
    ...buildBookingCore(context, record),
    elder: { id: booking.elderId, name: record.elderName },
    steps: buildTimeline(context, record),
    nextStep: step && {
      step,
      isSkippable: isSkippable(step),
      blocker: getStepBlocker(rules, booking, context.clock.now()),
    },
    departureOpensAt: getDepartureOpensAt(rules, booking),
    canWithdraw: ACCEPTED_STATUSES.includes(booking.status),
    offlineExpiresAt: addHours(booking.endsAt, rules.offlineProfileHours),
  };
  const hasAccess =
    CARER_ACCESS_STATUSES.includes(booking.status) && record.carer?.status === 'verified';
  if (hasAccess) return job;

  const steps = job.steps.map(timelineStep => ({ ...timelineStep, note: null }));
  return { ...job, elder: null, department: null, steps, nextStep: null, offlineExpiresAt: null };
}

export async function getJob(context: Context, user: CurrentUser, bookingId: string): Promise<Job> {
  const [record] = await readCurrentRecords(context, () =>
    getJobQuery(context.database).execute({ bookingId, carerId: user.id }),
  );
  if (!record)
    throw new ApiError('forbidden', `Booking ${bookingId} is not a job of user ${user.id}`);
  return buildJob(context, record);
}

export async function listJobs(
  context: Context,
  user: CurrentUser,
  query: ScopeQuery,
): Promise<Page<Job>> {
  const page = await listRecordsInScope(
    context,
    eq(bookings.carerId, user.id),
    RESERVING_STATUSES,
    query,
  );
  return { ...page, items: page.items.map(record => buildJob(context, record)) };
}
