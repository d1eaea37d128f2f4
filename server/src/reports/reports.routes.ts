import { z } from 'zod';
import { assertFamilyAccess } from '../access/access.service.js';
import { bookingParamsSchema } from '../bookings/booking-input.schemas.js';
import { elderParamsSchema } from '../elders/elders.schemas.js';
import { IMAGE_UPLOAD, normalizeImage } from '../files/image.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { cancelBookingReminder, setBookingReminder } from './follow-up.service.js';
import { getJobReports, setAppointmentCard, submitReport } from './job-reports.service.js';
import { listReports } from './reports.queries.js';
import {
  jobReportsSchema,
  reportInputSchema,
  reportSummarySchema,
  visitReportSchema,
} from './reports.schemas.js';
import { getVisitReport } from './visit-report.service.js';

export const reportRoutes = [
  defineRoute({
    operationId: 'getJobReports',
    summary: "Returns a job's report and the elder's last one; the read is audited",
    method: 'get',
    path: '/jobs/{bookingId}/reports',
    tags: ['Reports', 'Elders'],
    access: ['carer'],
    params: bookingParamsSchema,
    response: jobReportsSchema,
    handle: ({ context, user, params }) => getJobReports(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'submitReport',
    summary: 'Creates or replaces the visit report, between arrived and done',
    method: 'put',
    path: '/jobs/{bookingId}/report',
    tags: ['Reports', 'Bookings'],
    access: ['carer'],
    params: bookingParamsSchema,
    body: reportInputSchema,
    handle: ({ context, user, params, body }) =>
      submitReport(context, user, params.bookingId, body),
  }),
  defineRoute({
    operationId: 'uploadAppointmentCard',
    summary: "Sets the photo of an escort's appointment card",
    method: 'put',
    path: '/jobs/{bookingId}/appointment-card',
    tags: ['Reports'],
    access: ['carer'],
    rateLimit: 'upload',
    upload: IMAGE_UPLOAD,
    params: bookingParamsSchema,
    body: z.strictObject({}),
    handle: async ({ context, user, params, file }) =>
      setAppointmentCard(context, user, params.bookingId, await normalizeImage(file)),
  }),
  defineRoute({
    operationId: 'deleteAppointmentCard',
    summary: 'Removes the photo of the appointment card',
    method: 'delete',
    path: '/jobs/{bookingId}/appointment-card',
    tags: ['Reports'],
    access: ['carer'],
    params: bookingParamsSchema,
    handle: ({ context, user, params }) =>
      setAppointmentCard(context, user, params.bookingId, null),
  }),
  defineRoute({
    operationId: 'getVisitReport',
    summary: "Returns a visit's report with its doses and follow-up",
    method: 'get',
    path: '/bookings/{bookingId}/report',
    tags: ['Reports', 'Bookings', 'Doses'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    response: visitReportSchema,
    handle: ({ context, user, params }) => getVisitReport(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'setBookingReminder',
    summary: "Reminds the family when the report's next appointment can be booked",
    method: 'put',
    path: '/bookings/{bookingId}/report/reminder',
    tags: ['Reports'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    handle: ({ context, user, params }) => setBookingReminder(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'cancelBookingReminder',
    summary: 'Cancels the reminder',
    method: 'delete',
    path: '/bookings/{bookingId}/report/reminder',
    tags: ['Reports'],
    access: FAMILY_ROLES,
    params: bookingParamsSchema,
    handle: ({ context, user, params }) => cancelBookingReminder(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'listReports',
    summary: "Lists an elder's visit reports, newest first",
    method: 'get',
    path: '/elders/{elderId}/reports',
    tags: ['Reports'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reportSummarySchema),
    async handle({ context, user, params, query }) {
      await assertFamilyAccess(context, user, params.elderId);
      return listReports(context, params.elderId, query);
    },
  }),
];
