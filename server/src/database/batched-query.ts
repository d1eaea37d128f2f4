import DataLoader from 'dataloader';
import type { Queryable } from './connection.js';
import { definePreparedQuery } from './prepared-query.js';

/** Small batches run on several connections at once, while Node answers the earlier ones. */
const MAX_BATCH_SIZE = 8;

interface QueryByKeys<Row> {
  execute(values: { keys: readonly string[] }): Promise<Row[]>;
}

/**
 * Returns a function that finds the row of one key. Calls in one turn of the event loop share one
 * execution of the prepared query, which takes the array `keys`. No result is cached. Validate
 * `key` first: one that PostgreSQL rejects would fail every call of its batch.
 */
export function defineBatchedQuery<Row>(
  buildQuery: (database: Queryable) => QueryByKeys<Row>,
  getKey: (row: Row) => string,
): (database: Queryable, key: string) => Promise<Row | undefined> {
  const getLoader = definePreparedQuery(database => {
    const query = buildQuery(database);
    async function findRows(keys: readonly string[]): Promise<(Row | undefined)[]> {
      const rows = await query.execute({ keys });
      return keys.map(key => rows.find(row => getKey(row) === key));
    }
    return new DataLoader(findRows, {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });
  });
  return (database, key) => getLoader(database).load(key);
}
