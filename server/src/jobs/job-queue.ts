import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';

// graphile-worker waits e^attempt seconds between attempts, so 12 attempts span about 14 hours.
const MAX_ATTEMPT_COUNT = 12;

export interface JobPayloads {
  sendPush: { notificationId: string };
  syncPushToken: { userId: string; token: string };
}

export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Transaction,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await transaction.database.execute(
    sql`SELECT 1 FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})`,
  );
}

/**
 * Requeues the jobs of killed workers, which graphile-worker would keep locked for 4 hours. No job
 * runs for a minute, because gateway calls time out sooner. The queue keeps PostgreSQL's time.
 */
export async function releaseAbandonedJobs({ database }: Context): Promise<void> {
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - interval '1 minute'`);
}
