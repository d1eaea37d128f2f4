import { z } from 'zod';
import { assertFamilyAccess } from '../access/access.service.js';
import { deleteElder } from '../account/deletion.service.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute, FAMILY_AND_CARER_ROLES, FAMILY_ROLES } from '../http/route.js';
import {
  elderEditSchema,
  elderParamsSchema,
  elderSchema,
  elderSummarySchema,
  newElderSchema,
  profileViewSchema,
} from './elders.schemas.js';
import {
  createElder,
  getElder,
  listElders,
  updateElder,
  withdrawConsent,
} from './elders.service.js';
import { listProfileViews } from './profile-views.service.js';

export const elderRoutes = [
  defineRoute({
    operationId: 'listElders',
    summary: "Lists all of the caller's elders, longest-linked first",
    method: 'get',
    path: '/elders',
    tags: ['Elders'],
    access: FAMILY_ROLES,
    response: z.object({ items: z.array(elderSummarySchema) }),
    handle: async ({ context, user }) => ({ items: await listElders(context, user.id) }),
  }),
  defineRoute({
    operationId: 'createElder',
    summary: "Creates a profile that a relative owns, or an elder's own",
    method: 'post',
    path: '/elders',
    tags: ['Elders'],
    access: FAMILY_ROLES,
    body: newElderSchema,
    response: elderSchema,
    handle: ({ context, user, body }) => createElder(context, user, body),
  }),
  defineRoute({
    operationId: 'getElder',
    summary: "Returns a profile to its family or an assigned carer; a carer's read is audited",
    method: 'get',
    path: '/elders/{elderId}',
    tags: ['Elders'],
    access: FAMILY_AND_CARER_ROLES,
    params: elderParamsSchema,
    response: elderSchema,
    handle: ({ context, user, params }) => getElder(context, user, params.elderId),
  }),
  defineRoute({
    operationId: 'updateElder',
    summary: 'Replaces a profile; 409 if version is stale',
    method: 'put',
    path: '/elders/{elderId}',
    tags: ['Elders'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    body: elderEditSchema,
    response: elderSchema,
    handle: ({ context, user, params, body }) => updateElder(context, user, params.elderId, body),
  }),
  defineRoute({
    operationId: 'deleteElder',
    summary: 'Erases a profile for its whole family; 409 while it has an active job',
    method: 'delete',
    path: '/elders/{elderId}',
    tags: ['Elders', 'Bookings', 'Payments'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    handle: ({ context, user, params }) => deleteElder(context, user, params.elderId),
  }),
  defineRoute({
    operationId: 'withdrawConsent',
    summary: 'Withdraws consent and erases the health profile',
    method: 'delete',
    path: '/elders/{elderId}/consent',
    tags: ['Elders'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    handle: ({ context, user, params }) => withdrawConsent(context, user, params.elderId),
  }),
  defineRoute({
    operationId: 'listProfileViews',
    summary: 'Lists the carers and staff who read the health profile, by day',
    method: 'get',
    path: '/elders/{elderId}/views',
    tags: ['Audit'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(profileViewSchema),
    handle: async ({ context, user, params, query }) => {
      await assertFamilyAccess(context, user, params.elderId);
      return listProfileViews(context, params.elderId, query);
    },
  }),
];
