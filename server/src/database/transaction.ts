import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { runOnConnection } from './connection.js';

/** A context whose `database` is an open transaction. Take it where a lock or atomicity is needed. */
export interface Transaction extends Context {
  isTransaction: true;
}

/**
 * Runs `callback` in a transaction. Jobs and socket events are written through the same
 * connection, so they take effect only after commit.
 */
export function runTransaction<Result>(
  context: Context,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(context.database, connection =>
    connection.transaction(database => callback({ ...context, database, isTransaction: true })),
  );
}

/** Serialises transactions that pass the same `key`, until commit or rollback. */
export async function acquireLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.database.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
