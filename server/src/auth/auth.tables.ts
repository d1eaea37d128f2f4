import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';

/** One row a phone number. The attempt counter outlives each code. */
export const signInCodes = pgTable('sign_in_codes', {
  phone: text().primaryKey(),
  /** Null once the code is used. */
  codeHash: text(),
  expiresAt: instant().notNull(),
  resendAt: instant().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  lockedUntil: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    phone: text().notNull(),
    /** Null until a new number has chosen a role. */
    userId: uuid().references(() => users.id),
    pushToken: text(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    index('sessions_unregistered_index')
      .on(table.phone)
      .where(sql`${table.userId} IS NULL`),
    index('sessions_expiry_index').on(table.expiresAt),
    index('sessions_push_token_index')
      .on(table.pushToken)
      .where(sql`${table.pushToken} IS NOT NULL`),
  ],
);
