import { z } from 'zod';
import { roleSchema } from '../codes/people.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { auditActionSchema } from './audit.codes.js';

export const auditSearchSchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  /** Part of the name or phone number of the person who acted. */
  actor: z.string().max(100).optional(),
  bookingId: idSchema.optional(),
  carerId: idSchema.optional(),
  /** Thai dates, both included. */
  fromDate: dateSchema.optional(),
  toDate: dateSchema.optional(),
});
export type AuditSearch = z.output<typeof auditSearchSchema>;

export const auditEntrySchema = z
  .object({
    id: z.int(),
    at: instantSchema,
    action: auditActionSchema,
    /** Null for an operator's command. */
    actor: z.object({ name: z.string(), role: roleSchema }).nullable(),
    booking: z.object({ id: idSchema, reference: z.string() }).nullable(),
    carer: z.object({ id: idSchema, name: z.string() }).nullable(),
    hospital: z
      .object({ id: idSchema, nameTh: z.string(), nameEn: z.string().nullable() })
      .nullable(),
    elderName: z.string().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).nullable(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.output<typeof auditEntrySchema>;
