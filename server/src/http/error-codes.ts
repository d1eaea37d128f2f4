import { assistantErrors } from '../assistant/assistant.errors.js';
import { authErrors } from '../auth/auth.errors.js';
import { bookingErrors } from '../bookings/bookings.errors.js';
import { carerAccountErrors } from '../carer-account/carer-account.errors.js';
import { carerErrors } from '../carers/carers.errors.js';
import { elderErrors } from '../elders/elders.errors.js';
import { fileErrors } from '../files/files.errors.js';
import { hospitalErrors } from '../hospitals/hospitals.errors.js';
import { medicationErrors } from '../medications/medications.errors.js';
import { paymentErrors } from '../payments/payments.errors.js';
import { reportErrors } from '../reports/reports.errors.js';

/** The HTTP status of every error code. Codes are stable: the app translates them. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...assistantErrors,
  ...authErrors,
  ...bookingErrors,
  ...carerAccountErrors,
  ...carerErrors,
  ...elderErrors,
  ...fileErrors,
  ...hospitalErrors,
  ...medicationErrors,
  ...paymentErrors,
  ...reportErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, text);
}
