import { normalizeDigits } from './text';
import { BUDDHIST_ERA_OFFSET } from './thaiTime';

/** No living person was born in a Gregorian year this late or a Buddhist year this early. */
const MIN_BUDDHIST_YEAR = 2300;

/** A birth date as typed. `month` is `1` to `12`; `year` is Buddhist or Gregorian. */
export interface BirthDateParts {
  day: string;
  month: string;
  year: string;
}

/** Returns the Gregorian `YYYY-MM-DD` date, or null if `parts` is incomplete or names no date. */
export function parseBirthDate(parts: BirthDateParts): string | null {
  const day = Number(normalizeDigits(parts.day));
  const month = Number(parts.month);
  const typedYear = Number(normalizeDigits(parts.year));
  const year = typedYear >= MIN_BUDDHIST_YEAR ? typedYear - BUDDHIST_ERA_OFFSET : typedYear;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= 1000 &&
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day;
  return isValid ? date.toISOString().slice(0, 10) : null;
}

export function toBirthDateParts(date: string, language: string): BirthDateParts {
  const birthDate = new Date(date);
  return {
    day: String(birthDate.getUTCDate()),
    month: String(birthDate.getUTCMonth() + 1),
    year: String(birthDate.getUTCFullYear() + (language === 'th' ? BUDDHIST_ERA_OFFSET : 0)),
  };
}
