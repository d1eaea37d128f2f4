import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import { createFamily } from '../../testing/factories.js';
import { addRelative, createClaimedElder } from '../../testing/family-factories.js';
import { countWaitingLocks } from '../../testing/locks.js';
import { createMedication, TUESDAY } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { runTransaction } from '../database/transaction.js';
import { processMissedDoses } from '../doses/missed-doses.service.js';
import { notifications } from '../notifications/notifications.tables.js';

const server = useTestServer();

/** Starts the deletion after the task has locked the elder's cursor, and before it alerts. */
async function deleteDuringMissedDoseTask(manager, family) {
  await createMedication(server, family);
  setThaiTime(server, TUESDAY, '10:01');
  let task, deletion;
  await runTransaction(server.context, async ({ database }) => {
    await database.execute(sql`LOCK TABLE dose_logs`);
    task = processMissedDoses(server.context);
    await expect.poll(() => countWaitingLocks(server)).toBe(1);
    deletion = Promise.resolve(server.request(manager).delete(`/elders/${family.elder.id}`));
    await expect.poll(() => countWaitingLocks(server)).toBe(2);
  });
  await task;
  return deletion;
}

it('deletes a claimed profile without a deadlock with the missed-dose task', async () => {
  const { elderUser, elder } = await createClaimedElder(server);
  const relative = await addRelative(server, elder);

  const response = await deleteDuringMissedDoseTask(elderUser, { relative, elder });

  expect(response.status).toBe(204);
  expect(server.logLines.filter(line => JSON.parse(line).err)).toEqual([]);
});

it('erases an alert that the missed-dose task writes during the deletion', async () => {
  const family = await createFamily(server);

  await deleteDuringMissedDoseTask(family.relative, family);

  expect(await server.database.$count(notifications)).toBe(0);
});
