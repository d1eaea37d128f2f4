import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { users } from '../users/users.tables.js';
import type { AuditAction } from './audit.codes.js';

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for an operator's command. */
    actorId: uuid().references(() => users.id),
    action: text().$type<AuditAction>().notNull(),
    elderId: uuid(),
    bookingId: uuid(),
    carerId: uuid(),
    hospitalId: uuid(),
    /** Codes, amounts and counts only: this column is not encrypted. */
    details: jsonb().$type<Record<string, string | number>>(),
    at: instant().notNull(),
  },
  table => [
    index('audit_log_elder_index').on(table.elderId, table.id),
    index('audit_log_actor_index').on(table.actorId, table.at, table.id),
    index('audit_log_booking_index')
      .on(table.bookingId, table.id)
      .where(sql`${table.bookingId} IS NOT NULL`),
    index('audit_log_carer_index')
      .on(table.carerId, table.id)
      .where(sql`${table.carerId} IS NOT NULL`),
    index('audit_log_time_index').on(table.at, table.id),
    index('audit_log_action_index').on(table.action, table.at, table.id),
  ],
);
