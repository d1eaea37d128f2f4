import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createAcceptedBooking,
  createConfirmedBooking,
  createJobAtStep,
  createPendingBooking,
  getBooking,
  listOffers,
} from '../../testing/booking-factories.js';
import {
  createElder,
  createFamily,
  createRelative,
  createVerifiedCarer,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { findNextBooking, getBooking as getFamilyBooking } from './booking-reads.service.js';

const server = useTestServer();

describe('reading a booking', () => {
  it('answers a stranger as it answers an unknown id', async () => {
    const { booking } = await createPendingBooking(server);
    const stranger = await createRelative(server);
    await server.request(stranger).get(`/bookings/${booking.id}`).expect(403);
    await server.request(stranger).get(`/bookings/${randomUUID()}`).expect(403);
  });

  it('refuses a stranger whose read shares a query with the family', async () => {
    const { booking, relative } = await createPendingBooking(server);
    const stranger = await createRelative(server);

    const results = await Promise.allSettled(
      [relative, stranger].map(user => getFamilyBooking(server.context, user, booking.id)),
    );

    expect(results).toMatchObject([
      { value: { id: booking.id } },
      { reason: { code: 'forbidden' } },
    ]);
  });

  it('shows the carer by first name and initial, with the deposit to pay', async () => {
    const { booking, carer } = await createAcceptedBooking(server);
    expect(booking).toMatchObject({
      carer: { name: 'Kanya S.', phone: carer.phone },
      openPayment: { part: 'deposit', amount: 450, status: 'awaiting' },
    });
  });

  it("hides the carer's phone once the job is over", async () => {
    const { carer } = await getBooking(server, await createJobAtStep(server, 'done'));
    expect(carer.phone).toBeNull();
  });

  it.each([
    [
      'pending_match',
      () => createPendingBooking(server),
      ['canCancel', 'canRematch', 'canReschedule'],
    ],
    [
      'awaiting_deposit',
      () => createAcceptedBooking(server),
      ['canCancel', 'canReschedule', 'canPay'],
    ],
    ['confirmed', () => createConfirmedBooking(server), ['canCancel', 'canReschedule']],
    ['in_progress', () => createJobAtStep(server, 'departed'), []],
    ['awaiting_balance', () => createJobAtStep(server, 'done'), ['canPay', 'canReview']],
  ])('lists the actions allowed in %s', async (expectedStatus, createJob, expectedActions) => {
    const { status, actions } = await getBooking(server, await createJob());
    expect(status).toBe(expectedStatus);
    expect(Object.keys(actions).filter(action => actions[action])).toEqual(expectedActions);
  });
});

describe('listing bookings', () => {
  async function listDates(relative, query) {
    const { body } = await server.request(relative).get('/bookings').query(query).expect(200);
    return { dates: body.items.map(booking => booking.date), cursor: body.nextCursor };
  }

  it("pages the upcoming bookings of all the user's elders, soonest first", async () => {
    const family = await createFamily(server);
    const secondFamily = { ...family, elder: await createElder(server, family.relative) };
    await insertBooking(server, family, { date: '2027-11-13' });
    await insertBooking(server, secondFamily, { date: '2027-11-12' });
    await insertBooking(server, family, { date: '2027-11-11' });
    await insertBooking(server, await createFamily(server), { date: '2027-11-10' });

    const firstPage = await listDates(family.relative, { scope: 'upcoming', limit: 2 });
    const lastPage = await listDates(family.relative, {
      scope: 'upcoming',
      cursor: firstPage.cursor,
    });

    expect(firstPage.dates).toEqual(['2027-11-11', '2027-11-12']);
    expect(lastPage).toEqual({ dates: ['2027-11-13'], cursor: null });
  });

  it('lists closed and cancelled bookings as past, latest first', async () => {
    const family = await createFamily(server);
    await insertBooking(server, family, { date: '2027-11-01', status: 'closed' });
    await insertBooking(server, family, { date: '2027-11-02', status: 'cancelled' });
    await insertBooking(server, family, { date: '2027-11-03', status: 'awaiting_balance' });

    const { dates } = await listDates(family.relative, { scope: 'past', elderId: family.elder.id });

    expect(dates).toEqual(['2027-11-02', '2027-11-01']);
  });

  it('finds as next the earliest booking that has not ended', async () => {
    const family = await createFamily(server);
    await insertBooking(server, family, { date: '2027-11-07', status: 'awaiting_balance' });
    await insertBooking(server, family, { date: '2027-11-12' });
    const { id } = await insertBooking(server, family, { date: '2027-11-11' });
    expect(await findNextBooking(server.context, family.elder.id)).toMatchObject({ id });
  });
});

describe('cancelling', () => {
  it('withdraws the open offers', async () => {
    const carer = await createVerifiedCarer(server);
    await cancelBooking(server, await createPendingBooking(server));
    expect(await listOffers(server, carer)).toEqual([]);
  });

  it('tells the carer once, also after a retry', async () => {
    const job = await createAcceptedBooking(server);
    await cancelBooking(server, job);
    await cancelBooking(server, job).expect(200);
    expect((await listNotificationTypes(server, job.carer)).sort()).toEqual([
      'job_cancelled',
      'job_offered',
    ]);
  });

  it('records who cancelled, and opens no refund for an unpaid deposit', async () => {
    const job = await createAcceptedBooking(server);
    const { body } = await cancelBooking(server, job);
    expect(body).toMatchObject({
      cancelReason: 'family',
      cancelledByName: job.relative.displayName,
      refund: null,
    });
  });

  it('opens the refund that it announced for a paid deposit', async () => {
    const job = await createConfirmedBooking(server);
    const { body } = await cancelBooking(server, job);
    expect(job.booking.cancellationOpensRefund).toBe(true);
    expect(body.refund.status).toBe('open');
  });

  it('is refused after departure', async () => {
    const { body } = await cancelBooking(server, await createJobAtStep(server, 'departed'));
    expect(body.code).toBe('booking_state_changed');
  });
});
