import { eq, or, sql } from 'drizzle-orm';
import { sessions } from '../auth/auth.tables.js';
import type { Context } from '../context.js';
import { acquireLock, runTransaction } from '../database/transaction.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { publishChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import type { NotificationCategory } from './notifications.codes.js';
import type { NotificationSettings } from './notifications.schemas.js';

export async function getNotificationSettings(
  { database }: Context,
  userId: string,
): Promise<NotificationSettings> {
  const [user] = await database
    .select({ mutedCategories: users.mutedCategories })
    .from(users)
    .where(eq(users.id, userId));
  return { mutedCategories: user?.mutedCategories ?? [] };
}

/** Changes one category in one statement, so that concurrent changes to others are kept. */
export async function setCategoryMuted(
  context: Context,
  userId: string,
  category: NotificationCategory,
  isMuted: boolean,
): Promise<void> {
  const otherCategories = sql`array_remove(${users.mutedCategories}, ${category})`;
  await context.database
    .update(users)
    .set({
      mutedCategories: isMuted
        ? sql`array_append(${otherCategories}, ${category})`
        : otherCategories,
    })
    .where(eq(users.id, userId));
  await publishChange(context, [userId], ['Me']);
}

/** Moves `token` to this session, so that a device gets only its current account's pushes. */
export function registerPushToken(
  context: Context,
  sessionId: string,
  token: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    await acquireLock(transaction, `push-token:${token}`);
    const affectedSessions = await transaction.database
      .select({ id: sessions.id, userId: sessions.userId, pushToken: sessions.pushToken })
      .from(sessions)
      .where(or(eq(sessions.id, sessionId), eq(sessions.pushToken, token)))
      .for('update');

    for (const { id, userId, pushToken: previousToken } of affectedSessions) {
      const pushToken = id === sessionId ? token : null;
      if (!userId || pushToken === previousToken) continue;
      await transaction.database.update(sessions).set({ pushToken }).where(eq(sessions.id, id));
      for (const changedToken of [previousToken, pushToken].filter(value => value !== null)) {
        await enqueueJob(transaction, 'syncPushToken', { userId, token: changedToken });
      }
    }
  });
}
