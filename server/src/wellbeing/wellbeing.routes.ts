import { assertFamilyAccess } from '../access/access.service.js';
import { elderParamsSchema } from '../elders/elders.schemas.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { wellbeingSchema } from './wellbeing.schemas.js';
import { getWellbeing } from './wellbeing.service.js';

export const wellbeingRoutes = [
  defineRoute({
    operationId: 'getWellbeing',
    summary: "Returns an elder's recent readings and weekly adherence",
    method: 'get',
    path: '/elders/{elderId}/wellbeing',
    tags: ['Reports', 'Doses'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    response: wellbeingSchema,
    async handle({ context, user, params }) {
      await assertFamilyAccess(context, user, params.elderId);
      return getWellbeing(context, params.elderId);
    },
  }),
];
