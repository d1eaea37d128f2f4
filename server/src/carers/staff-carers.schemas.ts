import { z } from 'zod';
import { convertThaiDigits, phoneSchema } from '../auth/phone.js';
import {
  carerKindSchema,
  carerStatusSchema,
  specialtySchema,
  spokenLanguageSchema,
  traitSchema,
} from '../codes/carer.codes.js';
import { provinceSchema } from '../codes/province.codes.js';
import { thaiPinSchema } from '../elders/elders.schemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/schemas.js';

function createCodeSetSchema<Code extends z.ZodEnum>(codeSchema: Code): z.ZodArray<Code> {
  return z
    .array(codeSchema)
    .max(codeSchema.options.length)
    .overwrite(codes => [...new Set(codes)]);
}

export const carerSearchSchema = pageQuerySchema.extend({
  /** Part of a name or of a phone number. */
  search: z.string().max(100).optional(),
  status: carerStatusSchema.optional(),
});
export type CarerSearch = z.output<typeof carerSearchSchema>;

export const carerInputSchema = z.strictObject({
  displayName: nameSchema,
  phone: phoneSchema,
  kind: carerKindSchema,
  yearsExperience: z.int().min(0).max(60),
  specialties: createCodeSetSchema(specialtySchema),
  traits: createCodeSetSchema(traitSchema),
  languages: createCodeSetSchema(spokenLanguageSchema).min(1),
  province: provinceSchema,
  pin: thaiPinSchema,
  /** Defaults to `DEFAULT_RADIUS_KM`, and is at most `MAX_RADIUS_KM`. */
  radiusKm: z.int().min(1).max(1000).optional(),
});
export type CarerInput = z.output<typeof carerInputSchema>;

/** The `version` that an edit was based on. A stale one is refused. */
const baseVersionSchema = z.int().optional();

export const carerEditSchema = carerInputSchema
  .extend({ version: baseVersionSchema })
  .meta({ id: 'CarerEdit' });
export type CarerEdit = z.output<typeof carerEditSchema>;

export const carerChecksSchema = z
  .strictObject({
    isIdentityChecked: z.boolean(),
    isBackgroundChecked: z.boolean(),
    licenseNumber: createTextSchema(40).min(1).overwrite(convertThaiDigits).nullable(),
    licenseExpiresOn: dateSchema.nullable(),
    version: baseVersionSchema,
  })
  .meta({ id: 'CarerChecks' });
export type CarerChecks = z.output<typeof carerChecksSchema>;

export const carerStatusReasonSchema = z.strictObject({ reason: createTextSchema(300).min(1) });

export const staffCarerSummarySchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    phone: z.string().nullable(),
    photoFileId: idSchema.nullable(),
    kind: carerKindSchema,
    status: carerStatusSchema,
    province: provinceSchema,
    /** Null unless the carer is a nurse. */
    licenseState: z.enum(['missing', 'valid', 'expiring', 'expired']).nullable(),
  })
  .meta({ id: 'StaffCarerSummary' });

export const staffCarerSchema = staffCarerSummarySchema
  .extend({
    statusReason: z.string().nullable(),
    yearsExperience: z.int(),
    specialties: z.array(specialtySchema),
    traits: z.array(traitSchema),
    languages: z.array(spokenLanguageSchema),
    lat: z.number(),
    lng: z.number(),
    radiusKm: z.int(),
    ratingAverage: z.number(),
    ratingCount: z.int(),
    identityCheckedAt: instantSchema.nullable(),
    backgroundCheckedAt: instantSchema.nullable(),
    licenseNumber: z.string().nullable(),
    licenseExpiresOn: dateSchema.nullable(),
    version: z.int(),
    createdAt: instantSchema,
    actions: z.array(z.enum(['verify', 'reject', 'suspend'])),
  })
  .meta({ id: 'StaffCarer' });
export type StaffCarer = z.output<typeof staffCarerSchema>;
