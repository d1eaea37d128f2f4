import { z } from 'zod';
import { elderParamsSchema, elderSummarySchema } from '../elders/elders.schemas.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { issueLinkCode, previewLinkCode, redeemLinkCode } from './link-codes.service.js';
import {
  familySchema,
  linkCodeKindSchema,
  linkCodeSchema,
  redemptionSchema,
} from './links.schemas.js';
import { getFamily, unlinkRelative } from './links.service.js';

export const linkRoutes = [
  defineRoute({
    operationId: 'getFamily',
    summary: 'Lists the accounts linked to an elder, longest-linked first',
    method: 'get',
    path: '/elders/{elderId}/links',
    tags: ['Links'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    response: familySchema,
    handle: ({ context, user, params }) => getFamily(context, user, params.elderId),
  }),
  defineRoute({
    operationId: 'unlinkRelative',
    summary: "Ends the caller's own link, or another relative's",
    method: 'delete',
    path: '/elders/{elderId}/links/{userId}',
    tags: ['Links', 'Elders'],
    access: FAMILY_ROLES,
    params: elderParamsSchema.extend({ userId: idSchema }),
    handle: ({ context, user, params }) =>
      unlinkRelative(context, user, params.elderId, params.userId),
  }),
  defineRoute({
    operationId: 'issueLinkCode',
    summary: 'Issues a single-use link or claim code',
    method: 'post',
    path: '/elders/{elderId}/link-codes',
    tags: ['Links'],
    access: FAMILY_ROLES,
    rateLimit: 'link',
    params: elderParamsSchema,
    body: z.strictObject({ kind: linkCodeKindSchema }),
    response: linkCodeSchema,
    handle: ({ context, user, params, body }) =>
      issueLinkCode(context, user, params.elderId, body.kind),
  }),
  defineRoute({
    operationId: 'previewLinkCode',
    summary: "Returns the name of a code's elder without using the code",
    method: 'post',
    path: '/links/preview',
    tags: ['Links'],
    access: FAMILY_ROLES,
    rateLimit: 'link',
    body: redemptionSchema.pick({ code: true }),
    response: z.object({ name: z.string() }),
    handle: ({ context, user, body }) => previewLinkCode(context, user, body.code),
  }),
  defineRoute({
    operationId: 'redeemLinkCode',
    summary: 'Links a relative to an elder, or gives an elder their profile',
    method: 'post',
    path: '/links/redeem',
    tags: ['Links', 'Elders', 'Bookings', 'Payments'],
    access: FAMILY_ROLES,
    rateLimit: 'link',
    body: redemptionSchema,
    response: elderSummarySchema,
    handle: ({ context, user, body }) => redeemLinkCode(context, user, body),
  }),
];
