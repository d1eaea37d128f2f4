import { Router } from 'express';

import type {
  RequestSignInCodeApiResponse,
  User,
  VerifySignInCodeApiResponse,
} from '../../../src/api/generated';

export const FAKE_SIGN_IN_CODE = '012345';

interface AccountTables {
  user: User | null;
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    phone: '+66812345678',
    role: 'relative',
    displayName: 'Ploy',
    language: 'en',
    ...overrides,
  };
}

export function createAccountTables(): AccountTables {
  return { user: null };
}

export function createAccountHandlers(tables: AccountTables): Router {
  return Router()
    .post('/auth/code', (request, response) => {
      const now = Date.parse(String(response.get('X-Server-Time')));
      response.json({
        phone: request.body.phone,
        expiresAt: new Date(now + 300_000).toISOString(),
        resendAt: new Date(now + 60_000).toISOString(),
      } satisfies RequestSignInCodeApiResponse);
    })
    .post('/auth/verify', (request, response) => {
      if (request.body.code === FAKE_SIGN_IN_CODE) {
        response.json({ token: 'token', user: tables.user } satisfies VerifySignInCodeApiResponse);
      } else {
        response
          .status(400)
          .json({ code: 'code_incorrect', details: { remainingAttemptCount: 4 } });
      }
    })
    .post('/auth/signout', (_request, response) => response.sendStatus(204))
    .get('/me', (_request, response) => response.json(tables.user))
    .patch('/me', (request, response) => {
      tables.user = createUser({ ...tables.user, ...request.body });
      response.json(tables.user);
    })
    .post('/me', (request, response) => {
      tables.user = createUser(request.body);
      response.json(tables.user);
    });
}
