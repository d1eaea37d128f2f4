import { and, eq, ne } from 'drizzle-orm';
import { assertHealthAccess, assertJobAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import {
  getBookingRow,
  runCarerAction,
  type BookingAction,
} from '../bookings/booking-actions.service.js';
import { publishBookingChange, updateBooking } from '../bookings/booking-status.service.js';
import type { BookingRow } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { getElderRow, publishElderChange } from '../elders/elders.service.js';
import { deleteFile, storeFile } from '../files/files.service.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { findReadingIssues } from './reading-rules.js';
import { buildReportMessage } from './reports.notifications.js';
import { findReport, selectReports } from './reports.queries.js';
import type { JobReports, Readings, ReportContent, ReportInput } from './reports.schemas.js';
import { appointmentCards, visitReports } from './reports.tables.js';

/** Throws 409 unless the job's report has been submitted. */
export function assertReportSubmitted(booking: BookingRow): void {
  if (!booking.reportedAt) {
    throw new ApiError('report_required', `Booking ${booking.id} needs its report before done`);
  }
}

async function hasHealthConsent(context: Context, elderId: string): Promise<boolean> {
  return (await getElderRow(context, elderId)).health !== null;
}

async function assertHealthConsent(context: Context, elderId: string): Promise<void> {
  if (!(await hasHealthConsent(context, elderId))) {
    throw new ApiError(
      'report_consent_required',
      `Elder ${elderId} has no consent for health data`,
    );
  }
}

async function findCardFileId({ database }: Context, bookingId: string): Promise<string | null> {
  const [card] = await database
    .select()
    .from(appointmentCards)
    .where(eq(appointmentCards.bookingId, bookingId));
  return card?.fileId ?? null;
}

export async function getJobReports(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<JobReports> {
  const booking = await getBookingRow(context, user, bookingId);
  const { elderId } = booking;
  await assertJobAccess(context, user, booking);
  const { offlineExpiresAt } = await assertHealthAccess(context, user, elderId);
  const isOtherVisit = and(
    eq(visitReports.elderId, elderId),
    ne(visitReports.bookingId, bookingId),
  );
  const [lastReport] = await selectReports(context, isOtherVisit, 1);
  return {
    elderId,
    content: (await findReport(context, bookingId))?.content ?? null,
    appointmentCardFileId: await findCardFileId(context, bookingId),
    lastReport: lastReport ?? null,
    canRecordHealth: await hasHealthConsent(context, elderId),
    offlineExpiresAt,
  };
}

/** Runs `action` under the booking's locks, between `arrived` and `done`. */
function runReportAction(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  action: BookingAction,
): Promise<void> {
  return runCarerAction(context, user, bookingId, async (transaction, booking) => {
    await assertJobAccess(transaction, user, booking);
    if (booking.currentStep === null || booking.currentStep === 'departed') {
      throw new ApiError('report_before_arrival', `Booking ${bookingId} has no arrived step`);
    }
    await action(transaction, booking);
    await publishElderChange(transaction, booking.elderId, ['Reports']);
  });
}

function assertEscort(booking: BookingRow, inputName: string): void {
  if (booking.service !== 'escort') {
    throw new ApiError('invalid_input', `${inputName} is only for an escort`, {
      fields: { [inputName]: 'invalid' },
    });
  }
}

function assertPlausibleReadings(readings: Readings, areConfirmed: boolean): void {
  const issues = Object.entries(findReadingIssues(readings));
  const errors = issues.filter(([, issue]) => issue !== 'reading_unusual');
  const toFields = (entries: typeof issues): Record<string, string> =>
    Object.fromEntries(entries.map(([name, issue]) => [`readings.${name}`, issue]));

  if (errors.length > 0) {
    throw new ApiError('reading_impossible', 'readings has an impossible or incomplete value', {
      fields: toFields(errors),
    });
  }
  if (issues.length > 0 && !areConfirmed) {
    throw new ApiError('reading_unusual', 'readings has an unusual value; confirm it', {
      fields: toFields(issues),
    });
  }
}

async function assertValidContent(
  context: Context,
  booking: BookingRow,
  { readings, doctorInstructions, nextAppointment }: ReportContent,
): Promise<void> {
  if (doctorInstructions) assertEscort(booking, 'doctorInstructions');
  if (nextAppointment) assertEscort(booking, 'nextAppointment');
  if (nextAppointment && nextAppointment.date <= booking.date) {
    throw new ApiError('appointment_not_in_future', `The date must be after ${booking.date}`, {
      fields: { 'nextAppointment.date': 'appointment_not_in_future' },
    });
  }
  if (doctorInstructions || Object.keys(readings).length > 0) {
    await assertHealthConsent(context, booking.elderId);
  }
}

/** Creates or replaces the report. Only the first submission notifies the family. */
export function submitReport(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  { areReadingsConfirmed, ...input }: ReportInput,
): Promise<void> {
  return runReportAction(context, user, bookingId, async (transaction, booking) => {
    await assertValidContent(transaction, booking, input);
    assertPlausibleReadings(input.readings, areReadingsConfirmed);

    const { database, cipher, clock } = transaction;
    const previous = await findReport(transaction, bookingId);
    const isSameDate = previous?.content.nextAppointment?.date === input.nextAppointment?.date;
    const content = cipher.encrypt({ ...input, help: [...new Set(input.help)] });
    await database
      .insert(visitReports)
      .values({ bookingId, elderId: booking.elderId, content, submittedAt: clock.now() })
      .onConflictDoUpdate({
        target: visitReports.bookingId,
        set: { content, remindAt: isSameDate ? previous?.remindAt : null },
      });
    if (previous) return;

    await updateBooking(transaction, booking, { reportedAt: clock.now() });
    await publishBookingChange(transaction, booking);
    await notifyFamily(transaction, booking.elderId, buildReportMessage(booking));
  });
}

/** Replaces the photo of the appointment card with `image`, or removes it if `image` is null. */
export function setAppointmentCard(
  context: Context,
  user: CurrentUser,
  bookingId: string,
  image: Buffer | null,
): Promise<void> {
  return runReportAction(context, user, bookingId, async (transaction, booking) => {
    const { elderId } = booking;
    assertEscort(booking, 'file');
    const previousFileId = await findCardFileId(transaction, bookingId);
    if (previousFileId) await deleteFile(transaction, previousFileId);
    if (!image) return;

    await assertHealthConsent(transaction, elderId);
    const fileId = await storeFile(transaction, { kind: 'appointment_card', elderId, image });
    await transaction.database.insert(appointmentCards).values({ bookingId, fileId });
  });
}
