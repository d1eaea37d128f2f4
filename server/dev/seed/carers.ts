import { auditLog } from '../../src/audit/audit.tables.js';
import { carers } from '../../src/carers/carers.tables.js';
import type { Transaction } from '../../src/database/transaction.js';
import { storeFile } from '../../src/files/files.service.js';
import { addDays, getThaiDate } from '../../src/time/thai-time.js';
import { users } from '../../src/users/users.tables.js';
import { CARER_PROFILES, SEED_AREAS, type CarerProfile } from './carer-profiles.js';
import { drawPortrait } from './portrait.js';
import { TEST_LOGINS } from './test-logins.js';

const RATED_CARER_COUNT = 30;
const GOLDEN_ANGLE_RADIANS = 2.4;

function getCarerId(index: number): string {
  return index === 0 ? TEST_LOGINS.carer.id : `00000000-0000-4000-8000-000000000${100 + index}`;
}

/** The verified carers who have a work history. The remaining verified carers are new. */
export const RATED_SEED_CARERS = CARER_PROFILES.slice(0, RATED_CARER_COUNT).map(
  ([, , kind], index) => ({ id: getCarerId(index), kind }),
);

/** Spreads base locations on a spiral, 1 to 8 km from the centre of their area. */
function getBaseLocation(
  center: { lat: number; lng: number },
  index: number,
): { lat: number; lng: number } {
  const degrees = 0.01 + (index % 9) * 0.008;
  const angle = index * GOLDEN_ANGLE_RADIANS;
  return {
    lat: Number((center.lat + degrees * Math.sin(angle)).toFixed(4)),
    lng: Number((center.lng + degrees * Math.cos(angle)).toFixed(4)),
  };
}

async function seedCarer(
  transaction: Transaction,
  profile: CarerProfile,
  index: number,
): Promise<void> {
  const [displayName, hairStyle, kind, yearsExperience, specialties, traits, languages, options] =
    profile;
  const {
    area = 'silom',
    status = 'verified',
    statusReason,
    licenseDaysRemaining = 400 + index * 20,
  } = options ?? {};
  const { database, clock, config } = transaction;
  const userId = getCarerId(index);
  const isChecked = status === 'verified' || status === 'suspended';
  const createdAt = addDays(
    clock.now(),
    isChecked ? index * 15 - 700 : index - CARER_PROFILES.length,
  );

  if (userId !== TEST_LOGINS.carer.id) {
    const phone = `+66820000${100 + index}`;
    await database
      .insert(users)
      .values({ id: userId, phone, role: 'carer', displayName, language: 'th', createdAt });
  }
  const image = await drawPortrait({ variantIndex: index, kind, hairStyle });
  await database.insert(carers).values({
    userId,
    kind,
    status,
    statusReason,
    photoFileId: await storeFile(transaction, { kind: 'carer_photo', elderId: null, image }),
    yearsExperience,
    specialties,
    traits,
    languages: ['thai', ...languages],
    province: SEED_AREAS[area].province,
    ...getBaseLocation(SEED_AREAS[area], index),
    radiusKm: config.rules.defaultRadiusKm,
    identityCheckedAt: isChecked ? createdAt : null,
    backgroundCheckedAt: isChecked ? createdAt : null,
    ...(kind === 'nurse' && {
      licenseNumber: String(5_511_200_000 + index * 1379),
      licenseExpiresOn: getThaiDate(addDays(clock.now(), licenseDaysRemaining)),
    }),
    createdAt,
  });
  const action = status === 'pending' ? 'carer_created' : (`carer_${status}` as const);
  await database
    .insert(auditLog)
    .values({ actorId: TEST_LOGINS.staff.id, action, carerId: userId, at: createdAt });
}

export async function seedCarers(transaction: Transaction): Promise<void> {
  for (const [index, profile] of CARER_PROFILES.entries()) {
    await seedCarer(transaction, profile, index);
  }
}
