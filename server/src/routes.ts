import { assistantRoutes } from './assistant/assistant.routes.js';
import { accountRoutes } from './account/account.routes.js';
import { attentionRoutes } from './attention/attention.routes.js';
import { auditRoutes } from './audit/audit.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { bookingRoutes } from './bookings/bookings.routes.js';
import { staffBookingRoutes } from './bookings/staff-bookings.routes.js';
import { carerAccountRoutes } from './carer-account/carer-account.routes.js';
import { staffCarerRoutes } from './carers/staff-carers.routes.js';
import { doseRoutes } from './doses/doses.routes.js';
import { elderRoutes } from './elders/elders.routes.js';
import { emergencyRoutes } from './emergency/emergency.routes.js';
import { fileRoutes } from './files/files.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { homeRoutes } from './home/home.routes.js';
import { hospitalRoutes } from './hospitals/hospitals.routes.js';
import type { Route } from './http/route.js';
import { incidentRoutes } from './incidents/incidents.routes.js';
import { linkRoutes } from './links/links.routes.js';
import { matchingRoutes } from './matching/matching.routes.js';
import { medicationRoutes } from './medications/medications.routes.js';
import { notificationRoutes } from './notifications/notifications.routes.js';
import { paymentRoutes } from './payments/payments.routes.js';
import { staffPaymentRoutes } from './payments/staff-payments.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { rescheduleRoutes } from './reschedules/reschedules.routes.js';
import { reviewRoutes } from './reviews/reviews.routes.js';
import { stepRoutes } from './steps/steps.routes.js';
import { userRoutes } from './users/users.routes.js';
import { wellbeingRoutes } from './wellbeing/wellbeing.routes.js';

// Express tries routes in order, so the most requested come first. A literal path must precede a
// parameterised one that also matches it.
export const routes: Route[] = [
  ...bookingRoutes,
  ...homeRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...notificationRoutes,
  ...fileRoutes,
  ...hospitalRoutes,
  ...staffCarerRoutes,
  ...attentionRoutes,
  ...auditRoutes,
  ...elderRoutes,
  ...linkRoutes,
  ...matchingRoutes,
  ...stepRoutes,
  ...rescheduleRoutes,
  ...reviewRoutes,
  ...staffBookingRoutes,
  ...accountRoutes,
  ...paymentRoutes,
  ...staffPaymentRoutes,
  ...medicationRoutes,
  ...doseRoutes,
  ...reportRoutes,
  ...wellbeingRoutes,
  ...emergencyRoutes,
  ...incidentRoutes,
  ...carerAccountRoutes,
  ...assistantRoutes,
];
