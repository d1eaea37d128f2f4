import type { Context } from '../context.js';

/** Processes a periodic task's rows in order. A failure is logged and does not block the rest. */
export async function processEach<Row>(
  context: Context,
  rows: Row[],
  processRow: (row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) {
    await processRow(row).catch(error =>
      context.logger.error({ err: error }, 'A periodic task failed for one row'),
    );
  }
}
