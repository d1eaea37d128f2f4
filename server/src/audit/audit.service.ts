import type { Context } from '../context.js';
import { auditLog } from './audit.tables.js';

type AuditEntry = Omit<typeof auditLog.$inferInsert, 'at'>;

export async function recordAuditEntry(
  context: Pick<Context, 'database' | 'clock'>,
  entry: AuditEntry,
): Promise<void> {
  await context.database.insert(auditLog).values({ ...entry, at: context.clock.now() });
}
