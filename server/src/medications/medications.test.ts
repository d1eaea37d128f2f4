import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import { createElder, createFamily, createJpeg, createRelative } from '../../testing/factories.js';
import {
  createMedication,
  deleteMedication,
  editMedication,
  listDoses,
  MONDAY,
  postMedication,
  TUESDAY,
  WEDNESDAY,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { files } from '../files/files.tables.js';
import { medicationVersions } from './medications.tables.js';

const server = useTestServer({ MAX_CURRENT_MEDICATIONS: '3' });
let family;
beforeEach(async () => {
  family = await createFamily(server);
});

async function listMedications() {
  const path = `/elders/${family.elder.id}/medications`;
  return (await server.request(family.relative).get(path).expect(200)).body.items;
}

describe('adding a medicine', () => {
  it('stores the times in order', async () => {
    await createMedication(server, family, { times: ['20:00', '08:00'] });

    expect(await listMedications()).toMatchObject([
      { status: 'active', times: ['08:00', '20:00'] },
    ]);
  });

  it.each([
    [{ times: [] }, { times: 'required' }],
    [{ times: ['08:00', '08:00'] }, { times: 'dose_times_duplicated' }],
    [{ times: ['24:00'] }, { 'times.0': 'invalid' }],
    [{ weekdays: [] }, { weekdays: 'required' }],
    [{ name: '  ' }, { name: 'required' }],
    [{ startDate: WEDNESDAY, endDate: TUESDAY }, { endDate: 'end_date_before_start' }],
    [{ startDate: '2027-11-01', endDate: '2027-11-07' }, { endDate: 'end_date_in_past' }],
    [{ startDate: '2570-11-08' }, { startDate: 'invalid' }],
  ])('rejects %j and names the field', async (input, expectedFields) => {
    const response = await postMedication(server, family, input).expect(400);

    expect(response.body.fields).toEqual(expectedFields);
  });

  it('creates one medicine when the request is retried', async () => {
    const id = randomUUID();
    await Promise.all([1, 2].map(() => createMedication(server, family, { id })));

    expect(await listMedications()).toHaveLength(1);
  });

  it("does not return another family's medicine for a reused ID", async () => {
    const { id } = await createMedication(server, family);

    await postMedication(server, await createFamily(server), { id }).expect(404);
  });

  it('creates no dose in the past', async () => {
    await createMedication(server, family, { startDate: '2027-11-01', times: ['08:00', '20:00'] });

    expect(await listDoses(server, family, '2027-11-07')).toEqual([]);
    expect(await listDoses(server, family, MONDAY)).toMatchObject([
      { scheduledAt: '2027-11-08T13:00:00.000Z' },
    ]);
  });

  it('needs consent to store health data', async () => {
    const elder = await createElder(server, family.relative, { health: null });

    const response = await postMedication(server, { ...family, elder }).expect(409);

    expect(response.body.code).toBe('medication_consent_required');
  });

  it('stops at the limit of current medicines', async () => {
    await Promise.all([1, 2, 3].map(() => createMedication(server, family)));

    const response = await postMedication(server, family).expect(409);

    expect(response.body).toMatchObject({
      code: 'medication_limit_reached',
      details: { limit: 3 },
    });
  });

  it('encrypts the name', async () => {
    await createMedication(server, family);

    const rows = await server.database.select().from(medicationVersions);
    expect(JSON.stringify(rows)).not.toContain('Metformin');
  });

  it('refuses an unrelated relative', async () => {
    const relative = await createRelative(server);

    await postMedication(server, { ...family, relative }).expect(403);
  });
});

describe('the medicine list', () => {
  it('labels a finished course and one that has not started', async () => {
    await createMedication(server, family, { name: 'A', endDate: MONDAY });
    await createMedication(server, family, { name: 'B', startDate: WEDNESDAY });
    setThaiTime(server, TUESDAY, '00:00');

    expect(await listMedications()).toMatchObject([{ status: 'ended' }, { status: 'upcoming' }]);
  });

  it('omits a deleted medicine', async () => {
    await deleteMedication(server, family, await createMedication(server, family)).expect(204);

    expect(await listMedications()).toEqual([]);
  });
});

describe('concurrent changes', () => {
  it('refuses an edit of a stale version', async () => {
    const medication = await createMedication(server, family);
    await editMedication(server, family, medication, { dose: '2 tablets' }).expect(200);

    const response = await editMedication(server, family, medication, { name: 'Glucophage' });

    expect(response.body.code).toBe('medication_changed');
  });

  it('accepts a retried edit without adding a version', async () => {
    const medication = await createMedication(server, family);
    await editMedication(server, family, medication, { dose: '2 tablets' }).expect(200);

    const response = await editMedication(server, family, medication, { dose: '2 tablets' });

    expect(response.body).toMatchObject({ version: 2, dose: '2 tablets' });
  });

  it('does not restart a deleted medicine through an edit', async () => {
    const medication = await createMedication(server, family);
    await deleteMedication(server, family, medication);

    await editMedication(server, family, medication, { dose: '2 tablets' }).expect(404);
  });

  it("does not delete another elder's medicine", async () => {
    const medication = await createMedication(server, family);

    await deleteMedication(server, await createFamily(server), medication).expect(404);
  });
});

describe('warnings', () => {
  async function checkDraft(draft) {
    const path = `/elders/${family.elder.id}/medication-warnings`;
    return (await server.request(family.relative).post(path).send(draft).expect(200)).body;
  }

  it('names a matching drug allergy', async () => {
    expect(await checkDraft({ name: 'penicillin V 250mg' })).toMatchObject({
      matchingAllergies: ['Penicillin'],
    });
  });

  it('names a matching current medicine', async () => {
    await createMedication(server, family);

    expect(await checkDraft({ name: 'METFORMIN' })).toMatchObject({
      matchingMedications: ['Metformin 500 mg'],
    });
  });

  it('does not match a medicine with itself', async () => {
    const { id, name } = await createMedication(server, family);

    expect(await checkDraft({ name, medicationId: id })).toMatchObject({ matchingMedications: [] });
  });
});

describe('the photo of the pack', () => {
  function getPhotoPath(medication) {
    return `/elders/${family.elder.id}/medications/${medication.id}/photo`;
  }

  function uploadPhoto(medication, bytes) {
    const request = server.request(family.relative).put(getPhotoPath(medication));
    return request.attach('file', bytes, 'pack.jpg');
  }

  it('appears on the doses', async () => {
    const medication = await createMedication(server, family);

    const { body } = await uploadPhoto(medication, await createJpeg()).expect(200);

    const [dose] = await listDoses(server, family, TUESDAY);
    expect(dose.photoFileId).toBe(body.photoFileId);
    await server.request(family.relative).get(`/files/${dose.photoFileId}`).expect(200);
  });

  it('is kept when a replacement is not a JPEG', async () => {
    const medication = await createMedication(server, family);
    const { body } = await uploadPhoto(medication, await createJpeg());

    await uploadPhoto(medication, Buffer.from('text')).expect(415);

    expect(await listMedications()).toMatchObject([{ photoFileId: body.photoFileId }]);
  });

  it('leaves no file behind when it is replaced and removed', async () => {
    const medication = await createMedication(server, family);
    await uploadPhoto(medication, await createJpeg()).expect(200);
    await uploadPhoto(medication, await createJpeg()).expect(200);

    await server.request(family.relative).delete(getPhotoPath(medication)).expect(200);

    expect(await server.database.$count(files)).toBe(0);
  });
});
