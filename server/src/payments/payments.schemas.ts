import { z } from 'zod';
import {
  bookingStatusSchema,
  cancelReasonSchema,
  serviceSchema,
  slotSchema,
} from '../codes/booking.codes.js';
import { slipRejectReasonSchema, slipStatusSchema } from '../codes/payment.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { paymentSummarySchema, refundSummarySchema } from './payment-summary.schemas.js';

export const paymentBookingSchema = z
  .object({
    id: idSchema,
    reference: z.string(),
    status: bookingStatusSchema,
    cancelReason: cancelReasonSchema.nullable(),
    service: serviceSchema,
    slot: slotSchema.nullable(),
    startsAt: instantSchema,
    elderId: idSchema,
    /** Empty once the profile is deleted. */
    elderName: z.string(),
    price: z.int(),
    deposit: z.int(),
    adjustment: z.int(),
  })
  .meta({ id: 'PaymentBooking' });

export type PaymentBooking = z.output<typeof paymentBookingSchema>;

export const slipSchema = z
  .object({
    id: idSchema,
    fileId: idSchema.nullable(),
    status: slipStatusSchema,
    bankCode: z.string().nullable(),
    transactionReference: z.string().nullable(),
    rejectReason: slipRejectReasonSchema.nullable(),
    rejectNote: z.string().nullable(),
    uploadedBy: idSchema,
    /** Empty once the account is deleted. */
    uploaderName: z.string(),
    uploadedAt: instantSchema,
    decidedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Slip' });

export type Slip = z.output<typeof slipSchema>;

const paymentSchema = z
  .object({
    ...paymentSummarySchema.shape,
    /** The PromptPay payload, until the payment is approved or cancelled. */
    qrPayload: z.string().nullable(),
    receiptNumber: z.string().nullable(),
    canUploadSlip: z.boolean(),
    canCancel: z.boolean(),
    /** Newest first. */
    slips: z.array(slipSchema),
  })
  .meta({ id: 'Payment' });

export type Payment = z.output<typeof paymentSchema>;

export const bookingPaymentsSchema = z
  .object({
    booking: paymentBookingSchema,
    balance: z.int(),
    payeeName: z.string(),
    supportPhone: z.string(),
    /** Oldest first, so the last one is the current payment. */
    payments: z.array(paymentSchema),
    refund: refundSummarySchema.nullable(),
    canCancelBooking: z.boolean(),
  })
  .meta({ id: 'BookingPayments' });

export type BookingPayments = z.output<typeof bookingPaymentsSchema>;

export const paymentHistoryItemSchema = z
  .object({
    ...paymentSummarySchema.shape,
    createdAt: instantSchema,
    booking: paymentBookingSchema,
    refund: refundSummarySchema.nullable(),
  })
  .meta({ id: 'PaymentHistoryItem' });

export type PaymentHistoryItem = z.output<typeof paymentHistoryItemSchema>;
