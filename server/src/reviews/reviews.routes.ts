import { z } from 'zod';
import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { getBooking } from '../bookings/booking-reads.service.js';
import { bookingSchema } from '../bookings/bookings.schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { ALL_ROLES, defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { newReviewSchema, reviewSchema } from './reviews.schemas.js';
import { createReview, listCarerReviews } from './reviews.service.js';

export const reviewRoutes = [
  defineRoute({
    operationId: 'createReview',
    summary: 'Review the carer of a completed booking',
    method: 'post',
    path: '/bookings/{bookingId}/review',
    tags: ['Bookings', 'Carers'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    body: newReviewSchema,
    response: bookingSchema,
    async handle({ context, user, params, body }) {
      await createReview(context, user, params.bookingId, body);
      return getBooking(context, user, params.bookingId);
    },
  }),
  defineRoute({
    operationId: 'listCarerReviews',
    summary: "List a carer's reviews, newest first",
    method: 'get',
    path: '/carers/{carerId}/reviews',
    tags: ['Carers'],
    access: ALL_ROLES,
    params: z.strictObject({ carerId: idSchema }),
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
    handle: ({ context, params, query }) => listCarerReviews(context, params.carerId, query),
  }),
];
