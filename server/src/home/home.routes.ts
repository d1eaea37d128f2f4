import { z } from 'zod';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { homeSchema } from './home.schemas.js';
import { getHome } from './home.service.js';

export const homeRoutes = [
  defineRoute({
    operationId: 'getHome',
    summary: "Returns a home screen for elderId, or for the caller's first elder",
    method: 'get',
    path: '/home',
    tags: ['Elders', 'Bookings', 'Payments', 'Doses', 'Notifications'],
    access: FAMILY_ROLES,
    query: z.strictObject({ elderId: idSchema.optional() }),
    response: homeSchema,
    handle: ({ context, user, query }) => getHome(context, user.id, query.elderId),
  }),
];
