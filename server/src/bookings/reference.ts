import { randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which are misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 3;

/** Returns the stored form, such as `K7M-4Q2`, of a reference in any case and spacing. */
export function normalizeReference(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return `${characters.slice(0, GROUP_LENGTH)}-${characters.slice(GROUP_LENGTH)}`;
}

export function generateReference(): string {
  const characters = Array.from(
    { length: GROUP_LENGTH * 2 },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return normalizeReference(characters.join(''));
}
