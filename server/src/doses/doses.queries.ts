import { and, eq, getTableColumns, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import {
  medications,
  medicationVersions,
  type MedicationVersionRow,
} from '../medications/medications.tables.js';
import { addHours, getThaiDate } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import { buildDoses, type Period, type ScheduledDose } from './dose-schedule.js';
import { doseLogs, type DoseLogRow } from './doses.tables.js';

export type StoredDose = ScheduledDose<
  MedicationVersionRow & { photoFileId: string | null },
  DoseLogRow & { confirmedByName: string }
>;

export interface StoredDoses {
  doses: StoredDose[];
  presentCarerName: string | null;
}

/** A SQL condition: the version is still effective, and has not ended, at `from`. */
export function buildUnfinishedCondition(
  from: Date | SQLWrapper,
  fromDate: string | SQLWrapper,
): SQL {
  return sql`coalesce(${medicationVersions.effectiveUntil} >= ${from}, true) AND coalesce(${medicationVersions.endDate} >= ${fromDate}, true)`;
}

const presentCarerName = sql<string | null>`(
  SELECT carer_user.display_name FROM bookings AS visit
  JOIN carers AS carer ON carer.user_id = visit.carer_id AND carer.status = 'verified'
  JOIN users AS carer_user ON carer_user.id = visit.carer_id
  WHERE visit.elder_id = ${sql.placeholder('elderId')}
    AND visit.status = 'in_progress' AND visit.current_step <> 'departed'
  LIMIT 1)`;

const getVersionsQuery = definePreparedQuery(database =>
  database
    .select({
      ...getTableColumns(medicationVersions),
      photoFileId: medications.photoFileId,
      presentCarerName,
    })
    .from(medicationVersions)
    .innerJoin(medications, eq(medications.id, medicationVersions.medicationId))
    .where(
      and(
        eq(medicationVersions.elderId, sql.placeholder('elderId')),
        buildUnfinishedCondition(sql.placeholder('from'), sql.placeholder('fromDate')),
      ),
    )
    .orderBy(medicationVersions.medicationId)
    .prepare('list_medication_versions'),
);

const getLogsQuery = definePreparedQuery(database =>
  database
    .select({ ...getTableColumns(doseLogs), confirmedByName: users.displayName })
    .from(doseLogs)
    .innerJoin(users, eq(users.id, doseLogs.confirmedBy))
    .where(
      and(
        eq(doseLogs.elderId, sql.placeholder('elderId')),
        gte(doseLogs.scheduledAt, sql.placeholder('from')),
        lt(doseLogs.scheduledAt, sql.placeholder('until')),
      ),
    )
    .prepare('list_dose_logs'),
);

/** Reads the elder's doses of `period` in at most two queries. The caller checks access. */
export async function loadDoses(
  { database, config }: Context,
  elderId: string,
  period: Period,
): Promise<StoredDoses> {
  const { doseEarlyHours, doseMissedHours } = config.rules;
  const versions = await getVersionsQuery(database).execute({
    elderId,
    // A logged dose can refer to a version that an edit or a deletion closed before the dose's time.
    from: addHours(period.from, -doseEarlyHours - doseMissedHours),
    fromDate: getThaiDate(period.from),
  });
  const [firstVersion] = versions;
  if (!firstVersion) return { doses: [], presentCarerName: null };

  const logs = await getLogsQuery(database).execute({ elderId, ...period });
  return {
    doses: buildDoses(versions, logs, period),
    presentCarerName: firstVersion.presentCarerName,
  };
}
