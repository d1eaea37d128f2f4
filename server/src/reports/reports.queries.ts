import { desc, eq, and, type SQL } from 'drizzle-orm';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { buildCursorCondition, buildPage, type Page, type PageQuery } from '../http/pagination.js';
import { formatShortName } from '../matching/short-name.js';
import { users } from '../users/users.tables.js';
import type { ReportSummary } from './reports.schemas.js';
import { appointmentCards, visitReports } from './reports.tables.js';

export type ReportRecord = ReportSummary & { remindAt: Date | null };

/** Returns at most `limit` reports that match `condition`, newest first. The caller checks access. */
export async function selectReports(
  { database, cipher }: Context,
  condition: SQL | undefined,
  limit: number,
): Promise<ReportRecord[]> {
  const rows = await database
    .select({
      bookingId: visitReports.bookingId,
      service: bookings.service,
      carerName: users.displayName,
      submittedAt: visitReports.submittedAt,
      content: visitReports.content,
      remindAt: visitReports.remindAt,
      appointmentCardFileId: appointmentCards.fileId,
    })
    .from(visitReports)
    .innerJoin(bookings, eq(bookings.id, visitReports.bookingId))
    .innerJoin(users, eq(users.id, bookings.carerId))
    .leftJoin(appointmentCards, eq(appointmentCards.bookingId, visitReports.bookingId))
    .where(condition)
    .orderBy(desc(visitReports.submittedAt), desc(visitReports.bookingId))
    .limit(limit);
  return rows.map(row => ({
    ...row,
    carerName: formatShortName(row.carerName),
    content: cipher.decrypt(row.content),
  }));
}

export async function findReport(
  context: Context,
  bookingId: string,
): Promise<ReportRecord | undefined> {
  const [report] = await selectReports(context, eq(visitReports.bookingId, bookingId), 1);
  return report;
}

export async function listReports(
  context: Context,
  elderId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportSummary>> {
  const isAfterCursor = buildCursorCondition(
    cursor,
    [visitReports.submittedAt, visitReports.bookingId],
    'descending',
  );
  const condition = and(eq(visitReports.elderId, elderId), isAfterCursor);
  const reports = await selectReports(context, condition, limit + 1);
  return buildPage(reports, limit, report => [report.submittedAt, report.bookingId]);
}
