import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** Maps a zod issue to the field error code that the server uses for the same fault. */
function getIssueCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'number') {
      return 'too_small';
    }
    return issue.minimum === 1 ? 'required' : 'too_short';
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'number' ? 'too_large' : 'too_long';
  }
  return 'invalid';
}

/** Returns a react-hook-form resolver whose messages are error codes, which fields translate. */
export function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, { error: getIssueCode });
}

export function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Resets `form` to `latestValues`, except for the fields that differ from `baseValues`. */
export function rebaseForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  baseValues: Values,
  latestValues: Values,
): void {
  const editedEntries = Object.entries(form.getValues()).filter(
    ([name, value]) => !isEqual(value, baseValues[name]),
  );
  form.reset(latestValues);
  form.reset(
    { ...latestValues, ...Object.fromEntries(editedEntries) },
    { keepDefaultValues: true },
  );
}
