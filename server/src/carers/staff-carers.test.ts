import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createFamily,
  createJpeg,
  createRelative,
  createStaff,
  createVerifiedCarer,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { bookings } from '../bookings/bookings.tables.js';
import { files } from '../files/files.tables.js';
import { carers } from './carers.tables.js';

const server = useTestServer();

const CARER_INPUT = {
  displayName: 'นิตยา พรหมมา',
  phone: '081-234-5678',
  kind: 'carer',
  yearsExperience: 9,
  specialties: ['dementia'],
  traits: ['vaccinated'],
  languages: ['thai'],
  province: 'TH-10',
  pin: { lat: 13.72, lng: 100.53 },
};
const COMPLETE_CHECKS = {
  isIdentityChecked: true,
  isBackgroundChecked: true,
  licenseNumber: '5511200000',
  licenseExpiresOn: '2030-01-01',
};

async function sendAsStaff(method, path, body?) {
  const agent = server.request(await createStaff(server));
  return agent[method](`/staff-api/carers${path}`).send(body);
}

const createCarer = overrides =>
  sendAsStaff('post', '', { id: randomUUID(), ...CARER_INPUT, ...overrides });

async function verifyNurse(checks) {
  const nurse = await createVerifiedCarer(server, { kind: 'nurse', status: 'pending' });
  await sendAsStaff('put', `/${nurse.id}/checks`, { ...COMPLETE_CHECKS, ...checks });
  return sendAsStaff('post', `/${nurse.id}/verify`);
}

describe('creating and editing', () => {
  it('creates a pending carer with the default radius', async () => {
    const response = await createCarer({});

    expect(response.body).toMatchObject({ phone: '+66812345678', status: 'pending', radiusKm: 30 });
  });

  it('creates one carer for a retried request', async () => {
    const id = randomUUID();
    await createCarer({ id });

    const response = await createCarer({ id });

    expect(response.status).toBe(200);
    expect(await server.database.$count(carers)).toBe(1);
  });

  it('rejects the phone number of another account', async () => {
    const { phone } = await createRelative(server);

    expect((await createCarer({ phone })).body.fields).toEqual({ phone: 'carer_phone_in_use' });
  });

  it.each([
    ['radiusKm', { radiusKm: 51 }],
    ['pin', { pin: { lat: 100.53, lng: 13.72 } }],
    ['languages', { languages: [] }],
  ])('rejects an invalid %s', async (field, overrides) => {
    expect((await createCarer(overrides)).body.fields).toHaveProperty(field);
  });

  it('signs the carer out when their phone number changes', async () => {
    const carer = await createVerifiedCarer(server);

    await sendAsStaff('put', `/${carer.id}`, CARER_INPUT);

    expect((await server.request(carer).get('/me')).status).toBe(401);
  });

  it('returns a verified carer to the queue when their kind changes', async () => {
    const carer = await createVerifiedCarer(server);

    const response = await sendAsStaff('put', `/${carer.id}`, { ...CARER_INPUT, kind: 'nurse' });

    expect(response.body.status).toBe('pending');
  });

  it('removes the licence of a nurse whose kind changes, so that its expiry blocks no match', async () => {
    const license = { licenseNumber: '5511200000', licenseExpiresOn: '2027-01-01' };
    const nurse = await createVerifiedCarer(server, { kind: 'nurse', ...license });

    const response = await sendAsStaff('put', `/${nurse.id}`, CARER_INPUT);

    expect(response.body).toMatchObject({ licenseNumber: null, licenseExpiresOn: null });
  });

  it('deletes the photo that a new one replaces', async () => {
    const carer = await createVerifiedCarer(server);
    const agent = server.request(await createStaff(server));
    const image = await createJpeg();
    const uploadPhoto = () =>
      agent.put(`/staff-api/carers/${carer.id}/photo`).attach('file', image, 'photo.jpg');
    await uploadPhoto();

    const response = await uploadPhoto();

    expect(await server.database.select().from(files)).toMatchObject([
      { id: response.body.photoFileId },
    ]);
  });
});

describe('concurrent edits', () => {
  it.each([
    ['profile', '', CARER_INPUT],
    ['checks', '/checks', COMPLETE_CHECKS],
  ])(
    'accepts one of two %s edits that are based on the same version',
    async (_name, path, input) => {
      const carer = await createVerifiedCarer(server);
      const sendEdit = () => sendAsStaff('put', `/${carer.id}${path}`, { ...input, version: 1 });

      const responses = await Promise.all([sendEdit(), sendEdit()]);

      expect(responses.map(({ body }) => body.code ?? body.version).sort()).toEqual([
        2,
        'carer_edit_conflict',
      ]);
    },
  );

  it('accepts an edit after a change of status, which the edit cannot overwrite', async () => {
    const carer = await createVerifiedCarer(server);
    await sendAsStaff('post', `/${carer.id}/suspend`, { reason: 'Missed a visit' });

    const response = await sendAsStaff('put', `/${carer.id}`, { ...CARER_INPUT, version: 1 });

    expect(response.body).toMatchObject({ status: 'suspended', yearsExperience: 9 });
  });
});

describe('search', () => {
  it.each(['พรหม', 'พรหมมา นิตยา', '081-234-5678', '+66 81 234', '๕๖๗๘'])(
    'finds a carer by %j',
    async search => {
      await createCarer({});
      await createCarer({ displayName: 'Wichai', phone: '0899990000' });

      const response = await sendAsStaff('get', `?search=${encodeURIComponent(search)}`);

      expect(response.body.items).toMatchObject([{ displayName: 'นิตยา พรหมมา' }]);
    },
  );

  it('lists the verification queue', async () => {
    await createVerifiedCarer(server);
    await createCarer({});

    expect((await sendAsStaff('get', '?status=pending')).body.items).toMatchObject([
      { status: 'pending' },
    ]);
  });

  it('lists each carer on one page only', async () => {
    const carerIds = [
      (await createVerifiedCarer(server)).id,
      (await createVerifiedCarer(server)).id,
    ];

    const firstPage = (await sendAsStaff('get', '?limit=1')).body;
    const secondPage = (await sendAsStaff('get', `?cursor=${firstPage.nextCursor}`)).body;

    const listedIds = [...firstPage.items, ...secondPage.items].map(carer => carer.id);
    expect(listedIds.sort()).toEqual(carerIds.sort());
  });
});

describe('verification', () => {
  it('verifies a nurse whose licence ends today', async () => {
    const response = await verifyNurse({ licenseExpiresOn: '2027-11-08' });

    expect(response.body).toMatchObject({ status: 'verified', licenseState: 'expiring' });
  });

  it('refuses a licence that ended yesterday', async () => {
    expect((await verifyNurse({ licenseExpiresOn: '2027-11-07' })).body.code).toBe(
      'carer_license_expired',
    );
  });

  it.each([
    ['isIdentityChecked', false],
    ['isBackgroundChecked', false],
    ['licenseNumber', null],
    ['licenseExpiresOn', null],
  ])('refuses to verify without %s', async (field, value) => {
    expect((await verifyNurse({ [field]: value })).body.fields).toEqual({ [field]: 'required' });
  });

  it('keeps the checks of a verified carer complete', async () => {
    const carer = await createVerifiedCarer(server);

    const response = await sendAsStaff('put', `/${carer.id}/checks`, {
      ...COMPLETE_CHECKS,
      isIdentityChecked: false,
    });

    expect(response.body.code).toBe('carer_checks_incomplete');
  });

  it('notifies a rejected carer', async () => {
    const carer = await createVerifiedCarer(server, { status: 'pending' });

    await sendAsStaff('post', `/${carer.id}/reject`, {
      reason: 'The name does not match the ID card',
    });

    expect(await listNotificationTypes(server, carer)).toEqual(['carer_rejected']);
  });

  it('accepts one of two simultaneous rejections', async () => {
    const carer = await createVerifiedCarer(server, { status: 'pending' });
    const rejectCarer = () =>
      sendAsStaff('post', `/${carer.id}/reject`, { reason: 'No documents' });

    const responses = await Promise.all([rejectCarer(), rejectCarer()]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('returns the unstarted job of a suspended carer to matching', async () => {
    const carer = await createVerifiedCarer(server);
    await insertBooking(server, await createFamily(server), {
      status: 'confirmed',
      carerId: carer.id,
    });

    await sendAsStaff('post', `/${carer.id}/suspend`, { reason: 'Complaint' });

    expect(await server.database.select().from(bookings)).toMatchObject([
      { status: 'pending_match', carerId: null },
    ]);
  });

  it('does not let a carer verify themselves', async () => {
    const carer = await createVerifiedCarer(server, { status: 'pending' });

    const response = await server.request(carer).post(`/staff-api/carers/${carer.id}/verify`);

    expect(response.status).toBe(403);
  });
});
