import { sql, type SQL } from 'drizzle-orm';
import { UNSTARTED_STATUSES } from '../bookings/bookings.codes.js';
import { carerStatusSchema } from '../codes/carer.codes.js';
import type { Context } from '../context.js';
import { addHours, addMinutes, getThaiDate, shiftDate } from '../time/thai-time.js';

/** The list is ordered by rank, then by time. */
export const RANKS = {
  incident: 0,
  runningJob: 1,
  startingSoon: 2,
  blocked: 3,
  routine: 4,
  waiting: 5,
} as const;

const UNVERIFIED_STATUSES = carerStatusSchema.exclude(['verified']).options;

// Each source selects: kind, id, rank, at, booking_id, carer_id, amount.

function selectOpenIncidents(): SQL {
  return sql`
    SELECT 'incident', id, ${RANKS.incident}::int, reported_at, booking_id, carer_id, NULL::int
    FROM incidents WHERE resolved_at IS NULL`;
}

// A job is listed once, under the first kind that applies. Each kind has its own index.
function selectRunningJobs({ config: { rules } }: Context, now: Date): SQL {
  const isActive = sql`bookings.status IN ('confirmed', 'in_progress')`;
  // An array of these few carers is an index condition, where a join would read every carer.
  const isUnverified = sql`carer_id = ANY (ARRAY(SELECT user_id FROM carers WHERE carers.status IN ${UNVERIFIED_STATUSES}))`;
  const isLate = sql`(current_step IS NULL OR current_step = 'departed')
    AND starts_at <= ${addMinutes(now, -rules.lateArrivalMinutes)}`;
  return sql`
    SELECT 'carer_unverified', id, ${RANKS.runningJob}::int, starts_at, id, carer_id, NULL::int
    FROM bookings
    WHERE ${isActive} AND ${isUnverified} AND starts_at <= ${addHours(now, rules.departureWindowHours)}
    UNION ALL
    SELECT 'late_arrival', id, ${RANKS.runningJob}::int, starts_at, id, carer_id, NULL::int
    FROM bookings WHERE ${isActive} AND ${isLate} AND NOT (${isUnverified})
    UNION ALL
    SELECT 'overrun', id, ${RANKS.runningJob}::int, ends_at, id, carer_id, NULL::int
    FROM bookings
    WHERE status = 'in_progress' AND ends_at < ${now} AND NOT (${isUnverified} OR ${isLate})`;
}

function selectUnmatchedBookings(soonLimit: Date): SQL {
  return sql`
    SELECT
      CASE WHEN return_reason IS NULL THEN 'unmatched' ELSE 'returned' END, id,
      CASE
        WHEN starts_at <= ${soonLimit} THEN ${RANKS.startingSoon}::int
        WHEN return_reason IS NOT NULL OR no_match_noticed_at IS NOT NULL THEN ${RANKS.blocked}
        ELSE ${RANKS.waiting}
      END,
      starts_at, id, NULL::uuid, NULL::int
    FROM bookings WHERE status = 'pending_match'`;
}

// The lateral subquery starts the plan from the few bookings that start soon, not from every slip.
function selectUrgentSlips(soonLimit: Date): SQL {
  return sql`
    SELECT 'slip', slip.id, ${RANKS.startingSoon}::int, starts_at, bookings.id, NULL::uuid, amount
    FROM bookings, LATERAL (
      SELECT slips.id, amount FROM payments JOIN slips ON payments.id = payment_id
      WHERE booking_id = bookings.id AND part = 'deposit' AND slips.status = 'pending'
      LIMIT 1
    ) AS slip
    WHERE bookings.status IN ('pending_match', 'awaiting_deposit') AND starts_at <= ${soonLimit}`;
}

function selectInactiveHospitalBookings(): SQL {
  return sql`
    SELECT 'inactive_hospital', bookings.id, ${RANKS.blocked}::int, starts_at, bookings.id, carer_id, NULL::int
    FROM hospitals JOIN bookings ON hospital_id = hospitals.id
    WHERE NOT active AND status IN ${UNSTARTED_STATUSES}`;
}

function selectOverdueBalances(now: Date): SQL {
  return sql`
    SELECT 'overdue_balance', id, ${RANKS.routine}::int, due_at, booking_id, NULL::uuid, amount
    FROM payments
    WHERE part = 'balance' AND status IN ('awaiting', 'rejected') AND due_at < ${now}`;
}

function selectExpiringLicenses({ config: { rules } }: Context, now: Date): SQL {
  return sql`
    SELECT 'license', user_id, ${RANKS.routine}::int,
      license_expires_on::timestamp AT TIME ZONE 'Asia/Bangkok', NULL::uuid, user_id, NULL::int
    FROM carers
    WHERE status = 'verified' AND kind = 'nurse'
      AND license_expires_on <= ${shiftDate(getThaiDate(now), rules.licenseWarningDays)}`;
}

/** A `FROM` item named `item`, with one row for everything that needs attention now. */
export function buildAttentionSource(context: Context): SQL {
  const now = context.clock.now();
  const soonLimit = addHours(now, context.config.rules.attentionLeadHours);
  const sources = [
    selectOpenIncidents(),
    selectRunningJobs(context, now),
    selectUnmatchedBookings(soonLimit),
    selectUrgentSlips(soonLimit),
    selectInactiveHospitalBookings(),
    selectOverdueBalances(now),
    selectExpiringLicenses(context, now),
  ];
  return sql`(${sql.join(sources, sql` UNION ALL `)}) AS item (kind, id, rank, at, booking_id, carer_id, amount)`;
}
