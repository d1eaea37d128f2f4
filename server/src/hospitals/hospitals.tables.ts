import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Province } from '../codes/province.codes.js';
import { buildNormalizedSql } from '../database/text-search.js';

export const hospitals = pgTable(
  'hospitals',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The Ministry of Public Health's code, which can start with 0. */
    code: text().unique(),
    nameTh: text().notNull(),
    nameEn: text(),
    province: text().$type<Province>().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    active: boolean().notNull().default(true),
    /** Incremented by each edit, including an import's, so that a stale edit is refused. */
    version: integer().notNull().default(1),
    /** Both names and the code, normalised, each preceded by `|`. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        buildNormalizedSql(
          `'|' || name_th || '|' || coalesce(name_en, '') || '|' || coalesce(code, '')`,
        ),
      ),
  },
  table => [index('hospitals_province_index').on(table.province, table.nameTh)],
);

export type HospitalRow = typeof hospitals.$inferSelect;
