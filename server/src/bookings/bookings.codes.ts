import { z } from 'zod';
import type { BookingStatus } from '../codes/booking.codes.js';

export const returnReasonSchema = z
  .enum(['carer_withdrew', 'carer_unavailable', 'rescheduled'])
  .meta({ id: 'ReturnReason' });
export type ReturnReason = z.output<typeof returnReasonSchema>;

export const stepOutcomeSchema = z.enum(['done', 'not_needed']).meta({ id: 'StepOutcome' });
export type StepOutcome = z.output<typeof stepOutcomeSchema>;

/** A carer has accepted and has not departed. */
export const ACCEPTED_STATUSES: BookingStatus[] = ['awaiting_deposit', 'confirmed'];

/** The booking can be cancelled or rescheduled. */
export const UNSTARTED_STATUSES: BookingStatus[] = ['pending_match', ...ACCEPTED_STATUSES];

/** The booking reserves its interval for the elder, and for the carer once it has one. */
export const RESERVING_STATUSES: BookingStatus[] = [...UNSTARTED_STATUSES, 'in_progress'];

/** The booking is neither closed nor cancelled. */
export const ACTIVE_STATUSES: BookingStatus[] = [...RESERVING_STATUSES, 'awaiting_balance'];

export const COMPLETED_STATUSES: BookingStatus[] = ['awaiting_balance', 'closed'];
