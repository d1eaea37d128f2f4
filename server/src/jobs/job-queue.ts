import { sql } from 'drizzle-orm';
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
