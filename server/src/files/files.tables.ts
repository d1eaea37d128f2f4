import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';

export type FileKind = 'carer_photo' | 'slip' | 'medication_photo' | 'appointment_card';

/** Encrypted JPEG images. `kind` and `elderId` decide who may read one. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: text().$type<FileKind>().notNull(),
    elderId: uuid().references(() => elders.id),
    keyId: text().notNull(),
    content: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index('files_elder_index').on(table.elderId)],
);
