import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createFamily,
  createHospital,
  createRelative,
  createStaff,
  createVerifiedCarer,
  insertBooking,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { payments, slips } from '../payments/payments.tables.js';

const server = useTestServer();

// The clock starts on 8 November at 09:00, and a booking runs from 08:00 to 20:00.
const TODAY = '2027-11-08';
const TOMORROW = '2027-11-09';

async function readAsStaff(path, query = {}) {
  const response = await server
    .request(await createStaff(server))
    .get(`/staff-api/${path}`)
    .query(query)
    .expect(200);
  return response.body;
}

async function listKinds(query?) {
  return (await readAsStaff('attention', query)).items.map(item => item.kind);
}

async function createBooking(overrides = {}) {
  return insertBooking(server, await createFamily(server), overrides);
}

async function createJob(overrides, carerOverrides = {}) {
  const carer = await createVerifiedCarer(server, carerOverrides);
  return { carer, booking: await createBooking({ date: TODAY, carerId: carer.id, ...overrides }) };
}

async function insertPayment(booking, values) {
  const now = server.clock.now();
  const [payment] = await server.database
    .insert(payments)
    .values({ bookingId: booking.id, amount: 450, dueAt: now, createdAt: now, ...values })
    .returning();
  return payment;
}

async function createWaitingSlip(date) {
  const { booking } = await createJob({ date, status: 'awaiting_deposit' });
  const payment = await insertPayment(booking, { part: 'deposit', status: 'slip_uploaded' });
  const id = randomUUID();
  await server.database.insert(slips).values({
    id,
    paymentId: payment.id,
    isBalance: false,
    jobStartsAt: booking.startsAt,
    status: 'pending',
    fileHash: id,
    uploadedBy: booking.bookedBy,
    uploadedAt: server.clock.now(),
  });
  return id;
}

it.each([
  ['08:29', []],
  ['08:30', ['late_arrival']],
])('lists a carer who has not arrived at %s as %j', async (time, expectedKinds) => {
  await createJob({ status: 'in_progress', currentStep: 'departed' });
  server.clock.set(new Date(`${TODAY}T${time}+07:00`));

  expect(await listKinds()).toEqual(expectedKinds);
});

it.each([
  ['20:00', []],
  ['20:01', ['overrun']],
])('lists a job that still runs at %s as %j', async (time, expectedKinds) => {
  await createJob({ status: 'in_progress', currentStep: 'arrived' });
  server.clock.set(new Date(`${TODAY}T${time}+07:00`));

  expect(await listKinds()).toEqual(expectedKinds);
});

it('lists the running job of a suspended carer', async () => {
  await createJob({ status: 'in_progress', currentStep: 'arrived' }, { status: 'suspended' });

  expect(await listKinds()).toEqual(['carer_unverified']);
});

it('lists an incident that the carer reported', async () => {
  const { carer, booking } = await createJob({ status: 'in_progress', currentStep: 'arrived' });

  await server
    .request(carer)
    .post(`/jobs/${booking.id}/incidents`)
    .send({ id: randomUUID(), kind: 'fall' });

  expect((await readAsStaff('attention')).items).toMatchObject([
    { kind: 'incident', urgency: 'now', booking: { id: booking.id }, carerName: 'Kanya Srisuk' },
  ]);
});

it('lists a waiting slip only if its job starts within a day', async () => {
  const id = await createWaitingSlip(TOMORROW);
  await createWaitingSlip('2027-11-10');

  expect((await readAsStaff('attention')).items).toMatchObject([{ kind: 'slip', id, amount: 450 }]);
});

it('lists a booking at a deactivated hospital', async () => {
  const hospital = await createHospital(server, { active: false });
  await createJob({ date: TOMORROW, status: 'confirmed', hospitalId: hospital.id });

  expect(await listKinds()).toEqual(['inactive_hospital']);
});

it('lists an overdue balance', async () => {
  const booking = await createBooking({ status: 'awaiting_balance' });
  await insertPayment(booking, {
    part: 'balance',
    status: 'awaiting',
    dueAt: new Date('2027-11-07'),
  });

  expect(await listKinds()).toEqual(['overdue_balance']);
});

it.each([
  ['2027-11-01', ['license']],
  ['2027-12-08', ['license']],
  ['2027-12-09', []],
])('lists a licence that ends on %s as %j', async (licenseExpiresOn, expectedKinds) => {
  await createVerifiedCarer(server, { kind: 'nurse', licenseExpiresOn });

  expect(await listKinds()).toEqual(expectedKinds);
});

it('puts the most urgent item first, across pages', async () => {
  await createBooking();
  await createVerifiedCarer(server, { kind: 'nurse', licenseExpiresOn: TOMORROW });
  await createBooking({ returnReason: 'carer_withdrew' });
  await createWaitingSlip(TOMORROW);
  await createJob({ status: 'confirmed' });
  const { nextCursor } = await readAsStaff('attention', { limit: 2 });

  const kinds = [...(await listKinds({ limit: 2 })), ...(await listKinds({ cursor: nextCursor }))];

  expect(kinds).toEqual(['late_arrival', 'slip', 'returned', 'license', 'unmatched']);
});

it('counts each queue', async () => {
  await createBooking();
  await createWaitingSlip('2027-11-20');
  await createWaitingSlip('2027-11-21');
  await createVerifiedCarer(server, { status: 'pending' });

  expect(await readAsStaff('queue-counts')).toEqual({
    attention: 1,
    slips: 2,
    carers: 1,
    refunds: 0,
  });
});

it('refuses a relative', async () => {
  const response = await server.request(await createRelative(server)).get('/staff-api/attention');

  expect(response.status).toBe(403);
});
