import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { getBooking } from '../bookings/booking-reads.service.js';
import { bookingSchema } from '../bookings/bookings.schemas.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { newRescheduleSchema, rescheduleParamsSchema } from './reschedules.schemas.js';
import {
  acceptReschedule,
  declineReschedule,
  dismissReschedule,
  rematchReschedule,
  requestReschedule,
} from './reschedules.service.js';

export const rescheduleRoutes = [
  defineRoute({
    operationId: 'requestReschedule',
    summary: 'Ask the carer for a new time, or move an unmatched booking',
    method: 'post',
    path: '/bookings/{bookingId}/reschedules',
    tags: ['Bookings', 'Payments'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    body: newRescheduleSchema,
    response: bookingSchema,
    async handle({ context, user, params, body }) {
      await requestReschedule(context, user, params.bookingId, body);
      return getBooking(context, user, params.bookingId);
    },
  }),
  defineRoute({
    operationId: 'dismissReschedule',
    summary: 'Keep the old time',
    method: 'post',
    path: '/bookings/{bookingId}/reschedules/{rescheduleId}/dismiss',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    params: rescheduleParamsSchema,
    handle: ({ context, user, params }) => dismissReschedule(context, user, params),
  }),
  defineRoute({
    operationId: 'rematchReschedule',
    summary: 'Move to the declined time and look for another carer',
    method: 'post',
    path: '/bookings/{bookingId}/reschedules/{rescheduleId}/rematch',
    tags: ['Bookings'],
    access: FAMILY_ROLES,
    params: rescheduleParamsSchema,
    handle: ({ context, user, params }) => rematchReschedule(context, user, params),
  }),
  defineRoute({
    operationId: 'acceptReschedule',
    summary: 'Accept the new time',
    method: 'post',
    path: '/jobs/{bookingId}/reschedules/{rescheduleId}/accept',
    tags: ['Bookings'],
    access: ['carer'],
    params: rescheduleParamsSchema,
    handle: ({ context, user, params }) => acceptReschedule(context, user, params),
  }),
  defineRoute({
    operationId: 'declineReschedule',
    summary: 'Decline the new time',
    method: 'post',
    path: '/jobs/{bookingId}/reschedules/{rescheduleId}/decline',
    tags: ['Bookings'],
    access: ['carer'],
    params: rescheduleParamsSchema,
    handle: ({ context, user, params }) => declineReschedule(context, user, params),
  }),
];
