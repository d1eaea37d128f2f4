import { z } from 'zod';
import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { IMAGE_UPLOAD } from '../files/image.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { getBookingPayments, listPaymentHistory } from './payment-reads.service.js';
import { bookingPaymentsSchema, paymentHistoryItemSchema } from './payments.schemas.js';
import { cancelPayment, uploadSlip } from './payments.service.js';

const paymentParamsSchema = z.strictObject({ paymentId: idSchema });

export const paymentRoutes = [
  defineRoute({
    operationId: 'getBookingPayments',
    summary: "Returns a booking's payments, with their QR payloads, slips and refund",
    method: 'get',
    path: '/bookings/{bookingId}/payments',
    tags: ['Payments'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    response: bookingPaymentsSchema,
    handle: ({ context, user, params }) => getBookingPayments(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'listPayments',
    summary: "Lists the payments of the caller's elders, newest first",
    method: 'get',
    path: '/payments',
    tags: ['Payments'],
    access: FAMILY_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(paymentHistoryItemSchema),
    handle: ({ context, user, query }) => listPaymentHistory(context, user, query),
  }),
  defineRoute({
    operationId: 'uploadSlip',
    summary: 'Uploads a transfer slip for review, replacing a pending one',
    method: 'post',
    path: '/payments/{paymentId}/slips',
    tags: ['Payments', 'Bookings'],
    access: FAMILY_ROLES,
    rateLimit: 'upload',
    upload: IMAGE_UPLOAD,
    params: paymentParamsSchema,
    body: z.strictObject({ id: idSchema }),
    response: bookingPaymentsSchema,
    handle: ({ context, user, params, body, file }) =>
      uploadSlip(context, user, { ...params, ...body, file }),
  }),
  defineRoute({
    operationId: 'cancelPayment',
    summary: 'Cancels an unapproved payment and opens another with the same amount and deadline',
    method: 'post',
    path: '/payments/{paymentId}/cancel',
    tags: ['Payments', 'Bookings'],
    access: FAMILY_ROLES,
    params: paymentParamsSchema,
    response: bookingPaymentsSchema,
    handle: ({ context, user, params }) => cancelPayment(context, user, params.paymentId),
  }),
];
