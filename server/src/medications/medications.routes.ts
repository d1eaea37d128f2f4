import { z } from 'zod';
import { assertFamilyAccess } from '../access/access.service.js';
import { elderParamsSchema } from '../elders/elders.schemas.js';
import { IMAGE_UPLOAD, normalizeImage } from '../files/image.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { getMedicationWarnings } from './medication-warnings.service.js';
import { listMedications } from './medications.queries.js';
import {
  medicationDraftSchema,
  medicationEditSchema,
  medicationSchema,
  medicationWarningsSchema,
  newMedicationSchema,
} from './medications.schemas.js';
import {
  createMedication,
  deleteMedication,
  setMedicationPhoto,
  updateMedication,
} from './medications.service.js';

const medicationParamsSchema = elderParamsSchema.extend({ medicationId: idSchema });

export const medicationRoutes = [
  defineRoute({
    operationId: 'listMedications',
    summary: "Lists an elder's current medicines and recently finished courses",
    method: 'get',
    path: '/elders/{elderId}/medications',
    tags: ['Medications'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    response: z.object({ items: z.array(medicationSchema) }),
    async handle({ context, user, params }) {
      await assertFamilyAccess(context, user, params.elderId);
      return { items: await listMedications(context, params.elderId) };
    },
  }),
  defineRoute({
    operationId: 'createMedication',
    summary: 'Adds a medicine; its first dose is the next one after now',
    method: 'post',
    path: '/elders/{elderId}/medications',
    tags: ['Medications', 'Doses'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    body: newMedicationSchema,
    response: medicationSchema,
    handle: ({ context, user, params, body }) =>
      createMedication(context, user, params.elderId, body),
  }),
  defineRoute({
    operationId: 'checkMedication',
    summary: 'Returns the warnings for a draft; a POST, so that the name stays out of the URL',
    method: 'post',
    path: '/elders/{elderId}/medication-warnings',
    tags: ['MedicationWarnings'],
    access: FAMILY_ROLES,
    params: elderParamsSchema,
    body: medicationDraftSchema,
    response: medicationWarningsSchema,
    async handle({ context, user, params, body }) {
      await assertFamilyAccess(context, user, params.elderId);
      return getMedicationWarnings(context, params.elderId, body);
    },
  }),
  defineRoute({
    operationId: 'updateMedication',
    summary: "Changes a medicine's future doses",
    method: 'put',
    path: '/elders/{elderId}/medications/{medicationId}',
    tags: ['Medications', 'Doses'],
    access: FAMILY_ROLES,
    params: medicationParamsSchema,
    body: medicationEditSchema,
    response: medicationSchema,
    handle: ({ context, user, params, body }) => updateMedication(context, user, params, body),
  }),
  defineRoute({
    operationId: 'deleteMedication',
    summary: 'Stops a medicine and keeps its history',
    method: 'delete',
    path: '/elders/{elderId}/medications/{medicationId}',
    tags: ['Medications', 'Doses'],
    access: FAMILY_ROLES,
    params: medicationParamsSchema,
    handle: ({ context, user, params }) => deleteMedication(context, user, params),
  }),
  defineRoute({
    operationId: 'uploadMedicationPhoto',
    summary: 'Sets the photo of the pack',
    method: 'put',
    path: '/elders/{elderId}/medications/{medicationId}/photo',
    tags: ['Medications', 'Doses'],
    access: FAMILY_ROLES,
    rateLimit: 'upload',
    upload: IMAGE_UPLOAD,
    params: medicationParamsSchema,
    body: z.strictObject({}),
    response: medicationSchema,
    async handle({ context, user, params, file }) {
      await assertFamilyAccess(context, user, params.elderId);
      return setMedicationPhoto(context, user, params, await normalizeImage(file));
    },
  }),
  defineRoute({
    operationId: 'deleteMedicationPhoto',
    summary: 'Removes the photo of the pack',
    method: 'delete',
    path: '/elders/{elderId}/medications/{medicationId}/photo',
    tags: ['Medications', 'Doses'],
    access: FAMILY_ROLES,
    params: medicationParamsSchema,
    response: medicationSchema,
    handle: ({ context, user, params }) => setMedicationPhoto(context, user, params, null),
  }),
];
