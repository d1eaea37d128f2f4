import { z } from 'zod';
import { languageSchema, roleSchema } from '../codes/people.codes.js';
import { idSchema, nameSchema } from '../http/schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    role: roleSchema,
    displayName: z.string(),
    language: languageSchema,
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

export const newUserSchema = z.strictObject({
  role: z.enum(['relative', 'elder']),
  displayName: nameSchema,
  language: languageSchema,
});

export type NewUser = z.output<typeof newUserSchema>;

export const userChangesSchema = z.strictObject({
  displayName: nameSchema.optional(),
  language: languageSchema.optional(),
});

export type UserChanges = z.output<typeof userChangesSchema>;
