import { z } from 'zod';

import type {
  ConsentBasis,
  Elder,
  HealthProfile,
  NewElder,
  Province,
  SelfCareLevel,
  Sex,
} from '../../../api/generated';
import { parseBirthDate, toBirthDateParts, type BirthDateParts } from '../../../utils/birthDate';
import { formatCoordinates, parseCoordinates } from '../../../utils/coordinates';
import { createConsent } from '../consent';

export interface ElderFormValues extends Omit<HealthProfile, 'selfCareLevel'> {
  name: string;
  birthDate: BirthDateParts;
  sex: Sex | null;
  address: string;
  province: Province | null;
  /** Coordinates or a map link, as typed or pasted. */
  pin: string;
  selfCareLevel: SelfCareLevel | null;
  consentBasis: ConsentBasis | null;
}

export type FieldName = keyof ElderFormValues;

export const SECTIONS = ['about', 'address', 'health'] as const;

export type Section = (typeof SECTIONS)[number];

export const SECTION_FIELDS = {
  about: ['name', 'birthDate', 'sex'],
  address: ['address', 'province', 'pin'],
  health: [
    'drugAllergies',
    'conditions',
    'otherConditions',
    'bloodGroup',
    'rhFactor',
    'devices',
    'otherDevices',
    'selfCareLevel',
    'consentBasis',
  ],
} as const satisfies Record<Section, FieldName[]>;

export const EMPTY_VALUES: ElderFormValues = {
  name: '',
  birthDate: { day: '', month: '', year: '' },
  sex: null,
  address: '',
  province: null,
  pin: '',
  conditions: [],
  otherConditions: [],
  drugAllergies: [],
  bloodGroup: 'unknown',
  rhFactor: 'unknown',
  selfCareLevel: null,
  devices: [],
  otherDevices: [],
  consentBasis: null,
};

const requiredTextSchema = z.string().regex(/\S/, 'required');
const choiceSchema = z.string('choice_required');

const SECTION_SCHEMAS: Record<Section, z.ZodType<object, object>> = {
  about: z.object({
    name: requiredTextSchema,
    birthDate: z
      .object({ day: z.string(), month: z.string(), year: z.string() })
      .refine(parts => Object.values(parts).every(Boolean), 'required')
      .refine(parts => parseBirthDate(parts) !== null, 'date_invalid'),
    sex: choiceSchema,
  }),
  address: z.object({
    address: requiredTextSchema,
    province: choiceSchema,
    pin: z.string().refine(text => text.trim() === '' || parseCoordinates(text) !== null, {
      error: ({ input }) =>
        /https?:|goo\.gl/i.test(String(input)) ? 'pin_link_without_coordinates' : 'pin_unreadable',
    }),
  }),
  health: z.object({ selfCareLevel: choiceSchema, consentBasis: z.string('consent_required') }),
};

/** Validates the fields of `section`, and passes the others through. */
export function createSectionSchema(section: Section): z.ZodType<ElderFormValues, ElderFormValues> {
  return z.custom<ElderFormValues>().and(SECTION_SCHEMAS[section]);
}

export function toFormValues(elder: Elder, language: string): ElderFormValues {
  return {
    ...EMPTY_VALUES,
    ...elder.health,
    name: elder.name,
    birthDate: toBirthDateParts(elder.birthDate, language),
    sex: elder.sex,
    address: elder.address,
    province: elder.province,
    pin: elder.pin ? formatCoordinates(elder.pin) : '',
    consentBasis: elder.health && elder.consent && elder.consent.basis,
  };
}

function cleanEntries(entries: string[]): string[] {
  return [...new Set(entries.map(entry => entry.trim()).filter(Boolean))];
}

/** Converts validated values. The health profile is left out unless `includesHealth`. */
export function toElderFields(
  values: ElderFormValues,
  includesHealth: boolean,
): Omit<NewElder, 'id'> {
  const { name, sex, address, province, selfCareLevel, consentBasis } = values;
  const birthDate = parseBirthDate(values.birthDate);
  if (!birthDate || !sex || !province) {
    throw new Error('values needs a valid birthDate, sex and province.');
  }
  const fields = { name, birthDate, sex, address, province, pin: parseCoordinates(values.pin) };
  if (!includesHealth || !selfCareLevel || !consentBasis) {
    return fields;
  }
  const health = {
    conditions: values.conditions,
    otherConditions: cleanEntries(values.otherConditions),
    drugAllergies: cleanEntries(values.drugAllergies),
    bloodGroup: values.bloodGroup,
    rhFactor: values.rhFactor,
    selfCareLevel,
    devices: values.devices,
    otherDevices: cleanEntries(values.otherDevices),
  };
  return { ...fields, health, consent: createConsent(consentBasis) };
}
