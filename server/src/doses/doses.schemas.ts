import { z } from 'zod';
import { conditionSchema } from '../codes/health.codes.js';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { medicationLabelShape, medicationSchema } from '../medications/medications.schemas.js';
import { DAY_MS } from '../time/thai-time.js';

const MAX_BATCH_SIZE = 100;

const doseOutcomeSchema = z.enum(['taken', 'missed']).meta({ id: 'DoseOutcome' });
export type DoseOutcome = z.output<typeof doseOutcomeSchema>;

const doseStatusSchema = z
  .enum(['pending', 'taken', 'taken_late', 'missed'])
  .meta({ id: 'DoseStatus' });
export type DoseStatus = z.output<typeof doseStatusSchema>;

export const monthSchema = z
  .string()
  .refine(month => dateSchema.safeParse(`${month}-01`).success, { error: 'expected YYYY-MM' });

const doseTimeSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(text => dateSchema.safeParse(text.slice(0, 10)).success, {
    error: 'expected a Gregorian year from 1900 to 2199',
  });

const doseKeySchema = z
  .strictObject({ medicationId: idSchema, scheduledAt: doseTimeSchema })
  .meta({ id: 'DoseKey' });

export type DoseKey = z.output<typeof doseKeySchema>;

function isWithinOneDay(keys: DoseKey[]): boolean {
  const times = keys.map(key => Date.parse(key.scheduledAt));
  return Math.max(...times) - Math.min(...times) <= DAY_MS;
}

export const doseSelectionSchema = z.strictObject({
  doses: z
    .array(doseKeySchema)
    .min(1)
    .max(MAX_BATCH_SIZE)
    .refine(isWithinOneDay, { error: 'expected scheduledAt values at most 24 hours apart' }),
});

export const doseConfirmationSchema = doseSelectionSchema.extend({
  outcome: doseOutcomeSchema,
  note: createTextSchema(300).optional(),
});

export type DoseConfirmation = z.output<typeof doseConfirmationSchema>;

export const doseSchema = z
  .object({
    medicationId: idSchema,
    scheduledAt: instantSchema,
    ...medicationLabelShape,
    status: doseStatusSchema,
    log: z
      .object({
        confirmedByName: z.string(),
        isOwn: z.boolean(),
        confirmedAt: instantSchema,
        note: z.string().nullable(),
      })
      .meta({ id: 'DoseLog' })
      .nullable(),
    /** The earliest instant at which the dose can be confirmed. */
    opensAt: instantSchema,
    /** The last instant at which it is pending. */
    dueUntil: instantSchema,
    canConfirm: z.boolean(),
    canMarkMissed: z.boolean(),
    canUndo: z.boolean(),
  })
  .meta({ id: 'Dose' });

export type Dose = z.output<typeof doseSchema>;

const doseListShape = {
  doses: z.array(doseSchema),
  /** The next instant at which time alone changes a status or an allowed action. */
  refreshAt: instantSchema.nullable(),
};

export const dayDosesSchema = z
  .object({
    date: z.string(),
    ...doseListShape,
    /** Set from `arrived` until `done`, when only the carer confirms. */
    presentCarerName: z.string().nullable(),
  })
  .meta({ id: 'DayDoses' });

export type DayDoses = z.output<typeof dayDosesSchema>;

const visitDosesSchema = z
  .object({
    ...doseListShape,
    isCarerPresent: z.boolean(),
    /** The doses that need an outcome before `done`. */
    unresolvedCount: z.int(),
  })
  .meta({ id: 'VisitDoses' });

export type VisitDoses = z.output<typeof visitDosesSchema>;

export const carerVisitDosesSchema = visitDosesSchema
  .extend({ elderId: idSchema, offlineExpiresAt: instantSchema.nullable() })
  .meta({ id: 'CarerVisitDoses' });

export type CarerVisitDoses = z.output<typeof carerVisitDosesSchema>;

const adherenceSchema = z
  .object({
    /** Includes `lateCount`. */
    takenCount: z.int(),
    lateCount: z.int(),
    missedCount: z.int(),
    /** Null until a dose is taken or missed. */
    percent: z.int().nullable(),
  })
  .meta({ id: 'Adherence' });

export type Adherence = z.output<typeof adherenceSchema>;

export const weeklyAdherenceSchema = adherenceSchema
  .extend({ weekStart: z.string() })
  .meta({ id: 'WeeklyAdherence' });

export type WeeklyAdherence = z.output<typeof weeklyAdherenceSchema>;

export const doseCalendarSchema = z
  .object({
    month: z.string(),
    /** Whether the elder has ever had a medicine. */
    hasMedications: z.boolean(),
    adherence: adherenceSchema,
    /** Only the days that have doses. */
    days: z.array(z.object({ date: z.string(), status: doseStatusSchema })),
    today: dayDosesSchema,
  })
  .meta({ id: 'DoseCalendar' });

export type DoseCalendar = z.output<typeof doseCalendarSchema>;

export const doctorSummarySchema = z
  .object({
    date: z.string(),
    elderName: z.string(),
    birthDate: z.string(),
    /** Null when the elder has no health profile. */
    health: z
      .object({
        drugAllergies: z.array(z.string()),
        conditions: z.array(conditionSchema),
        otherConditions: z.array(z.string()),
      })
      .nullable(),
    adherenceDayCount: z.int(),
    adherence: adherenceSchema,
    medications: z.array(z.object({ medication: medicationSchema, adherence: adherenceSchema })),
    offlineExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'DoctorSummary' });

export type DoctorSummary = z.output<typeof doctorSummarySchema>;

export const elderRemindersSchema = z
  .object({
    elderId: idSchema,
    elderName: z.string(),
    isEnabled: z.boolean(),
    /** The distinct times of the next pending doses; empty unless `isEnabled`. */
    times: z.array(instantSchema),
  })
  .meta({ id: 'ElderReminders' });

export type ElderReminders = z.output<typeof elderRemindersSchema>;
