import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildEscort,
  cancelBooking,
  createAcceptedBooking,
  createPendingBooking,
  JOB_DATE,
  submitBooking,
} from '../../testing/booking-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import {
  createFamily,
  createHospital,
  createRelative,
  createVerifiedCarer,
  linkUser,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { bookings } from './bookings.tables.js';

const server = useTestServer();

async function linkSibling({ elder }) {
  const relative = await createRelative(server);
  await linkUser(server, elder, relative);
  return { relative, elder };
}

describe('lead time', () => {
  it.each([
    ['2027-11-10', '08:00:00', 200],
    ['2027-11-10', '08:00:01', 422],
    ['2027-09-12', '08:00:00', 200],
    ['2027-09-12', '07:59:59', 422],
  ])(
    'answers a full day on 11 November submitted on %s at %s with %i',
    async (date, time, expectedStatus) => {
      setThaiTime(server, date, time);
      const response = await submitBooking(server, await createFamily(server));
      expect(response.status).toBe(expectedStatus);
    },
  );

  it('measures an escort to its start, 2 hours before the appointment', async () => {
    setThaiTime(server, '2027-11-10', '08:00');
    const escort = await buildEscort(server, { appointmentTime: '09:00' });
    const { body } = await submitBooking(server, await createFamily(server), escort);
    expect(body).toMatchObject({ code: 'booking_too_soon', fields: { date: 'booking_too_soon' } });
  });

  it('checks again at submission a time that was quoted minutes earlier', async () => {
    const family = await createFamily(server);
    setThaiTime(server, '2027-11-10', '07:55');
    await server
      .request(family.relative)
      .get('/booking-quote')
      .query({
        elderId: family.elder.id,
        service: 'home_care',
        date: JOB_DATE,
        slot: 'morning',
        carerKind: 'carer',
      })
      .expect(200);

    setThaiTime(server, '2027-11-10', '08:01');
    const { body } = await submitBooking(server, family, { slot: 'morning' });

    expect(body.code).toBe('booking_too_soon');
  });
});

describe('submission', () => {
  it('books the given date in Thai time', async () => {
    setThaiTime(server, '2028-02-20', '09:00');
    const { booking } = await createPendingBooking(server, { date: '2028-02-28' });
    expect(booking).toMatchObject({ date: '2028-02-28', startsAt: '2028-02-28T01:00:00.000Z' });
  });

  it('fixes the price and the deposit', async () => {
    const { booking } = await createPendingBooking(server);
    expect(booking).toMatchObject({
      status: 'pending_match',
      price: 1500,
      deposit: 450,
      balance: 1050,
    });
  });

  it('asks again when the price differs from the reviewed one', async () => {
    const { body } = await submitBooking(server, await createFamily(server), {
      expectedPrice: 1400,
    });
    expect(body).toMatchObject({ code: 'price_changed', details: { price: 1500, deposit: 450 } });
  });

  it('creates one booking from concurrent retries', async () => {
    const family = await createFamily(server);
    const input = { id: randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => submitBooking(server, family, input)));

    expect(responses.map(response => response.body.id)).toEqual([input.id, input.id, input.id]);
    expect(await server.database.$count(bookings)).toBe(1);
  });

  it('returns the booking to a retry that arrives inside the lead time', async () => {
    const job = await createPendingBooking(server);
    setThaiTime(server, '2027-11-10', '09:00');
    const { body } = await submitBooking(server, job, { id: job.booking.id });
    expect(body.reference).toBe(job.booking.reference);
  });

  it("refuses the id of another family's booking", async () => {
    const { booking } = await createPendingBooking(server);
    const { body } = await submitBooking(server, await createFamily(server), { id: booking.id });
    expect(body.code).toBe('id_conflict');
  });

  it('refuses an elder who is not linked', async () => {
    const { elder } = await createFamily(server);
    await submitBooking(server, { relative: await createRelative(server), elder }).expect(403);
  });

  it('names each field that an escort is missing', async () => {
    const { body } = await submitBooking(server, await createFamily(server), { service: 'escort' });
    expect(body.fields).toEqual({
      appointmentTime: 'required',
      hospitalId: 'required',
      department: 'required',
    });
  });

  it('refuses a deactivated hospital', async () => {
    const hospital = await createHospital(server, { active: false });
    const escort = await buildEscort(server, { hospitalId: hospital.id });
    const { body } = await submitBooking(server, await createFamily(server), escort);
    expect(body.code).toBe('hospital_inactive');
  });

  it('creates nothing when the chosen carer is not a candidate', async () => {
    const nurse = await createVerifiedCarer(server, { kind: 'nurse' });
    const { body } = await submitBooking(server, await createFamily(server), { carerId: nurse.id });
    expect(body.code).toBe('carer_unavailable');
    expect(await server.database.$count(bookings)).toBe(0);
  });

  it('tells the rest of the family', async () => {
    const family = await createFamily(server);
    const sibling = await linkSibling(family);
    await createPendingBooking(server, { family });
    expect(await listNotificationTypes(server, sibling.relative)).toEqual(['booking_created']);
    expect(await listNotificationTypes(server, family.relative)).toEqual([]);
  });
});

describe("an elder's overlapping bookings", () => {
  it('creates one when two relatives book at once, and shows it to the other', async () => {
    const family = await createFamily(server);
    const sibling = await linkSibling(family);

    const responses = await Promise.all([
      submitBooking(server, family),
      submitBooking(server, sibling),
    ]);

    const [created, refused] = responses.sort((first, second) => first.status - second.status);
    expect(created.status).toBe(200);
    expect(refused.body).toMatchObject({
      code: 'booking_overlap',
      details: { bookingId: created.body.id },
    });
  });

  it('accepts an afternoon after a morning', async () => {
    const job = await createPendingBooking(server, { slot: 'morning' });
    await submitBooking(server, job, { slot: 'afternoon' }).expect(200);
  });

  it('frees the time of a cancelled booking', async () => {
    const job = await createPendingBooking(server);
    await cancelBooking(server, job);
    await submitBooking(server, job).expect(200);
  });

  it('frees the time of an expired booking before any background job has run', async () => {
    const job = await createAcceptedBooking(server);
    server.clock.advance({ hours: 24 });
    await submitBooking(server, job).expect(200);
  });
});

describe('options', () => {
  async function getOptions({ relative, elder }, query) {
    const response = await server
      .request(relative)
      .get('/booking-options')
      .query({ elderId: elder.id, ...query });
    return response.body;
  }

  it('keeps tomorrow in range and says which of its slots are too soon', async () => {
    const options = await getOptions(await createFamily(server), { date: '2027-11-09' });
    expect(options).toMatchObject({ minDate: '2027-11-09', maxDate: '2028-01-07' });
    expect(options.slots.map(slot => slot.unavailableReason)).toEqual([
      'too_soon',
      null,
      null,
      'too_soon',
    ]);
  });

  it('marks the slots that overlap a booking', async () => {
    const job = await createPendingBooking(server, { slot: 'afternoon' });
    const { slots } = await getOptions(job, { date: JOB_DATE });
    expect(slots.map(slot => slot.unavailableReason)).toEqual([null, 'overlap', null, 'overlap']);
  });

  it('ignores the booking that is being rescheduled', async () => {
    const job = await createPendingBooking(server);
    const { slots } = await getOptions(job, { date: JOB_DATE, bookingId: job.booking.id });
    expect(slots.map(slot => slot.unavailableReason)).toEqual([null, null, null, null]);
  });
});
