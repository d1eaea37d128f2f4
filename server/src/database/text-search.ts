import { sql, type SQL } from 'drizzle-orm';
import { convertThaiDigits } from '../auth/phone.js';

// The same class serves JavaScript and PostgreSQL. It includes the LIKE metacharacters.
const IGNORED_CHARACTERS = '[\\s\\u200B.,()%_\\\\/-]';
const IGNORED_PATTERN = new RegExp(IGNORED_CHARACTERS, 'g');

/** Removes the differences in case, spacing and punctuation between spellings of one name. */
export function normalizeSearchText(text: string): string {
  return convertThaiDigits(text).toLowerCase().replace(IGNORED_PATTERN, '');
}

/** The SQL equivalent of `normalizeSearchText`, for a generated column. */
export function buildNormalizedSql(expression: string): SQL {
  return sql.raw(
    `regexp_replace(translate(lower(${expression}), '๐๑๒๓๔๕๖๗๘๙', '0123456789'), '${IGNORED_CHARACTERS}', '', 'g')`,
  );
}

/** A LIKE pattern that matches `text` literally, at any position. */
export function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
