import { randomInt } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createRelative, createStaff } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

vi.mock('node:crypto', async importOriginal => {
  const crypto = await importOriginal();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const PHONE = '+66812345678';
const server = useTestServer();

const requestCode = (phone = PHONE) => server.request().post('/auth/code').send({ phone });
const verifyCode = (code, phone = PHONE) =>
  server.request().post('/auth/verify').send({ phone, code });
const getSentCode = () => server.smsGateway.getLastCode(PHONE);
const getIncorrectCode = () => (getSentCode() === '000000' ? '111111' : '000000');

async function failVerification(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await verifyCode(getIncorrectCode());
}

describe('phone numbers', () => {
  it.each([
    '081-234-5678',
    '+66812345678',
    '+66 0812345678',
    '๐๘๑๒๓๔๕๖๗๘',
    '0066812345678',
    ' (081) 234 5678 ',
    '66812345678',
  ])('signs %s in to the account stored as +66812345678', async typedPhone => {
    const user = await createRelative(server, { phone: PHONE });
    await requestCode(typedPhone);

    const { body } = await verifyCode(getSentCode(), typedPhone);

    expect(body.user).toMatchObject({ id: user.id, phone: PHONE });
  });

  it.each([
    ['021234567', 'phone_not_mobile'],
    ['053123456', 'phone_not_mobile'],
    ['+6591234567', 'phone_not_thai'],
    ['08123', 'phone_invalid'],
    ['hello', 'phone_invalid'],
  ])('refuses %s with %s', async (phone, expectedCode) => {
    const { status, body } = await requestCode(phone);

    expect(status).toBe(400);
    expect(body).toMatchObject({ code: expectedCode, fields: { phone: expectedCode } });
  });

  it('answers the same for a number with and without an account', async () => {
    await createRelative(server, { phone: PHONE });

    const [registered, unregistered] = [await requestCode(), await requestCode('0898765432')];

    expect({ ...registered.body, phone: null }).toEqual({ ...unregistered.body, phone: null });
  });
});

describe('sign-in codes', () => {
  it.each(['012345', '012 345', '๐๑๒๓๔๕'])('accepts the code 012345 entered as %s', async code => {
    randomInt.mockReturnValueOnce(12345);
    await requestCode();

    expect((await verifyCode(code)).status).toBe(200);
  });

  it('refuses a code that was already used', async () => {
    await requestCode();
    await verifyCode(getSentCode());

    expect((await verifyCode(getSentCode())).body.code).toBe('code_expired');
  });

  it('refuses a code after 5 minutes', async () => {
    await requestCode();
    server.clock.advance({ minutes: 5 });

    expect((await verifyCode(getSentCode())).body.code).toBe('code_expired');
  });

  it('refuses a resend within 60 seconds', async () => {
    await requestCode();
    server.clock.advance({ seconds: 59 });

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { code: 'code_resend_too_soon' },
    });
  });

  it('replaces the old code on resend', async () => {
    randomInt.mockReturnValueOnce(111111).mockReturnValueOnce(222222);
    await requestCode();
    server.clock.advance({ seconds: 60 });
    await requestCode();

    expect((await verifyCode('111111')).body.code).toBe('code_incorrect');
  });

  it('allows an immediate resend when the SMS gateway failed', async () => {
    vi.spyOn(server.smsGateway, 'send').mockRejectedValueOnce(new Error('gateway timeout'));
    await requestCode().expect(503);

    expect((await requestCode()).status).toBe(200);
  });
});

describe('lockout', () => {
  it('refuses the correct code after five incorrect ones', async () => {
    await requestCode();
    await failVerification(5);

    expect(await verifyCode(getSentCode())).toMatchObject({
      status: 429,
      body: { code: 'phone_locked' },
    });
  });

  it('refuses a resend until 15 minutes have passed', async () => {
    await requestCode();
    await failVerification(5);
    server.clock.advance({ minutes: 14, seconds: 59 });

    expect((await requestCode()).body.code).toBe('phone_locked');
  });

  it('ends after 15 minutes', async () => {
    await requestCode();
    await failVerification(5);
    server.clock.advance({ minutes: 15 });
    await requestCode();

    expect((await verifyCode(getSentCode())).status).toBe(200);
  });

  it('keeps the attempt counter across a resend', async () => {
    await requestCode();
    await failVerification(4);
    server.clock.advance({ seconds: 60 });
    await requestCode('081-234-5678');

    expect((await verifyCode(getIncorrectCode())).body.code).toBe('phone_locked');
  });

  it('checks at most 5 of 50 concurrent incorrect codes', async () => {
    await requestCode();
    const hashCode = vi.spyOn(server.context.cipher, 'hashCode');

    await Promise.all(Array.from({ length: 50 }, () => verifyCode(getIncorrectCode())));

    expect(hashCode).toHaveBeenCalledTimes(5);
  });
});

describe('sessions', () => {
  async function signInNewNumber() {
    await requestCode();
    return (await verifyCode(getSentCode())).body;
  }

  it('returns no user for a new number', async () => {
    expect((await signInNewNumber()).user).toBeNull();
  });

  it('attaches the new account to the session', async () => {
    const session = await signInNewNumber();
    await server
      .request(session)
      .post('/me')
      .send({ role: 'relative', displayName: 'Ploy', language: 'th' });

    const { body } = await server.request(session).get('/me');

    expect(body).toMatchObject({ phone: PHONE, role: 'relative', displayName: 'Ploy' });
  });

  it.each(['carer', 'staff'])('refuses self-registration as %s', async role => {
    const session = await signInNewNumber();

    const { body } = await server
      .request(session)
      .post('/me')
      .send({ role, displayName: 'Ploy', language: 'th' });

    expect(body.fields).toEqual({ role: 'invalid' });
  });

  it('refuses the token after sign-out', async () => {
    const relative = await createRelative(server);
    await server.request(relative).post('/auth/signout');

    expect((await server.request(relative).get('/me')).status).toBe(401);
  });

  it('disconnects the socket at sign-out', async () => {
    const relative = await createRelative(server);
    const socket = await server.connectSocket(relative);

    await server.request(relative).post('/auth/signout');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('expires a staff session after 12 hours', async () => {
    const staff = await createStaff(server);
    server.clock.advance({ hours: 12 });

    expect((await server.request(staff).get('/me')).status).toBe(401);
  });

  it('deletes expired sessions and codes', async () => {
    await signInNewNumber();
    server.clock.advance({ days: 366 });

    await server.runDueJobs();

    const { rows } = await server.database.$client.query(
      'SELECT phone FROM sessions UNION SELECT phone FROM sign_in_codes',
    );
    expect(rows).toEqual([]);
  });
});
