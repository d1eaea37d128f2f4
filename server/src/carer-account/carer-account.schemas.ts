import { z } from 'zod';
import { carerStatusSchema } from '../codes/carer.codes.js';
import { provinceSchema } from '../codes/province.codes.js';
import { dateSchema, idSchema } from '../http/schemas.js';
import { carerProfileSchema } from '../matching/carer-search.schemas.js';
import { jobSchema } from '../steps/carer-jobs.schemas.js';

const MAX_AGENDA_DAYS = 31;

export const carerAccountSchema = carerProfileSchema
  .extend({
    status: carerStatusSchema,
    statusReason: z.string().nullable(),
    isIdentityChecked: z.boolean(),
    isBackgroundChecked: z.boolean(),
    licenseExpiresOn: z.string().nullable(),
    province: provinceSchema,
    radiusKm: z.int(),
    supportPhone: z.string(),
  })
  .meta({ id: 'CarerAccount' });
export type CarerAccount = z.output<typeof carerAccountSchema>;

export const workingWeekdaysSchema = z.strictObject({
  /** 0 for Sunday to 6 for Saturday. An empty list pauses all offers. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
});

export const newTimeOffSchema = z
  .strictObject({
    id: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    /** The carer has seen `time_off_has_jobs`; those jobs stay theirs. */
    areJobsAcknowledged: z.boolean().default(false),
  })
  .meta({ id: 'NewTimeOff' });
export type NewTimeOff = z.output<typeof newTimeOffSchema>;

export const availabilitySchema = z
  .object({
    workingWeekdays: z.array(z.int()),
    /** Periods that have not ended, earliest first. */
    timeOff: z.array(
      z
        .object({ id: idSchema, startDate: z.string(), endDate: z.string(), jobCount: z.int() })
        .meta({ id: 'TimeOff' }),
    ),
  })
  .meta({ id: 'Availability' });
export type Availability = z.output<typeof availabilitySchema>;

export const agendaQuerySchema = z.strictObject({
  startDate: dateSchema,
  dayCount: z.coerce.number().int().min(1).max(MAX_AGENDA_DAYS),
});
export type AgendaQuery = z.output<typeof agendaQuerySchema>;

export const agendaDaySchema = z
  .object({
    date: z.string(),
    availability: z.enum(['working', 'day_off', 'time_off']),
    jobs: z.array(jobSchema),
  })
  .meta({ id: 'AgendaDay' });
export type AgendaDay = z.output<typeof agendaDaySchema>;

export const workMonthSchema = z
  .object({
    /** `YYYY-MM`. */
    month: z.string(),
    jobCount: z.int(),
    /** The sum of prices and staff adjustments. */
    totalAmount: z.int(),
  })
  .meta({ id: 'WorkMonth' });
export type WorkMonth = z.output<typeof workMonthSchema>;
