import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  answerOffer,
  buildEscort,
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
  createFamily,
  createVerifiedCarer,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { carers } from '../carers/carers.tables.js';
import { runTransaction } from '../database/transaction.js';
import { returnCarerJobs } from './returns.service.js';

const server = useTestServer();

function createRankedCarers() {
  return Promise.all(
    [5, 4, 3].map(ratingAverage => createVerifiedCarer(server, { ratingAverage, ratingCount: 1 })),
  );
}

function countOffers(rankedCarers) {
  return Promise.all(rankedCarers.map(async carer => (await listOffers(server, carer)).length));
}

async function runJobsAfter(duration) {
  server.clock.advance(duration);
  await server.runDueJobs();
}

function changeMatching({ relative, booking }, change) {
  return server.request(relative).put(`/bookings/${booking.id}/matching`).send(change);
}

const setCarerStatus = (carer, status) =>
  server.database.update(carers).set({ status }).where(eq(carers.userId, carer.id));

describe('best match', () => {
  it('offers the job to the top candidate only', async () => {
    const rankedCarers = await createRankedCarers();
    await createPendingBooking(server);
    await runJobsAfter({ minutes: 59 });
    expect(await countOffers(rankedCarers)).toEqual([1, 0, 0]);
  });

  it('adds the next candidate after an hour', async () => {
    const rankedCarers = await createRankedCarers();
    await createPendingBooking(server);
    await runJobsAfter({ hours: 1 });
    expect(await countOffers(rankedCarers)).toEqual([1, 1, 0]);
  });

  it('adds the next candidate once after a decline and its retry', async () => {
    const rankedCarers = await createRankedCarers();
    await createPendingBooking(server);
    const [offer] = await listOffers(server, rankedCarers[0]);
    await answerOffer(server, rankedCarers[0], 'decline', offer);
    await answerOffer(server, rankedCarers[0], 'decline', offer);
    expect(await countOffers(rankedCarers)).toEqual([0, 1, 0]);
  });

  it('offers a booking without candidates when one appears', async () => {
    const job = await createPendingBooking(server);
    const carer = await createVerifiedCarer(server);
    await runJobsAfter({ minutes: 1 });
    expect(job.booking.matching.state).toBe('searching');
    expect(await countOffers([carer])).toEqual([1]);
  });

  it('offers the same booking at once when its filters are widened', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server, { traits: ['own_vehicle'] });
    await changeMatching(job, { traits: [] });
    expect(await listOffers(server, carer)).toMatchObject([{ bookingId: job.booking.id }]);
  });

  it('withdraws the offer of a carer who does not fit narrower filters', async () => {
    const carer = await createVerifiedCarer(server);
    await changeMatching(await createPendingBooking(server), { traits: ['overnight'] });
    expect(await countOffers([carer])).toEqual([0]);
  });
});

describe('a chosen carer', () => {
  async function createDeclinedBooking() {
    const rankedCarers = await createRankedCarers();
    const job = await createPendingBooking(server, { carerId: rankedCarers[2].id });
    await answerOffer(server, rankedCarers[2], 'decline');
    return { job, rankedCarers };
  }

  it('keeps the only offer', async () => {
    const rankedCarers = await createRankedCarers();
    await createPendingBooking(server, { carerId: rankedCarers[2].id });
    await runJobsAfter({ hours: 3 });
    expect(await countOffers(rankedCarers)).toEqual([0, 0, 1]);
  });

  it('leaves the choice to the family after declining', async () => {
    const { job } = await createDeclinedBooking();
    expect((await getBooking(server, job)).matching).toMatchObject({
      state: 'choice_needed',
      chosenCarer: { name: 'Kanya S.' },
    });
    expect(await listNotificationTypes(server, job.relative)).toEqual(['carer_declined']);
  });

  it('can be replaced by another', async () => {
    const { job, rankedCarers } = await createDeclinedBooking();
    await changeMatching(job, { carerId: rankedCarers[1].id });
    expect(await countOffers(rankedCarers)).toEqual([0, 1, 0]);
  });

  it('can be replaced by best match, once for a repeated request', async () => {
    const { job, rankedCarers } = await createDeclinedBooking();
    await changeMatching(job, {});
    await changeMatching(job, {});
    expect(await countOffers(rankedCarers)).toEqual([1, 0, 0]);
  });

  it('cannot be chosen again after declining', async () => {
    const { job, rankedCarers } = await createDeclinedBooking();
    const { body } = await changeMatching(job, { carerId: rankedCarers[2].id });
    expect(body.code).toBe('carer_unavailable');
  });

  it('who takes an overlapping job is reported to the family', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server, { carerId: carer.id });
    await createAcceptedBooking(server, { carer });
    await server.runDueJobs();
    expect((await getBooking(server, job)).matching.state).toBe('choice_needed');
  });
});

describe('an offer', () => {
  it('holds no name, address or health data', async () => {
    const carer = await createVerifiedCarer(server);
    const { elder } = await createPendingBooking(server, await buildEscort(server));
    const [offer] = await listOffers(server, carer);
    expect(offer).toMatchObject({
      price: 1500,
      distanceKm: 1,
      hospital: { nameEn: 'Lerdsin Hospital' },
    });
    expect(JSON.stringify(offer)).not.toMatch(new RegExp(`Malee|Silom|cardiology|${elder.id}`));
  });

  it('cannot be accepted by another carer', async () => {
    const [offeredCarer, otherCarer] = await createRankedCarers();
    await createPendingBooking(server);
    const [offer] = await listOffers(server, offeredCarer);
    expect((await answerOffer(server, otherCarer, 'accept', offer)).status).toBe(403);
  });

  it('cannot be accepted by a carer who was suspended since', async () => {
    const carer = await createVerifiedCarer(server);
    await createPendingBooking(server);
    const [offer] = await listOffers(server, carer);
    await setCarerStatus(carer, 'suspended');
    expect((await answerOffer(server, carer, 'accept', offer)).body.code).toBe(
      'carer_not_eligible',
    );
  });
});

describe('acceptance', () => {
  it('is recorded once through matched, also after a retry', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server);
    const [offer] = await listOffers(server, carer);
    await answerOffer(server, carer, 'accept', offer);

    const retry = await answerOffer(server, carer, 'accept', offer);

    expect(retry.status).toBe(200);
    expect(await listStatusHistory(server, job)).toEqual([
      'pending_match',
      'matched',
      'awaiting_deposit',
    ]);
  });

  it('by two carers at once has one winner, and tells the other that it is taken', async () => {
    const rivals = (await createRankedCarers()).slice(0, 2);
    await createPendingBooking(server);
    await runJobsAfter({ hours: 1 });
    const offers = (await Promise.all(rivals.map(carer => listOffers(server, carer)))).flat();

    const responses = await Promise.all(
      rivals.map((carer, index) => answerOffer(server, carer, 'accept', offers[index])),
    );

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'awaiting_deposit',
      'offer_taken',
    ]);
  });

  it('of a morning job and an escort for 13:00 at once leaves one unmatched', async () => {
    const carer = await createVerifiedCarer(server);
    const jobs = [
      await createPendingBooking(server, { slot: 'morning' }),
      await createPendingBooking(server, await buildEscort(server, { appointmentTime: '13:00' })),
    ];
    const offers = await listOffers(server, carer);

    const responses = await Promise.all(
      offers.map(offer => answerOffer(server, carer, 'accept', offer)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    const bookings = await Promise.all(jobs.map(job => getBooking(server, job)));
    expect(bookings.map(booking => booking.status).sort()).toEqual([
      'awaiting_deposit',
      'pending_match',
    ]);
  });

  it('of an overlapping job is refused by the database itself', async () => {
    const { carer } = await createAcceptedBooking(server);
    const insertion = insertBooking(server, await createFamily(server), {
      status: 'confirmed',
      carerId: carer.id,
    });
    await expect(insertion).rejects.toMatchObject({
      cause: { constraint: 'bookings_carer_overlap' },
    });
  });
});

describe('withdrawal', () => {
  it('returns the booking to matching without asking that carer again', async () => {
    const job = await createAcceptedBooking(server);
    await withdrawFromJob(server, job).expect(204);
    await runJobsAfter({ hours: 25 });
    expect(await getBooking(server, job)).toMatchObject({
      carer: null,
      matching: { state: 'searching', returnReason: 'carer_withdrew' },
    });
  });

  it('tells the family once, also after a retry', async () => {
    const job = await createAcceptedBooking(server);
    await withdrawFromJob(server, job);
    await withdrawFromJob(server, job).expect(204);
    expect((await listNotificationTypes(server, job.relative)).sort()).toEqual([
      'carer_accepted',
      'carer_withdrew',
    ]);
  });

  it('keeps an approved deposit, so the next acceptance confirms', async () => {
    const job = await createConfirmedBooking(server);
    const nextCarer = await createVerifiedCarer(server);
    await withdrawFromJob(server, job);
    expect((await answerOffer(server, nextCarer, 'accept')).body.status).toBe('confirmed');
  });

  it('makes an unpaid deposit due at the start when under 4 hours remain', async () => {
    const job = await createAcceptedBooking(server);
    const nextCarer = await createVerifiedCarer(server);
    await withdrawFromJob(server, job);
    setThaiTime(server, '2027-11-11', '05:00');
    await answerOffer(server, nextCarer, 'accept');
    expect((await getBooking(server, job)).openPayment.dueAt).toBe(job.booking.startsAt);
  });

  it('is refused after departure', async () => {
    const { body } = await withdrawFromJob(server, await createJobAtStep(server, 'departed'));
    expect(body.code).toBe('booking_state_changed');
  });
});

it("returns a suspended carer's unstarted jobs and leaves the one in progress", async () => {
  const carer = await createVerifiedCarer(server);
  const unstarted = await createConfirmedBooking(server, { carer, date: '2027-11-20' });
  const started = await createJobAtStep(server, 'arrived', { carer });
  await setCarerStatus(carer, 'suspended');

  await runTransaction(server.context, transaction => returnCarerJobs(transaction, carer.id));

  expect((await getBooking(server, unstarted)).matching.returnReason).toBe('carer_unavailable');
  expect((await getBooking(server, started)).status).toBe('in_progress');
});
