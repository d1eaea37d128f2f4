import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { DoseOutcome } from './doses.schemas.js';

/**
 * The recorded outcomes. A scheduled dose without a row is pending or missed, depending on the
 * clock. A dose that a carer marked missed and that was taken later has two rows.
 */
export const doseLogs = pgTable(
  'dose_logs',
  {
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    scheduledAt: instant().notNull(),
    medicationId: uuid().notNull(),
    outcome: text().$type<DoseOutcome>().notNull(),
    /** The medication version that holds the name and dose as they were. */
    version: integer().notNull(),
    isLate: boolean().notNull(),
    note: encrypted<string>(),
    confirmedBy: uuid()
      .notNull()
      .references(() => users.id),
    confirmedAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'dose_logs_pkey',
      columns: [table.elderId, table.scheduledAt, table.medicationId, table.outcome],
    }),
  ],
);

export type DoseLogRow = typeof doseLogs.$inferSelect;

/** For each elder with upcoming doses: every dose before `checkFrom` has been checked for an alert. */
export const doseAlertCursors = pgTable(
  'dose_alert_cursors',
  {
    elderId: uuid()
      .primaryKey()
      .references(() => elders.id),
    checkFrom: instant().notNull(),
  },
  table => [index('dose_alert_cursors_due_index').on(table.checkFrom)],
);
