import { and, eq, getTableColumns, gte, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { getThaiDate, shiftDate } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import type { Medication } from './medications.schemas.js';
import { medications, medicationVersions } from './medications.tables.js';

/** How long a finished course stays in the medicine list. */
const ENDED_VISIBLE_DAYS = 90;

function getStatus(startDate: string, endDate: string | null, today: string): Medication['status'] {
  if (endDate !== null && endDate < today) return 'ended';
  return startDate > today ? 'upcoming' : 'active';
}

/** Reads the open versions that match `condition`, ordered by first dose time and then name. */
async function selectMedications(
  { database, cipher, clock }: Context,
  elderId: string,
  condition: SQL | undefined,
): Promise<Medication[]> {
  const now = clock.now();
  const rows = await database
    .select({
      ...getTableColumns(medicationVersions),
      photoFileId: medications.photoFileId,
      updatedByName: users.displayName,
    })
    .from(medicationVersions)
    .innerJoin(medications, eq(medications.id, medicationVersions.medicationId))
    .innerJoin(users, eq(users.id, medicationVersions.createdBy))
    .where(
      and(
        eq(medicationVersions.elderId, elderId),
        isNull(medicationVersions.effectiveUntil),
        condition,
      ),
    );
  return rows
    .map(row => ({
      id: row.medicationId,
      version: row.version,
      status: getStatus(row.startDate, row.endDate, getThaiDate(now)),
      ...cipher.decrypt(row.details),
      photoFileId: row.photoFileId,
      times: row.times,
      weekdays: row.weekdays,
      startDate: row.startDate,
      endDate: row.endDate,
      changeStartsAt: row.effectiveFrom > now ? row.effectiveFrom : null,
      updatedByName: row.updatedByName,
      updatedAt: row.createdAt,
    }))
    .sort((first, second) =>
      `${first.times[0]} ${first.name}`.localeCompare(`${second.times[0]} ${second.name}`, 'th'),
    );
}

function listUnendedSince(context: Context, elderId: string, date: string): Promise<Medication[]> {
  const { endDate } = medicationVersions;
  return selectMedications(context, elderId, or(isNull(endDate), gte(endDate, date)));
}

/** The medicines that are neither deleted nor past their end date. The caller checks access. */
export function listCurrentMedications(context: Context, elderId: string): Promise<Medication[]> {
  return listUnendedSince(context, elderId, getThaiDate(context.clock.now()));
}

/** The current medicines and the recently finished courses. */
export function listMedications(context: Context, elderId: string): Promise<Medication[]> {
  const today = getThaiDate(context.clock.now());
  return listUnendedSince(context, elderId, shiftDate(today, -ENDED_VISIBLE_DAYS));
}

/** Throws 404 for a deleted medication and for one of another elder. */
export async function getMedication(
  context: Context,
  elderId: string,
  medicationId: string,
): Promise<Medication> {
  const condition = eq(medicationVersions.medicationId, medicationId);
  const [medication] = await selectMedications(context, elderId, condition);
  if (!medication) {
    throw new ApiError('not_found', `Elder ${elderId} has no medication ${medicationId}`);
  }
  return medication;
}
