import { stringify } from 'csv-stringify/sync';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { elders } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import type { FileResponse } from '../http/route.js';
import { getInstant, shiftDate } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import { formatExportRecord, getExportHeader, type ExportRow } from './payments-export.columns.js';
import { payments, refunds, slips } from './payments.tables.js';
import type { DateRange } from './staff-payments.schemas.js';

export const EXPORT_BATCH_SIZE = 500;

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
} as const;

const approvers = alias(users, 'approvers');
const paymentDate = sql`coalesce(${payments.approvedAt}, ${payments.createdAt})`.mapWith(
  payments.createdAt,
);

/** Streams the payments approved, or otherwise opened, from `from` to `to` inclusive. */
export async function exportPayments(
  context: Context,
  staff: CurrentUser,
  range: DateRange,
): Promise<FileResponse> {
  const { from, to } = range;
  if (from > to) {
    throw new ApiError('date_range_reversed', `from (${from}) is after to (${to})`, {
      fields: { to: 'date_range_reversed' },
    });
  }
  await recordAuditEntry(context, {
    actorId: staff.id,
    action: 'payments_exported',
    details: range,
  });
  return {
    fileName: `klaijai-payments-${from}-to-${to}.csv`,
    content: generateCsvChunks(context, staff, range),
  };
}

async function* generateCsvChunks(
  context: Context,
  { language }: CurrentUser,
  range: DateRange,
): AsyncGenerator<string> {
  // Excel reads a CSV file as UTF-8 only if it starts with a BOM.
  yield stringify([getExportHeader(language)], { ...CSV_OPTIONS, bom: true });

  let rows = await listExportRows(context, range);
  while (rows.length > 0) {
    yield stringify(
      rows.map(row => formatExportRecord(row, language)),
      CSV_OPTIONS,
    );
    rows = await listExportRows(context, range, rows.at(-1));
  }
}

function listExportRows(
  context: Context,
  { from, to }: DateRange,
  previousRow?: ExportRow,
): Promise<ExportRow[]> {
  return context.database
    .select({
      id: payments.id,
      date: paymentDate,
      part: payments.part,
      status: payments.status,
      amount: payments.amount,
      bookingReference: bookings.reference,
      elderName: elders.name,
      payerName: users.displayName,
      approverName: approvers.displayName,
      bankCode: slips.bankCode,
      transactionReference: slips.transactionReference,
      refundAmount: refunds.amount,
      refundedAt: refunds.settledAt,
      refundReference: refunds.transferReference,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(slips, and(eq(slips.paymentId, payments.id), eq(slips.status, 'approved')))
    .leftJoin(users, eq(users.id, slips.uploadedBy))
    .leftJoin(approvers, eq(approvers.id, slips.decidedBy))
    .leftJoin(refunds, and(eq(refunds.paymentId, payments.id), eq(refunds.status, 'refunded')))
    .where(
      and(
        previousRow
          ? sql`(${paymentDate}, ${payments.id}) > ${[previousRow.date, previousRow.id]}`
          : sql`${paymentDate} >= ${getInstant(from)}`,
        sql`${paymentDate} < ${getInstant(shiftDate(to, 1))}`,
      ),
    )
    .orderBy(paymentDate, payments.id)
    .limit(EXPORT_BATCH_SIZE);
}
