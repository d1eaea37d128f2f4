import { createPageSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { searchAuditLog } from './audit.queries.js';
import { auditEntrySchema, auditSearchSchema } from './audit.schemas.js';

export const auditRoutes = [
  defineRoute({
    operationId: 'listAuditEntries',
    summary: 'Lists staff actions and reads of health profiles, newest first',
    method: 'get',
    path: '/staff-api/audit-log',
    // A staff action invalidates one of these tags, which refreshes an open log.
    tags: ['Audit', 'Attention', 'Carers', 'Hospitals', 'Payments', 'Refunds'],
    access: ['staff'],
    query: auditSearchSchema,
    response: createPageSchema(auditEntrySchema),
    handle: ({ context, query }) => searchAuditLog(context, query),
  }),
];
