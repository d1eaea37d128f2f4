import { and, count, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page } from '../http/pagination.js';
import { publishChange } from '../realtime/realtime.service.js';
import type { Notification, NotificationQuery } from './notifications.schemas.js';
import { notifications } from './notifications.tables.js';

export async function listNotifications(
  { database, cipher }: Context,
  user: CurrentUser,
  query: NotificationQuery,
): Promise<Page<Notification>> {
  const rows = await database
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, user.id),
        query.filter === 'unread' ? isNull(notifications.readAt) : undefined,
        buildCursorCondition(
          query.cursor,
          [notifications.createdAt, notifications.id],
          'descending',
        ),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(query.limit + 1);
  const page = buildPage(rows, query.limit, row => [row.createdAt, row.id]);
  return {
    ...page,
    items: page.items.map(row => ({
      ...row,
      ...cipher.decrypt(row.text)[query.language ?? user.language],
      isRead: row.readAt !== null,
    })),
  };
}

const getUnreadCountQuery = definePreparedQuery(database =>
  database
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(eq(notifications.userId, sql.placeholder('userId')), isNull(notifications.readAt)))
    .prepare('count_unread_notifications'),
);

export async function countUnreadNotifications(context: Context, userId: string): Promise<number> {
  const [row] = await getUnreadCountQuery(context.database).execute({ userId });
  return row?.unreadCount ?? 0;
}

/** Marks the user's notifications that match `condition`, and returns how many matched. */
async function markAsRead(context: Context, userId: string, condition: SQL): Promise<number> {
  const { rowCount } = await context.database
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${context.clock.now()})` })
    .where(and(eq(notifications.userId, userId), condition));
  await publishChange(context, [userId], ['Notifications']);
  return rowCount ?? 0;
}

export async function markNotificationRead(
  context: Context,
  userId: string,
  notificationId: string,
): Promise<void> {
  if ((await markAsRead(context, userId, eq(notifications.id, notificationId))) === 0) {
    throw new ApiError('not_found', `The caller has no notification ${notificationId}`);
  }
}

export async function markAllNotificationsRead(context: Context, userId: string): Promise<void> {
  await markAsRead(context, userId, isNull(notifications.readAt));
}
