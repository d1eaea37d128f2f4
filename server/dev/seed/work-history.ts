import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { bookingHistory, bookings, statusEvents } from '../../src/bookings/bookings.tables.js';
import { calculatePrice } from '../../src/bookings/pricing.js';
import { generateReference } from '../../src/bookings/reference.js';
import { calculateSchedule } from '../../src/bookings/schedule.js';
import { carers } from '../../src/carers/carers.tables.js';
import { slotSchema } from '../../src/codes/booking.codes.js';
import type { Transaction } from '../../src/database/transaction.js';
import { payments } from '../../src/payments/payments.tables.js';
import { reviews } from '../../src/reviews/reviews.tables.js';
import { addDays, addHours, addMinutes, getThaiDate } from '../../src/time/thai-time.js';
import { RATED_SEED_CARERS } from './carers.js';
import type { SeedFamily } from './customers.js';
import { REVIEW_TEXTS } from './review-texts.js';

export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}

/** Each carer gets fewer than 5 stars at a different interval, so that ratings vary. */
function getStars(carerIndex: number, jobIndex: number): 3 | 4 | 5 {
  const period = 11 - ((carerIndex * 3) % 10);
  if ((jobIndex + 1) % period !== 0) return 5;
  return carerIndex > 1 && (jobIndex + 1) % (period * 3) === 0 ? 3 : 4;
}

async function seedCarerHistory(
  transaction: Transaction,
  families: SeedFamily[],
  carerIndex: number,
): Promise<void> {
  const { database, cipher, clock, config } = transaction;
  const { id: carerId, kind: carerKind } = getCyclic(RATED_SEED_CARERS, carerIndex);
  const jobCount = carerIndex === 0 ? 34 : 13 + ((carerIndex * 7) % 19);
  const jobs = Array.from({ length: jobCount }, (_, jobIndex) => {
    const { relative, elderId } = getCyclic(families, carerIndex + jobIndex);
    const date = getThaiDate(addDays(clock.now(), -9 - carerIndex - jobIndex * 5));
    const job = {
      service: 'home_care' as const,
      date,
      slot: getCyclic(slotSchema.options, jobIndex),
      carerKind,
    };
    const schedule = calculateSchedule(config.rules, job);
    return {
      id: randomUUID(),
      reference: generateReference(),
      elderId,
      bookedBy: relative.id,
      carerId,
      ...job,
      ...schedule,
      ...calculatePrice(config.rules, job),
      stars: getStars(carerIndex, jobIndex),
      createdAt: addDays(schedule.startsAt, -3),
    };
  });

  await database.insert(bookings).values(
    jobs.map<typeof bookings.$inferInsert>(job => ({
      ...job,
      status: 'closed',
      currentStep: 'done',
      traits: [],
      languages: ['thai'],
    })),
  );
  await database.insert(bookingHistory).values(
    jobs.flatMap<typeof bookingHistory.$inferInsert>(
      ({ id: bookingId, bookedBy, createdAt, endsAt }) => [
        { bookingId, status: 'pending_match', byUserId: bookedBy, at: createdAt },
        { bookingId, status: 'closed', at: addHours(endsAt, 3) },
      ],
    ),
  );
  await database.insert(statusEvents).values(
    jobs.flatMap<typeof statusEvents.$inferInsert>(({ id: bookingId, startsAt, endsAt }) => [
      { bookingId, step: 'departed', byUserId: carerId, at: addMinutes(startsAt, -35) },
      { bookingId, step: 'arrived', byUserId: carerId, at: addMinutes(startsAt, -5) },
      { bookingId, step: 'done', byUserId: carerId, at: endsAt },
    ]),
  );
  await database.insert(payments).values(
    jobs.flatMap(job =>
      (['deposit', 'balance'] as const).map(part => {
        const createdAt = part === 'deposit' ? job.createdAt : job.endsAt;
        const dates = {
          createdAt,
          dueAt: addDays(createdAt, 1),
          approvedAt: addHours(createdAt, 3),
        };
        return {
          bookingId: job.id,
          part,
          amount: job[part],
          status: 'approved' as const,
          ...dates,
        };
      }),
    ),
  );
  await database.insert(reviews).values(
    jobs.map(({ id: bookingId, bookedBy, stars, endsAt }, jobIndex) => {
      const [text, tags] = getCyclic(REVIEW_TEXTS[stars], carerIndex * 3 + jobIndex);
      const review = { stars, text: cipher.encryptNullable(text), tags };
      return {
        id: randomUUID(),
        bookingId,
        carerId,
        authorId: bookedBy,
        ...review,
        createdAt: addHours(endsAt, 2),
      };
    }),
  );
  const ratingAverage = jobs.reduce((sum, job) => sum + job.stars, 0) / jobCount;
  await database
    .update(carers)
    .set({ ratingAverage, ratingCount: jobCount })
    .where(eq(carers.userId, carerId));
}

/** Inserts each rated carer's closed and reviewed jobs in bulk, and the rating that they give. */
export async function seedWorkHistory(
  transaction: Transaction,
  families: SeedFamily[],
): Promise<void> {
  for (const carerIndex of RATED_SEED_CARERS.keys()) {
    await seedCarerHistory(transaction, families, carerIndex);
  }
}
