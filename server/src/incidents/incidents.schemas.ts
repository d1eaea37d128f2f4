import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../http/schemas.js';

const incidentKindSchema = z
  .enum(['fall', 'illness', 'injury', 'medicine', 'no_answer', 'safety', 'other'])
  .meta({ id: 'IncidentKind' });

export const newIncidentSchema = z
  .strictObject({
    id: idSchema,
    kind: incidentKindSchema,
    note: createTextSchema(1000).default(''),
  })
  .meta({ id: 'NewIncident' });
export type NewIncident = z.output<typeof newIncidentSchema>;
export type IncidentDetails = Omit<NewIncident, 'id'>;

const incidentSchema = z
  .object({
    id: idSchema,
    bookingId: idSchema,
    kind: incidentKindSchema,
    note: z.string(),
    reportedAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
    /** Staff's note, which the family and the carer see. */
    resolution: z.string().nullable(),
  })
  .meta({ id: 'Incident' });

export const incidentListSchema = z
  .object({
    elderId: idSchema,
    /** Newest first. */
    items: z.array(incidentSchema),
    offlineExpiresAt: instantSchema.nullable(),
  })
  .meta({ id: 'IncidentList' });
export type IncidentList = z.output<typeof incidentListSchema>;
