import { z } from 'zod';
import { roleSchema } from '../codes/people.codes.js';
import { newConsentSchema } from '../elders/consent.schemas.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { typedLinkCodeSchema } from './link-code.js';

/** A relative redeems a `link` code; the elder redeems a `claim` code. */
export const linkCodeKindSchema = z.enum(['link', 'claim']).meta({ id: 'LinkCodeKind' });

export type LinkCodeKind = z.output<typeof linkCodeKindSchema>;

export const linkCodeSchema = z
  .object({ code: z.string(), issuedAt: instantSchema, expiresAt: instantSchema })
  .meta({ id: 'LinkCode' });

export type LinkCode = z.output<typeof linkCodeSchema>;

export const redemptionSchema = z.strictObject({
  code: typedLinkCodeSchema,
  /** Required with a claim code. */
  consent: newConsentSchema.optional(),
});

export type Redemption = z.output<typeof redemptionSchema>;

const familyMemberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    phone: z.string(),
    role: roleSchema,
    isManager: z.boolean(),
    isSelf: z.boolean(),
    linkedAt: instantSchema,
    /** Whether the caller may end this link. */
    canUnlink: z.boolean(),
  })
  .meta({ id: 'FamilyMember' });

export const familySchema = z
  .object({
    elderName: z.string(),
    members: z.array(familyMemberSchema),
    /** The kinds of code that the caller may show. */
    codeKinds: z.array(linkCodeKindSchema),
  })
  .meta({ id: 'Family' });

export type Family = z.output<typeof familySchema>;
