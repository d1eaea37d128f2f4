import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { CurrentUser } from '../auth/sessions.service.js';
import { runFamilyAction } from '../bookings/booking-actions.service.js';
import { publishBookingChange } from '../bookings/booking-status.service.js';
import { COMPLETED_STATUSES } from '../bookings/bookings.codes.js';
import { carers } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { parseInput } from '../http/input.js';
import { buildCursorCondition, buildPage, type Page, type PageQuery } from '../http/pagination.js';
import { createTextSchema } from '../http/schemas.js';
import { formatShortName } from '../matching/short-name.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { publishChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import { buildReviewMessage } from './reviews.notifications.js';
import type { NewReview, Review } from './reviews.schemas.js';
import { reviews } from './reviews.tables.js';

async function addRating(transaction: Transaction, carerId: string, stars: number): Promise<void> {
  // Rounding recovers the exact sum of stars, so equal ratings stay equal and rank by distance.
  const starSum = sql`round(${carers.ratingAverage} * ${carers.ratingCount}) + ${stars}`;
  const ratingCount = sql`(${carers.ratingCount} + 1)`;
  await transaction.database
    .update(carers)
    .set({ ratingAverage: sql`(${starSum}) / ${ratingCount}`, ratingCount })
    .where(eq(carers.userId, carerId));
}

/** A retry with the same `id` changes nothing. */
export async function createReview(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  input: NewReview,
): Promise<void> {
  const textSchema = createTextSchema(context.config.rules.reviewMaxCharacters).optional();
  const { text } = parseInput(z.object({ text: textSchema }), input);

  await runFamilyAction(context, user, bookingId, async (transaction, booking) => {
    const { database, cipher, clock } = transaction;
    const { carerId } = booking;
    if (!carerId || !COMPLETED_STATUSES.includes(booking.status)) {
      throw new ApiError('review_not_allowed', `Booking ${bookingId} is ${booking.status}`);
    }
    const [review] = await database
      .select({ id: reviews.id })
      .from(reviews)
      .where(eq(reviews.bookingId, bookingId));
    if (review?.id === input.id) return;
    if (review) throw new ApiError('review_exists', `Booking ${bookingId} already has a review`);

    await database.insert(reviews).values({
      id: input.id,
      bookingId,
      carerId,
      authorId: user.id,
      stars: input.stars,
      text: cipher.encryptNullable(text || null),
      tags: [...new Set(input.tags)],
      createdAt: clock.now(),
    });
    await addRating(transaction, carerId, input.stars);
    await publishBookingChange(transaction, booking);
    await publishChange(transaction, [carerId], ['Carers']);
    await notifyUsers(transaction, [carerId], buildReviewMessage(booking, input.stars));
  });
}

/** Newest first. */
export async function listCarerReviews(
  context: Context,
  carerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  const rows = await context.database
    .select({ review: reviews, authorName: users.displayName })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(
      and(
        eq(reviews.carerId, carerId),
        buildCursorCondition(cursor, [reviews.createdAt, reviews.id], 'descending'),
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(limit + 1);
  const items = rows.map(({ review, authorName }) => ({
    ...review,
    authorName: formatShortName(authorName) || null,
    text: context.cipher.decryptNullable(review.text),
  }));
  return buildPage(items, limit, review => [review.createdAt, review.id]);
}
