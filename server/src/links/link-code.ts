import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { convertThaiDigits } from '../auth/phone.js';

// Leaves out the look-alikes 0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V.
const ALPHABET = 'ACDEFHJKMNPQRTWXY3479';
const CODE_LENGTH = 8;

export function generateLinkCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Accepts a code in any case, with spaces, dashes or Thai digits. */
export const typedLinkCodeSchema = z
  .string()
  .max(40)
  .transform(text =>
    convertThaiDigits(text)
      .replace(/[\s\p{Dash}]/gu, '')
      .toUpperCase(),
  )
  .refine(code => code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code), {
    error: 'link_code_malformed',
  });
