import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Language } from '../codes/people.codes.js';
import type { ScreenTarget } from '../codes/screen-target.js';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { NotificationCategory } from './notifications.codes.js';

/** Both languages are stored, so that the list follows a change of language. */
export type NotificationText = Record<Language, { title: string; body: string }>;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The elder whom it concerns. Deleting the profile deletes these rows. */
    elderId: uuid().references(() => elders.id),
    type: text().notNull(),
    category: text().$type<NotificationCategory>().notNull(),
    text: encrypted<NotificationText>().notNull(),
    target: jsonb().$type<ScreenTarget>().notNull(),
    deduplicationKey: text(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  table => [
    index('notifications_user_index').on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} IS NULL`),
    index('notifications_elder_index').on(table.elderId),
    uniqueIndex('notifications_deduplication_unique')
      .on(table.userId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} IS NOT NULL`),
  ],
);
