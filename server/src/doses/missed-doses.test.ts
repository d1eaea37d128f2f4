import { beforeEach, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import {
  createElder,
  createFamily,
  createRelative,
  createUser,
  linkUser,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  buildDoseKey,
  confirmDose,
  createMedication,
  deleteMedication,
  editMedication,
  insertArrivedVisit,
  MONDAY,
  TUESDAY,
  undoDose,
  WEDNESDAY,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { doseAlertCursors } from './doses.tables.js';
import { processMissedDoses } from './missed-doses.service.js';

const server = useTestServer();
let family, medication, doseKey;
beforeEach(async () => {
  family = await createFamily(server);
  medication = await createMedication(server, family);
  doseKey = buildDoseKey(medication, TUESDAY, '08:00');
});

async function countAlertsAt(date, time, user = family.relative) {
  setThaiTime(server, date, time);
  await server.runDueJobs();
  return (await listNotificationTypes(server, user)).length;
}

it('alerts only after the dose is missed', async () => {
  expect(await countAlertsAt(TUESDAY, '10:00:00')).toBe(0);
  expect(await countAlertsAt(TUESDAY, '10:00:01')).toBe(1);
});

it('alerts once for a time that two medicines share', async () => {
  await createMedication(server, family, { name: 'Aspirin' });

  expect(await countAlertsAt(TUESDAY, '10:01')).toBe(1);
  expect(await countAlertsAt(TUESDAY, '10:02')).toBe(1);
});

it('alerts once when two processes run at the same time', async () => {
  setThaiTime(server, TUESDAY, '10:01');

  await Promise.all([processMissedDoses(server.context), processMissedDoses(server.context)]);

  expect(await listNotificationTypes(server, family.relative)).toEqual(['dose_missed']);
});

it('alerts again the next day', async () => {
  await countAlertsAt(TUESDAY, '10:01');

  expect(await countAlertsAt(WEDNESDAY, '10:01')).toBe(2);
});

it('does not alert about a confirmed dose', async () => {
  setThaiTime(server, TUESDAY, '08:00');
  await confirmDose(server, family.relative, family.elder, doseKey).expect(200);

  expect(await countAlertsAt(TUESDAY, '10:01')).toBe(0);
});

it('alerts when a confirmation is undone after the check', async () => {
  setThaiTime(server, TUESDAY, '09:58');
  await confirmDose(server, family.relative, family.elder, doseKey).expect(200);
  await countAlertsAt(TUESDAY, '10:01');

  await undoDose(server, family.relative, family.elder, doseKey).expect(204);

  expect(await countAlertsAt(TUESDAY, '10:02')).toBe(1);
});

it('does not repeat the alert for a dose that the carer marked missed', async () => {
  await createMedication(server, family, { name: 'Aspirin' });
  const { carer } = await insertArrivedVisit(server, family, '08:00');
  await confirmDose(server, carer, family.elder, doseKey, { outcome: 'missed' }).expect(200);

  setThaiTime(server, TUESDAY, '10:01');
  await processMissedDoses(server.context);

  expect(await listNotificationTypes(server, family.relative)).toEqual(['dose_missed']);
});

it('alerts about a time that an edit adds before the next check', async () => {
  await countAlertsAt(MONDAY, '12:00');

  await editMedication(server, family, medication, { times: ['08:00', '18:00'] }).expect(200);

  expect(await countAlertsAt(MONDAY, '20:01')).toBe(1);
});

it('alerts only about the latest dose after five days of downtime', async () => {
  expect(await countAlertsAt('2027-11-14', '11:00')).toBe(1);
});

it('does not alert, after downtime, about a dose confirmed early and then edited', async () => {
  setThaiTime(server, TUESDAY, '06:10');
  await confirmDose(server, family.relative, family.elder, doseKey).expect(200);
  await editMedication(server, family, medication, { name: 'Glucophage' }).expect(200);

  expect(await countAlertsAt(TUESDAY, '13:00')).toBe(0);
});

it('stops checking an elder who has no further dose', async () => {
  await deleteMedication(server, family, medication).expect(204);

  expect(await countAlertsAt(TUESDAY, '10:01')).toBe(0);
  expect(await server.database.$count(doseAlertCursors)).toBe(0);
});

it("alerts each linked relative, and not the elder's own account", async () => {
  const elderUser = await createUser(server, 'elder');
  const elder = await createElder(server, elderUser);
  const relatives = [await createRelative(server), await createRelative(server)];
  for (const relative of relatives) await linkUser(server, elder, relative);
  await createMedication(server, { relative: elderUser, elder });

  expect(await countAlertsAt(TUESDAY, '10:01', elderUser)).toBe(0);
  for (const relative of relatives) {
    expect(await listNotificationTypes(server, relative)).toEqual(['dose_missed']);
  }
});

it('names no medicine or dose in the push', async () => {
  await countAlertsAt(TUESDAY, '10:01');

  const pushes = await server.listPushes(family.relative);

  expect(pushes).toMatchObject([{ data: { screen: 'medication', elderId: family.elder.id } }]);
  expect(JSON.stringify(pushes)).not.toMatch(/Metformin|tablet/);
});
