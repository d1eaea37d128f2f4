import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  buildEscort,
  createAcceptedBooking,
  createConfirmedBooking,
  createJobAtStep,
  getBooking,
  listStatusHistory,
  markReported,
  recordStep,
} from '../../testing/booking-factories.js';
import { setThaiTime } from '../../testing/clock.js';
import { createFamily, createVerifiedCarer } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { carers } from '../carers/carers.tables.js';

const server = useTestServer();

async function createEscortAtStep(step) {
  return createJobAtStep(server, step, await buildEscort(server));
}

async function finishJob(job) {
  await markReported(server, job);
  return recordStep(server, job, 'done').expect(200);
}

async function watchBooking(user, { booking }) {
  const socket = await server.connectSocket(user);
  await socket.emitWithAck('booking:join', { bookingId: booking.id });
  return socket;
}

describe('departure', () => {
  it.each([
    ['2027-11-11', '04:59', 'departure_too_early'],
    ['2027-11-11', '05:00', 'in_progress'],
  ])('on %s at %s gives %s', async (date, time, expectedResult) => {
    const job = await createConfirmedBooking(server);
    setThaiTime(server, date, time);
    const { body } = await recordStep(server, job, 'departed');
    expect(body.code ?? body.status).toBe(expectedResult);
  });

  it('needs an approved deposit', async () => {
    const { body } = await recordStep(server, await createAcceptedBooking(server), 'departed');
    expect(body.code).toBe('deposit_not_approved');
  });
});

describe('a step', () => {
  it('is refused for another carer', async () => {
    const job = await createJobAtStep(server, 'departed');
    await recordStep(
      server,
      { ...job, carer: await createVerifiedCarer(server) },
      'arrived',
    ).expect(403);
  });

  it('is refused for a carer who was suspended during the job', async () => {
    const job = await createJobAtStep(server, 'departed');
    await server.database
      .update(carers)
      .set({ status: 'suspended' })
      .where(eq(carers.userId, job.carer.id));
    await recordStep(server, job, 'arrived').expect(403);
  });

  it('is refused when done follows seeing_doctor', async () => {
    const response = await recordStep(server, await createEscortAtStep('seeing_doctor'), 'done');
    expect([response.status, response.body.code]).toEqual([409, 'step_out_of_order']);
  });

  it('at a hospital is refused for home care', async () => {
    const { body } = await recordStep(
      server,
      await createJobAtStep(server, 'arrived'),
      'registered',
    );
    expect(body.code).toBe('step_out_of_order');
  });

  it('is recorded and pushed once for concurrent retries', async () => {
    const job = await createEscortAtStep('arrived');

    const responses = await Promise.all([1, 2, 3].map(() => recordStep(server, job, 'registered')));

    expect(responses.map(({ body }) => body.recordedStepCount)).toEqual([3, 3, 3]);
    const pushes = await server.listPushes(job.relative);
    expect(pushes.filter(push => push.title === 'Registered at the hospital')).toHaveLength(1);
  });

  it("reaches the family's socket", async () => {
    const job = await createJobAtStep(server, 'departed');
    const socket = await watchBooking(job.relative, job);

    await recordStep(server, job, 'arrived');

    const payload = {
      bookingId: job.booking.id,
      step: 'arrived',
      at: job.booking.startsAt,
      byUserId: job.carer.id,
    };
    await vi.waitFor(() => expect(socket.events).toContainEqual({ event: 'status', payload }));
  });

  it('shows its note on the timeline and keeps it out of the push', async () => {
    const job = await createEscortAtStep('arrived');
    await recordStep(server, job, 'registered', { note: 'Queue 14' });
    expect((await getBooking(server, job)).steps[2]).toMatchObject({
      step: 'registered',
      note: 'Queue 14',
    });
    expect(JSON.stringify(await server.listPushes(job.relative))).not.toContain('Queue 14');
  });
});

describe('a step that is not needed', () => {
  const notNeeded = { outcome: 'not_needed', note: 'Admitted' };

  it('never tells the family that an admitted elder was dropped home', async () => {
    const job = await createEscortAtStep('seeing_doctor');
    for (const step of ['medicine', 'returning', 'home'])
      await recordStep(server, job, step, notNeeded).expect(200);
    const { currentStep } = await getBooking(server, job);
    await finishJob(job);

    expect(currentStep).toBe('seeing_doctor');
    expect((await getBooking(server, job)).steps[6]).toMatchObject({ step: 'home', ...notNeeded });
    expect(JSON.stringify(await server.listPushes(job.relative))).not.toContain('Dropped home');
  });

  it('needs a reason', async () => {
    const { body } = await recordStep(server, await createEscortAtStep('arrived'), 'registered', {
      ...notNeeded,
      note: ' ',
    });
    expect(body.fields).toEqual({ note: 'required' });
  });

  it.each([
    ['departed', 'arrived'],
    ['home', 'done'],
  ])('after %s cannot be %s', async (lastStep, step) => {
    const { body } = await recordStep(server, await createEscortAtStep(lastStep), step, notNeeded);
    expect(body.code).toBe('step_not_skippable');
  });
});

describe('done', () => {
  it('needs the visit report', async () => {
    const { body } = await recordStep(server, await createJobAtStep(server, 'arrived'), 'done');
    expect(body.code).toBe('report_required');
  });

  it('passes through completed and opens the balance', async () => {
    const job = await createJobAtStep(server, 'done');
    expect((await listStatusHistory(server, job)).slice(-3)).toEqual([
      'in_progress',
      'completed',
      'awaiting_balance',
    ]);
    expect((await getBooking(server, job)).openPayment).toMatchObject({
      part: 'balance',
      amount: 1050,
    });
  });

  it('can be retried after access has ended', async () => {
    await recordStep(server, await createJobAtStep(server, 'done'), 'done').expect(200);
  });

  it("ends the carer's access to the profile", async () => {
    const { carer, elder } = await createJobAtStep(server, 'done');
    await server.request(carer).get(`/elders/${elder.id}`).expect(403);
  });

  it('keeps the access of a carer with another accepted job for that elder', async () => {
    const family = await createFamily(server);
    const { carer } = await createConfirmedBooking(server, { family, date: '2027-11-20' });
    await createJobAtStep(server, 'done', { family, carer });
    await server.request(carer).get(`/elders/${family.elder.id}`).expect(200);
  });

  it("tells the carer's phone to delete its copy", async () => {
    const job = await createJobAtStep(server, 'arrived');
    const socket = await watchBooking(job.carer, job);
    await finishJob(job);
    await vi.waitFor(() =>
      expect(socket.events).toContainEqual({
        event: 'access_ended',
        payload: { elderId: job.elder.id },
      }),
    );
  });

  it("lists the job as past, without the elder's details", async () => {
    const { carer } = await createEscortAtStep('done');
    const { body } = await server.request(carer).get('/jobs').query({ scope: 'past' });
    expect(body.items).toMatchObject([{ elder: null, department: null, nextStep: null }]);
  });
});
