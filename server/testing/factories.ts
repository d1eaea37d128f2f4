import { randomInt, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { createSession } from '../src/auth/sessions.service.js';
import { bookings } from '../src/bookings/bookings.tables.js';
import { carers } from '../src/carers/carers.tables.js';
import { elderLinks, elders } from '../src/elders/elders.tables.js';
import { hospitals } from '../src/hospitals/hospitals.tables.js';
import { notifications } from '../src/notifications/notifications.tables.js';
import { getInstant } from '../src/time/thai-time.js';
import { users } from '../src/users/users.tables.js';

export const SILOM = { province: 'TH-10', lat: 13.7262, lng: 100.5293 };

export const HEALTH_PROFILE = {
  conditions: ['diabetes'],
  otherConditions: [],
  drugAllergies: ['Penicillin'],
  bloodGroup: 'O',
  rhFactor: 'positive',
  selfCareLevel: 'partial',
  devices: ['cane'],
  otherDevices: [],
};

async function insertRow(server, table, values) {
  const [row] = await server.database.insert(table).values(values).returning();
  return row;
}

/** Returns the user's row with the `token` of a new session. */
export async function createUser(server, role, overrides = {}) {
  const user = await insertRow(server, users, {
    phone: `+6689${String(randomInt(10_000_000)).padStart(7, '0')}`,
    role,
    displayName: `Test ${role}`,
    language: 'en',
    createdAt: server.clock.now(),
    ...overrides,
  });
  return { ...user, token: await createSession(server.context, user.phone, user) };
}

export const createRelative = (server, overrides?) => createUser(server, 'relative', overrides);

/** A staff session lasts 12 hours, so create staff after moving the clock. */
export const createStaff = (server, overrides?) => createUser(server, 'staff', overrides);

export async function createVerifiedCarer(
  server,
  { displayName = 'Kanya Srisuk', ...overrides } = {},
) {
  const user = await createUser(server, 'carer', { displayName });
  const carer = await insertRow(server, carers, {
    userId: user.id,
    kind: 'carer',
    status: 'verified',
    yearsExperience: 5,
    specialties: [],
    traits: [],
    languages: ['thai'],
    ...SILOM,
    radiusKm: 30,
    createdAt: server.clock.now(),
    ...overrides,
  });
  return { ...carer, ...user };
}

export function linkUser(server, elder, user) {
  return insertRow(server, elderLinks, {
    elderId: elder.id,
    userId: user.id,
    createdAt: server.clock.now(),
  });
}

/** Creates a profile that `user` owns, or that is their own if their role is `elder`. */
export async function createElder(server, user, { health = HEALTH_PROFILE, ...overrides } = {}) {
  const { cipher } = server.context;
  const elder = await insertRow(server, elders, {
    id: randomUUID(),
    [user.role === 'elder' ? 'elderUserId' : 'ownerUserId']: user.id,
    name: 'Malee Wongsa',
    birthDate: '1948-02-29',
    sex: 'female',
    address: cipher.encrypt('42 Soi 9, Silom, Bang Rak'),
    ...SILOM,
    health: cipher.encryptNullable(health),
    createdAt: server.clock.now(),
    updatedAt: server.clock.now(),
    ...overrides,
  });
  await linkUser(server, elder, user);
  return elder;
}

export async function createFamily(server) {
  const relative = await createRelative(server);
  return { relative, elder: await createElder(server, relative) };
}

export function createHospital(server, overrides = {}) {
  return insertRow(server, hospitals, {
    nameTh: 'โรงพยาบาลเลิดสิน',
    nameEn: 'Lerdsin Hospital',
    ...SILOM,
    ...overrides,
  });
}

/** Inserts a booking row in any status, with no offer, payment or history. */
export function insertBooking(
  server,
  { relative, elder },
  { date = '2027-11-11', ...overrides } = {},
) {
  return insertRow(server, bookings, {
    id: randomUUID(),
    reference: randomUUID().slice(0, 7),
    elderId: elder.id,
    bookedBy: relative.id,
    status: 'pending_match',
    service: 'home_care',
    date,
    slot: 'full_day',
    startsAt: getInstant(date, '08:00'),
    endsAt: getInstant(date, '20:00'),
    carerKind: 'carer',
    traits: [],
    languages: ['thai'],
    price: 1500,
    deposit: 450,
    createdAt: server.clock.now(),
    ...overrides,
  });
}

export function createJpeg({ width = 300, height = 400, background = 'white' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function listNotificationTypes(server, user) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.createdAt);
  return rows.map(row => row.type);
}
