import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Language, Role } from '../codes/people.codes.js';
import { instant } from '../database/columns.js';
import type { NotificationCategory } from '../notifications/notifications.codes.js';

/** A deleted account keeps its row, with no phone or name, so that payment records stay whole. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    phone: text().unique(),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull(),
    language: text().$type<Language>().notNull(),
    mutedCategories: text()
      .array()
      .$type<NotificationCategory[]>()
      .notNull()
      .default(sql`'{}'`),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  table => [
    index('users_name_search_index').using('gin', table.displayName.op('gin_trgm_ops')),
    index('users_phone_search_index').using('gin', table.phone.op('gin_trgm_ops')),
    index('users_staff_index')
      .on(table.id)
      .where(sql`${table.role} = 'staff'`),
  ],
);
