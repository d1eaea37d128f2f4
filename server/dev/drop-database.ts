import { dropDatabase } from './database-admin.js';

// The end-to-end tests run this to remove their temporary database.
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl?.includes('/klaijai_e2e_')) {
  throw new Error('DATABASE_URL must name a klaijai_e2e_* database');
}
await dropDatabase(databaseUrl);
