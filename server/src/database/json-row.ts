import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Columns = Record<string, PgColumn>;

function buildJsonObject(columns: Columns): SQL {
  const pairs = Object.entries(columns).map(([key, column]) => sql`${key}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** JSON holds instants as text. Returns a decoder that converts those of `columns` to dates. */
function createRowDecoder<Row extends Columns>(
  columns: Row,
): (row: Record<string, unknown>) => SelectResultFields<Row> {
  const instantKeys = Object.keys(columns).filter(key => columns[key]?.dataType === 'date');
  return row => {
    for (const key of instantKeys) row[key] &&= new Date(row[key] as string);
    return row as SelectResultFields<Row>;
  };
}

/** Selects `columns` as one JSON column, which the driver parses faster than a wide row. */
export function selectJsonObject<Row extends Columns>(columns: Row): SQL<SelectResultFields<Row>> {
  return buildJsonObject(columns).inlineParams().mapWith(createRowDecoder(columns));
}

/**
 * Selects at most one related row as a single JSON column, or null. `source` is the subquery's text
 * after FROM. Unlike a join it leaves the planner no choice.
 */
export function selectJsonRow<Row extends Columns>(
  columns: Row,
  source: SQL,
): SQL<SelectResultFields<Row> | null> {
  return sql`(SELECT ${buildJsonObject(columns)} FROM ${source})`
    .inlineParams()
    .mapWith(createRowDecoder(columns));
}
