import pg from 'pg';

/** Returns the PostgreSQL error behind `error`. Drizzle wraps it as `cause`. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? getDatabaseError(error.cause) : undefined;
}
