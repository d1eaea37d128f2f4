import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { attentionItemSchema, queueCountsSchema } from './attention.schemas.js';
import { countQueues, listAttentionItems } from './attention.service.js';

export const attentionRoutes = [
  defineRoute({
    operationId: 'listAttentionItems',
    summary: 'Lists what needs attention, most urgent first',
    method: 'get',
    path: '/staff-api/attention',
    tags: ['Attention', 'Bookings', 'Payments'],
    access: ['staff'],
    query: pageQuerySchema,
    response: createPageSchema(attentionItemSchema),
    handle: ({ context, query }) => listAttentionItems(context, query),
  }),
  defineRoute({
    operationId: 'getQueueCounts',
    summary: 'Counts attention items, waiting slips, pending carers and open refunds',
    method: 'get',
    path: '/staff-api/queue-counts',
    tags: ['Attention', 'Bookings', 'Payments', 'Refunds'],
    access: ['staff'],
    response: queueCountsSchema,
    handle: ({ context }) => countQueues(context),
  }),
];
