import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { instantSchema } from '../http/schemas.js';
import { userSchema } from '../users/users.schemas.js';
import { signInCodeSchema } from './auth.schemas.js';
import { sendSignInCode, verifySignInCode } from './auth.service.js';
import { phoneSchema } from './phone.js';
import { endSession } from './sessions.service.js';

export const authRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Sends a sign-in code by SMS',
    method: 'post',
    path: '/auth/code',
    tags: ['Auth'],
    access: 'public',
    rateLimit: 'signIn',
    body: z.strictObject({ phone: phoneSchema }),
    response: z.object({ phone: z.string(), expiresAt: instantSchema, resendAt: instantSchema }),
    handle: ({ context, body }) => sendSignInCode(context, body.phone),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchanges a sign-in code for a session token; user is null for a new number',
    method: 'post',
    path: '/auth/verify',
    tags: ['Auth'],
    access: 'public',
    rateLimit: 'signIn',
    body: z.strictObject({ phone: phoneSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema.nullable() }),
    handle: ({ context, body }) => verifySignInCode(context, body.phone, body.code),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Ends the session and removes its push token',
    method: 'post',
    path: '/auth/signout',
    tags: ['Auth'],
    access: 'session',
    handle: ({ context, session }) => endSession(context, session.id),
  }),
];
