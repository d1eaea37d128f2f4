import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { rewindAlertCursor } from '../doses/missed-doses.service.js';
import { lockFamilyElder, publishElderChange } from '../elders/elders.service.js';
import { deleteFile, storeFile } from '../files/files.service.js';
import { ApiError } from '../http/api-error.js';
import { addHours, getInstant, getThaiDate, shiftDate } from '../time/thai-time.js';
import { hasRepeatedDose } from './medication-warnings.service.js';
import { getMedication, listCurrentMedications } from './medications.queries.js';
import type {
  Medication,
  MedicationEdit,
  MedicationInput,
  NewMedication,
} from './medications.schemas.js';
import { medications, medicationVersions } from './medications.tables.js';

interface MedicationKey {
  elderId: string;
  medicationId: string;
}

function publishMedicationChange(transaction: Transaction, elderId: string): Promise<void> {
  return publishElderChange(transaction, elderId, ['Medications', 'Doses']);
}

async function insertVersion(
  transaction: Transaction,
  user: CurrentUser,
  input: MedicationInput,
  values: MedicationKey & { version: number; effectiveFrom: Date },
): Promise<void> {
  const { name, dose, mealTiming, notes, times, weekdays, startDate, endDate } = input;
  await transaction.database.insert(medicationVersions).values({
    ...values,
    details: transaction.cipher.encrypt({ name, dose, mealTiming, notes }),
    times,
    weekdays,
    startDate,
    endDate,
    createdBy: user.id,
    createdAt: transaction.clock.now(),
  });
  await rewindAlertCursor(transaction, values.elderId, values.effectiveFrom);
  await publishMedicationChange(transaction, values.elderId);
}

/** Ends the medication's doses at `until`, including those of an edit that waits for tomorrow. */
async function closeVersions(
  transaction: Transaction,
  medicationId: string,
  until: Date,
): Promise<void> {
  const { effectiveUntil } = medicationVersions;
  await transaction.database
    .update(medicationVersions)
    .set({ effectiveUntil: until })
    .where(
      and(
        eq(medicationVersions.medicationId, medicationId),
        or(isNull(effectiveUntil), gt(effectiveUntil, until)),
      ),
    );
}

async function assertBelowLimit(transaction: Transaction, elderId: string): Promise<void> {
  const limit = transaction.config.rules.maxCurrentMedications;
  if ((await listCurrentMedications(transaction, elderId)).length >= limit) {
    throw new ApiError('medication_limit_reached', `An elder can have ${limit} current medicines`, {
      details: { limit },
    });
  }
}

export function createMedication(
  context: Context,
  user: CurrentUser,
  elderId: string,
  input: NewMedication,
): Promise<Medication> {
  return runTransaction(context, async transaction => {
    const { database, clock } = transaction;
    const elder = await lockFamilyElder(transaction, user, elderId);
    const [inserted] = await database
      .insert(medications)
      .values({ id: input.id, elderId })
      .onConflictDoNothing()
      .returning();
    if (!inserted) return getMedication(transaction, elderId, input.id);

    if (!elder.health) {
      throw new ApiError('medication_consent_required', `Elder ${elderId} has no health consent`);
    }
    if (input.endDate !== null && input.endDate < getThaiDate(clock.now())) {
      throw new ApiError('end_date_in_past', `endDate ${input.endDate} is before today`, {
        fields: { endDate: 'end_date_in_past' },
      });
    }
    await assertBelowLimit(transaction, elderId);
    const values = { elderId, medicationId: input.id, version: 1, effectiveFrom: clock.now() };
    await insertVersion(transaction, user, input, values);
    return getMedication(transaction, elderId, input.id);
  });
}

export function updateMedication(
  context: Context,
  user: CurrentUser,
  { elderId, medicationId }: MedicationKey,
  { version, allowRepeatedDose, ...input }: MedicationEdit,
): Promise<Medication> {
  return runTransaction(context, async transaction => {
    await lockFamilyElder(transaction, user, elderId);
    const current = await getMedication(transaction, elderId, medicationId);
    const isUnchanged = isDeepStrictEqual({ ...current, ...input }, current);
    if (isUnchanged && !(allowRepeatedDose && current.changeStartsAt)) return current;
    if (version !== current.version) {
      throw new ApiError(
        'medication_changed',
        `version ${version} is stale; the medication is at version ${current.version}`,
      );
    }
    if (current.status === 'ended') await assertBelowLimit(transaction, elderId);

    const now = transaction.clock.now();
    const startsTomorrow =
      !allowRepeatedDose && (await hasRepeatedDose(transaction, elderId, medicationId, input));
    const effectiveFrom = startsTomorrow ? getInstant(shiftDate(getThaiDate(now), 1)) : now;
    await closeVersions(transaction, medicationId, effectiveFrom);
    const values = { elderId, medicationId, version: version + 1, effectiveFrom };
    await insertVersion(transaction, user, input, values);
    return getMedication(transaction, elderId, medicationId);
  });
}

/** Keeps the history, and withdraws a dose that is due but still pending. Can be repeated. */
export function deleteMedication(
  context: Context,
  user: CurrentUser,
  { elderId, medicationId }: MedicationKey,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database, clock, config } = transaction;
    await lockFamilyElder(transaction, user, elderId);
    const condition = and(eq(medications.id, medicationId), eq(medications.elderId, elderId));
    if ((await database.$count(medications, condition)) === 0) {
      throw new ApiError('not_found', `Elder ${elderId} has no medication ${medicationId}`);
    }
    const pendingFrom = addHours(clock.now(), -config.rules.doseMissedHours);
    await closeVersions(transaction, medicationId, pendingFrom);
    await publishMedicationChange(transaction, elderId);
  });
}

/** Replaces the photo of the pack with `image`, or removes it if `image` is null. */
export function setMedicationPhoto(
  context: Context,
  user: CurrentUser,
  { elderId, medicationId }: MedicationKey,
  image: Buffer | null,
): Promise<Medication> {
  return runTransaction(context, async transaction => {
    await lockFamilyElder(transaction, user, elderId);
    const current = await getMedication(transaction, elderId, medicationId);
    const photoFileId =
      image && (await storeFile(transaction, { kind: 'medication_photo', elderId, image }));
    await transaction.database
      .update(medications)
      .set({ photoFileId })
      .where(eq(medications.id, medicationId));
    if (current.photoFileId) await deleteFile(transaction, current.photoFileId);
    await publishMedicationChange(transaction, elderId);
    return { ...current, photoFileId };
  });
}
