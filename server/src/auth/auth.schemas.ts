import { z } from 'zod';
import { convertThaiDigits } from './phone.js';

export const signInCodeSchema = z
  .string()
  .max(20)
  .transform(text => convertThaiDigits(text).replace(/[\s-]/g, ''))
  .refine(code => /^\d{6}$/.test(code), { error: 'expected 6 digits' });
