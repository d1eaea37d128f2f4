import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createJobAtStep } from '../../testing/booking-factories.js';
import {
  createFamily,
  createRelative,
  createVerifiedCarer,
  insertBooking,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

async function createClosedJob(givenCarer?) {
  const carer = givenCarer ?? (await createVerifiedCarer(server));
  const family = await createFamily(server);
  return {
    ...family,
    carer,
    booking: await insertBooking(server, family, { status: 'closed', carerId: carer.id }),
  };
}

function submitReview({ relative, booking }, overrides = {}) {
  return server
    .request(relative)
    .post(`/bookings/${booking.id}/review`)
    .send({ id: randomUUID(), stars: 5, tags: ['punctual'], ...overrides });
}

async function getCarer({ relative, carer }, path = '') {
  return (await server.request(relative).get(`/carers/${carer.id}${path}`)).body;
}

it('accepts a review before the balance is paid', async () => {
  const { body } = await submitReview(await createJobAtStep(server, 'done'), { text: 'Kind' });
  expect(body).toMatchObject({
    review: { stars: 5, text: 'Kind', tags: ['punctual'] },
    actions: { canReview: false },
  });
});

it('rejects a review before completion', async () => {
  const { body } = await submitReview(await createJobAtStep(server, 'arrived'));
  expect(body.code).toBe('review_not_allowed');
});

it('rejects a review from outside the family', async () => {
  await submitReview({
    ...(await createClosedJob()),
    relative: await createRelative(server),
  }).expect(403);
});

it('rejects a second review of the same booking, also a concurrent one', async () => {
  const job = await createClosedJob();
  const responses = await Promise.all([submitReview(job), submitReview(job)]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect((await getCarer(job)).ratingCount).toBe(1);
});

it('counts a retried review once', async () => {
  const job = await createClosedJob();
  const review = { id: randomUUID() };
  await submitReview(job, review);
  await submitReview(job, review).expect(200);
  expect((await getCarer(job)).ratingCount).toBe(1);
});

it('averages concurrent reviews of one carer', async () => {
  const carer = await createVerifiedCarer(server);
  const jobs = await Promise.all([1, 2, 3].map(() => createClosedJob(carer)));
  await Promise.all([5, 4, 2].map((stars, index) => submitReview(jobs[index], { stars })));
  expect(await getCarer(jobs[0])).toMatchObject({ ratingAverage: 11 / 3, ratingCount: 3 });
});

it.each([
  [500, 200],
  [501, 400],
])('answers %i Thai characters with marks with %i', async (characterCount, expectedStatus) => {
  const response = await submitReview(await createClosedJob(), {
    text: 'ที่'.repeat(characterCount),
  });
  expect(response.status).toBe(expectedStatus);
});

it("pages a carer's reviews, newest first, with the author's short name", async () => {
  const job = await createClosedJob();
  await submitReview(job, { text: 'Older' });
  server.clock.advance({ minutes: 1 });
  await submitReview(await createClosedJob(job.carer), { text: 'Newer' });

  const firstPage = await getCarer(job, '/reviews?limit=1');
  const lastPage = await getCarer(job, `/reviews?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { text: 'Newer', authorName: 'Test R.' },
    { text: 'Older' },
  ]);
});
