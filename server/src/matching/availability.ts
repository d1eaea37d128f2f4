import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { carers } from '../carers/carers.tables.js';

/** A job's time, as values, columns or placeholders. */
interface JobTime {
  /** The job's own booking, which does not count as a conflict. */
  id?: string | SQLWrapper;
  date: string | SQLWrapper;
  startsAt: Date | SQLWrapper;
  endsAt: Date | SQLWrapper;
}

/** A condition on `carers`: a licence, if the carer has one, is valid on the job's date. */
export function buildLicenseCondition({ date }: JobTime): SQL {
  return sql`(${carers.licenseExpiresOn} IS NULL OR ${carers.licenseExpiresOn} >= ${date})`;
}

/** A condition on `carers`: the job's date is a working weekday and not time off. */
export function buildWorkingCondition({ date }: JobTime): SQL {
  return sql`(extract(dow FROM ${date}::date)::smallint = ANY (${carers.workingWeekdays})
    AND NOT EXISTS (
      SELECT 1 FROM carer_time_off AS time_off
      WHERE time_off.carer_id = ${carers.userId} AND time_off.end_date >= ${date} AND time_off.start_date <= ${date}))`;
}

/** A condition: the carer has no accepted job that overlaps. It uses the exclusion constraint's index. */
export function buildFreeCondition(carerId: SQLWrapper, { id, startsAt, endsAt }: JobTime): SQL {
  const isAnotherJob = id ? sql`AND accepted.id <> ${id}` : sql``;
  return sql`NOT EXISTS (
    SELECT 1 FROM bookings AS accepted
    WHERE accepted.carer_id = ${carerId} ${isAnotherJob}
      AND accepted.status IN ('matched', 'awaiting_deposit', 'confirmed', 'in_progress')
      AND tstzrange(accepted.starts_at, accepted.ends_at) && tstzrange(${startsAt}, ${endsAt}))`;
}
