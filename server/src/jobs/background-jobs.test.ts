import { expect, it, vi } from 'vitest';
import { createRelative } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { runTransaction } from '../database/transaction.js';
import { notifyUsers } from '../notifications/notify.service.js';

const server = useTestServer();
const text = { title: 'Title', body: 'Body' };
const message = {
  type: 'test',
  category: 'bookings',
  text: { th: text, en: text },
  target: { screen: 'home' },
};

const runSql = text => server.database.$client.query(text);

async function createNotifiedUser() {
  const user = await createRelative(server);
  await runTransaction(server.context, transaction => notifyUsers(transaction, [user.id], message));
  return user;
}

it('sends no push for a transaction that rolls back', async () => {
  const user = await createRelative(server);

  const result = runTransaction(server.context, async transaction => {
    await notifyUsers(transaction, [user.id], message);
    throw new Error('rollback');
  });

  await expect(result).rejects.toThrow('rollback');
  expect(await server.listPushes(user)).toEqual([]);
});

it('delays the retry of a failed push', async () => {
  await createNotifiedUser();
  vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('status 500'));

  await server.runDueJobs();

  const { rows } = await runSql(
    'SELECT attempts, run_at > created_at AS delayed FROM graphile_worker.jobs',
  );
  expect(rows).toEqual([{ attempts: 1, delayed: true }]);
});

it('delivers a push that a killed worker had locked', async () => {
  const user = await createNotifiedUser();
  await runSql(
    `UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '2 minutes'`,
  );

  await server.runDueJobs();

  expect(server.pushGateway.listPushes(user.id)).toHaveLength(1);
});
