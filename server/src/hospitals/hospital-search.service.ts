import { and, eq, inArray, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context.js';
import { normalizeSearchText } from '../database/text-search.js';
import { buildPage, decodeCursor, type Page } from '../http/pagination.js';
import type { HospitalSearch } from './hospitals.schemas.js';
import { hospitals, type HospitalRow } from './hospitals.tables.js';
import { listProvincesContaining } from './province-names.js';

const MAX_TERM_COUNT = 8;
// "Hospital" and "province" with their abbreviations, which people type or omit at will.
const GENERIC_WORDS = /โรงพยาบาล|จังหวัด|(?<=^|\s)(ร\.?พ\.?|จ\.)|\b(hospital|hosp|province)\b/gi;

const cursorSchema = z.tuple([z.int32(), z.uuid()]);

function splitSearchTerms(search: string): string[] {
  const terms = search.replace(GENERIC_WORDS, ' ').split(/\s+/).map(normalizeSearchText);
  return terms.filter(Boolean).slice(0, MAX_TERM_COUNT);
}

function matchTerm(term: string): SQL | undefined {
  return or(
    like(hospitals.searchText, `%${term}%`),
    inArray(hospitals.province, listProvincesContaining(term)),
  );
}

/** Ranks names that start with the search, then names that contain it, then other matches. */
function buildRank(terms: string[], nearProvince: string | undefined): SQL<number> {
  const phrase = terms.join('');
  const { searchText, province } = hospitals;
  return sql<number>`(CASE
    WHEN ${searchText} LIKE ${`%|${phrase}%`} OR ${searchText} LIKE ${`|โรงพยาบาล${phrase}%`} THEN 0
    WHEN ${searchText} LIKE ${`%${phrase}%`} THEN 2
    ELSE 4
  END + (${province} <> ${nearProvince ?? ''})::int)`;
}

/** Every word of `search` must occur in a name, the code or the province's name. */
export async function searchHospitals(
  context: Context,
  query: HospitalSearch,
): Promise<Page<HospitalRow>> {
  const terms = splitSearchTerms(query.search ?? '');
  const rank = buildRank(terms, query.nearProvince);
  const cursor = decodeCursor(query.cursor, cursorSchema);
  const rows = await context.database
    .select({ hospital: hospitals, rank })
    .from(hospitals)
    .where(
      and(
        query.status && eq(hospitals.active, query.status === 'active'),
        ...terms.map(matchTerm),
        cursor &&
          sql`(${rank}, ${hospitals.nameTh}, ${hospitals.id}) >
            (SELECT ${cursor[0]}::int, name_th, id FROM hospitals WHERE id = ${cursor[1]})`,
      ),
    )
    .orderBy(rank, hospitals.nameTh, hospitals.id)
    .limit(query.limit + 1);

  const page = buildPage(rows, query.limit, row => [row.rank, row.hospital.id]);
  return { ...page, items: page.items.map(row => row.hospital) };
}
