import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { listFamilyUserIds } from '../access/access.service.js';
import type { ScreenTarget } from '../codes/screen-target.js';
import type { Transaction } from '../database/transaction.js';
import { enqueueJob } from '../jobs/job-queue.js';
import { publishChange, publishNotification } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import type { NotificationCategory } from './notifications.codes.js';
import { notifications, type NotificationText } from './notifications.tables.js';

export interface NotificationMessage {
  /** A stable snake_case name, such as `carer_accepted`. */
  type: string;
  category: NotificationCategory;
  /** Appears on lock screens, so it names no medicine, condition or dose. */
  text: NotificationText;
  target: ScreenTarget;
  elderId?: string;
  /** A recipient gets at most one notification with a given key. */
  deduplicationKey?: string;
}

export function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  message: NotificationMessage,
): Promise<void> {
  return notifyMatchingUsers(transaction, inArray(users.id, userIds), message);
}

/** Notifies the elder's account and linked relatives, except `exceptUserId`, who caused it. */
export async function notifyFamily(
  transaction: Transaction,
  elderId: string,
  message: NotificationMessage,
  exceptUserId?: string | null,
): Promise<void> {
  const familyUserIds = await listFamilyUserIds(transaction, elderId);
  const userIds = familyUserIds.filter(userId => userId !== exceptUserId);
  await notifyUsers(transaction, userIds, { ...message, elderId });
}

export function notifyStaff(transaction: Transaction, message: NotificationMessage): Promise<void> {
  return notifyMatchingUsers(transaction, eq(users.role, 'staff'), message);
}

async function notifyMatchingUsers(
  transaction: Transaction,
  condition: SQL,
  message: NotificationMessage,
): Promise<void> {
  const { database, cipher, clock } = transaction;
  const recipients = await database
    .select({ id: users.id, language: users.language, mutedCategories: users.mutedCategories })
    .from(users)
    .where(and(condition, isNull(users.deletedAt)))
    .orderBy(users.id);

  for (const recipient of recipients) {
    const [notification] = await database
      .insert(notifications)
      .values({
        ...message,
        userId: recipient.id,
        text: cipher.encrypt(message.text),
        createdAt: clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: notifications.id });
    if (!notification) continue;

    await publishChange(transaction, [recipient.id], ['Notifications']);
    if (recipient.mutedCategories.includes(message.category)) continue;

    await enqueueJob(transaction, 'sendPush', { notificationId: notification.id });
    await publishNotification(transaction, recipient.id, {
      id: notification.id,
      ...message.text[recipient.language],
      target: message.target,
    });
  }
}
