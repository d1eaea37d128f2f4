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

function createConnectionError(databaseUrl: string, error: unknown): StartupError {
  const { host, pathname } = new URL(databaseUrl);
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start PostgreSQL, ` +
      'or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
}
