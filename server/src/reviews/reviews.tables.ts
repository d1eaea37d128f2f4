import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import { carers } from '../carers/carers.tables.js';
import type { ReviewTag } from '../codes/carer.codes.js';
import { encrypted, instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id)
      .unique('reviews_booking_unique'),
    carerId: uuid()
      .notNull()
      .references(() => carers.userId),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    text: encrypted<string>(),
    tags: text().array().$type<ReviewTag[]>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('reviews_carer_index').on(table.carerId, table.createdAt, table.id),
    index('reviews_author_index').on(table.authorId),
  ],
);
