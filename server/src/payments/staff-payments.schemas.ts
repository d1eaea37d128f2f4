import { z } from 'zod';
import { convertThaiDigits } from '../auth/phone.js';
import {
  paymentPartSchema,
  slipRejectReasonSchema,
  slipStatusSchema,
} from '../codes/payment.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { refundSummarySchema } from './payment-summary.schemas.js';
import { paymentBookingSchema, slipSchema } from './payments.schemas.js';

const noteSchema = createTextSchema(300);

export const queuedSlipSchema = z
  .object({ id: idSchema, part: paymentPartSchema, amount: z.int(), booking: paymentBookingSchema })
  .meta({ id: 'QueuedSlip' });

export type QueuedSlip = z.output<typeof queuedSlipSchema>;

const slipReuseSchema = z
  .object({
    slipId: idSchema,
    slipStatus: slipStatusSchema,
    matchedBy: z.enum(['reference', 'file']),
    bookingId: idSchema,
    bookingReference: z.string(),
    part: paymentPartSchema,
    amount: z.int(),
    uploadedAt: instantSchema,
  })
  .meta({ id: 'SlipReuse' });

export type SlipReuse = z.output<typeof slipReuseSchema>;

export const slipReviewSchema = z
  .object({
    slip: slipSchema,
    part: paymentPartSchema,
    amount: z.int(),
    booking: paymentBookingSchema,
    payeeName: z.string(),
    deciderName: z.string().nullable(),
    /** The slip that is now pending for the same payment, if it is not this one. */
    replacementSlipId: idSchema.nullable(),
    /** Slips of other payments with the same bank reference or the same image. */
    reuses: z.array(slipReuseSchema),
  })
  .meta({ id: 'SlipReview' });

export type SlipReview = z.output<typeof slipReviewSchema>;

export const slipRejectionSchema = z
  .strictObject({ reason: slipRejectReasonSchema, note: noteSchema.optional() })
  .meta({ id: 'SlipRejection' });

export type SlipRejection = z.output<typeof slipRejectionSchema>;

export const refundCaseSchema = z
  .object({
    ...refundSummarySchema.shape,
    booking: paymentBookingSchema,
    slip: slipSchema,
    /** The uploader's phone, to ask where to send the money. */
    payerPhone: z.string().nullable(),
    depositAmount: z.int(),
    maxAmount: z.int(),
    settlerName: z.string().nullable(),
  })
  .meta({ id: 'RefundCase' });

export type RefundCase = z.output<typeof refundCaseSchema>;

export const refundQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'settled']).default('open'),
});

export type RefundQuery = z.output<typeof refundQuerySchema>;

export const refundSettlementSchema = z
  .discriminatedUnion('status', [
    z.strictObject({
      status: z.literal('refunded'),
      amount: z.int().min(1).max(1_000_000),
      transferReference: createTextSchema(60).min(1).overwrite(convertThaiDigits),
      note: noteSchema.optional(),
    }),
    z.strictObject({ status: z.literal('declined'), note: noteSchema.min(1) }),
  ])
  .meta({ id: 'RefundSettlement' });

export type RefundSettlement = z.output<typeof refundSettlementSchema>;

export const dateRangeSchema = z.strictObject({ from: dateSchema, to: dateSchema });

export type DateRange = z.output<typeof dateRangeSchema>;
