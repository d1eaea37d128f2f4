import { Router } from 'express';

import type {
  BookingSummary,
  DayDoses,
  Elder,
  ElderEdit,
  Family,
  HealthProfile,
  Home,
  NewElder,
} from '../../../src/api/generated';

interface FamilyTables {
  elders: Elder[];
  /** What `GET /home` shows, by elder ID. */
  homeByElderId: Record<string, { nextBooking?: BookingSummary; dayDoses?: DayDoses }>;
  family: Family;
}

const EMPTY_DAY: DayDoses = {
  date: '2027-01-11',
  doses: [],
  presentCarerName: null,
  refreshAt: null,
};

export function createHealthProfile(overrides: Partial<HealthProfile> = {}): HealthProfile {
  return {
    conditions: ['diabetes'],
    otherConditions: [],
    drugAllergies: ['Penicillin'],
    bloodGroup: 'O',
    rhFactor: 'positive',
    selfCareLevel: 'partial',
    devices: ['cane'],
    otherDevices: [],
    ...overrides,
  };
}

export function createElder(overrides: Partial<Elder> = {}): Elder {
  return {
    id: 'elder-1',
    name: 'Malee Wongsa',
    birthDate: '1948-02-29',
    sex: 'female',
    address: '42 Soi 9, Silom, Bang Rak',
    province: 'TH-10',
    pin: { lat: 13.7262, lng: 100.5293 },
    health: createHealthProfile(),
    consent: {
      basis: 'elder_agreed',
      wordingVersion: '2027-01',
      givenByName: 'Ploy',
      givenAt: '2027-01-04T02:00:00.000Z',
    },
    version: 1,
    updatedAt: '2027-01-04T02:00:00.000Z',
    updatedByName: 'Ploy',
    isClaimed: false,
    canManage: true,
    offlineExpiresAt: null,
    ...overrides,
  };
}

export function createFamilyMember(
  overrides: Partial<Family['members'][number]> = {},
): Family['members'][number] {
  return {
    userId: 'user-1',
    displayName: 'Ploy',
    phone: '+66812345678',
    role: 'relative',
    isManager: true,
    isSelf: true,
    linkedAt: '2027-01-04T02:00:00.000Z',
    canUnlink: false,
    ...overrides,
  };
}

export function createFamilyTables(): FamilyTables {
  return {
    elders: [],
    homeByElderId: {},
    family: {
      elderName: 'Malee Wongsa',
      members: [createFamilyMember()],
      codeKinds: ['link', 'claim'],
    },
  };
}

export function createFamilyHandlers(tables: FamilyTables): Router {
  const findElder = (elderId: unknown) => tables.elders.find(({ id }) => id === elderId);

  return Router()
    .get('/home', (request, response) => {
      const elder = findElder(request.query.elderId) ?? tables.elders[0];
      response.json({
        elders: tables.elders,
        selected: elder
          ? { elder, nextBooking: null, dayDoses: EMPTY_DAY, ...tables.homeByElderId[elder.id] }
          : null,
        unreadCount: 0,
      } satisfies Home);
    })
    .get('/elders', (_request, response) => response.json({ items: tables.elders }))
    .post('/elders', (request, response) => {
      const { consent: _consent, health = null, ...fields } = request.body as NewElder;
      tables.elders.push(createElder({ ...fields, health }));
      response.json(tables.elders.at(-1));
    })
    .get('/elders/:elderId', (request, response) => {
      const elder = findElder(request.params.elderId);
      response.status(elder ? 200 : 403).json(elder ?? { code: 'forbidden' });
    })
    .put('/elders/:elderId', (request, response) => {
      const { consent: _consent, ...fields } = request.body as ElderEdit;
      response.json(Object.assign(findElder(request.params.elderId) ?? {}, fields));
    })
    .get('/elders/:elderId/links', (_request, response) => response.json(tables.family));
}
