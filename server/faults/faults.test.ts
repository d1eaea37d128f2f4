import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { dropDatabase } from '../dev/database-admin.js';
import { GatewayReceiver } from '../dev/gateway-receiver.js';
import { createProductionProcess } from '../dev/server-process.js';
import { stepSchema } from '../src/codes/booking.codes.js';
import { payments } from '../src/payments/payments.tables.js';
import { addDays, addSeconds, getThaiDate } from '../src/time/thai-time.js';
import {
  createFamily,
  createHospital,
  createStaff,
  createVerifiedCarer,
  insertBooking,
} from '../testing/factories.js';
import { createTestDatabase, TestServer } from '../testing/test-server.js';
import { Workload } from './workload.js';

const KILL_COUNT = 20;
const CARER_COUNT = 4;
const DEADLINE_COUNT = 30;

// Only arranges and inspects the database. It serves no request and runs no job.
const fixtureServer = new TestServer();
const receiver = new GatewayReceiver();
let databaseUrl;
let processes;
let workload;
let unpaidBookingIds;

async function selectValues(query, values?) {
  const { rows } = await fixtureServer.database.$client.query({
    text: query,
    values,
    rowMode: 'array',
  });
  return rows.map(row => row.join(' '));
}

/** Creates an accepted booking whose deposit falls due while the faults run. */
async function createUnpaidBooking(dueSeconds) {
  const carer = await createVerifiedCarer(fixtureServer, { kind: 'nurse' });
  const now = new Date();
  const booking = await insertBooking(fixtureServer, await createFamily(fixtureServer), {
    date: getThaiDate(addDays(now, 5)),
    status: 'awaiting_deposit',
    carerId: carer.id,
  });
  await fixtureServer.database.insert(payments).values({
    bookingId: booking.id,
    part: 'deposit',
    amount: booking.deposit,
    status: 'awaiting',
    dueAt: addSeconds(now, dueSeconds),
    createdAt: now,
  });
  return booking.id;
}

async function injectFaults() {
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    receiver.behavior = killIndex >= 5 && killIndex < 10 ? 'fail' : 'accept';
    await sleep(randomInt(200, 1000));
    if (killIndex % 5 === 2) {
      await selectValues(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()`);
      await sleep(randomInt(1000, 2000));
    }
    const serverProcess = processes[killIndex % 2];
    if (!serverProcess.isRunning()) throw new Error(`${serverProcess.url} exited by itself`);
    await serverProcess.stop('SIGKILL');
    await serverProcess.start();
  }
  workload.isStopping = true;
}

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  fixtureServer.clock.set(new Date());
  await fixtureServer.start(databaseUrl);
  const gatewayUrl = await receiver.start();
  // The processes use the system clock, so carers may depart weeks early.
  const settings = { DEPARTURE_WINDOW_HOURS: '2000' };
  processes = await Promise.all(
    [0, 1].map(() => createProductionProcess(databaseUrl, gatewayUrl, settings).start()),
  );
  unpaidBookingIds = await Promise.all(
    Array.from({ length: DEADLINE_COUNT }, (_, index) => createUnpaidBooking(5 + index)),
  );

  const urls = processes.map(serverProcess => serverProcess.url);
  workload = new Workload(
    urls,
    await createStaff(fixtureServer),
    await createHospital(fixtureServer),
  );
  const clients = Array.from({ length: CARER_COUNT }, async () => {
    const families = [await createFamily(fixtureServer), await createFamily(fixtureServer)];
    await workload.run(await createVerifiedCarer(fixtureServer), families);
  });
  await Promise.all([injectFaults(), ...clients]);
  console.log(`${workload.timelines.size} jobs ran, with ${workload.retryCount} retried requests`);
});

afterAll(async () => {
  workload.isStopping = true;
  workload.sockets.forEach(socket => socket.off().close());
  await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')));
  receiver.stop();
  await fixtureServer.stop();
  await dropDatabase(databaseUrl);
});

it('keeps every acknowledged booking', async () => {
  expect((await selectValues(`SELECT id FROM bookings WHERE service = 'escort'`)).sort()).toEqual(
    workload.acknowledged.bookingIds.sort(),
  );
});

it('keeps every acknowledged slip approval', async () => {
  expect((await selectValues(`SELECT id FROM slips WHERE status = 'approved'`)).sort()).toEqual(
    workload.acknowledged.slipIds.sort(),
  );
});

it('records every acknowledged step once', async () => {
  expect((await selectValues('SELECT booking_id, step FROM status_events')).sort()).toEqual(
    workload.acknowledged.steps.sort(),
  );
});

it('gives each contested date to exactly one family', async () => {
  const winnerCounts =
    await selectValues(`SELECT DISTINCT count(*) FILTER (WHERE bookings.status <> 'cancelled')
    FROM bookings JOIN offers ON offers.booking_id = bookings.id GROUP BY offers.carer_id, bookings.date`);

  expect(winnerCounts).toEqual(['1']);
});

it('applies each deadline once', async () => {
  const query = `SELECT booking_id FROM booking_history WHERE status = 'cancelled' AND booking_id = ANY ($1)`;

  await expect
    .poll(async () => (await selectValues(query, [unpaidBookingIds])).sort())
    .toEqual(unpaidBookingIds.sort());
});

it('stores one notification for each step and recipient', async () => {
  const counts = await selectValues(`SELECT DISTINCT count(*) FROM notifications
    WHERE starts_with(type, 'step_') GROUP BY user_id, target->>'bookingId'`);

  expect(counts).toEqual([String(stepSchema.options.length)]);
});

it('stores no notification twice', async () => {
  const duplicates = await selectValues(`SELECT type FROM notifications
    WHERE target ? 'bookingId' GROUP BY user_id, type, target HAVING count(*) > 1`);

  expect(duplicates).toEqual([]);
});

it('delivers a push for every notification', async () => {
  async function listUndeliveredIds() {
    const deliveredIds = new Set(
      receiver.acceptedRequests.map(({ body }) => JSON.parse(body).data.notificationId),
    );
    return (await selectValues('SELECT id FROM notifications')).filter(id => !deliveredIds.has(id));
  }

  await expect.poll(listUndeliveredIds).toEqual([]);
});

it('leaves every client with the whole timeline', async () => {
  const listStepCounts = () => [
    ...new Set([...workload.timelines.values()].map(steps => steps.size)),
  ];

  await expect.poll(listStepCounts).toEqual([stepSchema.options.length]);
});
