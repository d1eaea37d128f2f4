import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';

const consentBasisSchema = z
  .enum(['self', 'elder_agreed', 'legal_guardian'])
  .meta({ id: 'ConsentBasis' });

export type ConsentBasis = z.output<typeof consentBasisSchema>;

/** Add a version whenever the consent wording in the app changes. */
const wordingVersionSchema = z.enum(['2027-01']).meta({ id: 'ConsentWordingVersion' });

export const newConsentSchema = z
  .strictObject({ basis: consentBasisSchema, wordingVersion: wordingVersionSchema })
  .meta({ id: 'NewConsent' });

export type NewConsent = z.output<typeof newConsentSchema>;

export const consentSchema = z
  .object({
    basis: consentBasisSchema,
    wordingVersion: z.string(),
    givenByName: z.string(),
    givenAt: instantSchema,
  })
  .meta({ id: 'Consent' });

export type Consent = z.output<typeof consentSchema>;
