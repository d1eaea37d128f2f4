import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { getDatabaseError } from '../database/errors.js';
import { ApiError } from './api-error.js';

const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';
// SQLSTATE classes: connection failure, deadlock, insufficient resources, timeout or shutdown.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error({ err: error, requestId: response.get('X-Request-Id') }, 'Request failed');
    }
    if (response.headersSent) return next(apiError);
    response
      .status(apiError.status)
      .json({ code: apiError.code, message: apiError.message, ...apiError.options });
  };
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser mark client errors with `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('request_too_large', 'The request body is too large');
  if (status < 500) return new ApiError('malformed_request', 'The URL or body cannot be parsed');

  const databaseError = getDatabaseError(error);
  if (databaseError?.code === EXCLUSION_VIOLATION) {
    const isCarer = databaseError.constraint === 'bookings_carer_overlap';
    const code = isCarer ? 'carer_schedule_conflict' : 'booking_overlap';
    return new ApiError(code, 'Another booking overlaps this one');
  }
  if (databaseError?.code === UNIQUE_VIOLATION && databaseError.constraint?.endsWith('_pkey')) {
    return new ApiError('id_conflict', 'Another record already has this id');
  }
  const isTransient = databaseError
    ? TRANSIENT_SQLSTATE.test(databaseError.code ?? '')
    : error instanceof DrizzleQueryError;
  return isTransient
    ? new ApiError('service_unavailable', 'The database is unavailable; retry the request')
    : new ApiError('internal_error', 'The request failed unexpectedly');
}
