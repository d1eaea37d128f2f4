import { beforeEach, describe, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import { createFamily, createRelative, linkUser } from '../../testing/factories.js';
import {
  buildDoseKey,
  confirmDose,
  createMedication,
  enableReminders,
  getCalendar,
  listDoses,
  listReminders,
  MONDAY,
  TUESDAY,
  undoDose,
  WEDNESDAY,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { doseLogs } from './doses.tables.js';

const server = useTestServer();
let family, brother, medication, doseKey;
beforeEach(async () => {
  family = await createFamily(server);
  brother = await createRelative(server, { displayName: 'Phum' });
  await linkUser(server, family.elder, brother);
  medication = await createMedication(server, family);
  doseKey = buildDoseKey(medication, TUESDAY, '08:00');
});

function confirmAt(time, user = family.relative, overrides = {}) {
  setThaiTime(server, TUESDAY, time);
  return confirmDose(server, user, family.elder, doseKey, overrides);
}

async function getTuesdayDose() {
  return (await listDoses(server, family, TUESDAY))[0];
}

describe('an unconfirmed 08:00 dose, with no background job', () => {
  it.each([
    ['10:00:00', 'pending'],
    ['10:00:01', 'missed'],
    ['10:01:00', 'missed'],
  ])('at %s is %s', async (time, expectedStatus) => {
    setThaiTime(server, TUESDAY, time);

    expect((await getTuesdayDose()).status).toBe(expectedStatus);
  });

  it.each([
    ['05:00', '2027-11-08T23:00:00.000Z'],
    ['09:00', '2027-11-09T03:00:00.000Z'],
    ['11:00', '2027-11-09T17:00:00.000Z'],
  ])('at %s tells the app to refresh at %s', async (time, expectedRefreshAt) => {
    setThaiTime(server, TUESDAY, time);

    expect((await getCalendar(server, family)).today.refreshAt).toBe(expectedRefreshAt);
  });
});

describe('confirming', () => {
  it.each([
    ['06:00:00', 'taken'],
    ['10:00:00', 'taken'],
    ['10:00:01', 'taken_late'],
  ])('at %s records %s', async (time, expectedStatus) => {
    await confirmAt(time).expect(200);

    expect((await getTuesdayDose()).status).toBe(expectedStatus);
  });

  it('is refused more than 2 hours early', async () => {
    const response = await confirmAt('05:59:59').expect(409);

    expect(response.body.code).toBe('dose_too_early');
  });

  it('records who confirmed and their note', async () => {
    await confirmAt('08:05', brother, { note: 'With breakfast' });

    expect((await getTuesdayDose()).log).toEqual({
      confirmedByName: 'Phum',
      isOwn: false,
      confirmedAt: '2027-11-09T01:05:00.000Z',
      note: 'With breakfast',
    });
  });

  it('keeps one record, naming the first, when two relatives confirm a missed dose at once', async () => {
    const responses = await Promise.all([confirmAt('11:00'), confirmAt('11:00', brother)]);

    const [first, second] = responses.map(response => response.body.items[0]);
    expect([first.status, second.status]).toEqual(['taken_late', 'taken_late']);
    expect(first.log.confirmedByName).toBe(second.log.confirmedByName);
    expect([first.log.isOwn, second.log.isOwn].sort()).toEqual([false, true]);
    expect(await server.database.$count(doseLogs)).toBe(1);
  });

  it('records nothing when one dose of a batch is not scheduled', async () => {
    const doses = [doseKey, buildDoseKey(medication, TUESDAY, '08:30')];

    const response = await confirmAt('08:00', family.relative, { doses });

    expect(response.body.code).toBe('dose_not_scheduled');
    expect(await server.database.$count(doseLogs)).toBe(0);
  });

  it('rejects a batch that spans more than a day', async () => {
    const doses = [doseKey, buildDoseKey(medication, '2199-01-01', '08:00')];

    await confirmAt('08:00', family.relative, { doses }).expect(400);
  });

  it('does not let the family record a missed dose', async () => {
    await confirmAt('08:00', family.relative, { outcome: 'missed' }).expect(403);
  });

  it('refuses an unrelated relative', async () => {
    await confirmAt('08:00', await createRelative(server)).expect(403);
  });

  it('reaches the other phones live', async () => {
    const socket = await server.connectSocket(brother);

    await confirmAt('08:00');

    await expect
      .poll(() => socket.events)
      .toContainEqual({ event: 'changed', payload: { tags: ['Doses'] } });
  });
});

describe("Monday's 23:00 dose on Tuesday at 00:20", () => {
  let lateDoseKey;
  beforeEach(async () => {
    family = await createFamily(server);
    const bedtimeMedication = await createMedication(server, family, { times: ['23:00'] });
    lateDoseKey = buildDoseKey(bedtimeMedication, MONDAY, '23:00');
    setThaiTime(server, TUESDAY, '00:20');
  });

  it("is offered before today's doses", async () => {
    const { today } = await getCalendar(server, family);

    expect(today.doses.map(dose => dose.canConfirm)).toEqual([true, false]);
  });

  it('is taken once confirmed, while Tuesday stays pending and still reminds', async () => {
    await enableReminders(server, family);

    await confirmDose(server, family.relative, family.elder, lateDoseKey).expect(200);

    expect(await listDoses(server, family, MONDAY)).toMatchObject([{ status: 'taken' }]);
    expect(await listDoses(server, family, TUESDAY)).toMatchObject([{ status: 'pending' }]);
    const [{ times }] = await listReminders(server, family.relative);
    expect(times[0]).toBe('2027-11-09T16:00:00.000Z');
  });
});

describe('undoing', () => {
  beforeEach(() => confirmAt('08:00').expect(200));

  it('makes the dose pending again after exactly 10 minutes', async () => {
    setThaiTime(server, TUESDAY, '08:10:00');

    await undoDose(server, family.relative, family.elder, doseKey).expect(204);

    expect(await getTuesdayDose()).toMatchObject({ status: 'pending', log: null });
  });

  it('is refused after 10 minutes', async () => {
    setThaiTime(server, TUESDAY, '08:10:01');

    const response = await undoDose(server, family.relative, family.elder, doseKey);

    expect(response.body.code).toBe('dose_undo_unavailable');
  });

  it('is refused to anyone but the author', async () => {
    await undoDose(server, brother, family.elder, doseKey).expect(409);
  });

  it('can be retried', async () => {
    await undoDose(server, family.relative, family.elder, doseKey).expect(204);

    await undoDose(server, family.relative, family.elder, doseKey).expect(204);
  });
});

describe('reminder times', () => {
  it('are empty until a relative turns them on', async () => {
    await enableReminders(server, family);

    expect(await listReminders(server, brother)).toMatchObject([{ isEnabled: false, times: [] }]);
  });

  it('omit a dose that was confirmed early', async () => {
    await enableReminders(server, family);
    await confirmAt('07:00').expect(200);

    const [{ times }] = await listReminders(server, family.relative);

    expect(times[0]).toBe(buildDoseKey(medication, WEDNESDAY, '08:00').scheduledAt);
  });

  it('list a time that two medicines share once', async () => {
    await enableReminders(server, family);
    await createMedication(server, family, { name: 'Aspirin' });

    const [{ times }] = await listReminders(server, family.relative);

    expect(new Set(times).size).toBe(64);
  });
});
