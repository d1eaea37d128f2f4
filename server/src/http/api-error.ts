import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.js';

export const errorBodySchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorBody' });

interface ApiErrorOptions {
  /** Maps the dotted path of an input to the code that the app shows beside it. */
  fields?: Record<string, string>;
  /** Values for the app's message, such as `retryAt`. */
  details?: Record<string, string | number | Date>;
}

/** An error for the client. `message` is for developers; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }
}
