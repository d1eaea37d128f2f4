import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { carerMatchSchema } from '../matching/carer-search.schemas.js';
import { writeOffBalance } from '../payments/write-off.service.js';
import { bookingParamsSchema, reasonBodySchema } from './booking-input.schemas.js';
import { bookingSummarySchema } from './bookings.schemas.js';
import { searchBookings } from './staff-booking-search.service.js';
import {
  jobEndSchema,
  staffBookingSchema,
  staffBookingSearchSchema,
} from './staff-bookings.schemas.js';
import {
  cancelStaffBooking,
  directBooking,
  endJob,
  getStaffBooking,
  listEligibleCarers,
} from './staff-bookings.service.js';

export const staffBookingRoutes = [
  defineRoute({
    operationId: 'listStaffBookings',
    summary: 'Search bookings by reference, phone or name',
    method: 'get',
    path: '/staff-api/bookings',
    tags: ['Bookings'],
    access: ['staff'],
    query: staffBookingSearchSchema,
    response: createPageSchema(bookingSummarySchema),
    handle: ({ context, query }) => searchBookings(context, query),
  }),
  defineRoute({
    operationId: 'getStaffBooking',
    summary: 'Read a booking with its contacts, history, offers, steps and payments',
    method: 'get',
    path: '/staff-api/bookings/{bookingId}',
    tags: ['Bookings'],
    access: ['staff'],
    params: bookingParamsSchema,
    response: staffBookingSchema,
    handle: ({ context, params }) => getStaffBooking(context, params.bookingId),
  }),
  defineRoute({
    operationId: 'listEligibleCarers',
    summary: 'List the carers to whom a booking can be directed',
    method: 'get',
    path: '/staff-api/bookings/{bookingId}/eligible-carers',
    tags: ['Bookings', 'Carers'],
    access: ['staff'],
    params: bookingParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(carerMatchSchema),
    handle: ({ context, user, params, query }) =>
      listEligibleCarers(context, user, params.bookingId, query),
  }),
  defineRoute({
    operationId: 'directBooking',
    summary: 'Offer an unmatched booking to an eligible carer',
    method: 'post',
    path: '/staff-api/bookings/{bookingId}/direct',
    tags: ['Bookings', 'Attention', 'Audit'],
    access: ['staff'],
    params: bookingParamsSchema,
    body: z.strictObject({ carerId: idSchema }),
    handle: ({ context, user, params, body }) =>
      directBooking(context, user, params.bookingId, body.carerId),
  }),
  defineRoute({
    operationId: 'cancelStaffBooking',
    summary: 'Cancel a booking before the carer departs',
    method: 'post',
    path: '/staff-api/bookings/{bookingId}/cancel',
    tags: ['Bookings', 'Payments', 'Refunds', 'Attention', 'Audit'],
    access: ['staff'],
    params: bookingParamsSchema,
    body: reasonBodySchema,
    handle: ({ context, user, params, body }) =>
      cancelStaffBooking(context, user, params.bookingId, body.reason),
  }),
  defineRoute({
    operationId: 'endJob',
    summary: 'End a stuck job with a reason and a price adjustment',
    method: 'post',
    path: '/staff-api/bookings/{bookingId}/end',
    tags: ['Bookings', 'Payments', 'Attention', 'Audit'],
    access: ['staff'],
    params: bookingParamsSchema,
    body: jobEndSchema,
    handle: ({ context, user, params, body }) => endJob(context, user, params.bookingId, body),
  }),
  defineRoute({
    operationId: 'writeOffBalance',
    summary: 'Write off an overdue balance, which closes the booking',
    method: 'post',
    path: '/staff-api/bookings/{bookingId}/write-off',
    tags: ['Bookings', 'Payments', 'Attention', 'Audit'],
    access: ['staff'],
    params: bookingParamsSchema,
    body: reasonBodySchema,
    handle: ({ context, user, params, body }) =>
      writeOffBalance(context, user, params.bookingId, body.reason),
  }),
];
