import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { doseAlertCursors, doseLogs } from '../doses/doses.tables.js';
import { files } from '../files/files.tables.js';
import { users } from '../users/users.tables.js';
import { medications, medicationVersions } from './medications.tables.js';

/** Returns every version of the elder's medicines and every recorded dose, decrypted. */
export async function exportMedicationData(
  { database, cipher }: Context,
  elderId: string,
): Promise<{ medications: object[]; doseLogs: object[] }> {
  const versions = await database
    .select()
    .from(medicationVersions)
    .where(eq(medicationVersions.elderId, elderId))
    .orderBy(medicationVersions.createdAt);
  const logs = await database
    .select({
      medicationId: doseLogs.medicationId,
      version: doseLogs.version,
      scheduledAt: doseLogs.scheduledAt,
      outcome: doseLogs.outcome,
      isLate: doseLogs.isLate,
      note: doseLogs.note,
      confirmedByName: users.displayName,
      confirmedAt: doseLogs.confirmedAt,
    })
    .from(doseLogs)
    .innerJoin(users, eq(users.id, doseLogs.confirmedBy))
    .where(eq(doseLogs.elderId, elderId))
    .orderBy(doseLogs.scheduledAt);
  return {
    medications: versions.map(row => ({ ...row, details: cipher.decrypt(row.details) })),
    doseLogs: logs.map(row => ({ ...row, note: cipher.decryptNullable(row.note) })),
  };
}

/** Deletes the elder's medicines, pack photos and dose history. */
export async function eraseMedicationData(
  { database }: Transaction,
  elderId: string,
): Promise<void> {
  for (const table of [doseAlertCursors, doseLogs, medicationVersions, medications]) {
    await database.delete(table).where(eq(table.elderId, elderId));
  }
  await database
    .delete(files)
    .where(and(eq(files.elderId, elderId), eq(files.kind, 'medication_photo')));
}
