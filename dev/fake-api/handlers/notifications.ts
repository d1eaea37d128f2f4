import { Router } from 'express';

import type {
  ListNotificationsApiResponse,
  MutableNotificationCategory,
  Notification,
  NotificationSettings,
} from '../../../src/api/generated';

const PAGE_SIZE = 2;

interface NotificationTables {
  notifications: Notification[];
  notificationSettings: NotificationSettings;
}

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: overrides.title ?? 'notification-1',
    category: 'job_status',
    title: 'Kanya has arrived',
    body: 'Malee’s visit has started.',
    target: { screen: 'settings' },
    createdAt: '2027-01-11T01:00:00.000Z',
    isRead: false,
    ...overrides,
  };
}

export function createNotificationTables(): NotificationTables {
  return { notifications: [], notificationSettings: { mutedCategories: [] } };
}

export function createNotificationHandlers(tables: NotificationTables): Router {
  const listUnread = (): Notification[] => tables.notifications.filter(({ isRead }) => !isRead);

  return Router()
    .get('/notifications', ({ query }, response) => {
      const rows = query.filter === 'unread' ? listUnread() : tables.notifications;
      const startIndex = rows.findIndex(({ id }) => id === query.cursor) + 1;
      const items = rows.slice(startIndex, startIndex + PAGE_SIZE);
      const nextCursor = startIndex + PAGE_SIZE < rows.length ? (items.at(-1)?.id ?? null) : null;
      response.json({ items, nextCursor } satisfies ListNotificationsApiResponse);
    })
    .get('/notifications/unread-count', (_request, response) =>
      response.json({ unreadCount: listUnread().length }),
    )
    .post('/notifications{/:id}/read', ({ params }, response) => {
      tables.notifications = tables.notifications.map(notification =>
        !params.id || notification.id === params.id
          ? { ...notification, isRead: true }
          : notification,
      );
      response.sendStatus(204);
    })
    .get('/me/notification-settings', (_request, response) =>
      response.json(tables.notificationSettings),
    )
    .put('/me/notification-settings/:category', ({ params, body }, response) => {
      const category = params.category as MutableNotificationCategory;
      const others = tables.notificationSettings.mutedCategories.filter(name => name !== category);
      tables.notificationSettings.mutedCategories = body.isMuted ? [...others, category] : others;
      response.sendStatus(204);
    })
    .put('/me/push-token', (_request, response) => response.sendStatus(204));
}
