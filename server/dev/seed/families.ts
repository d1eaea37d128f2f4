import { recordAuditEntry } from '../../src/audit/audit.service.js';
import type { Transaction } from '../../src/database/transaction.js';
import type { NewElder } from '../../src/elders/elders.schemas.js';
import { createElder, insertLink } from '../../src/elders/elders.service.js';
import { addDays } from '../../src/time/thai-time.js';
import { users } from '../../src/users/users.tables.js';
import { SEED_ELDER_IDS, TEST_LOGINS } from './test-logins.js';

const BROTHER = {
  id: '00000000-0000-4000-8000-000000000005',
  phone: '+66810000005',
  role: 'relative',
  displayName: 'ภูมิ',
  language: 'th',
} as const;

const HOME = {
  address: '42 ซอยสีลม 9 แขวงสีลม เขตบางรัก',
  province: 'TH-10',
  pin: { lat: 13.7262, lng: 100.5293 },
} as const;

const MALEE: NewElder = {
  ...HOME,
  id: SEED_ELDER_IDS.malee,
  name: 'มาลี วงศ์สา',
  birthDate: '1948-02-29',
  sex: 'female',
  health: {
    conditions: ['diabetes', 'hypertension'],
    otherConditions: [],
    drugAllergies: ['Penicillin'],
    bloodGroup: 'O',
    rhFactor: 'positive',
    selfCareLevel: 'partial',
    devices: ['cane', 'hearing_aid'],
    otherDevices: [],
  },
  consent: { basis: 'self', wordingVersion: '2027-01' },
};

const SOMCHAI: NewElder = {
  ...HOME,
  id: SEED_ELDER_IDS.somchai,
  name: 'สมชาย วงศ์สา',
  birthDate: '1944-08-12',
  sex: 'male',
  health: {
    conditions: ['heart_disease', 'knee_osteoarthritis'],
    otherConditions: ['เกาต์'],
    drugAllergies: [],
    bloodGroup: 'B',
    rhFactor: 'positive',
    selfCareLevel: 'dependent',
    devices: ['walker'],
    otherDevices: [],
  },
  consent: { basis: 'elder_agreed', wordingVersion: '2027-01' },
};

/** Malee has her own account and two linked children. Somchai's profile is unclaimed. */
export async function seedFamilies(transaction: Transaction): Promise<void> {
  const backdate = (dayCount: number): Transaction => ({
    ...transaction,
    clock: { now: () => addDays(transaction.clock.now(), -dayCount) },
  });
  await transaction.database
    .insert(users)
    .values({ ...BROTHER, createdAt: transaction.clock.now() });
  await createElder(backdate(90), TEST_LOGINS.elder, MALEE);
  await insertLink(backdate(89), TEST_LOGINS.relative, MALEE.id);
  await insertLink(backdate(60), BROTHER, MALEE.id);
  await createElder(backdate(45), TEST_LOGINS.relative, SOMCHAI);

  for (const dayCount of [13, 6, 6, 1]) {
    await recordAuditEntry(backdate(dayCount), {
      actorId: TEST_LOGINS.carer.id,
      action: 'health_profile_viewed',
      elderId: MALEE.id,
    });
  }
}
