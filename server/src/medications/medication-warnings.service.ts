import type { Context } from '../context.js';
import { isDoseRepeated } from '../doses/dose-rules.js';
import { getDatePeriod, listDoseTimes } from '../doses/dose-schedule.js';
import { loadDoses } from '../doses/doses.queries.js';
import { getElderRow } from '../elders/elders.service.js';
import { getThaiDate } from '../time/thai-time.js';
import { listCurrentMedications } from './medications.queries.js';
import type { MedicationDraft, MedicationWarnings, Schedule } from './medications.schemas.js';
import { matchesAllergy, matchesMedication } from './name-matching.js';

/** Tells whether applying `schedule` now would repeat one of the medication's doses today. */
export async function hasRepeatedDose(
  context: Context,
  elderId: string,
  medicationId: string,
  schedule: Schedule,
): Promise<boolean> {
  const now = context.clock.now();
  const today = getDatePeriod(getThaiDate(now));
  const { doses } = await loadDoses(context, elderId, today);
  const editedSchedule = { ...schedule, effectiveFrom: now, effectiveUntil: null };
  return isDoseRepeated(
    doses.filter(dose => dose.version.medicationId === medicationId),
    { editedTimes: schedule.times, remainingTimes: listDoseTimes(editedSchedule, today) },
    now,
    context.config.rules,
  );
}

export async function getMedicationWarnings(
  context: Context,
  elderId: string,
  { name, medicationId, schedule }: MedicationDraft,
): Promise<MedicationWarnings> {
  const { health } = await getElderRow(context, elderId);
  const allergies = context.cipher.decryptNullable(health)?.drugAllergies ?? [];
  const medications = await listCurrentMedications(context, elderId);
  return {
    matchingAllergies: allergies.filter(allergy => matchesAllergy(name, allergy)),
    matchingMedications: medications
      .filter(other => other.id !== medicationId && matchesMedication(name, other.name))
      .map(other => other.name),
    repeatsDoseToday:
      medicationId !== undefined &&
      schedule !== undefined &&
      (await hasRepeatedDose(context, elderId, medicationId, schedule)),
  };
}
