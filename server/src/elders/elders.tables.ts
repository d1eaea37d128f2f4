import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Sex } from '../codes/people.codes.js';
import type { Province } from '../codes/province.codes.js';
import { encrypted, instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';
import type { ConsentBasis } from './consent.schemas.js';
import type { HealthProfile } from './health-profile.schemas.js';

/** A deleted profile keeps its row, with personal data erased, so that payment records stay whole. */
export const elders = pgTable(
  'elders',
  {
    id: uuid().primaryKey(),
    ownerUserId: uuid().references(() => users.id),
    elderUserId: uuid()
      .references(() => users.id)
      .unique('elders_elder_user_unique'),
    name: text().notNull(),
    birthDate: date().notNull(),
    sex: text().$type<Sex>().notNull(),
    address: encrypted<string>().notNull(),
    province: text().$type<Province>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** Null without consent. */
    health: encrypted<HealthProfile>(),
    /** Incremented by each edit, so that a stale edit is refused. */
    version: integer().notNull().default(1),
    updatedBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  table => [index('elders_name_search_index').using('gin', table.name.op('gin_trgm_ops'))],
);

export type ElderRow = typeof elders.$inferSelect;

/** One row for each account in an elder's family: the relatives and the elder's own account. */
export const elderLinks = pgTable(
  'elder_links',
  {
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    doseRemindersEnabled: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.elderId] }),
    index('elder_links_elder_index').on(table.elderId),
  ],
);

/** The record of each consent to store an elder's health profile. */
export const consents = pgTable(
  'consents',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    basis: text().$type<ConsentBasis>().notNull(),
    wordingVersion: text().notNull(),
    givenBy: uuid()
      .notNull()
      .references(() => users.id),
    givenAt: instant().notNull(),
    withdrawnBy: uuid().references(() => users.id),
    withdrawnAt: instant(),
  },
  table => [index('consents_elder_index').on(table.elderId, table.id)],
);
