import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { ALL_ROLES, defineRoute } from '../http/route.js';
import { idSchema } from '../http/schemas.js';
import {
  mutableCategorySchema,
  notificationQuerySchema,
  notificationSchema,
  notificationSettingsSchema,
  pushTokenSchema,
} from './notifications.schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.service.js';
import {
  getNotificationSettings,
  registerPushToken,
  setCategoryMuted,
} from './push-settings.service.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "Lists the caller's notifications, newest first, by default in the account's language",
    method: 'get',
    path: '/notifications',
    tags: ['Notifications'],
    access: ALL_ROLES,
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, user, query }) => listNotifications(context, user, query),
  }),
  defineRoute({
    operationId: 'getUnreadCount',
    summary: "Counts the caller's unread notifications",
    method: 'get',
    path: '/notifications/unread-count',
    tags: ['Notifications'],
    access: ALL_ROLES,
    response: z.object({ unreadCount: z.number() }),
    handle: async ({ context, user }) => ({
      unreadCount: await countUnreadNotifications(context, user.id),
    }),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: "Marks all of the caller's notifications as read",
    method: 'post',
    path: '/notifications/read',
    tags: ['Notifications'],
    access: ALL_ROLES,
    handle: ({ context, user }) => markAllNotificationsRead(context, user.id),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Marks one notification as read',
    method: 'post',
    path: '/notifications/{notificationId}/read',
    tags: ['Notifications'],
    access: ALL_ROLES,
    params: z.strictObject({ notificationId: idSchema }),
    handle: ({ context, user, params }) =>
      markNotificationRead(context, user.id, params.notificationId),
  }),
  defineRoute({
    operationId: 'getNotificationSettings',
    summary: 'Returns the categories whose pushes the caller has muted',
    method: 'get',
    path: '/me/notification-settings',
    tags: ['Me'],
    access: ALL_ROLES,
    response: notificationSettingsSchema,
    handle: ({ context, user }) => getNotificationSettings(context, user.id),
  }),
  defineRoute({
    operationId: 'setCategoryMuted',
    summary: "Mutes or unmutes a category's pushes; its notifications are still listed",
    method: 'put',
    path: '/me/notification-settings/{category}',
    tags: ['Me'],
    access: ALL_ROLES,
    params: z.strictObject({ category: mutableCategorySchema }),
    body: z.strictObject({ isMuted: z.boolean() }),
    handle: ({ context, user, params, body }) =>
      setCategoryMuted(context, user.id, params.category, body.isMuted),
  }),
  defineRoute({
    operationId: 'registerPushToken',
    summary: "Registers the device's push token until the session ends",
    method: 'put',
    path: '/me/push-token',
    tags: ['Auth'],
    access: ALL_ROLES,
    body: z.strictObject({ token: pushTokenSchema }),
    handle: ({ context, session, body }) => registerPushToken(context, session.id, body.token),
  }),
];
