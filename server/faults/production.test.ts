import { spawnSync } from 'node:child_process';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { connectToUrl, dropDatabase } from '../dev/database-admin.js';
import { GatewayReceiver } from '../dev/gateway-receiver.js';
import { createProductionProcess } from '../dev/server-process.js';
import { createTestDatabase } from '../testing/test-server.js';

const receiver = new GatewayReceiver();
let databaseUrl;
let gatewayUrl;
let server;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  gatewayUrl = await receiver.start();
});
beforeEach(async () => {
  receiver.behavior = 'accept';
  server = await createProductionProcess(databaseUrl, gatewayUrl, {
    GATEWAY_TIMEOUT_SECONDS: '3',
  }).start();
});
afterEach(() => server.stop('SIGKILL'));
afterAll(async () => {
  receiver.stop();
  await dropDatabase(databaseUrl);
});

const requestCode = phone =>
  fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone }),
  });

it('refuses to start without its settings, and names them', () => {
  const { status, stderr } = spawnSync(process.execPath, ['dist/main.js'], {
    env: {},
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('ENCRYPTION_KEYS is required'),
  });
});

it("serves the console at a page's URL", async () => {
  expect(await (await fetch(`${server.url}/staff/slips`)).text()).toContain('src="/staff/_expo/');
});

it("lets a browser store the console's script", async () => {
  const [, scriptPath] = (await (await fetch(`${server.url}/staff`)).text()).match(/src="(.+?)"/);

  const { headers } = await fetch(server.url + scriptPath, { method: 'HEAD' });

  expect(headers.get('cache-control')).toBe('public, max-age=604800');
});

it.each([
  ['/dev/sms?phone=%2B66810000001', 404],
  ['/metrics', 401],
])('answers %s with %i', async (path, expectedStatus) => {
  expect((await fetch(server.url + path)).status).toBe(expectedStatus);
});

it('sends the sign-in code to SMS_GATEWAY_URL', async () => {
  await requestCode('0812345678');

  expect(JSON.parse(receiver.acceptedRequests.at(-1).body)).toMatchObject({
    phone: '+66812345678',
    text: expect.stringMatching(/\d{6}/),
  });
});

it("keeps running when the connection drops while a job's result is written", async () => {
  const { $client: pool } = await connectToUrl(databaseUrl);
  await pool.query(`
    CREATE SEQUENCE drop_count;
    CREATE FUNCTION drop_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      PERFORM nextval('drop_count'), pg_terminate_backend(pg_backend_pid());
      RETURN OLD;
    END $$;
    CREATE TRIGGER drop_connection BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION drop_connection()`);

  await pool.query(`SELECT graphile_worker.add_job('sendPush',
    json_build_object('notificationId', gen_random_uuid()))`);
  await expect
    .poll(async () => (await pool.query('SELECT is_called FROM drop_count')).rows)
    .toEqual([{ is_called: true }]);
  await pool.query('DROP FUNCTION drop_connection CASCADE');
  await pool.end();

  expect(await server.stop('SIGTERM')).toBe(0);
});

it('answers a request in progress before it exits on SIGTERM', async () => {
  receiver.behavior = 'hang';
  const requestCount = receiver.requestCount;
  const response = requestCode('0812345679');
  await expect.poll(() => receiver.requestCount).toBe(requestCount + 1);

  const exitCode = await server.stop('SIGTERM');

  expect({ exitCode, code: (await (await response).json()).code }).toEqual({
    exitCode: 0,
    code: 'sms_unavailable',
  });
});
