import { z } from 'zod';
import {
  assistiveDeviceSchema,
  bloodGroupSchema,
  conditionSchema,
  rhFactorSchema,
  selfCareLevelSchema,
} from '../codes/health.codes.js';
import { createTextSchema } from '../http/schemas.js';

const typedEntriesSchema = z.array(createTextSchema(100).min(1)).max(30);

/** Presets are codes that the app translates; the `other…` lists and allergies are typed text. */
export const healthProfileSchema = z
  .strictObject({
    conditions: z.array(conditionSchema).max(conditionSchema.options.length),
    otherConditions: typedEntriesSchema,
    drugAllergies: typedEntriesSchema,
    bloodGroup: bloodGroupSchema,
    rhFactor: rhFactorSchema,
    selfCareLevel: selfCareLevelSchema,
    devices: z.array(assistiveDeviceSchema).max(assistiveDeviceSchema.options.length),
    otherDevices: typedEntriesSchema,
  })
  .meta({ id: 'HealthProfile' });

export type HealthProfile = z.output<typeof healthProfileSchema>;
