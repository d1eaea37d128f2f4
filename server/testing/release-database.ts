import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectToUrl } from '../dev/database-admin.js';
import { createTestDatabase } from './test-server.js';

const MIGRATION_COUNTS = { '1.0.0': 3 };

async function applyFirstMigrations(database, migrationCount) {
  const directory = await mkdtemp(join(tmpdir(), 'klaijai-migrations-'));
  await cp(new URL('../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Creates a temporary database with the schema of `version` and the rows of its SQL file. */
export async function createReleaseDatabase(version) {
  const databaseUrl = await createTestDatabase('template0');
  const database = await connectToUrl(databaseUrl);
  await applyFirstMigrations(database, MIGRATION_COUNTS[version]);
  await database.$client.query(
    await readFile(new URL(`releases/${version}.sql`, import.meta.url), 'utf8'),
  );
  return { databaseUrl, database };
}
