import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { MedicationDetails } from './medications.schemas.js';

export const medications = pgTable(
  'medications',
  {
    id: uuid().primaryKey(),
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    photoFileId: uuid(),
  },
  table => [index('medications_elder_index').on(table.elderId)],
);

/**
 * Each edit closes the open version and adds the next, and a deletion only closes it. A version
 * defines the doses in `[effectiveFrom, effectiveUntil)`, so past doses never change.
 */
export const medicationVersions = pgTable(
  'medication_versions',
  {
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    medicationId: uuid()
      .notNull()
      .references(() => medications.id),
    version: integer().notNull(),
    details: encrypted<MedicationDetails>().notNull(),
    times: text().array().notNull(),
    weekdays: smallint().array().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    effectiveFrom: instant().notNull(),
    /** Null for the open version. */
    effectiveUntil: instant(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.medicationId, table.version] }),
    index('medication_versions_elder_index').on(table.elderId),
  ],
);

export type MedicationVersionRow = typeof medicationVersions.$inferSelect;
