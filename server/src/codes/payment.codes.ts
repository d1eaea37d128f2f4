import { z } from 'zod';

export const paymentPartSchema = z.enum(['deposit', 'balance']).meta({ id: 'PaymentPart' });
export type PaymentPart = z.output<typeof paymentPartSchema>;

export const paymentStatusSchema = z
  .enum(['awaiting', 'slip_uploaded', 'approved', 'rejected', 'cancelled'])
  .meta({ id: 'PaymentStatus' });
export type PaymentStatus = z.output<typeof paymentStatusSchema>;

export const slipStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'replaced', 'cancelled'])
  .meta({ id: 'SlipStatus' });
export type SlipStatus = z.output<typeof slipStatusSchema>;

export const slipRejectReasonSchema = z
  .enum([
    'unreadable',
    'wrong_amount',
    'wrong_payee',
    'already_used',
    'transfer_not_found',
    'other',
  ])
  .meta({ id: 'SlipRejectReason' });
export type SlipRejectReason = z.output<typeof slipRejectReasonSchema>;

export const refundStatusSchema = z
  .enum(['open', 'refunded', 'declined'])
  .meta({ id: 'RefundStatus' });
export type RefundStatus = z.output<typeof refundStatusSchema>;
