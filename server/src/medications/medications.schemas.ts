import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeSchema,
} from '../http/schemas.js';

const MAX_DAILY_TIME_COUNT = 12;

const mealTimingSchema = z
  .enum(['before_food', 'with_food', 'after_food'])
  .meta({ id: 'MealTiming' });

const detailsSchema = z.strictObject({
  name: nameSchema,
  /** The amount taken each time, such as `1 tablet`. */
  dose: createTextSchema(60).min(1),
  mealTiming: mealTimingSchema.nullable(),
  notes: createTextSchema(500),
});

export type MedicationDetails = z.output<typeof detailsSchema>;

const scheduleSchema = z.strictObject({
  times: z
    .array(timeSchema)
    .min(1)
    .max(MAX_DAILY_TIME_COUNT)
    .refine(times => new Set(times).size === times.length, { error: 'dose_times_duplicated' })
    .overwrite(times => [...times].sort()),
  /** 0 is Sunday. */
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1)
    .max(7)
    .overwrite(weekdays => [...new Set(weekdays)].sort()),
  startDate: dateSchema,
  /** The last day with doses. */
  endDate: dateSchema.nullable(),
});

export type Schedule = z.output<typeof scheduleSchema>;

const medicationInputSchema = scheduleSchema
  .extend(detailsSchema.shape)
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'end_date_before_start',
  });

export type MedicationInput = z.output<typeof medicationInputSchema>;

export const newMedicationSchema = medicationInputSchema
  .safeExtend({ id: idSchema })
  .meta({ id: 'NewMedication' });

export type NewMedication = z.output<typeof newMedicationSchema>;

export const medicationEditSchema = medicationInputSchema
  .safeExtend({
    /** The version that the user edited. */
    version: z.int().min(1).max(1_000_000),
    /** Without it, an edit that would repeat one of today's doses starts tomorrow. */
    allowRepeatedDose: z.boolean().optional(),
  })
  .meta({ id: 'MedicationEdit' });

export type MedicationEdit = z.output<typeof medicationEditSchema>;

export const medicationDraftSchema = z
  .strictObject({
    name: nameSchema,
    /** The medication being edited. */
    medicationId: idSchema.optional(),
    schedule: scheduleSchema.optional(),
  })
  .meta({ id: 'MedicationDraft' });

export type MedicationDraft = z.output<typeof medicationDraftSchema>;

export const medicationWarningsSchema = z
  .object({
    matchingAllergies: z.array(z.string()),
    matchingMedications: z.array(z.string()),
    repeatsDoseToday: z.boolean(),
  })
  .meta({ id: 'MedicationWarnings' });

export type MedicationWarnings = z.output<typeof medicationWarningsSchema>;

/** The fields that a medication and each of its doses share in responses. */
export const medicationLabelShape = {
  name: z.string(),
  dose: z.string(),
  mealTiming: mealTimingSchema.nullable(),
  notes: z.string(),
  photoFileId: idSchema.nullable(),
};

export const medicationSchema = z
  .object({
    id: idSchema,
    version: z.int(),
    status: z.enum(['upcoming', 'active', 'ended']).meta({ id: 'MedicationStatus' }),
    ...medicationLabelShape,
    times: z.array(z.string()),
    weekdays: z.array(z.int()),
    startDate: z.string(),
    endDate: z.string().nullable(),
    /** Set while the latest edit waits for tomorrow. */
    changeStartsAt: instantSchema.nullable(),
    updatedByName: z.string(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Medication' });

export type Medication = z.output<typeof medicationSchema>;
