import { expect } from '@playwright/test';
import { randomInt } from 'node:crypto';

import type { User } from '../../src/api/generated';

export const TEST_PHONES = {
  relative: '0810000001',
  elder: '0810000002',
  carer: '0810000003',
  staff: '0810000004',
};

/** Calls the real server. `get`, `post` and the like return the JSON body, and throw unless 2xx. */
export function createApiClient(token?: string) {
  /** A `FormData` body is sent as multipart. */
  async function send(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    const responseBody = await (hasJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  function createMethod(method: string) {
    return async (path: string, body?: unknown) => {
      const response = await send(method, path, body);
      if (response.status >= 300) {
        throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
      }
      return response.body;
    };
  }

  return {
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export interface Account {
  token: string;
  user: User;
  api: ReturnType<typeof createApiClient>;
}

const publicApi = createApiClient();

export async function getServerNow(): Promise<Date> {
  const { headers } = await publicApi.send('GET', '/health');
  return new Date(String(headers.get('X-Server-Time')));
}

/** Moves the clock and runs the due jobs. It never goes back, so tests can run in any order. */
export async function setClock(instant: Date | string): Promise<void> {
  const now = await getServerNow();
  if (new Date(instant) < now) {
    throw new Error(`setClock(${new Date(instant).toISOString()}) precedes ${now.toISOString()}`);
  }
  await publicApi.post('/dev/clock', { now: instant });
}

export async function advanceClock({ days = 0, hours = 0, minutes = 0 }): Promise<void> {
  const durationMs = ((days * 24 + hours) * 60 + minutes) * 60_000;
  await setClock(new Date((await getServerNow()).getTime() + durationMs));
}

/** Returns the Thai `YYYY-MM-DD` date that is `dayCount` days after the server's today. */
export async function getThaiDate(dayCount = 0): Promise<string> {
  const instant = new Date((await getServerNow()).getTime() + dayCount * 86_400_000);
  return instant.toLocaleDateString('en-CA', { timeZone: 'Asia/Bangkok' });
}

/** Moves the clock to the Thai time `HH:mm` on the next day, and returns that day's date. */
export async function startNextDayAt(time: string): Promise<string> {
  const date = await getThaiDate(1);
  await setClock(`${date}T${time}:00+07:00`);
  return date;
}

export function createPhoneNumber(): string {
  return `089${randomInt(1_000_000, 10_000_000)}`;
}

export async function getSmsCode(phone: string): Promise<string> {
  return (await publicApi.get(`/dev/sms?phone=${encodeURIComponent(phone)}`)).code;
}

export function listPushes(userId: string) {
  return publicApi.get(`/dev/pushes?userId=${userId}`);
}

/** Opens a session. `user` is null for a number without an account. */
export async function createSession(phone: string): Promise<Account> {
  const { body } = await publicApi.send('POST', '/auth/code', { phone });
  if (body.code === 'code_resend_too_soon') {
    await advanceClock({ minutes: 1 });
    await publicApi.post('/auth/code', { phone });
  }
  const session = await publicApi.post('/auth/verify', { phone, code: await getSmsCode(phone) });
  return { ...session, api: createApiClient(session.token) };
}

const accountByPhone = new Map<string, Account>();

/** Signs in to an existing account, and reuses its session while that is valid. */
export async function signIn(phone: string): Promise<Account> {
  const knownAccount = accountByPhone.get(phone);
  const isValid = (await knownAccount?.api.send('GET', '/me'))?.status === 200;
  if (!isValid) {
    // Another worker that signs in to the same phone replaces the code.
    await expect(async () => accountByPhone.set(phone, await createSession(phone))).toPass({
      timeout: 30_000,
    });
  }
  return accountByPhone.get(phone)!;
}

export async function createAccount(
  role: 'relative' | 'elder',
  displayName = role === 'elder' ? 'Malee' : 'Ploy',
): Promise<Account> {
  const account = await createSession(createPhoneNumber());
  const user = await account.api.post('/me', { role, displayName, language: 'en' });
  return { ...account, user };
}
