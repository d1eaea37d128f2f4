import { databaseSettingsSchema } from '../config/config.js';
import { readSettings, StartupError } from '../config/settings.js';
import { connectDatabase, type Database } from '../database/connection.js';

/** Runs an entry point. A `StartupError` is printed without a stack trace and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs a command against the database at `DATABASE_URL`, then closes the pool. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = await connectDatabase(readSettings(databaseSettingsSchema, process.env));
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}
