import { assertFamilyAccess } from '../access/access.service.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import {
  bookingListQuerySchema,
  bookingParamsSchema,
  matchingChangeSchema,
  newBookingSchema,
} from './booking-input.schemas.js';
import {
  bookingOptionsSchema,
  optionsQuerySchema,
  quoteQuerySchema,
  quoteSchema,
} from './booking-options.schemas.js';
import { getBookingOptions, getQuote } from './booking-options.service.js';
import { getBooking, listBookings } from './booking-reads.service.js';
import { bookingSchema, bookingSummarySchema } from './bookings.schemas.js';
import { cancelFamilyBooking, changeMatching, createBooking } from './bookings.service.js';

export const bookingRoutes = [
  defineRoute({
    operationId: 'getBooking',
    summary: 'Read a booking with its timeline, payments and allowed actions',
    method: 'get',
    path: '/bookings/{bookingId}',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    response: bookingSchema,
    handle: ({ context, user, params }) => getBooking(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'listBookings',
    summary: 'List the active or the closed and cancelled bookings of one elder or of all',
    method: 'get',
    path: '/bookings',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    query: bookingListQuerySchema,
    response: createPageSchema(bookingSummarySchema),
    handle: ({ context, user, query }) => listBookings(context, user, query),
  }),
  defineRoute({
    operationId: 'getBookingOptions',
    summary: "Read the bookable dates, a day's slots and the prices",
    method: 'get',
    path: '/booking-options',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    query: optionsQuerySchema,
    response: bookingOptionsSchema,
    async handle({ context, user, query }) {
      if (query.elderId) await assertFamilyAccess(context, user, query.elderId);
      return getBookingOptions(context, query);
    },
  }),
  defineRoute({
    operationId: 'getBookingQuote',
    summary: 'Check a time and read its price and deposit',
    method: 'get',
    path: '/booking-quote',
    tags: [],
    access: FAMILY_ROLES,
    query: quoteQuerySchema,
    response: quoteSchema,
    async handle({ context, user, query }) {
      await assertFamilyAccess(context, user, query.elderId);
      return getQuote(context, query);
    },
  }),
  defineRoute({
    operationId: 'createBooking',
    summary: 'Submit a booking and offer it to the chosen or best carer',
    method: 'post',
    path: '/bookings',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    body: newBookingSchema,
    response: bookingSchema,
    async handle({ context, user, body }) {
      await createBooking(context, user, body);
      return getBooking(context, user, body.id);
    },
  }),
  defineRoute({
    operationId: 'changeBookingMatching',
    summary: 'Choose another carer, switch to best match or change the filters',
    method: 'put',
    path: '/bookings/{bookingId}/matching',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    body: matchingChangeSchema,
    response: bookingSchema,
    async handle({ context, user, params, body }) {
      await changeMatching(context, user, params.bookingId, body);
      return getBooking(context, user, params.bookingId);
    },
  }),
  defineRoute({
    operationId: 'cancelBooking',
    summary: 'Cancel a booking before the carer departs',
    method: 'post',
    path: '/bookings/{bookingId}/cancel',
    tags: ['Bookings', 'Payments'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    response: bookingSchema,
    async handle({ context, user, params }) {
      await cancelFamilyBooking(context, user, params.bookingId);
      return getBooking(context, user, params.bookingId);
    },
  }),
];
