import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { UNSTARTED_STATUSES } from '../bookings/bookings.codes.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import type { Queryable } from '../database/connection.js';
import { getNextVersion } from '../database/edit-version.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { getHospitalNameKey } from './hospital-name.js';
import type { HospitalInput, StaffHospital } from './hospitals.schemas.js';
import { hospitals } from './hospitals.tables.js';

/** Serialises writes to the list until commit. Reads and new bookings are not blocked. */
export async function lockHospitals(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`LOCK TABLE ${hospitals} IN SHARE ROW EXCLUSIVE MODE`);
}

export async function getStaffHospital(
  context: Context,
  hospitalId: string,
): Promise<StaffHospital> {
  const { database } = context;
  const [hospital] = await database.select().from(hospitals).where(eq(hospitals.id, hospitalId));
  if (!hospital) throw new ApiError('not_found', `Hospital ${hospitalId} does not exist`);
  const upcomingBookingCount = await database.$count(
    bookings,
    and(eq(bookings.hospitalId, hospitalId), inArray(bookings.status, UNSTARTED_STATUSES)),
  );
  return { ...hospital, upcomingBookingCount };
}

/** Two hospitals in one province may share a name only if both have a code. */
async function assertHospitalIsUnique(
  transaction: Transaction,
  hospitalId: string,
  input: HospitalInput,
): Promise<void> {
  const hasSameCode = input.code ? eq(hospitals.code, input.code) : undefined;
  const others = await transaction.database
    .select()
    .from(hospitals)
    .where(
      and(ne(hospitals.id, hospitalId), or(eq(hospitals.province, input.province), hasSameCode)),
    );

  if (input.code && others.some(other => other.code === input.code)) {
    throw new ApiError('hospital_code_in_use', `Another hospital has the code ${input.code}`, {
      fields: { code: 'hospital_code_in_use' },
    });
  }
  const nameKey = getHospitalNameKey(input);
  if (others.some(other => getHospitalNameKey(other) === nameKey && !(other.code && input.code))) {
    throw new ApiError(
      'hospital_name_in_use',
      `Another hospital in ${input.province} has this nameTh`,
      {
        fields: { nameTh: 'hospital_name_in_use' },
      },
    );
  }
}

/** Creates the hospital under the client's ID, or replaces the fields of an existing one. */
export function saveHospital(
  context: Context,
  staff: CurrentUser,
  hospitalId: string,
  input: HospitalInput,
): Promise<StaffHospital> {
  return runTransaction(context, async transaction => {
    const { database } = transaction;
    await lockHospitals(database);
    const [stored] = await database.select().from(hospitals).where(eq(hospitals.id, hospitalId));
    const { pin, version: baseVersion, ...fields } = input;
    const version = stored ? getNextVersion('hospital', stored.version, baseVersion) : 1;
    await assertHospitalIsUnique(transaction, hospitalId, input);

    const values = {
      ...fields,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
      version,
    };
    await database
      .insert(hospitals)
      .values({ id: hospitalId, ...values })
      .onConflictDoUpdate({ target: hospitals.id, set: values });

    const action = stored ? 'hospital_updated' : 'hospital_created';
    await recordAuditEntry(transaction, { actorId: staff.id, action, hospitalId });
    await publishStaffChange(transaction, ['Hospitals']);
    return getStaffHospital(transaction, hospitalId);
  });
}

/** An inactive hospital takes no new bookings, and its upcoming ones are listed for staff. */
export function setHospitalActive(
  context: Context,
  staff: CurrentUser,
  hospitalId: string,
  active: boolean,
): Promise<StaffHospital> {
  return runTransaction(context, async transaction => {
    const changedRows = await transaction.database
      .update(hospitals)
      .set({ active })
      .where(and(eq(hospitals.id, hospitalId), ne(hospitals.active, active)))
      .returning({ id: hospitals.id });

    if (changedRows.length > 0) {
      const action = active ? 'hospital_activated' : 'hospital_deactivated';
      await recordAuditEntry(transaction, { actorId: staff.id, action, hospitalId });
      await publishStaffChange(transaction, ['Hospitals', 'Bookings', 'Attention']);
    }
    return getStaffHospital(transaction, hospitalId);
  });
}
