import { describe, expect, it, onTestFinished } from 'vitest';
import {
  answerOffer,
  createAcceptedBooking,
  createConfirmedBooking,
  createJobAtStep,
  createPendingBooking,
  getBooking,
  listOffers,
  listStatusHistory,
  withdrawFromJob,
} from '../../testing/booking-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import {
  createStaff,
  createVerifiedCarer,
  listNotificationTypes,
} from '../../testing/factories.js';
import { TestServer, useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

async function runJobsAt(date, time) {
  setThaiTime(server, date, time);
  await server.runDueJobs();
}

async function countNotifications(user, type) {
  return (await listNotificationTypes(server, user)).filter(item => item === type).length;
}

describe('an unmatched booking', () => {
  it('gets no notice before 12 hours', async () => {
    const { relative } = await createPendingBooking(server);
    await runJobsAt('2027-11-08', '20:59');
    expect(await countNotifications(relative, 'no_match_yet')).toBe(0);
  });

  it('gets the 12-hour notice once', async () => {
    const job = await createPendingBooking(server);
    await runJobsAt('2027-11-08', '21:00');
    await runJobsAt('2027-11-09', '21:00');
    expect(await countNotifications(job.relative, 'no_match_yet')).toBe(1);
    expect((await getBooking(server, job)).matching.isDelayed).toBe(true);
  });

  it('is cancelled with a notice 4 hours before its start', async () => {
    const job = await createPendingBooking(server);
    await runJobsAt('2027-11-11', '03:59');
    expect(await listStatusHistory(server, job)).toEqual(['pending_match']);

    await runJobsAt('2027-11-11', '04:00');

    expect(await listStatusHistory(server, job)).toEqual(['pending_match', 'cancelled']);
    expect(await countNotifications(job.relative, 'booking_cancelled')).toBe(1);
  });

  it('cannot be accepted after the cut-off, even if no background job has run', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server);
    const [offer] = await listOffers(server, carer);
    setThaiTime(server, '2027-11-11', '04:00');

    const { body } = await answerOffer(server, carer, 'accept', offer);

    expect(body.code).toBe('offer_closed');
    expect(await listStatusHistory(server, job)).toEqual(['pending_match', 'cancelled']);
  });

  it('reads as cancelled after the cut-off, even if no background job has run', async () => {
    const job = await createPendingBooking(server);
    setThaiTime(server, '2027-11-11', '04:00');
    expect(await getBooking(server, job)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'no_match',
    });
  });

  it('is kept until its start if a carer withdrew from it', async () => {
    const job = await createConfirmedBooking(server);
    await withdrawFromJob(server, job);
    await runJobsAt('2027-11-11', '07:59');
    expect((await listStatusHistory(server, job)).at(-1)).toBe('pending_match');

    await runJobsAt('2027-11-11', '08:00');

    expect((await listStatusHistory(server, job)).at(-1)).toBe('cancelled');
  });
});

describe('a withdrawal after the start', () => {
  it('cancels the booking at once, with a refund case', async () => {
    const job = await createConfirmedBooking(server);
    setThaiTime(server, '2027-11-11', '08:10');

    await withdrawFromJob(server, job).expect(204);

    expect((await listStatusHistory(server, job)).at(-1)).toBe('cancelled');
    expect((await getBooking(server, job)).refund.status).toBe('open');
  });

  it('offers the job to nobody, and promises the family no other carer', async () => {
    const job = await createConfirmedBooking(server);
    const otherCarer = await createVerifiedCarer(server);
    setThaiTime(server, '2027-11-11', '08:10');

    await withdrawFromJob(server, job);

    expect(await listNotificationTypes(server, otherCarer)).toEqual([]);
    expect(JSON.stringify(await server.listPushes(job.relative))).not.toContain('another carer');
  });
});

describe('late arrival', () => {
  it.each([
    ['has not departed', () => createConfirmedBooking(server)],
    ['has only departed', () => createJobAtStep(server, 'departed')],
  ])('alerts the family and staff once when the carer %s', async (_name, createJob) => {
    const { relative } = await createJob();
    const staff = await createStaff(server);
    await runJobsAt('2027-11-11', '08:30');
    await runJobsAt('2027-11-11', '09:00');
    expect(await countNotifications(relative, 'carer_late')).toBe(1);
    expect(await countNotifications(staff, 'carer_late')).toBe(1);
  });

  it('alerts nobody within 30 minutes', async () => {
    const { relative } = await createConfirmedBooking(server);
    await runJobsAt('2027-11-11', '08:29');
    expect(await countNotifications(relative, 'carer_late')).toBe(0);
  });

  it('alerts nobody once the carer has arrived', async () => {
    const { relative } = await createJobAtStep(server, 'arrived');
    await runJobsAt('2027-11-11', '09:00');
    expect(await countNotifications(relative, 'carer_late')).toBe(0);
  });
});

it('tells staff once of an overrun, and completes nothing by itself', async () => {
  const job = await createJobAtStep(server, 'arrived');
  const staff = await createStaff(server);
  await runJobsAt('2027-11-11', '20:01');
  await runJobsAt('2027-11-13', '08:00');
  expect(await countNotifications(staff, 'job_overrun')).toBe(1);
  expect((await getBooking(server, job)).status).toBe('in_progress');
});

it('applies each deadline once when two processes start after downtime', async () => {
  const unpaid = await createAcceptedBooking(server, { date: '2027-11-20' });
  const unmatched = await createPendingBooking(server, { carerKind: 'nurse' });
  const nurses = [
    await createVerifiedCarer(server, { kind: 'nurse' }),
    await createVerifiedCarer(server, { kind: 'nurse' }),
  ];
  const secondServer = new TestServer();
  secondServer.clock = server.clock;
  await secondServer.start(server.context.config.databaseUrl);
  onTestFinished(() => secondServer.stop());

  server.clock.advance({ hours: 30 });
  await Promise.all([server.runDueJobs(), secondServer.runDueJobs()]);

  expect(await listStatusHistory(server, unpaid)).toEqual([
    'pending_match',
    'matched',
    'awaiting_deposit',
    'cancelled',
  ]);
  expect(await countNotifications(unpaid.relative, 'booking_cancelled')).toBe(1);
  expect(await countNotifications(unmatched.relative, 'no_match_yet')).toBe(1);
  expect((await Promise.all(nurses.map(nurse => listOffers(server, nurse)))).flat()).toHaveLength(
    1,
  );
});
