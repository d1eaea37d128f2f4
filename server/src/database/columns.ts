import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { Encrypted } from '../encryption/cipher.js';

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** A `Cipher.encrypt` result. Key rotation finds these columns by their `encrypted_text` domain. */
export const encrypted = <Value>() =>
  customType<{ data: Encrypted<Value> }>({ dataType: () => 'encrypted_text' })();

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
