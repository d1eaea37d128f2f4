import { z } from 'zod';
import { noteSchema } from '../bookings/booking-input.schemas.js';
import { stepOutcomeSchema } from '../bookings/bookings.codes.js';
import {
  bookingCoreShape,
  namedPersonSchema,
  timelineStepSchema,
} from '../bookings/bookings.schemas.js';
import { stepSchema } from '../codes/booking.codes.js';
import { instantSchema } from '../http/schemas.js';

const nextStepSchema = z
  .object({
    step: stepSchema,
    /** True if it can be recorded as not needed. */
    isSkippable: z.boolean(),
    /** Null when it can be recorded now. */
    blocker: z.enum(['deposit_not_approved', 'departure_too_early']).nullable(),
  })
  .meta({ id: 'NextStep' });

/** A booking as its carer sees it. `elder`, `department` and notes are null once access ends. */
export const jobSchema = z
  .object({
    ...bookingCoreShape,
    elder: namedPersonSchema.nullable(),
    steps: z.array(timelineStepSchema),
    nextStep: nextStepSchema.nullable(),
    departureOpensAt: instantSchema,
    canWithdraw: z.boolean(),
    /** When the phone deletes its copy. Null once the job holds nothing about the elder. */
    offlineExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'Job' });
export type Job = z.output<typeof jobSchema>;

export const newStepSchema = z
  .strictObject({
    step: stepSchema,
    outcome: stepOutcomeSchema.default('done'),
    /** Required for `not_needed`, as its reason. */
    note: noteSchema.optional(),
  })
  .superRefine(({ outcome, note }, { addIssue }) => {
    if (outcome === 'not_needed' && !note) {
      addIssue({ code: 'too_small', origin: 'string', minimum: 1, path: ['note'], input: note });
    }
  })
  .meta({ id: 'NewStep' });
export type NewStep = z.output<typeof newStepSchema>;
