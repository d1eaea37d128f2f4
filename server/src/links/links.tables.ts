import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { LinkCodeKind } from './links.schemas.js';

/** A used or late code keeps its row for a while, so that it answers "expired". */
export const linkCodes = pgTable(
  'link_codes',
  {
    codeHash: text().primaryKey(),
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    kind: text().$type<LinkCodeKind>().notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  table => [
    index('link_codes_elder_index').on(table.elderId),
    index('link_codes_expiry_index').on(table.expiresAt),
  ],
);

export type LinkCodeRow = typeof linkCodes.$inferSelect;

/** An account's run of incorrect codes. At `linkMaxAttempts` it is locked until `resetsAt`. */
export const linkAttempts = pgTable('link_attempts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  failedAttemptCount: integer().notNull(),
  resetsAt: instant().notNull(),
});
