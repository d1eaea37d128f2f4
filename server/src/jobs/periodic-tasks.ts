import { deleteExpiredCodes } from '../auth/auth.service.js';
import { endExpiredSessions } from '../auth/sessions.service.js';
import {
  alertLateArrivals,
  alertOverruns,
  cancelUnmatchedBookings,
  releaseUnavailableOffers,
  sendDueOffers,
  sendNoMatchNotices,
} from '../bookings/deadlines.service.js';
import type { Context } from '../context.js';
import { processMissedDoses } from '../doses/missed-doses.service.js';
import { deleteOldLinkCodes } from '../links/link-codes.service.js';
import { expireDeposits, sendPaymentReminders } from '../payments/payment-deadlines.service.js';
import { sendBookingReminders } from '../reports/follow-up.service.js';
import { expireReschedules } from '../reschedules/reschedules.service.js';
import { releaseAbandonedJobs } from './job-queue.js';

/** Every process runs these in order on each tick, so each must be idempotent and lock its rows. */
export const periodicTasks: ((context: Context) => Promise<void>)[] = [
  deleteExpiredCodes,
  endExpiredSessions,
  deleteOldLinkCodes,
  processMissedDoses,
  releaseAbandonedJobs,
  expireDeposits,
  sendPaymentReminders,
  cancelUnmatchedBookings,
  releaseUnavailableOffers,
  sendDueOffers,
  sendNoMatchNotices,
  expireReschedules,
  alertLateArrivals,
  alertOverruns,
  sendBookingReminders,
];
