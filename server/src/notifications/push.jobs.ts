import { and, eq } from 'drizzle-orm';
import { sessions } from '../auth/auth.tables.js';
import type { Context } from '../context.js';
import type { JobPayloads } from '../jobs/job-queue.js';
import { users } from '../users/users.tables.js';
import { notifications } from './notifications.tables.js';

export async function sendPush(
  { database, cipher, pushGateway }: Context,
  { notificationId }: JobPayloads['sendPush'],
): Promise<void> {
  const [row] = await database
    .select({ notification: notifications, language: users.language })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.id, notificationId));
  if (!row) return;

  const { userId, text, target } = row.notification;
  const { title, body } = cipher.decrypt(text)[row.language];
  await pushGateway.send(userId, title, body, { ...target, notificationId });
}

/** Sends the token's current state, so that retries give the same result in any order. */
export async function syncPushToken(
  { database, pushGateway }: Context,
  { userId, token }: JobPayloads['syncPushToken'],
): Promise<void> {
  const sessionCount = await database.$count(
    sessions,
    and(eq(sessions.userId, userId), eq(sessions.pushToken, token)),
  );
  if (sessionCount > 0) await pushGateway.register(userId, token);
  else await pushGateway.unregister(userId, token);
}
