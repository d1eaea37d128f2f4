import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import type { Slot } from '../codes/booking.codes.js';
import { instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';

export const reschedules = pgTable(
  'reschedules',
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** `pending` waits for the carer and `declined` for the family. Both have no `closedAt`. */
    status: text().$type<'pending' | 'declined' | 'applied' | 'dismissed'>().notNull(),
    date: date().notNull(),
    slot: text().$type<Slot>(),
    appointmentTime: text(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    requestedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    index('reschedules_booking_index').on(table.bookingId),
    uniqueIndex('reschedules_open_unique')
      .on(table.bookingId)
      .where(sql`${table.closedAt} IS NULL`),
  ],
);

export type RescheduleRow = typeof reschedules.$inferSelect;
