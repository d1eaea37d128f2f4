import { z } from 'zod';

export const roleSchema = z.enum(['relative', 'elder', 'carer', 'staff']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export const languageSchema = z.enum(['th', 'en']).meta({ id: 'Language' });
export type Language = z.output<typeof languageSchema>;

export const sexSchema = z.enum(['female', 'male', 'other']).meta({ id: 'Sex' });
export type Sex = z.output<typeof sexSchema>;
