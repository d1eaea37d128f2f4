import { Router } from 'express';

import type {
  AttentionItem,
  AuditEntry,
  QueueCounts,
  StaffBooking,
  StaffCarer,
  StaffHospital,
} from '../../../src/api/generated';
import { createBooking } from './booking';

interface StaffTables {
  queueCounts: QueueCounts;
  attentionItems: AttentionItem[];
  auditEntries: AuditEntry[];
  staffBookings: StaffBooking[];
  staffCarers: StaffCarer[];
  staffHospitals: StaffHospital[];
}

export function createStaffCarer(overrides: Partial<StaffCarer> = {}): StaffCarer {
  return {
    id: 'carer-1',
    displayName: 'Kanya Srisuk',
    phone: '+66820000100',
    photoFileId: null,
    kind: 'carer',
    status: 'pending',
    statusReason: null,
    yearsExperience: 6,
    specialties: [],
    traits: [],
    languages: ['thai'],
    province: 'TH-10',
    lat: 13.7262,
    lng: 100.5293,
    radiusKm: 30,
    ratingAverage: 0,
    ratingCount: 0,
    identityCheckedAt: null,
    backgroundCheckedAt: null,
    licenseNumber: null,
    licenseExpiresOn: null,
    licenseState: null,
    version: 1,
    createdAt: '2027-01-04T02:00:00.000Z',
    actions: ['verify', 'reject'],
    ...overrides,
  };
}

export function createStaffBooking(overrides: Partial<StaffBooking> = {}): StaffBooking {
  return {
    ...createBooking(),
    province: 'TH-10',
    family: [{ id: 'user-2', name: 'Ploy', role: 'relative', phone: '+66812345678' }],
    carerContact: null,
    history: [],
    offers: [],
    reschedules: [],
    isOverrun: false,
    minAdjustment: 0,
    actions: { canDirect: false, canCancel: false, canEnd: false, canWriteOff: false },
    ...overrides,
  };
}

export function createStaffTables(): StaffTables {
  return {
    queueCounts: { attention: 0, slips: 0, carers: 0, refunds: 0 },
    attentionItems: [],
    auditEntries: [],
    staffBookings: [],
    staffCarers: [],
    staffHospitals: [],
  };
}

export function createStaffHandlers(tables: StaffTables): Router {
  const router = Router().get('/staff-api/queue-counts', (_request, response) =>
    response.json(tables.queueCounts),
  );
  const tableNamesByPath = {
    attention: 'attentionItems',
    'audit-log': 'auditEntries',
    bookings: 'staffBookings',
    carers: 'staffCarers',
    hospitals: 'staffHospitals',
  } as const;

  for (const [path, tableName] of Object.entries(tableNamesByPath)) {
    router
      .get(`/staff-api/${path}`, (_request, response) =>
        response.json({ items: tables[tableName], nextCursor: null }),
      )
      .get(`/staff-api/${path}/:id`, (request, response, next) => {
        const row = tables[tableName].find(({ id }) => id === request.params.id);
        return row ? response.json(row) : next();
      });
  }
  return router;
}
