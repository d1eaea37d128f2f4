import { z } from 'zod';
import {
  paymentPartSchema,
  paymentStatusSchema,
  refundStatusSchema,
} from '../codes/payment.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';

export const paymentSummarySchema = z
  .object({
    id: idSchema,
    part: paymentPartSchema,
    amount: z.int(),
    status: paymentStatusSchema,
    /** Null when no deadline is running. */
    dueAt: instantSchema.nullable(),
    isOverdue: z.boolean(),
    approvedAt: instantSchema.nullable(),
  })
  .meta({ id: 'PaymentSummary' });

export type PaymentSummary = z.output<typeof paymentSummarySchema>;

export const refundSummarySchema = z
  .object({
    id: idSchema,
    status: refundStatusSchema,
    /** Null while the case is open, and 0 when it is declined. */
    amount: z.int().nullable(),
    transferReference: z.string().nullable(),
    note: z.string().nullable(),
    createdAt: instantSchema,
    settledAt: instantSchema.nullable(),
  })
  .meta({ id: 'RefundSummary' });

export type RefundSummary = z.output<typeof refundSummarySchema>;
