import { sql } from 'drizzle-orm';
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
import type { ReturnReason, StepOutcome } from './bookings.codes.js';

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
    traits: text().array().$type<Trait[]>().notNull(),
    languages: text().array().$type<SpokenLanguage[]>().notNull(),
    /** The carer who accepted. */
    carerId: uuid().references(() => carers.userId),
    /** The carer whom the family chose. Null for best match. */
    chosenCarerId: uuid().references(() => carers.userId),
    /** When best match next looks for another candidate. */
    nextOfferAt: instant(),
    /** When the no-match notice is due. Null once it is sent. */
    noMatchNoticeAt: instant(),
    noMatchNoticedAt: instant(),
    /** Set once the booking has returned to `pending_match` after an acceptance. */
    returnReason: text().$type<ReturnReason>(),
    /** Amounts are whole baht. The balance is `price + adjustment - deposit`. */
    price: integer().notNull(),
    deposit: integer().notNull(),
    adjustment: integer().notNull().default(0),
    /** Set when staff ended the job. The family sees it. */
    endReason: encrypted<string>(),
    /** The latest recorded step. */
    currentStep: text().$type<Step>(),
    lateAlertedAt: instant(),
    overrunAlertedAt: instant(),
    /** When the carer submitted the visit report. */
    reportedAt: instant(),
    cancelReason: text().$type<CancelReason>(),
    cancelledBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    index('bookings_elder_index').on(table.elderId, table.startsAt),
    index('bookings_carer_index').on(table.carerId, table.startsAt),
    index('bookings_start_index').on(table.startsAt, table.id),
    index('bookings_status_index').on(table.status, table.startsAt, table.id),
    index('bookings_hospital_index')
      .on(table.hospitalId, table.status)
      .where(sql`${table.hospitalId} IS NOT NULL`),
    index('bookings_unarrived_index')
      .on(table.startsAt)
      .where(
        sql`${table.status} IN ('awaiting_deposit', 'confirmed', 'in_progress') AND (${table.currentStep} IS NULL OR ${table.currentStep} = 'departed')`,
      ),
    index('bookings_running_index')
      .on(table.endsAt)
      .where(sql`${table.status} = 'in_progress'`),
    index('bookings_next_offer_index')
      .on(table.nextOfferAt)
      .where(sql`${table.status} = 'pending_match'`),
    index('bookings_no_match_notice_index')
      .on(table.noMatchNoticeAt)
      .where(sql`${table.status} = 'pending_match'`),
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
  table => [
    index('booking_history_booking_index').on(table.bookingId),
    index('booking_history_note_author_index')
      .on(table.byUserId)
      .where(sql`${table.note} IS NOT NULL`),
  ],
);

export const statusEvents = pgTable(
  'status_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    step: text().$type<Step>().notNull(),
    outcome: text().$type<StepOutcome>().notNull().default('done'),
    note: encrypted<string>(),
    byUserId: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull(),
  },
  table => [unique('status_events_step_unique').on(table.bookingId, table.step)],
);
