import { elderParamsSchema } from '../elders/elders.schemas.js';
import { defineRoute, FAMILY_AND_CARER_ROLES } from '../http/route.js';
import { emergencyCardSchema } from './emergency.schemas.js';
import { getEmergencyCard } from './emergency.service.js';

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
];
