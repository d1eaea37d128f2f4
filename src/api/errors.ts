import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ErrorCode } from './generated';

const apiErrorSchema = z.object({
  code: z.custom<ErrorCode>(code => typeof code === 'string'),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});

const requestErrorSchema = z.object({
  status: z.union([z.number(), z.string()]),
  data: z.unknown().optional(),
});

type ApiError = z.infer<typeof apiErrorSchema>;

/** Returns the HTTP status of a failed request, or RTK Query's name for a failure without one. */
export function getErrorStatus(error: unknown): number | string | undefined {
  return requestErrorSchema.safeParse(error).data?.status;
}

/** Returns the server's error body, or undefined if the request failed in another way. */
export function getApiError(error: unknown): ApiError | undefined {
  return apiErrorSchema.safeParse(requestErrorSchema.safeParse(error).data?.data).data;
}

export function getErrorCode(error: unknown): ErrorCode | 'network' | 'timeout' | 'unknown' {
  switch (getErrorStatus(error)) {
    case 'FETCH_ERROR':
      return 'network';
    case 'TIMEOUT_ERROR':
      return 'timeout';
    default:
      return getApiError(error)?.code ?? 'unknown';
  }
}

/**
 * Sets each code in the error's `fields` as the message of the form field with the same path.
 * Returns false if no field matched, in which case the caller shows the error itself.
 */
export function setFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldErrors = Object.entries(getApiError(error)?.fields ?? {})
    // An error in a list item, such as `times.1`, is shown on the list's field.
    .map(([path, code]) => ({ name: path.replace(/\.\d+$/, '') as Path<Values>, code }))
    .filter(({ name }) => form.getValues(name) !== undefined);
  fieldErrors.forEach(({ name, code }, index) =>
    form.setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}
