import type { Context } from '../../src/context.js';
import { runTransaction, type Transaction } from '../../src/database/transaction.js';
import { users } from '../../src/users/users.tables.js';
import { seedBookings } from './bookings.js';
import { seedCarers } from './carers.js';
import { seedFamilies } from './families.js';
import { seedHospitals } from './hospitals.js';
import { seedMedications } from './medications.js';
import { seedReports } from './reports.js';
import { TEST_LOGINS } from './test-logins.js';

async function seedTestLogins({ database, clock }: Transaction): Promise<void> {
  const createdAt = clock.now();
  await database
    .insert(users)
    .values(Object.values(TEST_LOGINS).map(user => ({ ...user, createdAt })));
}

/** In dependency order. */
const seedSteps: ((transaction: Transaction) => Promise<void>)[] = [
  seedTestLogins,
  seedHospitals,
  seedCarers,
  seedFamilies,
  seedBookings,
  seedMedications,
  seedReports,
];

/** Fills a database that has no account, with dates relative to the current time. */
export async function seedDatabase(context: Context): Promise<void> {
  if ((await context.database.$count(users)) > 0) return;
  await runTransaction(context, async transaction => {
    for (const seedStep of seedSteps) await seedStep(transaction);
  });
}
