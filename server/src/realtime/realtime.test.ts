import { describe, expect, it } from 'vitest';
import {
  createElder,
  createFamily,
  createRelative,
  createStaff,
  createUser,
  createVerifiedCarer,
  insertBooking,
} from '../../testing/factories.js';
import { TestServer, useTestServer } from '../../testing/test-server.js';
import { runTransaction } from '../database/transaction.js';
import {
  evictFromBooking,
  publishAccessEnded,
  publishChange,
  publishStatus,
} from './realtime.service.js';

const server = useTestServer();

async function createJob(status = 'in_progress') {
  const family = await createFamily(server);
  const carer = await createVerifiedCarer(server);
  const booking = await insertBooking(server, family, { status, carerId: carer.id });
  return { ...family, carer, booking };
}

async function joinBooking(user, booking, target = server) {
  const socket = await target.connectSocket(user);
  const { joined } = await socket.emitWithAck('booking:join', { bookingId: booking.id });
  return { socket, joined };
}

const publishArrival = (context, { booking, carer }) =>
  publishStatus(context, {
    bookingId: booking.id,
    step: 'arrived',
    at: server.clock.now(),
    byUserId: carer.id,
  });

/** Events arrive in order, so the names before a final marker event are all that were sent. */
async function listEventNames(socket, user) {
  await publishChange(server.context, [user.id], ['Health']);
  await expect.poll(() => socket.events.at(-1)?.payload.tags).toEqual(['Health']);
  return socket.events.slice(0, -1).map(({ event }) => event);
}

describe('connecting', () => {
  it.each([undefined, { token: 'unknown' }, { token: { nested: true } }])(
    'refuses %j',
    async user => {
      await expect(server.connectSocket(user)).rejects.toThrow('unauthenticated');
    },
  );
});

describe('booking rooms', () => {
  async function createOtherElder() {
    const user = await createUser(server, 'elder');
    await createElder(server, user);
    return user;
  }

  it.each([
    ['a linked relative', true, job => job.relative],
    ['the assigned carer', true, job => job.carer],
    ['staff', true, () => createStaff(server)],
    ['an unrelated relative', false, () => createRelative(server)],
    ['another elder', false, createOtherElder],
    ['an unassigned carer', false, () => createVerifiedCarer(server)],
  ])('answers %s with joined: %s', async (_name, expectedJoined, getUser) => {
    const job = await createJob();

    expect((await joinBooking(await getUser(job), job.booking)).joined).toBe(expectedJoined);
  });

  it('refuses the carer after the job', async () => {
    const job = await createJob('awaiting_balance');

    expect((await joinBooking(job.carer, job.booking)).joined).toBe(false);
  });

  it('refuses a malformed booking ID', async () => {
    expect((await joinBooking(await createRelative(server), { id: "1' OR true" })).joined).toBe(
      false,
    );
  });

  it('delivers a status to a socket on another process', async () => {
    const job = await createJob();
    const secondServer = new TestServer();
    await secondServer.start(server.context.config.databaseUrl);
    const { socket } = await joinBooking(job.relative, job.booking, secondServer);

    await publishArrival(server.context, job);

    const eventNames = await listEventNames(socket, job.relative);
    await secondServer.stop();
    expect(eventNames).toEqual(['status']);
  });

  it('delivers no status from a transaction that rolls back', async () => {
    const job = await createJob();
    const { socket } = await joinBooking(job.relative, job.booking);

    await runTransaction(server.context, async transaction => {
      await publishArrival(transaction, job);
      throw new Error('rollback');
    }).catch(() => {});

    expect(await listEventNames(socket, job.relative)).toEqual([]);
  });

  it('delivers no status after access to the elder ends', async () => {
    const job = await createJob();
    const { socket } = await joinBooking(job.relative, job.booking);

    await publishAccessEnded(server.context, job.relative.id, job.elder.id);
    await publishArrival(server.context, job);

    expect(await listEventNames(socket, job.relative)).toEqual(['access_ended']);
  });

  it('delivers no status after eviction from the booking', async () => {
    const job = await createJob();
    const { socket } = await joinBooking(job.carer, job.booking);

    await evictFromBooking(server.context, job.carer.id, job.booking.id);
    await publishArrival(server.context, job);

    expect(await listEventNames(socket, job.carer)).toEqual([]);
  });
});

it('makes clients reconnect after the LISTEN connection drops', async () => {
  const socket = await server.connectSocket(await createRelative(server));
  const firstSocketId = socket.id;

  await server.database.$client.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );

  await expect.poll(() => socket.connected && socket.id !== firstSocketId).toBe(true);
});
