import { z } from 'zod';
import { roleSchema } from '../codes/people.codes.js';
import { elderSchema } from '../elders/elders.schemas.js';
import { idSchema } from '../http/schemas.js';
import { medicationSchema } from '../medications/medications.schemas.js';

const emergencyContactSchema = z
  .object({ userId: idSchema, name: z.string(), phone: z.string(), role: roleSchema })
  .meta({ id: 'EmergencyContact' });

export const emergencyCardSchema = elderSchema
  .pick({
    name: true,
    birthDate: true,
    sex: true,
    address: true,
    province: true,
    pin: true,
    health: true,
    offlineExpiresAt: true,
  })
  .extend({
    elderId: idSchema,
    medications: z.array(medicationSchema),
    /** The family other than the caller: the owner first, then longest-linked first. */
    contacts: z.array(emergencyContactSchema),
  })
  .meta({ id: 'EmergencyCard' });
export type EmergencyCard = z.output<typeof emergencyCardSchema>;
