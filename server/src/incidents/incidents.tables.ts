import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import { encrypted, instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';
import type { IncidentDetails } from './incidents.schemas.js';

export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    carerId: uuid()
      .notNull()
      .references(() => users.id),
    details: encrypted<IncidentDetails>().notNull(),
    reportedAt: instant().notNull(),
    resolvedAt: instant(),
    resolution: encrypted<string>(),
  },
  table => [
    index('incidents_booking_index').on(table.bookingId, table.reportedAt),
    index('incidents_open_index')
      .on(table.reportedAt)
      .where(sql`${table.resolvedAt} IS NULL`),
  ],
);
