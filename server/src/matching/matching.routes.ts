import { z } from 'zod';
import { assertFamilyAccess } from '../access/access.service.js';
import { bookingParamsSchema, reasonBodySchema } from '../bookings/booking-input.schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { ALL_ROLES, defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { jobSchema } from '../steps/carer-jobs.schemas.js';
import { getJob } from '../steps/carer-jobs.service.js';
import { acceptOffer, declineOffer, listOffers, withdrawFromJob } from './carer-offers.service.js';
import { getCarerProfile } from './carer-profiles.service.js';
import {
  carerMatchPageSchema,
  carerProfileSchema,
  carerSearchSchema,
} from './carer-search.schemas.js';
import { searchCarers } from './carer-search.service.js';
import { offerParamsSchema, offerSchema } from './offers.schemas.js';

export const matchingRoutes = [
  defineRoute({
    operationId: 'searchCarers',
    summary: 'List the carers who can take a job, by rating and then distance',
    method: 'get',
    path: '/carers',
    tags: ['Carers'],
    access: FAMILY_ROLES,
    query: carerSearchSchema,
    response: carerMatchPageSchema,
    async handle({ context, user, query }) {
      await assertFamilyAccess(context, user, query.elderId);
      return searchCarers(context, query);
    },
  }),
  defineRoute({
    operationId: 'getCarerProfile',
    summary: "Read a verified carer's public profile",
    method: 'get',
    path: '/carers/{carerId}',
    tags: ['Carers'],
    access: ALL_ROLES,
    params: z.strictObject({ carerId: idSchema }),
    response: carerProfileSchema,
    handle: ({ context, params }) => getCarerProfile(context, params.carerId),
  }),
  defineRoute({
    operationId: 'listOffers',
    summary: "List the carer's open offers",
    method: 'get',
    path: '/offers',
    tags: ['Bookings'],
    access: ['carer'],
    query: pageQuerySchema,
    response: createPageSchema(offerSchema),
    handle: ({ context, user, query }) => listOffers(context, user, query),
  }),
  defineRoute({
    operationId: 'acceptOffer',
    summary: 'Accept an offer',
    method: 'post',
    path: '/offers/{offerId}/accept',
    tags: ['Bookings'],
    access: ['carer'],
    params: offerParamsSchema,
    response: jobSchema,
    async handle({ context, user, params }) {
      return getJob(context, user, await acceptOffer(context, user, params.offerId));
    },
  }),
  defineRoute({
    operationId: 'declineOffer',
    summary: 'Decline an offer',
    method: 'post',
    path: '/offers/{offerId}/decline',
    tags: ['Bookings'],
    access: ['carer'],
    params: offerParamsSchema,
    handle: ({ context, user, params }) => declineOffer(context, user, params.offerId),
  }),
  defineRoute({
    operationId: 'withdrawFromJob',
    summary: 'Withdraw from an accepted job before departing',
    method: 'post',
    path: '/jobs/{bookingId}/withdraw',
    tags: ['Bookings'],
    access: ['carer'],
    params: bookingParamsSchema,
    body: reasonBodySchema,
    handle: ({ context, user, params, body }) =>
      withdrawFromJob(context, user, params.bookingId, body.reason),
  }),
];
