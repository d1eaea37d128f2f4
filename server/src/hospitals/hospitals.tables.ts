import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Province } from '../codes/province.codes.js';

export const hospitals = pgTable('hospitals', {
  id: uuid().primaryKey().defaultRandom(),
  /** The Ministry of Public Health's code, which can start with 0. */
  code: text().unique(),
  nameTh: text().notNull(),
  nameEn: text(),
  province: text().$type<Province>().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  active: boolean().notNull().default(true),
});
