import { beforeEach, describe, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import { createFamily } from '../../testing/factories.js';
import {
  buildDoseKey,
  confirmDose,
  createMedication,
  deleteMedication,
  editMedication,
  enableReminders,
  listDoses,
  listReminders,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { getThaiTime } from '../time/thai-time.js';

const server = useTestServer();
let family;
beforeEach(async () => {
  family = await createFamily(server);
});

async function describeDay(date) {
  const doses = await listDoses(server, family, date);
  return doses.map(dose => `${getThaiTime(new Date(dose.scheduledAt))} ${dose.status}`);
}

async function createTakenMedication(times, takenAt = '08:00') {
  const medication = await createMedication(server, family, { times });
  setThaiTime(server, TUESDAY, takenAt);
  const doseKey = buildDoseKey(medication, TUESDAY, '08:00');
  await confirmDose(server, family.relative, family.elder, doseKey).expect(200);
  return medication;
}

describe('an edit', () => {
  it('leaves one dose and one reminder when 16:00 is moved to 17:50 at 15:00', async () => {
    const medication = await createMedication(server, family, {
      times: ['16:00'],
      endDate: MONDAY,
    });
    await enableReminders(server, family);
    setThaiTime(server, MONDAY, '15:00');

    await editMedication(server, family, medication, { times: ['17:50'] }).expect(200);

    expect(await describeDay(MONDAY)).toEqual(['17:50 pending']);
    expect(await listReminders(server, family.relative)).toMatchObject([
      { times: ['2027-11-08T10:50:00.000Z'] },
    ]);
  });

  it.each(['07:00', '08:00', '09:00'])(
    'keeps a dose taken at %s under the old name, with no new prompt',
    async takenAt => {
      const medication = await createTakenMedication(['08:00'], takenAt);

      await editMedication(server, family, medication, { name: 'Glucophage' }).expect(200);

      expect(await listDoses(server, family, TUESDAY)).toMatchObject([
        { name: 'Metformin 500 mg', status: 'taken' },
      ]);
      expect(await listDoses(server, family, WEDNESDAY)).toMatchObject([{ name: 'Glucophage' }]);
    },
  );

  it('keeps the old amount on a missed dose', async () => {
    const medication = await createMedication(server, family);
    setThaiTime(server, WEDNESDAY, '07:00');

    await editMedication(server, family, medication, { dose: '2 tablets' }).expect(200);

    expect(await listDoses(server, family, TUESDAY)).toMatchObject([
      { dose: '1 tablet', status: 'missed' },
    ]);
  });

  it('adds a further time today', async () => {
    const medication = await createTakenMedication(['08:00', '20:00']);

    await editMedication(server, family, medication, { times: ['08:00', '12:00', '20:00'] });

    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken', '12:00 pending', '20:00 pending']);
  });
});

describe('changing 08:00, 20:00 to 10:00, 20:00 at 09:00, after 08:00 was taken', () => {
  const times = ['10:00', '20:00'];
  let medication;
  beforeEach(async () => {
    medication = await createTakenMedication(['08:00', '20:00']);
    setThaiTime(server, TUESDAY, '09:00');
  });

  it('gives a warning', async () => {
    const { id, name, weekdays, startDate, endDate } = medication;

    const response = await server
      .request(family.relative)
      .post(`/elders/${family.elder.id}/medication-warnings`)
      .send({ name, medicationId: id, schedule: { times, weekdays, startDate, endDate } });

    expect(response.body.repeatsDoseToday).toBe(true);
  });

  it('keeps two doses today and starts tomorrow', async () => {
    const response = await editMedication(server, family, medication, { times });

    expect(response.body.changeStartsAt).toBe('2027-11-09T17:00:00.000Z');
    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken', '20:00 pending']);
    expect(await describeDay(WEDNESDAY)).toEqual(['10:00 pending', '20:00 pending']);
  });

  it('starts today when the user asks for it', async () => {
    await editMedication(server, family, medication, { times, allowRepeatedDose: true });

    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken', '10:00 pending', '20:00 pending']);
  });

  it('still keeps two doses today after a second edit', async () => {
    const edited = (await editMedication(server, family, medication, { times })).body;

    await editMedication(server, family, edited, { notes: 'With water' }).expect(200);

    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken', '20:00 pending']);
    expect(await describeDay(WEDNESDAY)).toEqual(['10:00 pending', '20:00 pending']);
  });

  it("ends today's and tomorrow's doses when the medicine is then deleted", async () => {
    await editMedication(server, family, medication, { times });

    await deleteMedication(server, family, medication).expect(204);

    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken']);
    expect(await describeDay(WEDNESDAY)).toEqual([]);
  });
});

describe('moving 08:00 to 12:00', () => {
  it.each([
    ['starts tomorrow while 08:00 is due', '08:30', ['08:00 pending']],
    ['starts today once 08:00 is missed', '10:30', ['08:00 missed', '12:00 pending']],
  ])('%s', async (_title, editTime, expectedDoses) => {
    const medication = await createMedication(server, family);
    setThaiTime(server, TUESDAY, editTime);

    await editMedication(server, family, medication, { times: ['12:00'] }).expect(200);

    expect(await describeDay(TUESDAY)).toEqual(expectedDoses);
  });
});

describe('deleting a medicine', () => {
  it('keeps its history and ends its doses', async () => {
    const medication = await createTakenMedication(['08:00', '12:00', '20:00']);
    setThaiTime(server, TUESDAY, '15:00');

    await deleteMedication(server, family, medication).expect(204);

    expect(await describeDay(TUESDAY)).toEqual(['08:00 taken', '12:00 missed']);
  });

  it('no longer asks for a dose that is due', async () => {
    const medication = await createMedication(server, family);
    setThaiTime(server, TUESDAY, '08:30');

    await deleteMedication(server, family, medication).expect(204);

    expect(await describeDay(TUESDAY)).toEqual([]);
  });

  it('keeps a dose after midnight that was confirmed the evening before', async () => {
    const medication = await createMedication(server, family, { times: ['00:30'] });
    setThaiTime(server, MONDAY, '22:30');
    const doseKey = buildDoseKey(medication, TUESDAY, '00:30');
    await confirmDose(server, family.relative, family.elder, doseKey).expect(200);

    await deleteMedication(server, family, medication).expect(204);

    expect(await describeDay(TUESDAY)).toEqual(['00:30 taken']);
  });
});
