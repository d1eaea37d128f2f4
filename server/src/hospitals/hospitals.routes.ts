import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { ALL_ROLES, defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { searchHospitals } from './hospital-search.service.js';
import {
  hospitalInputSchema,
  hospitalSchema,
  hospitalSearchSchema,
  staffHospitalSchema,
  staffHospitalSearchSchema,
} from './hospitals.schemas.js';
import { getStaffHospital, saveHospital, setHospitalActive } from './hospitals.service.js';
import {
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
} from './import/import.schemas.js';
import { importHospitals, previewHospitalImport } from './import/import.service.js';

const hospitalParamsSchema = z.strictObject({ hospitalId: idSchema });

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
    handle: ({ context, query }) => searchHospitals(context, { ...query, status: 'active' }),
  }),
  defineRoute({
    operationId: 'listStaffHospitals',
    summary: 'Searches all hospitals, including inactive ones',
    method: 'get',
    path: '/staff-api/hospitals',
    tags: ['Hospitals'],
    access: ['staff'],
    query: staffHospitalSearchSchema,
    response: createPageSchema(hospitalSchema),
    handle: ({ context, query }) => searchHospitals(context, query),
  }),
  defineRoute({
    operationId: 'getStaffHospital',
    summary: 'Returns a hospital with its number of upcoming bookings',
    method: 'get',
    path: '/staff-api/hospitals/{hospitalId}',
    tags: ['Hospitals', 'Bookings'],
    access: ['staff'],
    params: hospitalParamsSchema,
    response: staffHospitalSchema,
    handle: ({ context, params }) => getStaffHospital(context, params.hospitalId),
  }),
  defineRoute({
    operationId: 'saveHospital',
    summary: 'Creates a hospital under a client-made ID, or edits one',
    method: 'put',
    path: '/staff-api/hospitals/{hospitalId}',
    tags: ['Hospitals'],
    access: ['staff'],
    params: hospitalParamsSchema,
    body: hospitalInputSchema,
    response: staffHospitalSchema,
    handle: ({ context, user, params, body }) =>
      saveHospital(context, user, params.hospitalId, body),
  }),
  defineRoute({
    operationId: 'setHospitalActive',
    summary: 'Deactivates or reactivates a hospital',
    method: 'put',
    path: '/staff-api/hospitals/{hospitalId}/active',
    tags: ['Hospitals', 'Attention'],
    access: ['staff'],
    params: hospitalParamsSchema,
    body: z.strictObject({ active: z.boolean() }),
    response: staffHospitalSchema,
    handle: ({ context, user, params, body }) =>
      setHospitalActive(context, user, params.hospitalId, body.active),
  }),
  defineRoute({
    operationId: 'previewHospitalImport',
    summary: 'Reports what importing a CSV file would change, and its invalid rows',
    method: 'post',
    path: '/staff-api/hospitals/import-preview',
    tags: ['Hospitals'],
    access: ['staff'],
    upload: { maxBytes: MAX_IMPORT_BYTES },
    body: importOptionsSchema,
    response: importReportSchema,
    handle: ({ context, file, body }) =>
      previewHospitalImport(context.database, file, body.encoding),
  }),
  defineRoute({
    operationId: 'importHospitals',
    summary: 'Imports a CSV file whole, or not at all',
    method: 'post',
    path: '/staff-api/hospitals/import',
    tags: ['Hospitals'],
    access: ['staff'],
    upload: { maxBytes: MAX_IMPORT_BYTES },
    body: importOptionsSchema,
    response: importReportSchema,
    async handle({ context, user, file, body }) {
      const report = await importHospitals(context, {
        file,
        encoding: body.encoding,
        actorId: user.id,
      });
      await publishStaffChange(context, ['Hospitals']);
      return report;
    },
  }),
];
