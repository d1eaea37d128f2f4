import { and, ilike, like, type SQL } from 'drizzle-orm';
import { convertThaiDigits } from '../auth/phone.js';
import { buildSubstringPattern } from '../database/text-search.js';
import { users } from './users.tables.js';

/** Matches users by part of a phone number, however it is typed, or by every word of a name. */
export function buildUserSearchCondition(search = ''): SQL | undefined {
  const digits = convertThaiDigits(search).replace(/[\s().-]/g, '');
  if (/^\+?\d+$/.test(digits)) {
    return like(
      users.phone,
      buildSubstringPattern(digits.replace(/^(\+66|0066)0?|^0(?=[689])/, '')),
    );
  }
  const words = search.split(/\s+/).filter(Boolean);
  return and(...words.map(word => ilike(users.displayName, buildSubstringPattern(word))));
}
