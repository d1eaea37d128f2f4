import { z } from 'zod';

const graphemeSegmenter = new Intl.Segmenter();
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Lower case, as PostgreSQL returns it, so that IDs compare equal and give one lock key. */
export const idSchema = z.uuid().toLowerCase();

/** For responses: handlers return a `Date`, and clients receive an ISO string. */
export const instantSchema = z.date().meta({ type: 'string', format: 'date-time' });

/** A Gregorian date. The range also rejects a Buddhist year that was sent unconverted. */
export const dateSchema = z.iso.date().refine(date => date >= '1900' && date < '2200', {
  error: 'expected a Gregorian year from 1900 to 2199',
});

export const timeSchema = z.iso.time({ precision: -1 });

/** Trimmed text of at most `maxLength` characters as users see them (grapheme clusters). */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .check(({ value, issues }) => {
      if (value.length <= maxLength) return;
      const isTooLong =
        value.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER ||
        [...graphemeSegmenter.segment(value)].length > maxLength;
      if (isTooLong) {
        issues.push({ code: 'too_big', origin: 'string', maximum: maxLength, input: value });
      }
    });
}

export const nameSchema = createTextSchema(80).min(1);
