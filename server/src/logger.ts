import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';
import { getDatabaseError } from './database/errors.js';

// Lines are written in batches, at least once a second and at exit, to save a write per request.
const BUFFERED_OUTPUT = { sync: false, minLength: 4096, periodicFlush: 1000 };

export function createLogger(
  level: string,
  destination: DestinationStream = pino.destination(BUFFERED_OUTPUT),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Omits the messages of database errors, because they quote query parameters and row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const databaseError = getDatabaseError(error);
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  return {
    type: error.constructor.name,
    message: databaseError || query ? undefined : error.message,
    query,
    sqlState: databaseError?.code,
    constraint: databaseError?.constraint,
    stack: error.stack?.replace(error.message, ''),
  };
}
