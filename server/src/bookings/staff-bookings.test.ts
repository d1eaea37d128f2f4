import { describe, expect, it } from 'vitest';
import {
  answerOffer,
  createAcceptedBooking,
  createConfirmedBooking,
  createJobAtStep,
  createPendingBooking,
  getBooking,
  listOffers,
  withdrawFromJob,
} from '../../testing/booking-factories.js';
import {
  createElder,
  createRelative,
  createStaff,
  createVerifiedCarer,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { auditLog } from '../audit/audit.tables.js';

const server = useTestServer();

async function getAsStaff(path, query = {}) {
  const staff = await createStaff(server);
  return (await server.request(staff).get(`/staff-api/bookings${path}`).query(query).expect(200))
    .body;
}

async function postAsStaff({ booking }, action, body) {
  const staff = await createStaff(server);
  return server.request(staff).post(`/staff-api/bookings/${booking.id}/${action}`).send(body);
}

describe('search', () => {
  async function createNamedBooking() {
    await createPendingBooking(server, { carerKind: 'nurse' });
    const relative = await createRelative(server, { displayName: 'Ploy', phone: '+66812345678' });
    const elder = await createElder(server, relative, { name: 'สมชาย วงศ์สา' });
    const carer = await createVerifiedCarer(server, { displayName: 'Nittaya Prom' });
    return createAcceptedBooking(server, { family: { relative, elder }, carer });
  }

  it.each(['081-234-5678', '๐๘๑๒๓๔๕๖๗๘', 'ploy', 'สมชาย  วงศ์', 'NITTAYA'])(
    'finds a booking by %s',
    async search => {
      const { booking } = await createNamedBooking();
      expect((await getAsStaff('', { search })).items).toMatchObject([{ id: booking.id }]);
    },
  );

  it('finds a reference typed in lower case without its dash', async () => {
    const { booking } = await createNamedBooking();
    const search = booking.reference.toLowerCase().replace('-', '');
    expect((await getAsStaff('', { search })).items).toMatchObject([{ id: booking.id }]);
  });

  it('treats a wildcard as text', async () => {
    await createNamedBooking();
    expect((await getAsStaff('', { search: '%' })).items).toEqual([]);
  });

  it('filters by status', async () => {
    const { booking } = await createNamedBooking();
    expect((await getAsStaff('', { status: 'awaiting_deposit' })).items).toMatchObject([
      { id: booking.id },
    ]);
  });
});

it("shows the history with a withdrawal's reason, and the offers", async () => {
  const job = await createAcceptedBooking(server);
  await withdrawFromJob(server, job);

  const { history, offers } = await getAsStaff(`/${job.booking.id}`);

  expect(history.at(-1)).toMatchObject({
    status: 'pending_match',
    note: 'I have a fever',
    by: { id: job.carer.id },
  });
  expect(offers).toMatchObject([{ status: 'carer_withdrew', carer: { name: 'Kanya Srisuk' } }]);
});

describe('directing', () => {
  it('lists only eligible carers', async () => {
    const { booking } = await createPendingBooking(server);
    const carer = await createVerifiedCarer(server);
    await createVerifiedCarer(server, { kind: 'nurse' });
    expect((await getAsStaff(`/${booking.id}/eligible-carers`)).items).toMatchObject([
      { id: carer.id },
    ]);
  });

  it('makes an offer that the carer still has to accept', async () => {
    const job = await createPendingBooking(server);
    const carer = await createVerifiedCarer(server);

    await postAsStaff(job, 'direct', { carerId: carer.id });

    expect(await listOffers(server, carer)).toMatchObject([{ source: 'staff' }]);
    expect((await answerOffer(server, carer, 'accept')).body.status).toBe('awaiting_deposit');
  });

  it('refuses a carer who is not eligible', async () => {
    const job = await createPendingBooking(server);
    const carer = await createVerifiedCarer(server, { status: 'suspended' });
    expect((await postAsStaff(job, 'direct', { carerId: carer.id })).body.code).toBe(
      'carer_unavailable',
    );
  });
});

it('cancels a booking, tells the family and audits it', async () => {
  const job = await createConfirmedBooking(server);
  await postAsStaff(job, 'cancel', { reason: 'The family phoned' });
  expect(await getBooking(server, job)).toMatchObject({
    cancelReason: 'staff',
    refund: { status: 'open' },
  });
  expect(await listNotificationTypes(server, job.relative)).toContain('booking_cancelled');
  expect(await server.database.select().from(auditLog)).toContainEqual(
    expect.objectContaining({ action: 'booking_cancelled' }),
  );
});

describe('ending a stuck job', () => {
  const reason = 'The carer left at noon';

  it('opens a balance that includes the adjustment', async () => {
    const job = await createJobAtStep(server, 'arrived');
    await postAsStaff(job, 'end', { reason, adjustment: -600 });
    expect(await getBooking(server, job)).toMatchObject({
      status: 'awaiting_balance',
      endReason: reason,
      openPayment: { amount: 450 },
    });
  });

  it('accepts a retry', async () => {
    const job = await createJobAtStep(server, 'arrived');
    await postAsStaff(job, 'end', { reason, adjustment: -600 });
    expect((await postAsStaff(job, 'end', { reason, adjustment: -600 })).status).toBe(204);
  });

  it('refuses a second request with another adjustment', async () => {
    const job = await createJobAtStep(server, 'arrived');
    await postAsStaff(job, 'end', { reason, adjustment: -600 });
    expect((await postAsStaff(job, 'end', { reason, adjustment: -300 })).status).toBe(409);
  });

  it('closes the booking when no balance remains', async () => {
    const job = await createJobAtStep(server, 'arrived');
    await postAsStaff(job, 'end', { reason, adjustment: -1050 });
    expect((await getBooking(server, job)).status).toBe('closed');
  });

  it('refuses an adjustment that makes the balance negative', async () => {
    const job = await createJobAtStep(server, 'arrived');
    const { body } = await postAsStaff(job, 'end', { reason, adjustment: -1051 });
    expect(body).toMatchObject({ code: 'adjustment_too_low', details: { minAdjustment: -1050 } });
  });

  it('refuses a job that has not started', async () => {
    const { body } = await postAsStaff(await createConfirmedBooking(server), 'end', {
      reason,
      adjustment: 0,
    });
    expect(body.code).toBe('booking_state_changed');
  });
});
