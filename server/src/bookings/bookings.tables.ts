import { bigint, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { carers } from '../carers/carers.tables.js';
import type {
  BookingStatus,
  CancelReason,
  Department,
  Service,
  Slot,
  Step,
} from '../codes/booking.codes.js';
import type { CarerKind, SpokenLanguage, Trait } from '../codes/carer.codes.js';
import { encrypted, instant } from '../database/columns.js';
import { elders } from '../elders/elders.tables.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { users } from '../users/users.tables.js';

/**
 * The exclusion constraints `bookings_carer_overlap` and `bookings_elder_overlap`, which Drizzle
 * cannot declare, are in the `constraints` migration.
 */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    /** The short form that people read out, such as `K7M-4Q2`. */
    reference: text().notNull().unique(),
    elderId: uuid()
      .notNull()
      .references(() => elders.id),
    bookedBy: uuid()
      .notNull()
      .references(() => users.id),
    status: text().$type<BookingStatus>().notNull(),
    service: text().$type<Service>().notNull(),
    date: date().notNull(),
    slot: text().$type<Slot>(),
    appointmentTime: text(),
    hospitalId: uuid().references(() => hospitals.id),
    department: text().$type<Department>(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    carerKind: text().$type<CarerKind>().notNull(),
    traits: text().$type<Trait>().array().notNull(),
    languages: text().$type<SpokenLanguage>().array().notNull(),
    /** The carer who accepted. */
    carerId: uuid().references(() => carers.userId),
    /** Amounts are whole baht. The balance is `price + adjustment - deposit`. */
    price: integer().notNull(),
    deposit: integer().notNull(),
    adjustment: integer().notNull().default(0),
    /** The latest recorded step. */
    currentStep: text().$type<Step>(),
    cancelReason: text().$type<CancelReason>(),
    createdAt: instant().notNull(),
  },
  table => [
    index('bookings_elder_index').on(table.elderId, table.startsAt),
    index('bookings_carer_index').on(table.carerId, table.startsAt),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

export const bookingHistory = pgTable(
  'booking_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    status: text().$type<BookingStatus>().notNull(),
    /** Null when a deadline caused the change. */
    byUserId: uuid().references(() => users.id),
    note: encrypted<string>(),
    at: instant().notNull(),
  },
  table => [index('booking_history_booking_index').on(table.bookingId)],
);

export const statusEvents = pgTable(
  'status_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    step: text().$type<Step>().notNull(),
    outcome: text().$type<'done' | 'not_needed'>().notNull().default('done'),
    note: encrypted<string>(),
    byUserId: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull(),
  },
  table => [unique('status_events_step_unique').on(table.bookingId, table.step)],
);
