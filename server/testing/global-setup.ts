import { randomBytes } from 'node:crypto';
import {
  connectToUrl,
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.js';
import { getDevDatabaseUrl } from '../dev/dev-environment.js';
import { migrateDatabase } from '../src/database/migrate.js';

/** Migrates one temporary template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = `klaijai_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), templateName);
  await createDatabaseIfMissing(templateUrl);
  const database = await connectToUrl(templateUrl);
  await migrateDatabase(database);
  await database.$client.end();

  project.provide('templateName', templateName);
  return () => dropDatabase(templateUrl);
}
