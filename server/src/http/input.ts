import type { z } from 'zod';
import { ApiError } from './api-error.js';
import { isErrorCode } from './error-codes.js';

const MAX_REPORTED_ISSUE_COUNT = 20;
// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/**
 * Validates a request's params, query or body. A schema can report an `ErrorCode` by using it as
 * the issue's message; that code becomes the response's `code` and the field's code.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    const code = issues.map(issue => issue.message).find(isErrorCode) ?? 'invalid_input';
    const message = issues.map(issue => `${issue.path.join('.') || 'input'}: ${issue.message}`);
    throw new ApiError(code, message.join('; '), {
      fields: Object.fromEntries(issues.flatMap(listFieldCodes)),
    });
  }

  const path = findUnstorableText(result.data, [])?.join('.');
  if (path !== undefined) {
    throw new ApiError('invalid_input', `${path} contains NUL or an unpaired surrogate`, {
      fields: { [path]: 'invalid' },
    });
  }
  return result.data;
}

function listFieldCodes(issue: z.core.$ZodIssue): [path: string, code: string][] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => [[...issue.path, key].join('.'), 'unknown_field']);
  }
  return [[issue.path.join('.'), getFieldCode(issue)]];
}

function getFieldCode(issue: z.core.$ZodIssue): string {
  if (isErrorCode(issue.message)) return issue.message;
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'too_large' : 'too_long';
  if (issue.code === 'too_small') {
    if (issue.origin === 'number') return 'too_small';
    return issue.minimum === 1 ? 'required' : 'too_short';
  }
  return issue.input === undefined ? 'required' : 'invalid';
}

function findUnstorableText(value: unknown, path: string[]): string[] | undefined {
  if (typeof value === 'string') return UNSTORABLE_CHARACTER.test(value) ? path : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  return Object.entries(value)
    .map(([key, child]) => findUnstorableText(child, [...path, key]))
    .find(Boolean);
}
