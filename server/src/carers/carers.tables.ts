import { sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type {
  CarerKind,
  CarerStatus,
  Specialty,
  SpokenLanguage,
  Trait,
} from '../codes/carer.codes.js';
import type { Province } from '../codes/province.codes.js';
import { instant } from '../database/columns.js';
import { files } from '../files/files.tables.js';
import { users } from '../users/users.tables.js';

export const carers = pgTable(
  'carers',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    kind: text().$type<CarerKind>().notNull(),
    status: text().$type<CarerStatus>().notNull(),
    /** Staff's reason for `rejected` or `suspended`, which the carer sees. */
    statusReason: text(),
    photoFileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    yearsExperience: integer().notNull(),
    specialties: text().array().$type<Specialty[]>().notNull(),
    traits: text().array().$type<Trait[]>().notNull(),
    languages: text().array().$type<SpokenLanguage[]>().notNull(),
    province: text().$type<Province>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusKm: integer().notNull(),
    /** 0 for Sunday to 6 for Saturday. */
    workingWeekdays: smallint()
      .array()
      .notNull()
      .default(sql`'{0,1,2,3,4,5,6}'`),
    /** 0 while `ratingCount` is 0, which ranks unrated carers last. */
    ratingAverage: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    identityCheckedAt: instant(),
    backgroundCheckedAt: instant(),
    licenseNumber: text(),
    /** The last day on which the licence is valid. */
    licenseExpiresOn: date(),
    /** Incremented by each edit of the profile or the checks, so that a stale edit is refused. */
    version: integer().notNull().default(1),
    createdAt: instant().notNull(),
  },
  table => [
    index('carers_created_index').on(table.createdAt, table.userId),
    index('carers_status_index').on(table.status, table.createdAt, table.userId),
    index('carers_license_index')
      .on(table.licenseExpiresOn)
      .where(sql`${table.status} = 'verified' AND ${table.kind} = 'nurse'`),
    index('carers_ranking_index')
      .on(
        table.kind,
        table.ratingAverage.desc().nullsFirst(),
        table.lat,
        table.lng,
        table.radiusKm,
        table.traits,
        table.languages,
        table.userId,
      )
      .where(sql`${table.status} = 'verified'`),
    index('carers_location_index')
      .on(
        table.kind,
        table.lat,
        table.lng,
        table.ratingAverage,
        table.radiusKm,
        table.traits,
        table.languages,
        table.userId,
      )
      .where(sql`${table.status} = 'verified'`),
    index('carers_filter_index')
      .using('gin', table.traits, table.languages)
      .where(sql`${table.status} = 'verified'`),
    index('carers_province_ranking_index')
      .on(
        table.kind,
        table.province,
        table.ratingAverage.desc().nullsFirst(),
        table.userId,
        table.traits,
        table.languages,
      )
      .where(sql`${table.status} = 'verified'`),
    index('carers_photo_index').on(table.photoFileId),
  ],
);

export type CarerRow = typeof carers.$inferSelect;

/** Days, both ends included, on which matching skips the carer. */
export const carerTimeOff = pgTable(
  'carer_time_off',
  {
    id: uuid().primaryKey(),
    carerId: uuid()
      .notNull()
      .references(() => carers.userId),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  table => [index('carer_time_off_carer_index').on(table.carerId, table.endDate)],
);
