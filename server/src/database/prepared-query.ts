import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from './connection.js';

/** Returns a getter that builds the `.prepare()`d query once per pool or transaction. */
export function definePreparedQuery<Query>(
  buildQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return database => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}

/**
 * A SQL condition: `column` is in the array `placeholderName`. The subquery hides the array's length
 * from the planner, which would otherwise plan the prepared query again at each execution.
 */
export function buildAnyCondition(column: Column, placeholderName: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = ANY ((SELECT ${sql.placeholder(placeholderName)}::${arrayType})::${arrayType})`;
}
