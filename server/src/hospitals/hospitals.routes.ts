import { createPageSchema } from '../http/pagination.js';
import { ALL_ROLES, defineRoute } from '../http/route.js';
import { searchHospitals } from './hospital-search.service.js';
import { hospitalSchema, hospitalSearchSchema } from './hospitals.schemas.js';

export const hospitalRoutes = [
  defineRoute({
    operationId: 'listHospitals',
    summary: 'Searches the active hospitals by Thai or English name and province',
    method: 'get',
    path: '/hospitals',
    tags: ['Hospitals'],
    access: ALL_ROLES,
    query: hospitalSearchSchema,
    response: createPageSchema(hospitalSchema),
    handle: ({ context, query }) => searchHospitals(context, { ...query, active: true }),
  }),
];
