import { ALL_ROLES, defineRoute } from '../http/route.js';
import { newUserSchema, userSchema } from './users.schemas.js';
import { registerUser } from './users.service.js';

export const userRoutes = [
  defineRoute({
    operationId: 'createUser',
    summary: 'Creates the account of a newly verified number',
    method: 'post',
    path: '/me',
    tags: ['Me'],
    access: 'session',
    body: newUserSchema,
    response: userSchema,
    handle: ({ context, session, body }) => registerUser(context, session, body),
  }),
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Returns the signed-in account',
    method: 'get',
    path: '/me',
    tags: ['Me'],
    access: ALL_ROLES,
    response: userSchema,
    handle: async ({ session, user }) => ({ ...user, phone: session.phone }),
  }),
];
