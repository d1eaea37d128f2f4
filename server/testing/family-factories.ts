import { randomUUID } from 'node:crypto';
import { createElder, createRelative, createUser, HEALTH_PROFILE, linkUser } from './factories.js';
import { addMinutes } from '../src/time/thai-time.js';

export const RELATIVE_CONSENT = { basis: 'elder_agreed', wordingVersion: '2027-01' };
export const SELF_CONSENT = { basis: 'self', wordingVersion: '2027-01' };

export const ELDER_FIELDS = {
  name: 'Malee Wongsa',
  birthDate: '1948-02-29',
  sex: 'female',
  address: '42 Soi 9, Silom, Bang Rak',
  province: 'TH-10',
  pin: { lat: 13.7262, lng: 100.5293 },
};

export function postElder(server, user, overrides = {}) {
  return server
    .request(user)
    .post('/elders')
    .send({
      id: randomUUID(),
      ...ELDER_FIELDS,
      health: HEALTH_PROFILE,
      consent: RELATIVE_CONSENT,
      ...overrides,
    });
}

/** Creates an elder account with its own profile. */
export async function createClaimedElder(server) {
  const elderUser = await createUser(server, 'elder');
  return { elderUser, elder: await createElder(server, elderUser) };
}

export function advanceMinutes(server, minutes) {
  server.clock.set(addMinutes(server.clock.now(), minutes));
}

/** Links a new relative a minute after the previous link. */
export async function addRelative(server, elder, overrides = {}) {
  advanceMinutes(server, 1);
  const relative = await createRelative(server, overrides);
  await linkUser(server, elder, relative);
  return relative;
}

export async function getManagerId(server, user, elder) {
  const { body } = await server.request(user).get(`/elders/${elder.id}/links`);
  return body.members.find(member => member.isManager).userId;
}

export function requestLinkCode(server, user, elder, kind = 'link') {
  return server.request(user).post(`/elders/${elder.id}/link-codes`).send({ kind });
}

export async function listElderIds(server, user) {
  const { body } = await server.request(user).get('/elders');
  return body.items.map(elder => elder.id);
}
