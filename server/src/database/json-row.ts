import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects at most one related row as a single JSON column, or null. `source` is the subquery's text
 * after FROM. Unlike a join it leaves the planner no choice, and the driver one column to parse.
 */
export function selectJsonRow<Columns extends Record<string, PgColumn>>(
  columns: Columns,
  source: SQL,
): SQL<SelectResultFields<Columns> | null> {
  const entries = Object.entries(columns);
  const pairs = entries.map(([key, column]) => sql`${key}, ${column}`);
  const instantKeys = entries
    .filter(([, column]) => column.dataType === 'date')
    .map(([key]) => key);
  return sql`(SELECT json_build_object(${sql.join(pairs, sql`, `)}) FROM ${source})`
    .inlineParams()
    .mapWith(row => {
      for (const key of instantKeys) row[key] &&= new Date(row[key]);
      return row;
    });
}
