import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import { carers } from '../carers/carers.tables.js';
import { instant } from '../database/columns.js';
import type { OfferSource, OfferStatus } from './offers.codes.js';

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    carerId: uuid()
      .notNull()
      .references(() => carers.userId),
    source: text().$type<OfferSource>().notNull(),
    status: text().$type<OfferStatus>().notNull(),
    /** The start that was offered. A refusal applies to this start only. */
    startsAt: instant().notNull(),
    /** Rounded up, so that it does not locate the elder. Null when the elder has no pin. */
    distanceKm: integer(),
    createdAt: instant().notNull(),
    closedAt: instant(),
  },
  table => [
    index('offers_booking_index').on(table.bookingId),
    uniqueIndex('offers_open_unique')
      .on(table.carerId, table.bookingId)
      .where(sql`${table.status} = 'open'`),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
