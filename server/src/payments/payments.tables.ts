import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../bookings/bookings.tables.js';
import type {
  PaymentPart,
  PaymentStatus,
  RefundStatus,
  SlipRejectReason,
  SlipStatus,
} from '../codes/payment.codes.js';
import { encrypted, instant } from '../database/columns.js';
import { files } from '../files/files.tables.js';
import { users } from '../users/users.tables.js';

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    part: text().$type<PaymentPart>().notNull(),
    amount: integer().notNull(),
    status: text().$type<PaymentStatus>().notNull(),
    dueAt: instant().notNull(),
    approvedAt: instant(),
    createdAt: instant().notNull(),
  },
  table => [
    index('payments_booking_index').on(table.bookingId),
    uniqueIndex('payments_current_unique')
      .on(table.bookingId, table.part)
      .where(sql`${table.status} <> 'cancelled'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

export const slips = pgTable(
  'slips',
  {
    id: uuid().primaryKey(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** Null once the elder's profile is deleted. */
    fileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    status: text().$type<SlipStatus>().notNull(),
    rejectReason: text().$type<SlipRejectReason>(),
    rejectNote: encrypted<string>(),
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    uploadedAt: instant().notNull(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: instant(),
  },
  table => [
    index('slips_payment_index').on(table.paymentId),
    index('slips_file_index').on(table.fileId),
  ],
);

export const refunds = pgTable('refunds', {
  id: uuid().primaryKey().defaultRandom(),
  bookingId: uuid()
    .notNull()
    .references(() => bookings.id)
    .unique('refunds_booking_unique'),
  status: text().$type<RefundStatus>().notNull(),
  /** The refunded amount, set when staff settle the case. */
  amount: integer(),
  transferReference: text(),
  note: encrypted<string>(),
  createdAt: instant().notNull(),
  settledBy: uuid().references(() => users.id),
  settledAt: instant(),
});
