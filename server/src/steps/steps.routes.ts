import { bookingParamsSchema, scopeQuerySchema } from '../bookings/booking-input.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { jobSchema, newStepSchema } from './carer-jobs.schemas.js';
import { getJob, listJobs } from './carer-jobs.service.js';
import { recordStep } from './steps.service.js';

export const stepRoutes = [
  defineRoute({
    operationId: 'listJobs',
    summary: "List the carer's upcoming or past jobs",
    method: 'get',
    path: '/jobs',
    tags: ['Bookings'],
    access: ['carer'],
    query: scopeQuerySchema,
    response: createPageSchema(jobSchema),
    handle: ({ context, user, query }) => listJobs(context, user, query),
  }),
  defineRoute({
    operationId: 'getJob',
    summary: "Read one of the carer's jobs with its timeline and next step",
    method: 'get',
    path: '/jobs/{bookingId}',
    tags: ['Bookings'],
    access: ['carer'],
    params: bookingParamsSchema,
    response: jobSchema,
    handle: ({ context, user, params }) => getJob(context, user, params.bookingId),
  }),
  defineRoute({
    operationId: 'recordStep',
    summary: "Record a job's next step",
    method: 'post',
    path: '/jobs/{bookingId}/steps',
    tags: ['Bookings', 'Doses'],
    access: ['carer'],
    params: bookingParamsSchema,
    body: newStepSchema,
    response: jobSchema,
    async handle({ context, user, params, body }) {
      await recordStep(context, user, params.bookingId, body);
      return getJob(context, user, params.bookingId);
    },
  }),
];
