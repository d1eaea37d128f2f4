import { z } from 'zod';
import { elderParamsSchema } from '../elders/elders.schemas.js';
import { defineRoute, FAMILY_AND_CARER_ROLES, FAMILY_ROLES } from '../http/route.js';
import { emergencyCardSchema } from './emergency.schemas.js';
import { getEmergencyCard, listEmergencyCards } from './emergency.service.js';

export const emergencyRoutes = [
  defineRoute({
    operationId: 'getEmergencyCard',
    summary: "Returns the profile, medicines and family contacts; a carer's read is audited",
    method: 'get',
    path: '/elders/{elderId}/emergency-card',
    tags: ['Elders', 'Links', 'Medications'],
    access: FAMILY_AND_CARER_ROLES,
    params: elderParamsSchema,
    response: emergencyCardSchema,
    handle: ({ context, user, params }) => getEmergencyCard(context, user, params.elderId),
  }),
  defineRoute({
    operationId: 'listEmergencyCards',
    summary: "Lists the card of each of the caller's elders, which the app stores for offline use",
    method: 'get',
    path: '/me/emergency-cards',
    tags: ['Elders', 'Links', 'Medications'],
    access: FAMILY_ROLES,
    response: z.object({ items: z.array(emergencyCardSchema) }),
    async handle({ context, user }) {
      return { items: await listEmergencyCards(context, user) };
    },
  }),
];
