import { z } from 'zod';
import { serviceSchema } from '../codes/booking.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';

const attentionKindSchema = z
  .enum([
    'incident',
    'late_arrival',
    'overrun',
    'carer_unverified',
    'unmatched',
    'returned',
    'slip',
    'inactive_hospital',
    'overdue_balance',
    'license',
  ])
  .meta({ id: 'AttentionKind' });
export type AttentionKind = z.output<typeof attentionKindSchema>;

export const attentionItemSchema = z
  .object({
    kind: attentionKindSchema,
    /** The incident, slip, payment or carer for those kinds, otherwise the booking. */
    id: idSchema,
    urgency: z.enum(['now', 'today', 'later']),
    /** When the job starts, the incident was reported, or the deadline falls. */
    at: instantSchema,
    amount: z.int().nullable(),
    booking: z.object({ id: idSchema, reference: z.string(), service: serviceSchema }).nullable(),
    elderName: z.string().nullable(),
    carerName: z.string().nullable(),
  })
  .meta({ id: 'AttentionItem' });
export type AttentionItem = z.output<typeof attentionItemSchema>;

export const queueCountsSchema = z
  .object({ attention: z.int(), slips: z.int(), carers: z.int(), refunds: z.int() })
  .meta({ id: 'QueueCounts' });
export type QueueCounts = z.output<typeof queueCountsSchema>;
