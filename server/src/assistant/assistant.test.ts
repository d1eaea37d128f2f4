import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedBooking,
  createJobAtStep,
  createPendingBooking,
} from '../../testing/booking-factories.js';
import { createElder, createFamily, createRelative } from '../../testing/factories.js';
import { addRelative } from '../../testing/family-factories.js';
import { createMedication } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer({ CARER_RATE_BAHT: '700', MIN_LEAD_HOURS: '36' });

async function ask(user, text, id = randomUUID()) {
  return (await server.request(user).post('/assistant/messages').send({ id, text })).body;
}

async function listQuestions(user, query = {}) {
  const { body } = await server.request(user).get('/assistant/messages').query(query);
  return { questions: body.items.map(item => item.question), nextCursor: body.nextCursor };
}

async function createTwoElders() {
  const { relative } = await createFamily(server);
  server.clock.advance({ minutes: 1 });
  await createElder(server, relative, { name: 'Somchai Wongsa', sex: 'male' });
  return relative;
}

describe('replies', () => {
  it.each([
    ['แม่กินยาเกินขนาด', { kind: 'emergency', phoneNumbers: ['1669', '1367'] }],
    [
      'Can mum double her warfarin?',
      { kind: 'medical', text: expect.stringContaining('pharmacist') },
    ],
    ['will it rain tomorrow', { kind: 'unknown', phoneNumbers: ['020000000'] }],
    [
      'How far ahead do I need to book?',
      { kind: 'answer', text: expect.stringContaining('36 hours') },
    ],
    ['ค่าบริการเท่าไหร่', { kind: 'answer', text: expect.stringContaining('เต็มวัน ฿1,750') }],
    [
      'how do I book',
      { target: { screen: 'newBooking' }, suggestions: [expect.any(String), expect.any(String)] },
    ],
  ])('answers "%s"', async (text, expectedReply) => {
    expect(await ask(await createRelative(server), text)).toMatchObject(expectedReply);
  });

  it('refuses more than 1,000 characters', async () => {
    expect(await ask(await createRelative(server), 'ก'.repeat(1001))).toMatchObject({
      code: 'message_too_long',
      details: { maxCharacterCount: 1000 },
    });
  });
});

describe("the user's own data", () => {
  it('gives the next job and opens it', async () => {
    const { relative, booking } = await createPendingBooking(server);

    expect(await ask(relative, 'When is the next visit?')).toMatchObject({
      text: expect.stringContaining('home care from 11 Nov, 08:00'),
      target: { screen: 'booking', bookingId: booking.id },
    });
  });

  it("gives the carer's latest step", async () => {
    const { relative } = await createJobAtStep(server, 'arrived');

    expect((await ask(relative, 'ผู้ดูแลถึงไหนแล้ว')).text).toContain('08:00 น.: ผู้ดูแลถึงบ้านแล้ว');
  });

  it('gives the amount owed and its deadline', async () => {
    const { relative, booking } = await createAcceptedBooking(server);

    expect((await ask(relative, 'How much do I owe?')).text).toContain(
      `Deposit ฿525 (${booking.reference}): due by 9 Nov, 09:00`,
    );
  });

  it("gives today's doses", async () => {
    const family = await createFamily(server);
    await createMedication(server, family, { times: ['18:00'] });

    expect((await ask(family.relative, 'Has mum taken her pills today?')).text).toContain(
      '18:00 Metformin 500 mg, 1 tablet: not taken yet',
    );
  });

  it("says nothing of another family's elder", async () => {
    await createPendingBooking(server);

    expect(
      (await ask(await createRelative(server), 'When is the next visit for Malee Wongsa?')).text,
    ).not.toContain('11 Nov');
  });

  it.each(["When is Somchai's next visit?", 'พ่อมีนัดวันไหน'])(
    'finds the elder in "%s"',
    async text => {
      expect((await ask(await createTwoElders(), text)).text).toContain('Somchai Wongsa');
    },
  );

  it('asks which elder is meant', async () => {
    expect((await ask(await createTwoElders(), 'When is the next visit?')).suggestions).toEqual([
      'Malee Wongsa',
      'Somchai Wongsa',
    ]);
  });

  it.each(['Somchai Wongsa', 'somchai'])(
    'answers the earlier question, in its language, after "%s"',
    async name => {
      const relative = await createTwoElders();
      await ask(relative, 'นัดครั้งต่อไปเมื่อไหร่');

      expect((await ask(relative, name)).text).toBe('Somchai Wongsa ยังไม่มีการจองที่กำลังจะมาถึงค่ะ');
    },
  );

  it('treats an emergency as one while a question is pending', async () => {
    const relative = await createTwoElders();
    await ask(relative, 'When is the next visit?');

    expect((await ask(relative, 'Somchai is not breathing')).kind).toBe('emergency');
  });
});

describe('the thread', () => {
  it('stores a retried message once', async () => {
    const relative = await createRelative(server);
    const id = randomUUID();

    await Promise.all([ask(relative, 'prices', id), ask(relative, 'prices', id)]);

    expect((await listQuestions(relative)).questions).toEqual(['prices']);
  });

  it("refuses the id of another user's message", async () => {
    const { id } = await ask(await createRelative(server), 'prices');

    expect((await ask(await createRelative(server), 'prices', id)).code).toBe('id_conflict');
  });

  it('pages from newest to oldest', async () => {
    const relative = await createRelative(server);
    for (const text of ['first', 'second', 'third']) await ask(relative, text);
    const { nextCursor } = await listQuestions(relative, { limit: 2 });

    expect(await listQuestions(relative, { cursor: nextCursor })).toEqual({
      questions: ['first'],
      nextCursor: null,
    });
  });

  it('hides answers about an elder after unlinking', async () => {
    const { elder } = await createFamily(server);
    const sibling = await addRelative(server, elder);
    await ask(sibling, "What are today's doses?");

    await server.request(sibling).delete(`/elders/${elder.id}/links/${sibling.id}`);

    expect((await listQuestions(sibling)).questions).toEqual([]);
  });

  it("clears only the caller's history", async () => {
    const relatives = [await createRelative(server), await createRelative(server)];
    for (const relative of relatives) await ask(relative, 'prices');

    await server.request(relatives[0]).delete('/assistant/messages');

    const threads = await Promise.all(relatives.map(relative => listQuestions(relative)));
    expect(threads.map(thread => thread.questions)).toEqual([[], ['prices']]);
  });
});
