import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  answerOffer,
  buildEscort,
  createAcceptedBooking,
  createConfirmedBooking,
  createJobAtStep,
  createPendingBooking,
  getBooking,
  JOB_DATE,
  listOffers,
  recordStep,
  withdrawFromJob,
} from '../../testing/booking-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import {
  createStaff,
  createVerifiedCarer,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();
const NEW_DATE = '2027-11-15';

function requestReschedule({ relative, booking }, overrides = {}) {
  return server
    .request(relative)
    .post(`/bookings/${booking.id}/reschedules`)
    .send({ id: randomUUID(), date: NEW_DATE, slot: 'full_day', ...overrides });
}

async function createRequest(overrides = {}) {
  const job = await createConfirmedBooking(server);
  const { body } = await requestReschedule(job, overrides).expect(200);
  return { ...job, reschedule: body.reschedule };
}

function answerAsCarer({ carer, booking, reschedule }, answer) {
  return server.request(carer).post(`/jobs/${booking.id}/reschedules/${reschedule.id}/${answer}`);
}

function answerAsFamily({ relative, booking, reschedule }, answer) {
  return server
    .request(relative)
    .post(`/bookings/${booking.id}/reschedules/${reschedule.id}/${answer}`);
}

describe('a request', () => {
  it('leaves the old time standing and asks the carer', async () => {
    const job = await createRequest();
    expect(await getBooking(server, job)).toMatchObject({
      date: JOB_DATE,
      reschedule: { status: 'pending', date: NEW_DATE },
    });
    expect(await listNotificationTypes(server, job.carer)).toContain('reschedule_requested');
  });

  it.each([
    [{ slot: 'morning' }, 'reschedule_price_differs'],
    [{ date: JOB_DATE }, 'reschedule_unchanged'],
    [{ date: '2027-11-09' }, 'booking_too_soon'],
    [{ slot: undefined }, 'invalid_input'],
  ])('for %j is refused with %s', async (overrides, expectedCode) => {
    const { body } = await requestReschedule(await createPendingBooking(server), overrides);
    expect(body.code).toBe(expectedCode);
  });

  it('is refused when the elder has another booking then', async () => {
    const job = await createPendingBooking(server);
    await createPendingBooking(server, { family: job, date: NEW_DATE });
    expect((await requestReschedule(job)).body.code).toBe('booking_overlap');
  });

  it('is refused after departure', async () => {
    const { body } = await requestReschedule(await createJobAtStep(server, 'departed'));
    expect(body.code).toBe('booking_state_changed');
  });

  it('moves an unmatched booking at once and replaces its offers', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server);
    const [oldOffer] = await listOffers(server, carer);

    await requestReschedule(job);

    expect(await listOffers(server, carer)).toMatchObject([{ date: NEW_DATE }]);
    expect((await answerOffer(server, carer, 'accept', oldOffer)).body.code).toBe('offer_closed');
  });

  it('is dropped when the carer departs at the old time', async () => {
    const job = await createRequest();
    server.clock.set(job.booking.startsAt);
    expect((await recordStep(server, job, 'departed')).body.reschedule).toBeNull();
  });

  it('lapses with a notice 4 hours before its new start', async () => {
    const job = await createRequest({ date: '2027-11-10' });
    setThaiTime(server, '2027-11-10', '04:00');
    await server.runDueJobs();
    expect((await getBooking(server, job)).reschedule).toBeNull();
    expect(await listNotificationTypes(server, job.relative)).toContain('reschedule_expired');
  });

  it('goes back to the family when the carer withdraws', async () => {
    const job = await createRequest();
    await withdrawFromJob(server, job);
    expect((await getBooking(server, job)).reschedule.status).toBe('declined');
  });

  it('goes to the next carer who accepts the old time', async () => {
    const job = await createRequest();
    const nextCarer = await createVerifiedCarer(server);
    await withdrawFromJob(server, job);

    await answerOffer(server, nextCarer, 'accept');

    expect((await getBooking(server, job)).reschedule.status).toBe('pending');
    expect(await listNotificationTypes(server, nextCarer)).toContain('reschedule_requested');
  });
});

describe("the carer's acceptance", () => {
  it('moves the booking and keeps its price and deposit', async () => {
    const job = await createRequest();
    await answerAsCarer(job, 'accept').expect(204);
    expect(await getBooking(server, job)).toMatchObject({
      status: 'confirmed',
      date: NEW_DATE,
      price: 1500,
      reschedule: null,
      payments: job.booking.payments,
    });
  });

  it('moves an escort by an hour, although the two times overlap', async () => {
    const job = await createAcceptedBooking(server, await buildEscort(server));
    const { body } = await requestReschedule(job, { date: JOB_DATE, appointmentTime: '10:30' });
    await answerAsCarer({ ...job, reschedule: body.reschedule }, 'accept');
    expect((await getBooking(server, job)).appointmentTime).toBe('10:30');
  });

  it("keeps an unpaid deposit's deadline before the new start", async () => {
    const job = await createAcceptedBooking(server, { slot: 'morning' });
    const { body } = await requestReschedule(job, { date: '2027-11-09', slot: 'afternoon' });
    setThaiTime(server, '2027-11-08', '20:00');
    await answerAsCarer({ ...job, reschedule: body.reschedule }, 'accept');
    expect((await getBooking(server, job)).openPayment.dueAt).toBe('2027-11-09T03:00:00.000Z');
  });

  it('is refused when they have another job then', async () => {
    const job = await createRequest();
    await createAcceptedBooking(server, { carer: job.carer, date: NEW_DATE });
    expect((await answerAsCarer(job, 'accept')).body.code).toBe('carer_schedule_conflict');
  });

  it('is refused when the family has since booked that time', async () => {
    const job = await createRequest();
    await createPendingBooking(server, { family: job, date: NEW_DATE });
    expect((await answerAsCarer(job, 'accept')).body.code).toBe('reschedule_closed');
  });

  it('is refused for a request that the family has replaced', async () => {
    const job = await createRequest();
    await requestReschedule(job, { date: '2027-11-16' });
    expect((await answerAsCarer(job, 'accept')).body.code).toBe('reschedule_closed');
  });
});

describe("after the carer's refusal", () => {
  it('the family can keep the old time and carer', async () => {
    const job = await createRequest();
    await answerAsCarer(job, 'decline');
    await answerAsFamily(job, 'dismiss');
    expect(await getBooking(server, job)).toMatchObject({
      date: JOB_DATE,
      carer: { id: job.carer.id },
      reschedule: null,
    });
  });

  it('staff see the released carer as having declined, not withdrawn', async () => {
    const job = await createRequest();
    await answerAsCarer(job, 'decline');

    await answerAsFamily(job, 'rematch');

    const staff = await createStaff(server);
    const { body } = await server.request(staff).get(`/staff-api/bookings/${job.booking.id}`);
    expect(body.offers).toMatchObject([{ status: 'declined' }]);
  });

  it('the family can take the new time and the deposit to another carer', async () => {
    const job = await createRequest();
    const nextCarer = await createVerifiedCarer(server, { lat: 13.8 });
    await answerAsCarer(job, 'decline');

    await answerAsFamily(job, 'rematch');

    expect(await listOffers(server, job.carer)).toEqual([]);
    expect((await answerOffer(server, nextCarer, 'accept')).body).toMatchObject({
      status: 'confirmed',
      date: NEW_DATE,
    });
  });
});
