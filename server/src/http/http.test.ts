import { DrizzleQueryError } from 'drizzle-orm';
import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createRelative } from '../../testing/factories.js';
import { TestServer, useTestServer } from '../../testing/test-server.js';
import { createLogger } from '../logger.js';
import { createMetricsHandler } from './metrics.js';

const environment = { SIGN_IN_REQUESTS_PER_ADDRESS_HOURLY: '2', TRUSTED_PROXY_COUNT: '1' };
const server = useTestServer(environment);

async function postUser(values) {
  const body = { role: 'relative', displayName: 'Ploy', language: 'th', ...values };
  return server
    .request(await createRelative(server))
    .post('/me')
    .send(body);
}

describe('input errors', () => {
  it.each([
    [{ displayName: undefined }, { displayName: 'required' }],
    [{ displayName: '   ' }, { displayName: 'required' }],
    [{ displayName: 'ก'.repeat(81) }, { displayName: 'too_long' }],
    [{ displayName: 'a\0b' }, { displayName: 'invalid' }],
    [{ language: 'fr' }, { language: 'invalid' }],
    [{ isAdmin: true }, { isAdmin: 'unknown_field' }],
  ])('reports %j as %j', async (values, expectedFields) => {
    expect(await postUser(values)).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', fields: expectedFields },
    });
  });

  it('counts a Thai letter with its marks as one character', async () => {
    expect((await postUser({ displayName: 'ที่'.repeat(80) })).status).toBe(200);
  });

  it('answers an unknown path with a JSON 404', async () => {
    expect(await server.request().get('/dev/sms')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('responses', () => {
  it('carry the server time, a request ID and HSTS', async () => {
    const { headers } = await server.request().get('/health');

    expect(headers).toMatchObject({
      'x-server-time': server.clock.now().toISOString(),
      'x-request-id': expect.any(String),
      'strict-transport-security': expect.stringContaining('max-age='),
    });
  });

  it('of the API are never stored, framed or run as a page', async () => {
    const { headers } = await server.request().get('/health');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  });

  it('of a page allow only its own scripts', async () => {
    const { headers } = await server.request().get('/delete-account');

    expect(headers['content-security-policy']).toContain("script-src 'self';");
  });

  it('include Swagger UI', async () => {
    expect((await server.request().get('/api-docs/')).text).toContain('swagger-ui');
  });
});

describe('rate limits', () => {
  const requestCode = (target, address, index) =>
    target
      .request()
      .post('/auth/code')
      .set('X-Forwarded-For', address)
      .send({ phone: `081234567${index}` });

  it('hold across processes', async () => {
    const secondServer = new TestServer();
    await secondServer.start(server.context.config.databaseUrl, environment);
    await requestCode(server, '192.0.2.1', 1);
    await requestCode(server, '192.0.2.1', 2);

    const response = await requestCode(secondServer, '192.0.2.1', 3);

    await secondServer.stop();
    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('count each forwarded address separately', async () => {
    await requestCode(server, '192.0.2.1', 1);
    await requestCode(server, '192.0.2.1', 2);

    expect((await requestCode(server, '192.0.2.2', 3)).status).toBe(200);
  });
});

describe('logs', () => {
  it('omit the parameters of a failed query', () => {
    const lines = [];
    const error = new DrizzleQueryError(
      'SELECT $1',
      ['Penicillin'],
      new Error('Connection terminated'),
    );

    createLogger('info', { write: line => lines.push(line) }).error(
      { err: error },
      'Request failed',
    );

    expect(lines).toEqual([expect.not.stringContaining('Penicillin')]);
  });
});

describe('metrics', () => {
  const request = supertest(express().get('/metrics', createMetricsHandler('token')));

  it('are refused without the token', async () => {
    expect((await request.get('/metrics').auth('other', { type: 'bearer' })).status).toBe(401);
  });

  it('report request durations by operation', async () => {
    await server.request().get('/health');

    const { text } = await request.get('/metrics').auth('token', { type: 'bearer' });

    expect(text).toContain(
      'http_request_duration_seconds_count{operationId="getHealth",status="200"}',
    );
  });
});
