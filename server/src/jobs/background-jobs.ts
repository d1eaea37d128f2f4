import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, runOnce, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context.js';
import { sendPush, syncPushToken } from '../notifications/push.jobs.js';
import type { JobPayloads } from './job-queue.js';
import { periodicTasks } from './periodic-tasks.js';

const TICK_INTERVAL_MS = 15_000;
const WORKER_CONCURRENCY = 4;
const RESULT_WRITE_FRAME = /\bbatch(Complete|Fail)Jobs\b/;

/**
 * Starts the job queue's worker and the periodic tasks. Returns a function that stops both. The
 * periodic tasks run on a timer, because a killed worker's job stays locked for 4 hours.
 */
export async function startBackgroundJobs(
  context: Context,
  pool: pg.Pool,
): Promise<() => Promise<void>> {
  const runner = await run({
    ...createRunnerOptions(context, pool),
    concurrency: WORKER_CONCURRENCY,
  });
  const stopController = new AbortController();
  const periodicLoop = runPeriodicLoop(context, stopController.signal);

  return async () => {
    stopController.abort();
    await Promise.all([periodicLoop, runner.stop()]);
  };
}

/**
 * An `unhandledRejection` listener. graphile-worker does not await the write of a job's result, so a
 * dropped connection would end the process. `releaseAbandonedJobs` requeues that job. Any other
 * `error` is thrown, as Node does by default.
 */
export function handleQueueRejection({ logger }: Context, error: unknown): void {
  const isResultWrite = error instanceof Error && RESULT_WRITE_FRAME.test(error.stack ?? '');
  if (!isResultWrite) throw error;
  logger.error({ err: error }, "Writing a job's result failed");
}

/** Runs the periodic tasks and the queued jobs once, and throws if a periodic task fails. */
export async function runDueJobs(context: Context, pool: pg.Pool): Promise<void> {
  for (const task of periodicTasks) await task(context);
  await runQueuedJobs(context, pool);
}

export function runQueuedJobs(context: Context, pool: pg.Pool): Promise<void> {
  return runOnce(createRunnerOptions(context, pool));
}

async function runPeriodicLoop(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    for (const task of periodicTasks) {
      await task(context).catch(error =>
        context.logger.error({ err: error, task: task.name }, 'Periodic task failed'),
      );
    }
    await sleep(TICK_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}

function createRunnerOptions(context: Context, pool: pg.Pool): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    parsedCronItems: [],
    // The library's messages can quote query parameters, so only the serialised error is logged.
    logger: new Logger(() => (level, _message, meta) => {
      if (level === 'error') context.logger.error({ err: meta?.error }, 'Job failed');
    }),
    taskList: {
      sendPush: payload => sendPush(context, payload as JobPayloads['sendPush']),
      syncPushToken: payload => syncPushToken(context, payload as JobPayloads['syncPushToken']),
    },
  };
}
