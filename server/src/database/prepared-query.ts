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
