import { describe, expect, it } from 'vitest';
import { createStaff, listNotificationTypes } from '../../testing/factories.js';
import {
  approveSlip,
  createBalance,
  createDeposit,
  createPendingSlip,
  getBookingRow,
  getPayments,
  rejectSlip,
  uploadSlip,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

/** `time` is a day of November 2027 and a Thai time, such as `09T06:00`. The 8th is a Monday. */
const parseTime = time => new Date(`2027-11-${time}+07:00`);
const setClock = time => server.clock.set(parseTime(time));

async function runJobsAt(time) {
  setClock(time);
  await server.runDueJobs();
}

const runJobsConcurrently = () => Promise.all([1, 2, 3].map(() => server.runDueJobs()));

async function rejectSlipAt(time, slipId) {
  setClock(time);
  await rejectSlip(server, await createStaff(server), slipId).expect(204);
}

function createTuesdayDeposit() {
  setClock('08T18:00');
  return createDeposit(server, { date: '2027-11-09' });
}

describe('an unpaid deposit', () => {
  it('is due 2 hours before a job that starts within a day', async () => {
    const { payment } = await createTuesdayDeposit();

    expect(payment.dueAt).toEqual(parseTime('09T06:00'));
  });

  it('keeps the booking until the deadline', async () => {
    const deposit = await createTuesdayDeposit();

    await runJobsAt('09T05:59:59');

    expect(await getBookingRow(server, deposit)).toMatchObject({ status: 'awaiting_deposit' });
  });

  it('cancels the booking at the deadline and frees the carer', async () => {
    const deposit = await createTuesdayDeposit();

    await runJobsAt('09T06:00');

    expect(await getBookingRow(server, deposit)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'deposit_unpaid',
    });
    const nextJob = createDeposit(server, { date: '2027-11-09', carerId: deposit.carer.id });
    await expect(nextJob).resolves.toMatchObject({ booking: { carerId: deposit.carer.id } });
  });

  it('sends one cancellation and no late reminder after downtime', async () => {
    const { relative } = await createDeposit(server);
    setClock('10T12:00');

    await runJobsConcurrently();

    expect(await listNotificationTypes(server, relative)).toEqual(['booking_cancelled']);
  });

  it('is cancelled by a read when no job has run', async () => {
    const deposit = await createTuesdayDeposit();
    setClock('09T06:01');

    expect(await getPayments(server, deposit)).toMatchObject({
      booking: { status: 'cancelled' },
      current: { status: 'cancelled', qrPayload: null },
    });
  });

  it('refuses a late slip when no job has run', async () => {
    const { relative, payment } = await createTuesdayDeposit();
    setClock('09T06:01');

    const response = await uploadSlip(server, relative, payment);

    expect([response.status, response.body.code]).toEqual([409, 'payment_deadline_passed']);
  });

  it('has no deadline while the booking waits for another carer', async () => {
    const deposit = await createDeposit(server, { status: 'pending_match', carerId: null });
    setClock('10T09:00');

    expect(await getPayments(server, deposit)).toMatchObject({
      booking: { status: 'pending_match' },
      current: { status: 'awaiting', dueAt: null, isOverdue: false },
    });
  });

  it('is no longer payable once its booking is past the match deadline, when no job has run', async () => {
    const returned = { status: 'pending_match', carerId: null, returnReason: 'carer_withdrew' };
    const deposit = await createDeposit(server, returned);
    server.clock.set(deposit.booking.startsAt);

    expect(await getPayments(server, deposit)).toMatchObject({
      booking: { status: 'cancelled' },
      current: { qrPayload: null, canUploadSlip: false },
    });
  });

  it('gets one reminder, 2 hours before the deadline', async () => {
    const { relative } = await createDeposit(server);
    await runJobsAt('09T06:59');
    expect(await listNotificationTypes(server, relative)).toEqual([]);

    setClock('09T07:00');
    await runJobsConcurrently();
    await runJobsAt('09T08:00');

    expect(await listNotificationTypes(server, relative)).toEqual(['deposit_reminder']);
  });
});

describe('a deposit slip under review', () => {
  it('suspends the reminder and the cancellation', async () => {
    const deposit = await createDeposit(server);
    await createPendingSlip(server, deposit);

    await runJobsAt('10T12:00');

    expect(await getBookingRow(server, deposit)).toMatchObject({ status: 'awaiting_deposit' });
    expect(await listNotificationTypes(server, deposit.relative)).toEqual([]);
  });

  it('moves a 14:00 deadline to 19:00 when it is rejected at 17:00', async () => {
    setClock('08T14:00');
    const deposit = await createDeposit(server, { date: '2027-11-16' });
    setClock('09T13:59');
    const slipId = await createPendingSlip(server, deposit);

    await rejectSlipAt('09T17:00', slipId);

    await server.runDueJobs();
    expect(await getPayments(server, deposit)).toMatchObject({
      booking: { status: 'awaiting_deposit' },
      current: { dueAt: parseTime('09T19:00').toISOString() },
    });
  });

  it("never moves the deadline past the job's start", async () => {
    const deposit = await createTuesdayDeposit();

    await rejectSlipAt('09T07:00', await createPendingSlip(server, deposit));

    const { current } = await getPayments(server, deposit);
    expect(current.dueAt).toBe(parseTime('09T08:00').toISOString());
  });

  it("cancels the booking when it is rejected after the job's start", async () => {
    const deposit = await createTuesdayDeposit();

    await rejectSlipAt('09T08:30', await createPendingSlip(server, deposit));

    expect(await listNotificationTypes(server, deposit.relative)).toEqual(['booking_cancelled']);
  });

  it('alerts the family and staff 30 minutes after the start, since the carer cannot depart', async () => {
    const deposit = await createTuesdayDeposit();
    await createPendingSlip(server, deposit);
    const staff = await createStaff(server);

    await runJobsAt('09T08:30');

    expect(await listNotificationTypes(server, deposit.relative)).toContain('carer_late');
    expect(await listNotificationTypes(server, staff)).toContain('carer_late');
  });

  it('cancels the booking with a refund case 2 hours after the start', async () => {
    const deposit = await createTuesdayDeposit();
    await createPendingSlip(server, deposit);

    await runJobsAt('09T10:00');

    expect(await getBookingRow(server, deposit)).toMatchObject({ cancelReason: 'slip_unreviewed' });
    expect((await getPayments(server, deposit)).refund).toMatchObject({ status: 'open' });
  });

  it('cannot be approved 2 hours after the start when no job has run', async () => {
    const slipId = await createPendingSlip(server, await createTuesdayDeposit());
    setClock('09T10:00');

    const response = await approveSlip(server, await createStaff(server), slipId);

    expect([response.status, response.body.code]).toEqual([409, 'slip_withdrawn']);
  });
});

describe('an overdue balance', () => {
  it('stays payable', async () => {
    const balance = await createBalance(server);

    await runJobsAt('25T09:00');

    expect((await getPayments(server, balance)).current).toMatchObject({
      isOverdue: true,
      canUploadSlip: true,
    });
  });

  it('gets one reminder a day for a week', async () => {
    const { relative } = await createBalance(server);

    for (let day = 10; day < 20; day++) {
      await runJobsAt(`${day}T09:00`);
      await runJobsAt(`${day}T21:00`);
    }

    expect(await listNotificationTypes(server, relative)).toEqual(Array(7).fill('balance_overdue'));
  });

  it('gets one reminder after three days of downtime', async () => {
    const { relative } = await createBalance(server);
    setClock('13T10:00');

    await runJobsConcurrently();

    expect(await listNotificationTypes(server, relative)).toEqual(['balance_overdue']);
  });
});
