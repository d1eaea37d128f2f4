import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** When the next reminder is due. Null when none remains. */
    remindAt: instant(),
    approvedAt: instant(),
    /** Null when the booking's cancellation cancelled the payment. */
    cancelledBy: uuid().references(() => users.id),
    createdAt: instant().notNull(),
  },
  table => [
    index('payments_booking_index').on(table.bookingId),
    index('payments_unpaid_index')
      .on(table.part, table.dueAt)
      .where(sql`${table.status} IN ('awaiting', 'rejected')`),
    index('payments_in_review_index')
      .on(table.part)
      .where(sql`${table.status} = 'slip_uploaded'`),
    index('payments_reminder_index')
      .on(table.remindAt)
      .where(sql`${table.remindAt} IS NOT NULL`),
    index('payments_export_index').on(
      sql`coalesce(${table.approvedAt}, ${table.createdAt})`,
      table.id,
    ),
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
    /** Orders the slips of a payment, also when their `uploadedAt` is equal. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** Copied from the payment and the booking, so that an index can order the review queue. */
    isBalance: boolean().notNull(),
    jobStartsAt: instant().notNull(),
    /** Null once the elder's profile is deleted. */
    fileId: uuid().references(() => files.id, { onDelete: 'set null' }),
    /** SHA-256 of the normalised image. */
    fileHash: text().notNull(),
    /** From the slip's QR code. Both are null when it has none or is unreadable. */
    bankCode: text(),
    transactionReference: text(),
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
    index('slips_uploader_index').on(table.uploadedBy),
    index('slips_file_index').on(table.fileId),
    index('slips_file_hash_index').on(table.fileHash),
    index('slips_reference_index').on(table.transactionReference),
    index('slips_queue_index')
      .on(table.isBalance, table.jobStartsAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    uniqueIndex('slips_pending_unique')
      .on(table.paymentId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type SlipRow = typeof slips.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id)
      .unique('refunds_booking_unique'),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id)
      .unique('refunds_payment_unique'),
    /** The approved or pending slip that the booking had when it was cancelled. */
    slipId: uuid()
      .notNull()
      .references(() => slips.id),
    status: text().$type<RefundStatus>().notNull(),
    /** The refunded amount, set when staff settle the case. */
    amount: integer(),
    transferReference: text(),
    note: encrypted<string>(),
    createdAt: instant().notNull(),
    settledBy: uuid().references(() => users.id),
    settledAt: instant(),
  },
  table => [
    index('refunds_open_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.settledAt} IS NULL`),
    index('refunds_settled_index')
      .on(table.settledAt, table.id)
      .where(sql`${table.settledAt} IS NOT NULL`),
  ],
);

export type RefundRow = typeof refunds.$inferSelect;
