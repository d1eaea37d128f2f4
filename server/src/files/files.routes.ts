import { z } from 'zod';
import { ALL_ROLES, defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import { readFile } from './files.service.js';

export const fileRoutes = [
  defineRoute({
    operationId: 'getFile',
    summary: 'Returns an uploaded image',
    method: 'get',
    path: '/files/{fileId}',
    tags: ['Files'],
    access: ALL_ROLES,
    params: z.strictObject({ fileId: idSchema }),
    response: 'image/jpeg',
    async handle({ context, user, params }) {
      return { content: await readFile(context, user, params.fileId) };
    },
  }),
];
