import pg from 'pg';
import { databaseSettingsSchema } from '../src/config/config.js';
import { readSettings } from '../src/config/settings.js';
import { connectDatabase, type Database } from '../src/database/connection.js';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function connectToUrl(databaseUrl: string): Promise<Database> {
  return connectDatabase(
    readSettings(databaseSettingsSchema, {
      DATABASE_URL: databaseUrl,
      DATABASE_TIMEOUT_SECONDS: '600',
    }),
  );
}

/** Runs `text` in the `postgres` maintenance database of the same server. */
async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const { $client: pool } = await connectToUrl(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

/** Creates the database of `databaseUrl` unless it exists, and returns whether it did. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  template = 'template0',
): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount) return false;

  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
  return true;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
