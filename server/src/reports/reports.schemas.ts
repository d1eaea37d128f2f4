import { z } from 'zod';
import { departmentSchema, serviceSchema } from '../codes/booking.codes.js';
import { doseSchema } from '../doses/doses.schemas.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from '../http/schemas.js';

const moodSchema = z
  .enum(['cheerful', 'calm', 'tired', 'low', 'anxious', 'confused'])
  .meta({ id: 'Mood' });

const mealsSchema = z
  .enum(['ate_well', 'ate_some', 'ate_little', 'refused', 'no_meal'])
  .meta({ id: 'Meals' });

const helpSchema = z
  .enum([
    'bathing',
    'dressing',
    'toileting',
    'meals',
    'mobility',
    'exercise',
    'medicine',
    'wound_care',
    'housework',
    'company',
  ])
  .meta({ id: 'Help' });

const readingSchema = z.number().min(-100_000).max(100_000).optional();

/** In mmHg, beats a minute, degrees Celsius and mg/dL. `reading-rules.ts` has the ranges. */
export const readingsSchema = z
  .strictObject({
    systolic: readingSchema,
    diastolic: readingSchema,
    pulse: readingSchema,
    temperature: readingSchema,
    glucose: readingSchema,
  })
  .meta({ id: 'Readings' });
export type Readings = z.output<typeof readingsSchema>;

const nextAppointmentSchema = z
  .strictObject({
    date: dateSchema,
    time: timeSchema.nullable(),
    department: departmentSchema.nullable(),
  })
  .meta({ id: 'NextAppointment' });

const reportContentSchema = z
  .object({
    mood: moodSchema,
    meals: mealsSchema.nullable(),
    help: z.array(helpSchema),
    readings: readingsSchema,
    note: z.string(),
    doctorInstructions: z.string(),
    nextAppointment: nextAppointmentSchema.nullable(),
  })
  .meta({ id: 'ReportContent' });
export type ReportContent = z.output<typeof reportContentSchema>;

export const reportInputSchema = z
  .strictObject({
    mood: moodSchema,
    meals: mealsSchema.nullable().default(null),
    help: z.array(helpSchema).max(helpSchema.options.length).default([]),
    readings: readingsSchema.default({}),
    note: createTextSchema(1000).default(''),
    /** Escort only, as is `nextAppointment`. */
    doctorInstructions: createTextSchema(1000).default(''),
    nextAppointment: nextAppointmentSchema.nullable().default(null),
    /** The carer has checked the readings that `reading_unusual` named. */
    areReadingsConfirmed: z.boolean().default(false),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSummarySchema = z
  .object({
    bookingId: idSchema,
    service: serviceSchema,
    carerName: z.string(),
    submittedAt: instantSchema,
    content: reportContentSchema,
    appointmentCardFileId: idSchema.nullable(),
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.output<typeof reportSummarySchema>;

const followUpSchema = z
  .object({
    status: z.enum(['bookable', 'too_soon', 'too_far', 'reminder_set', 'booked', 'past']),
    /** The date of the reminder, for `too_far` and `reminder_set`. */
    reminderDate: z.string().nullable(),
    /** The escort on that date, for `booked`. */
    bookingId: idSchema.nullable(),
  })
  .meta({ id: 'FollowUp' });
export type FollowUp = z.output<typeof followUpSchema>;

export const visitReportSchema = reportSummarySchema
  .extend({
    elderId: idSchema,
    doses: z.array(doseSchema),
    /** Null without a next appointment. */
    followUp: followUpSchema.nullable(),
  })
  .meta({ id: 'VisitReport' });
export type VisitReport = z.output<typeof visitReportSchema>;

export const jobReportsSchema = z
  .object({
    elderId: idSchema,
    /** This job's report, which the carer can change until `done`. */
    content: reportContentSchema.nullable(),
    appointmentCardFileId: idSchema.nullable(),
    lastReport: reportSummarySchema.nullable(),
    /** False without consent: readings, instructions and the photo are then refused. */
    canRecordHealth: z.boolean(),
    offlineExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'JobReports' });
export type JobReports = z.output<typeof jobReportsSchema>;
