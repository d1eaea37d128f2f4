import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createFamily,
  createHospital,
  createRelative,
  createStaff,
  insertBooking,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const NAKORNPING = { nameTh: 'โรงพยาบาลนครพิงค์', nameEn: 'Nakornping Hospital', province: 'TH-50' };
const HOSPITAL_INPUT = { ...NAKORNPING, code: null, pin: null };

async function searchNames(query) {
  const response = await server
    .request(await createRelative(server))
    .get('/hospitals')
    .query(query)
    .expect(200);
  return response.body.items.map(hospital => hospital.nameEn);
}

function saveHospital(staff, input, hospitalId = randomUUID()) {
  return server
    .request(staff)
    .put(`/staff-api/hospitals/${hospitalId}`)
    .send({ ...HOSPITAL_INPUT, ...input });
}

describe('hospital search', () => {
  it.each([
    'นครพิงค์',
    'รพ.นครพิงค์',
    'รพ นครพิงค์',
    'ร.พ. นครพิงค์',
    'โรงพยาบาล นคร พิงค์',
    ' NAKORN ping ',
    'nakornping hospital',
    'เชียงใหม่',
    'จ.เชียงใหม่',
    'chiangmai',
    'Nakornping Chiang Mai',
  ])('finds a hospital by %j', async search => {
    await createHospital(server);
    await createHospital(server, NAKORNPING);

    expect(await searchNames({ search })).toEqual(['Nakornping Hospital']);
  });

  it('ranks a matching name above a matching province', async () => {
    await createHospital(server, NAKORNPING);
    await createHospital(server, {
      nameTh: 'โรงพยาบาลเชียงใหม่ ราม',
      nameEn: 'Ram',
      province: 'TH-50',
    });

    expect(await searchNames({ search: 'เชียงใหม่' })).toEqual(['Ram', 'Nakornping Hospital']);
  });

  it('lists the hospitals of nearProvince first', async () => {
    await createHospital(server);
    await createHospital(server, NAKORNPING);

    expect(await searchNames({ nearProvince: 'TH-10' })).toEqual([
      'Lerdsin Hospital',
      'Nakornping Hospital',
    ]);
  });

  it('treats a LIKE wildcard as text', async () => {
    await createHospital(server);

    expect(await searchNames({ search: 'L%n' })).toEqual([]);
  });

  it('omits an inactive hospital', async () => {
    await createHospital(server, { active: false });

    expect(await searchNames({})).toEqual([]);
  });

  it('continues after the cursor', async () => {
    await createHospital(server);
    await createHospital(server, NAKORNPING);
    const firstPage = await server
      .request(await createRelative(server))
      .get('/hospitals')
      .query({ limit: 1 });

    expect(await searchNames({ cursor: firstPage.body.nextCursor })).toEqual(['Lerdsin Hospital']);
  });
});

describe('hospital editing', () => {
  it('makes an added hospital searchable', async () => {
    await saveHospital(await createStaff(server), {}).expect(200);

    expect(await searchNames({ search: 'นครพิงค์' })).toEqual(['Nakornping Hospital']);
  });

  it('edits a hospital in place', async () => {
    const hospital = await createHospital(server, NAKORNPING);

    await saveHospital(await createStaff(server), { nameEn: 'Nakhon Phing' }, hospital.id).expect(
      200,
    );

    expect(await searchNames({})).toEqual(['Nakhon Phing']);
  });

  it('refuses an edit that is based on an older version, and keeps the newer values', async () => {
    const hospital = await createHospital(server, NAKORNPING);
    const staff = await createStaff(server);
    await saveHospital(staff, { nameEn: 'First edit', version: 1 }, hospital.id).expect(200);

    const response = await saveHospital(staff, { nameEn: 'Second edit', version: 1 }, hospital.id);

    expect(response.body.code).toBe('hospital_edit_conflict');
    expect(await searchNames({})).toEqual(['First edit']);
  });

  it('rejects a code that another hospital has', async () => {
    await createHospital(server, { code: '01234' });

    const response = await saveHospital(await createStaff(server), { code: '1234' }).expect(409);

    expect(response.body.fields).toEqual({ code: 'hospital_code_in_use' });
  });

  it('rejects another spelling of a name in the same province', async () => {
    await createHospital(server, NAKORNPING);

    const response = await saveHospital(await createStaff(server), { nameTh: 'รพ. นครพิงค์' }).expect(
      409,
    );

    expect(response.body.fields).toEqual({ nameTh: 'hospital_name_in_use' });
  });

  it('reports the upcoming bookings of a deactivated hospital', async () => {
    const hospital = await createHospital(server);
    await insertBooking(server, await createFamily(server), { hospitalId: hospital.id });

    const response = await server
      .request(await createStaff(server))
      .put(`/staff-api/hospitals/${hospital.id}/active`)
      .send({ active: false });

    expect(response.body).toMatchObject({ active: false, upcomingBookingCount: 1 });
  });

  it('refuses a relative', async () => {
    const response = await saveHospital(await createRelative(server), {});

    expect(response.status).toBe(403);
  });
});
