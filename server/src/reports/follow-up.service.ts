import { and, eq, gte, lt, lte, ne } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import { runFamilyAction } from '../bookings/booking-actions.service.js';
import { lockBooking } from '../bookings/booking-status.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import { calculateSchedule, getLeadTimeViolation } from '../bookings/schedule.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { publishElderChange } from '../elders/elders.service.js';
import { ApiError } from '../http/api-error.js';
import { processEach } from '../jobs/process-each.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { getInstant, getThaiDate, shiftDate } from '../time/thai-time.js';
import { buildBookingReminderMessage } from './reports.notifications.js';
import { findReport, type ReportRecord } from './reports.queries.js';
import type { FollowUp } from './reports.schemas.js';
import { visitReports } from './reports.tables.js';

const DEFAULT_APPOINTMENT_TIME = '09:00';
const REMINDER_TIME = '09:00';

async function findEscortId(
  { database }: Context,
  elderId: string,
  date: string,
): Promise<string | undefined> {
  const [escort] = await database
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, elderId),
        // The range on `startsAt` lets the query use the elder's index.
        gte(bookings.startsAt, getInstant(shiftDate(date, -1))),
        lt(bookings.startsAt, getInstant(shiftDate(date, 1))),
        eq(bookings.date, date),
        eq(bookings.service, 'escort'),
        ne(bookings.status, 'cancelled'),
      ),
    )
    .limit(1);
  return escort?.id;
}

/** Tells what the family can do about the report's next appointment, or null if it has none. */
export async function getFollowUp(
  context: Context,
  elderId: string,
  { content: { nextAppointment }, remindAt }: ReportRecord,
): Promise<FollowUp | null> {
  if (!nextAppointment) return null;
  const { date, time } = nextAppointment;
  const { rules } = context.config;
  const now = context.clock.now();
  const noDetails = { reminderDate: null, bookingId: null };

  const bookingId = await findEscortId(context, elderId, date);
  if (bookingId) return { ...noDetails, status: 'booked', bookingId };
  if (date < getThaiDate(now)) return { ...noDetails, status: 'past' };

  const appointmentTime = time ?? DEFAULT_APPOINTMENT_TIME;
  const { startsAt } = calculateSchedule(rules, { service: 'escort', date, appointmentTime });
  const violation = getLeadTimeViolation(rules, startsAt, now);
  if (violation !== 'too_far') return { ...noDetails, status: violation ?? 'bookable' };

  // The first date on which every time of the appointment's day is within the lead time.
  const reminderDate = shiftDate(date, 1 - rules.maxLeadDays);
  return { ...noDetails, status: remindAt ? 'reminder_set' : 'too_far', reminderDate };
}

async function updateReminder(
  transaction: Transaction,
  { id, elderId }: { id: string; elderId: string },
  remindAt: Date | null,
): Promise<void> {
  await transaction.database
    .update(visitReports)
    .set({ remindAt })
    .where(eq(visitReports.bookingId, id));
  await publishElderChange(transaction, elderId, ['Reports']);
}

export function setBookingReminder(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<void> {
  return runFamilyAction(context, user, bookingId, async (transaction, booking) => {
    const report = await findReport(transaction, bookingId);
    const followUp = report && (await getFollowUp(transaction, booking.elderId, report));
    if (!followUp?.reminderDate) {
      throw new ApiError(
        'reminder_not_needed',
        `Booking ${bookingId} has no next appointment beyond the lead time`,
      );
    }
    await updateReminder(transaction, booking, getInstant(followUp.reminderDate, REMINDER_TIME));
  });
}

export function cancelBookingReminder(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<void> {
  return runFamilyAction(context, user, bookingId, (transaction, booking) =>
    updateReminder(transaction, booking, null),
  );
}

async function sendBookingReminder(transaction: Transaction, bookingId: string): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  const report = await findReport(transaction, bookingId);
  // Another process may have sent the reminder while this one waited for the lock.
  if (!report?.remindAt || report.remindAt > transaction.clock.now()) return;

  await updateReminder(transaction, booking, null);
  const { nextAppointment } = report.content;
  const followUp = await getFollowUp(transaction, booking.elderId, report);
  if (nextAppointment && followUp?.status === 'bookable') {
    const message = buildBookingReminderMessage(booking, nextAppointment.date);
    await notifyFamily(transaction, booking.elderId, message);
  }
}

export async function sendBookingReminders(context: Context): Promise<void> {
  const rows = await context.database
    .select({ bookingId: visitReports.bookingId })
    .from(visitReports)
    .where(lte(visitReports.remindAt, context.clock.now()));
  await processEach(context, rows, ({ bookingId }) =>
    runTransaction(context, transaction => sendBookingReminder(transaction, bookingId)),
  );
}
