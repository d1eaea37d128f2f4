import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { Reply } from './assistant.schemas.js';
import type { ElderIntent } from './own-data-replies.js';

export const assistantMessages = pgTable(
  'assistant_messages',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The elder whose data the reply quotes. The message is listed only while access lasts. */
    elderId: uuid().references(() => elders.id),
    question: encrypted<string>().notNull(),
    reply: encrypted<Reply>().notNull(),
    /** Set when the reply asks which elder is meant. */
    pendingIntent: text().$type<ElderIntent>(),
    at: instant().notNull(),
  },
  table => [
    index('assistant_messages_user_index').on(table.userId, table.sequence),
    index('assistant_messages_elder_index')
      .on(table.elderId)
      .where(sql`${table.elderId} IS NOT NULL`),
  ],
);
