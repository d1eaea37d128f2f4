import { z } from 'zod';
import { convertThaiDigits } from '../auth/phone.js';
import { provinceSchema } from '../codes/province.codes.js';
import { thaiPinSchema } from '../elders/elders.schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createTextSchema, idSchema } from '../http/schemas.js';

const MINISTRY_CODE_LENGTH = 5;

export const hospitalSchema = z
  .object({
    id: idSchema,
    code: z.string().nullable(),
    nameTh: z.string(),
    nameEn: z.string().nullable(),
    province: provinceSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Hospital' });

export const staffHospitalSchema = hospitalSchema
  .extend({ version: z.int(), upcomingBookingCount: z.int() })
  .meta({ id: 'StaffHospital' });

export type StaffHospital = z.output<typeof staffHospitalSchema>;

export const hospitalSearchSchema = pageQuerySchema.extend({
  search: z.string().max(200).optional(),
  /** Among equally good matches, hospitals in this province come first. */
  nearProvince: provinceSchema.optional(),
});

export const staffHospitalSearchSchema = hospitalSearchSchema.extend({
  status: z.enum(['active', 'inactive']).optional(),
});

export type HospitalSearch = z.output<typeof staffHospitalSearchSchema>;

export const hospitalNameSchema = createTextSchema(250).min(1);

/** Restores the leading zeros that a spreadsheet drops from a numeric code. */
export const hospitalCodeSchema = z
  .string()
  .trim()
  .overwrite(text => convertThaiDigits(text).toUpperCase())
  .regex(/^[A-Z\d-]{1,20}$/)
  .overwrite(code => (/^\d+$/.test(code) ? code.padStart(MINISTRY_CODE_LENGTH, '0') : code));

export const hospitalInputSchema = z
  .strictObject({
    code: hospitalCodeSchema.nullable(),
    nameTh: hospitalNameSchema,
    nameEn: hospitalNameSchema.nullable(),
    province: provinceSchema,
    pin: thaiPinSchema.nullable(),
    /** The `version` that an edit was based on. A stale one is refused. */
    version: z.int().optional(),
  })
  .meta({ id: 'HospitalInput' });

export type HospitalInput = z.output<typeof hospitalInputSchema>;
