import { z } from 'zod';
import { languageSchema } from '../codes/people.codes.js';
import { screenTargetSchema } from '../codes/screen-target.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { notificationCategorySchema } from './notifications.codes.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    category: notificationCategorySchema,
    title: z.string(),
    body: z.string(),
    target: screenTargetSchema,
    createdAt: instantSchema,
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.output<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'unread']).default('all'),
  language: languageSchema.optional(),
});

export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const mutableCategorySchema = notificationCategorySchema
  .exclude(['urgent'])
  .meta({ id: 'MutableNotificationCategory' });

export const notificationSettingsSchema = z
  .object({ mutedCategories: z.array(notificationCategorySchema) })
  .meta({ id: 'NotificationSettings' });

export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const pushTokenSchema = z.string().regex(/^[\x21-\x7e]{1,1024}$/);
