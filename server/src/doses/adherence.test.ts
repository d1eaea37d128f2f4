import { beforeEach, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import { createFamily, createRelative } from '../../testing/factories.js';
import {
  buildDoseKey,
  confirmDose,
  createMedication,
  getCalendar,
  TUESDAY,
  WEDNESDAY,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { listWeeklyAdherence } from './adherence.service.js';

const server = useTestServer();
const EXPECTED_ADHERENCE = { takenCount: 2, lateCount: 1, missedCount: 1, percent: 66 };
let family;

// Tuesday is taken, Wednesday taken late, Thursday missed and Friday pending.
beforeEach(async () => {
  family = await createFamily(server);
  const medication = await createMedication(server, family, { endDate: '2027-11-12' });
  for (const [date, time] of [
    [TUESDAY, '08:00'],
    [WEDNESDAY, '11:00'],
  ]) {
    setThaiTime(server, date, time);
    const doseKey = buildDoseKey(medication, date, '08:00');
    await confirmDose(server, family.relative, family.elder, doseKey).expect(200);
  }
  setThaiTime(server, '2027-11-12', '07:00');
});

it('gives each day of the month its status', async () => {
  const { days } = await getCalendar(server, family);

  expect(days).toEqual([
    { date: TUESDAY, status: 'taken' },
    { date: WEDNESDAY, status: 'taken_late' },
    { date: '2027-11-11', status: 'missed' },
    { date: '2027-11-12', status: 'pending' },
  ]);
});

it("leaves pending doses out of the month's adherence", async () => {
  expect((await getCalendar(server, family)).adherence).toEqual(EXPECTED_ADHERENCE);
});

it('shows the plan for a future month, on the chosen weekdays', async () => {
  await createMedication(server, family, { weekdays: [2] });

  const { days, adherence } = await getCalendar(server, family, '2028-02');

  expect(days.map(day => day.date.slice(8))).toEqual(['01', '08', '15', '22', '29']);
  expect(adherence.percent).toBeNull();
});

it('takes today from Thai time for a relative in Sydney at 01:30 on 11 November', async () => {
  server.clock.set(new Date('2027-11-11T01:30:00+11:00'));

  const { today } = await getCalendar(server, family);

  expect(today).toMatchObject({
    date: WEDNESDAY,
    doses: [{ scheduledAt: new Date('2027-11-10T08:00:00+07:00').toISOString() }],
  });
});

it.each(['2027-13', '2570-11', '2027-11-01'])('rejects the month %s', async month => {
  const request = server.request(family.relative).get(`/elders/${family.elder.id}/dose-calendar`);

  await request.query({ month }).expect(400);
});

it('groups adherence into weeks from Monday', async () => {
  expect(await listWeeklyAdherence(server.context, family.elder.id, 2)).toMatchObject([
    { weekStart: '2027-11-01', percent: null },
    { weekStart: '2027-11-08', ...EXPECTED_ADHERENCE },
  ]);
});

it('gives the doctor allergies, current medicines and their adherence', async () => {
  const path = `/elders/${family.elder.id}/doctor-summary`;

  const { body } = await server.request(family.relative).get(path).expect(200);

  expect(body).toMatchObject({
    health: { drugAllergies: ['Penicillin'] },
    adherence: EXPECTED_ADHERENCE,
    medications: [{ medication: { name: 'Metformin 500 mg' }, adherence: EXPECTED_ADHERENCE }],
  });
});

it.each(['doctor-summary', 'medications', 'dose-calendar?month=2027-11', `doses?date=${TUESDAY}`])(
  'refuses %s to an unrelated relative',
  async path => {
    const stranger = await createRelative(server);

    await server.request(stranger).get(`/elders/${family.elder.id}/${path}`).expect(403);
  },
);
