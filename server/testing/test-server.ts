import { randomBytes } from 'node:crypto';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { FixedClock } from '../dev/clocks.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../dev/database-admin.js';
import { DEV_DEFAULTS, getDevDatabaseUrl } from '../dev/dev-environment.js';
import { FakePushGateway, FakeSmsGateway } from '../dev/fake-gateways.js';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config/config.js';
import { connectDatabase } from '../src/database/connection.js';
import { runDueJobs, runQueuedJobs } from '../src/jobs/background-jobs.js';
import { createLogger } from '../src/logger.js';

/** Monday 8 November 2027, 09:00 Thai time. */
const TEST_START_TIME = new Date('2027-11-08T09:00:00+07:00');

/** One server process on loopback, with a fixed clock and recording gateways. */
export class TestServer {
  clock = new FixedClock(TEST_START_TIME);
  smsGateway = new FakeSmsGateway();
  pushGateway = new FakePushGateway();
  logLines = [];
  sockets = [];

  async start(databaseUrl, environment = {}) {
    const config = loadConfig({
      ...DEV_DEFAULTS,
      PORT: '0',
      DATABASE_URL: databaseUrl,
      ...environment,
    });
    const logger = createLogger('info', { write: line => this.recordLogLine(line) });
    const { clock, smsGateway, pushGateway } = this;
    this.database = await connectDatabase(config);
    this.app = await createApp({
      database: this.database,
      clock,
      smsGateway,
      pushGateway,
      config,
      logger,
    });
    this.context = this.app.context;
    this.url = `http://127.0.0.1:${await this.app.listen('127.0.0.1')}`;
  }

  async stop() {
    this.closeSockets();
    await this.app.close();
    await this.database.$client.end();
  }

  recordLogLine(line) {
    this.logLines.push(line);
    if (JSON.parse(line).err) console.error(line);
  }

  /** Returns a supertest agent that sends the token of `user`, if given. */
  request(user?) {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  /** Connects a socket as `user`. Its `events` array records each `{ event, payload }`. */
  async connectSocket(user) {
    const socket = io(this.url, {
      auth: { token: user?.token },
      transports: ['websocket'],
      forceNew: true,
    });
    this.sockets.push(socket);
    socket.events = [];
    socket.onAny((event, payload) => socket.events.push({ event, payload }));
    await new Promise((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return socket;
  }

  closeSockets() {
    this.sockets.splice(0).forEach(socket => socket.close());
  }

  /** Runs the periodic tasks, then the queued jobs. */
  runDueJobs() {
    return runDueJobs(this.context, this.database.$client);
  }

  /** Delivers the queued pushes and returns all that `user` has received. */
  async listPushes(user) {
    await runQueuedJobs(this.context, this.database.$client);
    return this.pushGateway.listPushes(user.id);
  }

  /** Empties the database and resets the clock. */
  async reset() {
    const pool = this.database.$client;
    const { rows } = await pool.query(
      `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'`,
    );
    await pool.query(
      `TRUNCATE ${rows.map(row => row.name).join(', ')}, graphile_worker._private_jobs`,
    );
    this.clock.set(TEST_START_TIME);
    this.logLines.length = 0;
  }
}

/** Copies `templateName`, by default the migrated template, and returns the copy's URL. */
export async function createTestDatabase(templateName = inject('templateName')) {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `${inject('templateName')}_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

/** Runs a server for the calling test file, with an empty database for each test. */
export function useTestServer(environment = {}) {
  const server = new TestServer();
  let databaseUrl;
  beforeAll(async () => {
    databaseUrl = await createTestDatabase();
    await server.start(databaseUrl, environment);
  });
  beforeEach(() => server.reset());
  afterEach(() => server.closeSockets());
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return server;
}
