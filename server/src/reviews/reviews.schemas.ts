import { z } from 'zod';
import { reviewTagSchema } from '../codes/carer.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';

export const newReviewSchema = z
  .strictObject({
    id: idSchema,
    stars: z.int().min(1).max(5),
    /** At most `reviewMaxCharacters` characters as users see them. */
    text: z.string().max(20_000).optional(),
    tags: z.array(reviewTagSchema).max(reviewTagSchema.options.length).default([]),
  })
  .meta({ id: 'NewReview' });
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewSchema = z
  .object({
    id: idSchema,
    /** The first name and the last name's initial. Null once the account is deleted. */
    authorName: z.string().nullable(),
    stars: z.int(),
    text: z.string().nullable(),
    tags: z.array(reviewTagSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;
