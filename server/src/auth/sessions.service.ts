import { createHash, randomBytes } from 'node:crypto';
import { eq, lte, type SQL } from 'drizzle-orm';
import type { Language, Role } from '../codes/people.codes.js';
import type { Context } from '../context.js';
import { defineBatchedQuery } from '../database/batched-query.js';
import { buildAnyCondition } from '../database/prepared-query.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { disconnectSession } from '../realtime/realtime.service.js';
import { addDays, addHours } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import { sessions } from './auth.tables.js';

export interface CurrentUser {
  id: string;
  role: Role;
  displayName: string;
  language: Language;
}

export interface Session {
  id: string;
  phone: string;
  /** Null until a new number has chosen a role. */
  user: CurrentUser | null;
}

export const currentUserColumns = {
  id: users.id,
  role: users.role,
  displayName: users.displayName,
  language: users.language,
};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Opens a session for a verified phone and returns its bearer token. */
export async function createSession(
  { database, clock, config }: Context,
  phone: string,
  user: Pick<CurrentUser, 'id' | 'role'> | null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  const expiresAt =
    user?.role === 'staff'
      ? addHours(now, config.rules.staffSessionLifetimeHours)
      : addDays(now, config.rules.sessionLifetimeDays);
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), phone, userId: user?.id, createdAt: now, expiresAt });
  return token;
}

const findSession = defineBatchedQuery(
  database =>
    database
      .select({
        tokenHash: sessions.tokenHash,
        id: sessions.id,
        phone: sessions.phone,
        expiresAt: sessions.expiresAt,
        user: currentUserColumns,
      })
      .from(sessions)
      .leftJoin(users, eq(users.id, sessions.userId))
      .where(buildAnyCondition(sessions.tokenHash, 'keys'))
      .prepare('list_sessions'),
  session => session.tokenHash,
);

/** Returns the session of `token`, or throws 401. */
export async function authenticate(context: Context, token: string | undefined): Promise<Session> {
  const session = token && (await findSession(context.database, hashToken(token)));
  if (!session || session.expiresAt <= context.clock.now())
    throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or expired');
  return session;
}

/** Deletes the matching sessions, disconnects their sockets and unregisters their push tokens. */
async function endSessions(transaction: Transaction, condition: SQL): Promise<void> {
  const endedSessions = await transaction.database.delete(sessions).where(condition).returning();
  for (const { id, userId, pushToken } of endedSessions) {
    await disconnectSession(transaction, id);
    if (userId && pushToken) {
      await enqueueJob(transaction, 'syncPushToken', { userId, token: pushToken });
    }
  }
}

export function endSession(context: Context, sessionId: string): Promise<void> {
  return runTransaction(context, transaction =>
    endSessions(transaction, eq(sessions.id, sessionId)),
  );
}

export function endUserSessions(transaction: Transaction, userId: string): Promise<void> {
  return endSessions(transaction, eq(sessions.userId, userId));
}

export function endExpiredSessions(context: Context): Promise<void> {
  return runTransaction(context, transaction =>
    endSessions(transaction, lte(sessions.expiresAt, context.clock.now())),
  );
}
