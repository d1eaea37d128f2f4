import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A fault in the operator's set-up. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

function getVariableName(key: string): string {
  return key.replace(/[A-Z]/g, letter => `_${letter}`).toUpperCase();
}

/** Reads each key of `schema` from the variable of the same name in UPPER_SNAKE_CASE. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map(key => [key, environment[getVariableName(key)] || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map(issue => {
    const key = String(issue.path[0]);
    const problem = values[key] === undefined ? 'is required' : `is invalid: ${issue.message}`;
    return `${getVariableName(key)} ${problem}`;
  });
  throw new StartupError(lines.join('\n'));
}
