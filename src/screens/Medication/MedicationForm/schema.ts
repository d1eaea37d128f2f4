import { z } from 'zod';

import type { Medication } from '../../../api/generated';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MAX_TIME_COUNT = 12;

/** The server checks the lengths of the texts, and reports them beside the same fields. */
export const medicationFormSchema = z
  .object({
    name: z.string().trim().min(1),
    dose: z.string().trim().min(1),
    mealTiming: z.enum(['before_food', 'with_food', 'after_food']).nullable(),
    notes: z.string(),
    times: z
      .array(z.string())
      .min(1, 'dose_times_missing')
      .refine(times => new Set(times).size === times.length, 'dose_times_duplicated'),
    weekdays: z.array(z.number()).min(1, 'dose_weekdays_missing'),
    startDate: z.string(),
    endDate: z.string().nullable(),
    /** The stored photo, or a picked one that is uploaded after the medicine is saved. */
    photo: z.object({ fileId: z.string().nullable(), localUri: z.string().optional() }),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'end_date_before_start',
  });

export type MedicationFormValues = z.infer<typeof medicationFormSchema>;

export function createEmptyValues(today: string): MedicationFormValues {
  return {
    name: '',
    dose: '',
    mealTiming: null,
    notes: '',
    times: [],
    weekdays: ALL_WEEKDAYS,
    startDate: today,
    endDate: null,
    photo: { fileId: null },
  };
}

export function toFormValues(medication: Medication): MedicationFormValues {
  return medicationFormSchema.parse({ ...medication, photo: { fileId: medication.photoFileId } });
}
