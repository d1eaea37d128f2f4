import { z } from 'zod';
import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { ALL_ROLES, defineRoute } from '../http/route.js';
import { createTextSchema, idSchema } from '../http/schemas.js';
import { incidentListSchema, newIncidentSchema } from './incidents.schemas.js';
import { listIncidents, reportIncident, resolveIncident } from './incidents.service.js';

export const incidentRoutes = [
  defineRoute({
    operationId: 'reportIncident',
    summary: 'Reports an incident, which alerts the family and staff',
    method: 'post',
    path: '/jobs/{bookingId}/incidents',
    tags: ['Bookings'],
    access: ['carer'],
    params: bookingParamsSchema,
    body: newIncidentSchema,
    handle: ({ context, user, params, body }) =>
      reportIncident(context, user, params.bookingId, body),
  }),
  defineRoute({
    operationId: 'listIncidents',
    summary: "Lists a booking's incidents; a read by a carer or staff is audited",
    method: 'get',
    path: '/bookings/{bookingId}/incidents',
    tags: ['Bookings'],
    access: ALL_ROLES,
    params: bookingParamsSchema,
    response: incidentListSchema,
    handle: ({ context, user, params }) => listIncidents(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'resolveIncident',
    summary: 'Closes an incident with a note that the family sees',
    method: 'post',
    path: '/staff-api/incidents/{incidentId}/resolve',
    tags: ['Attention', 'Bookings', 'Audit'],
    access: ['staff'],
    params: z.strictObject({ incidentId: idSchema }),
    body: z.strictObject({ note: createTextSchema(500).min(1) }),
    handle: ({ context, user, params, body }) =>
      resolveIncident(context, user, params.incidentId, body.note),
  }),
];
