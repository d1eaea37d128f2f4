import { sql } from 'drizzle-orm';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { files } from '../files/files.tables.js';
import type { ReportContent } from './reports.schemas.js';

export const visitReports = pgTable(
  'visit_reports',
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    content: encrypted<ReportContent>().notNull(),
    /** When the family is reminded to book the next appointment. Null once it is sent. */
    remindAt: instant(),
    submittedAt: instant().notNull(),
  },
  table => [
    index('visit_reports_elder_index').on(table.elderId, table.submittedAt, table.bookingId),
    index('visit_reports_reminder_index')
      .on(table.remindAt)
      .where(sql`${table.remindAt} IS NOT NULL`),
  ],
);

/** The carer uploads the photo at the hospital, before the report exists. */
export const appointmentCards = pgTable('appointment_cards', {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id),
  fileId: uuid()
    .notNull()
    .unique()
    .references(() => files.id, { onDelete: 'cascade' }),
});
