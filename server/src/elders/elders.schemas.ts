import { z } from 'zod';
import { roleSchema, sexSchema } from '../codes/people.codes.js';
import { provinceSchema } from '../codes/province.codes.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../http/schemas.js';
import { consentSchema, newConsentSchema } from './consent.schemas.js';
import { healthProfileSchema } from './health-profile.schemas.js';

export const elderParamsSchema = z.strictObject({ elderId: idSchema });

const pinSchema = z.strictObject({ lat: z.number(), lng: z.number() }).meta({ id: 'Pin' });

// Thailand's bounding box. It also rejects a swapped latitude and longitude.
export const thaiPinSchema = pinSchema.refine(
  ({ lat, lng }) => lat >= 5.5 && lat <= 20.5 && lng >= 97.3 && lng <= 105.7,
  { error: 'pin_outside_thailand' },
);

const elderFieldsSchema = z.strictObject({
  name: nameSchema,
  birthDate: dateSchema,
  sex: sexSchema,
  address: createTextSchema(300).min(1),
  province: provinceSchema,
  pin: thaiPinSchema.nullable(),
  /** When omitted, the stored profile is unchanged: only withdrawing consent erases it. */
  health: healthProfileSchema.optional(),
  /** Required with the first `health`. */
  consent: newConsentSchema.optional(),
});

export type ElderFields = z.output<typeof elderFieldsSchema>;

export const newElderSchema = elderFieldsSchema.extend({ id: idSchema }).meta({ id: 'NewElder' });

export type NewElder = z.output<typeof newElderSchema>;

export const elderEditSchema = elderFieldsSchema
  .extend({ version: z.int32().positive() })
  .meta({ id: 'ElderEdit' });

export type ElderEdit = z.output<typeof elderEditSchema>;

export const elderSummarySchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'ElderSummary' });

export type ElderSummary = z.output<typeof elderSummarySchema>;

export const elderSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    birthDate: z.string(),
    sex: sexSchema,
    address: z.string(),
    province: provinceSchema,
    pin: pinSchema.nullable(),
    health: healthProfileSchema.nullable(),
    /** Null for a carer. */
    consent: consentSchema.nullable(),
    version: z.int(),
    updatedAt: instantSchema,
    /** Empty once that account is deleted. */
    updatedByName: z.string(),
    isClaimed: z.boolean(),
    /** Whether the caller may delete the profile, show codes and remove relatives. */
    canManage: z.boolean(),
    /** For a carer, the instant at which the phone's copy expires. */
    offlineExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'Elder' });

export type Elder = z.output<typeof elderSchema>;

export const profileViewSchema = z
  .object({
    id: z.int(),
    viewerName: z.string(),
    viewerRole: roleSchema,
    /** The date of the booking that gave access. Null for a read audited without one. */
    visitDate: dateSchema.nullable(),
    /** The number of reads, automatic refetches included. */
    viewCount: z.int(),
    lastViewedAt: instantSchema,
  })
  .meta({ id: 'ProfileView' });

export type ProfileView = z.output<typeof profileViewSchema>;
