import { expect, it } from 'vitest';
import {
  createFamily,
  createHospital,
  createStaff,
  createVerifiedCarer,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { auditLog } from './audit.tables.js';

const server = useTestServer();

function insertEntry(values) {
  return server.database
    .insert(auditLog)
    .values({ action: 'carer_updated', at: server.clock.now(), ...values });
}

async function listEntries(query = {}) {
  const response = await server
    .request(await createStaff(server))
    .get('/staff-api/audit-log')
    .query(query)
    .expect(200);
  return response.body;
}

it('names who acted and on what', async () => {
  const staff = await createStaff(server, { displayName: 'Orathai' });
  const hospital = await createHospital(server);

  await server
    .request(staff)
    .put(`/staff-api/hospitals/${hospital.id}/active`)
    .send({ active: false });

  expect((await listEntries()).items).toMatchObject([
    {
      action: 'hospital_deactivated',
      actor: { name: 'Orathai', role: 'staff' },
      hospital: { nameEn: 'Lerdsin Hospital' },
      booking: null,
    },
  ]);
});

it('filters by action', async () => {
  await insertEntry({ action: 'carer_verified' });
  await insertEntry({ action: 'slip_approved' });

  expect((await listEntries({ action: 'slip_approved' })).items).toMatchObject([
    { action: 'slip_approved' },
  ]);
});

it("filters by part of the actor's name", async () => {
  const carer = await createVerifiedCarer(server);
  const { elder } = await createFamily(server);
  await insertEntry({ actorId: carer.id, action: 'health_profile_viewed', elderId: elder.id });
  await insertEntry({ actorId: (await createStaff(server)).id });

  expect((await listEntries({ actor: 'kanya' })).items).toMatchObject([
    { elderName: 'Malee Wongsa' },
  ]);
});

it('filters by whole Thai days', async () => {
  for (const time of ['01T23:59', '02T00:00', '02T23:59', '03T00:00']) {
    await insertEntry({ at: new Date(`2027-11-${time}+07:00`) });
  }

  const { items } = await listEntries({ fromDate: '2027-11-02', toDate: '2027-11-02' });

  expect(items.map(entry => entry.at)).toEqual([
    '2027-11-02T16:59:00.000Z',
    '2027-11-01T17:00:00.000Z',
  ]);
});

it('pages through entries with the same time, newest first', async () => {
  await insertEntry({ action: 'carer_created' });
  await insertEntry({ action: 'carer_verified' });
  const { nextCursor } = await listEntries({ limit: 1 });

  expect((await listEntries({ cursor: nextCursor })).items).toMatchObject([
    { action: 'carer_created' },
  ]);
});

it('refuses a carer', async () => {
  const response = await server
    .request(await createVerifiedCarer(server))
    .get('/staff-api/audit-log');

  expect(response.status).toBe(403);
});
