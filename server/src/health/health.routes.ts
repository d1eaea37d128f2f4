import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Answers 200 once the database answers',
    method: 'get',
    path: '/health',
    tags: ['Health'],
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  }),
];
