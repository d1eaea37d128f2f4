import { z } from 'zod';
import { IMAGE_UPLOAD } from '../files/image.js';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { getStaffCarer, searchCarers } from './staff-carers.queries.js';
import {
  carerChecksSchema,
  carerEditSchema,
  carerInputSchema,
  carerSearchSchema,
  carerStatusReasonSchema,
  staffCarerSchema,
  staffCarerSummarySchema,
} from './staff-carers.schemas.js';
import { createCarer, replaceCarerPhoto, updateCarer } from './staff-carers.service.js';
import { decideCarer, recordCarerChecks } from './verification.service.js';

const carerParamsSchema = z.strictObject({ carerId: idSchema });

export const staffCarerRoutes = [
  defineRoute({
    operationId: 'listStaffCarers',
    summary: 'Searches carers by name or phone, newest first',
    method: 'get',
    path: '/staff-api/carers',
    tags: ['Carers'],
    access: ['staff'],
    query: carerSearchSchema,
    response: createPageSchema(staffCarerSummarySchema),
    handle: ({ context, query }) => searchCarers(context, query),
  }),
  defineRoute({
    operationId: 'createCarer',
    summary: 'Creates a carer account that awaits verification',
    method: 'post',
    path: '/staff-api/carers',
    tags: ['Carers', 'Attention'],
    access: ['staff'],
    body: carerInputSchema.extend({ id: idSchema }),
    response: staffCarerSchema,
    handle: ({ context, user, body }) => createCarer(context, user, body),
  }),
  defineRoute({
    operationId: 'getStaffCarer',
    summary: 'Returns a carer with their verification record',
    method: 'get',
    path: '/staff-api/carers/{carerId}',
    tags: ['Carers'],
    access: ['staff'],
    params: carerParamsSchema,
    response: staffCarerSchema,
    handle: ({ context, params }) => getStaffCarer(context, params.carerId),
  }),
  defineRoute({
    operationId: 'updateCarer',
    summary: 'Edits a carer',
    method: 'put',
    path: '/staff-api/carers/{carerId}',
    tags: ['Carers', 'Attention'],
    access: ['staff'],
    params: carerParamsSchema,
    body: carerEditSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params, body }) => updateCarer(context, user, params.carerId, body),
  }),
  defineRoute({
    operationId: 'replaceCarerPhoto',
    summary: 'Replaces the photo of a carer',
    method: 'put',
    path: '/staff-api/carers/{carerId}/photo',
    tags: ['Carers'],
    access: ['staff'],
    upload: IMAGE_UPLOAD,
    params: carerParamsSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params, file }) =>
      replaceCarerPhoto(context, user, params.carerId, file),
  }),
  defineRoute({
    operationId: 'recordCarerChecks',
    summary: 'Records the identity check, the background check and the nursing licence',
    method: 'put',
    path: '/staff-api/carers/{carerId}/checks',
    tags: ['Carers', 'Attention'],
    access: ['staff'],
    params: carerParamsSchema,
    body: carerChecksSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params, body }) =>
      recordCarerChecks(context, user, params.carerId, body),
  }),
  defineRoute({
    operationId: 'verifyCarer',
    summary: 'Verifies or reinstates a carer whose checks are complete',
    method: 'post',
    path: '/staff-api/carers/{carerId}/verify',
    tags: ['Carers', 'Attention'],
    access: ['staff'],
    params: carerParamsSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params }) =>
      decideCarer(context, user, params.carerId, { action: 'verify', reason: null }),
  }),
  defineRoute({
    operationId: 'rejectCarer',
    summary: 'Rejects a pending carer, with a reason that they see',
    method: 'post',
    path: '/staff-api/carers/{carerId}/reject',
    tags: ['Carers', 'Attention'],
    access: ['staff'],
    params: carerParamsSchema,
    body: carerStatusReasonSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params, body }) =>
      decideCarer(context, user, params.carerId, { action: 'reject', ...body }),
  }),
  defineRoute({
    operationId: 'suspendCarer',
    summary: 'Suspends a verified carer and returns their unstarted jobs to matching',
    method: 'post',
    path: '/staff-api/carers/{carerId}/suspend',
    tags: ['Carers', 'Bookings', 'Attention'],
    access: ['staff'],
    params: carerParamsSchema,
    body: carerStatusReasonSchema,
    response: staffCarerSchema,
    handle: ({ context, user, params, body }) =>
      decideCarer(context, user, params.carerId, { action: 'suspend', ...body }),
  }),
];
