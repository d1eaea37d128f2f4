import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedBooking,
  createJobAtStep,
  getBooking,
  JOB_DATE,
  searchCarers,
} from '../../testing/booking-factories.js';
import { createFamily, createVerifiedCarer } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const addTimeOff = (carer, overrides = {}) =>
  server
    .request(carer)
    .post('/me/carer/time-off')
    .send({ id: randomUUID(), startDate: JOB_DATE, endDate: JOB_DATE, ...overrides });

const setWeekdays = (carer, weekdays) =>
  server.request(carer).put('/me/carer/weekdays').send({ weekdays });

const listTimeOff = async carer =>
  (await server.request(carer).get('/me/carer/availability')).body.timeOff;

const countCandidates = async () =>
  (await searchCarers(server, await createFamily(server))).body.items.length;

it('tells a suspended carer the reason and the number to call', async () => {
  const carer = await createVerifiedCarer(server, { status: 'suspended', statusReason: 'Absent' });

  const { body } = await server.request(carer).get('/me/carer');

  expect(body).toMatchObject({
    status: 'suspended',
    statusReason: 'Absent',
    supportPhone: server.context.config.supportPhone,
  });
});

it('keeps a carer out of matching on a weekday that they do not work', async () => {
  const carer = await createVerifiedCarer(server);

  await setWeekdays(carer, [1, 2, 3]);

  expect(await countCandidates()).toBe(0);
});

describe('time off', () => {
  it('keeps the carer out of matching until it is removed', async () => {
    const carer = await createVerifiedCarer(server);
    const id = randomUUID();

    await addTimeOff(carer, { id });
    const countDuringTimeOff = await countCandidates();
    await server.request(carer).delete(`/me/carer/time-off/${id}`);

    expect([countDuringTimeOff, await countCandidates()]).toEqual([0, 1]);
  });

  it('warns about accepted jobs', async () => {
    const { carer } = await createAcceptedBooking(server);

    const { body } = await addTimeOff(carer);

    expect(body).toMatchObject({ code: 'time_off_has_jobs', details: { jobCount: 1 } });
  });

  it('keeps acknowledged jobs', async () => {
    const job = await createAcceptedBooking(server);

    await addTimeOff(job.carer, { areJobsAcknowledged: true });

    expect(await listTimeOff(job.carer)).toMatchObject([{ jobCount: 1 }]);
    expect((await getBooking(server, job)).carer.id).toBe(job.carer.id);
  });

  it('adds a retried request once', async () => {
    const carer = await createVerifiedCarer(server);
    const id = randomUUID();
    await addTimeOff(carer, { id });

    await addTimeOff(carer, { id }).expect(204);

    expect(await listTimeOff(carer)).toHaveLength(1);
  });

  it.each([
    ['2027-11-07', '2027-11-09', 'time_off_in_past'],
    ['2027-11-20', '2027-11-19', 'time_off_order'],
    ['2027-11-20', '2029-01-01', 'time_off_too_far'],
    ['2027-11-09', JOB_DATE, 'time_off_overlap'],
  ])('refuses %s to %s with %s', async (startDate, endDate, expectedCode) => {
    const carer = await createVerifiedCarer(server);
    await addTimeOff(carer);

    expect((await addTimeOff(carer, { startDate, endDate })).body.code).toBe(expectedCode);
  });

  it("does not remove another carer's", async () => {
    const carer = await createVerifiedCarer(server);
    const id = randomUUID();
    await addTimeOff(carer, { id });

    await server.request(await createVerifiedCarer(server)).delete(`/me/carer/time-off/${id}`);

    expect(await listTimeOff(carer)).toHaveLength(1);
  });
});

it('lists each day of the agenda with its availability and jobs', async () => {
  const { carer, booking } = await createAcceptedBooking(server);
  await setWeekdays(carer, [4, 5]);
  await addTimeOff(carer, { startDate: '2027-11-12', endDate: '2027-11-12' });

  const { body } = await server
    .request(carer)
    .get('/me/carer/agenda')
    .query({ startDate: '2027-11-10', dayCount: 3 });

  expect(body.items).toMatchObject([
    { date: '2027-11-10', availability: 'day_off', jobs: [] },
    { date: JOB_DATE, availability: 'working', jobs: [{ id: booking.id }] },
    { date: '2027-11-12', availability: 'time_off', jobs: [] },
  ]);
});

it('totals completed jobs by month', async () => {
  const { carer } = await createJobAtStep(server, 'done');
  await createJobAtStep(server, 'done', { carer, date: '2027-11-30', slot: 'morning' });
  await createJobAtStep(server, 'done', { carer, date: '2027-12-03' });
  await createAcceptedBooking(server, { carer, date: '2027-12-10' });

  expect((await server.request(carer).get('/me/carer/months')).body.items).toEqual([
    { month: '2027-12', jobCount: 1, totalAmount: 1500 },
    { month: '2027-11', jobCount: 2, totalAmount: 2100 },
  ]);
});
