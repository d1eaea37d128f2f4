import { ALL_ROLES, defineRoute } from '../http/route.js';
import { newUserSchema, userChangesSchema, userSchema } from './users.schemas.js';
import { registerUser, updateUser } from './users.service.js';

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
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: "Changes the signed-in account's name or language",
    method: 'patch',
    path: '/me',
    tags: ['Me', 'Notifications'],
    access: ALL_ROLES,
    body: userChangesSchema,
    response: userSchema,
    handle: async ({ context, session, user, body }) => ({
      ...(await updateUser(context, user, body)),
      phone: session.phone,
    }),
  }),
];
