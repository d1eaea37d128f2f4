import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { DatabaseSettings } from '../config/config.js';
import { StartupError } from '../config/settings.js';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

// pg emits `error` when a connection drops, and an unhandled event would end the process. The
// affected query is rejected as well, and the pool replaces the connection.
function ignoreConnectionError(): void {}

export async function connectDatabase(settings: DatabaseSettings): Promise<Database> {
  const timeoutMs = settings.databaseTimeoutSeconds * 1000;
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    max: settings.databasePoolSize,
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs * 2,
    keepAlive: true,
    // JIT compilation takes longer than any of these queries.
    options: '-c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(settings.databaseUrl, error);
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

const databaseByClient = new WeakMap<pg.PoolClient, Queryable>();

/**
 * Runs `callback` on one pooled connection. Drizzle's `transaction` on a pool never releases a
 * connection whose BEGIN fails, so dropped connections would exhaust the pool.
 */
export async function runOnConnection<Result>(
  database: Queryable | Database,
  callback: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  if (!('$client' in database)) return callback(database);

  const client = await database.$client.connect();
  try {
    const connection = databaseByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
    databaseByClient.set(client, connection);
    return await callback(connection);
  } finally {
    client.release();
  }
}

function createConnectionError(databaseUrl: string, error: unknown): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start PostgreSQL, ` +
      'or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
}
