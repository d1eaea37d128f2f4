import { z } from 'zod';

import type {
  CarerKind,
  Specialty,
  SpokenLanguage,
  StaffCarer,
  Trait,
} from '../../../api/generated';
import { formatCoordinates } from '../../../utils/coordinates';
import { formatPhone } from '../../../utils/text';
import { integerTextSchema, pinTextSchema, provinceSchema } from '../components/fieldSchemas';

export const carerFormSchema = z.object({
  displayName: z.string().trim().min(1),
  phone: z.string().trim().min(1),
  kind: z.custom<CarerKind>(),
  yearsExperience: integerTextSchema,
  specialties: z.array(z.custom<Specialty>()),
  traits: z.array(z.custom<Trait>()),
  languages: z.array(z.custom<SpokenLanguage>()).min(1),
  province: provinceSchema,
  pin: pinTextSchema,
  radiusKm: z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(integerTextSchema.optional()),
});

export function getCarerFormValues(carer: StaffCarer | undefined): z.input<typeof carerFormSchema> {
  return {
    displayName: carer?.displayName ?? '',
    phone: formatPhone(carer?.phone ?? ''),
    kind: carer?.kind ?? 'carer',
    yearsExperience: String(carer?.yearsExperience ?? ''),
    specialties: carer?.specialties ?? [],
    traits: carer?.traits ?? [],
    languages: carer?.languages ?? ['thai'],
    province: carer?.province ?? null,
    pin: carer ? formatCoordinates(carer) : '',
    radiusKm: String(carer?.radiusKm ?? ''),
  };
}
