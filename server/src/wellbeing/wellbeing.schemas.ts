import { z } from 'zod';
import { weeklyAdherenceSchema } from '../doses/doses.schemas.js';
import { instantSchema } from '../http/schemas.js';
import { readingsSchema } from '../reports/reports.schemas.js';

export const wellbeingSchema = z
  .object({
    elderName: z.string(),
    /** The readings of the latest reports, oldest first. */
    measurements: z.array(
      z.object({ at: instantSchema, readings: readingsSchema }).meta({ id: 'Measurement' }),
    ),
    /** Oldest first, ending with this week. */
    weeks: z.array(weeklyAdherenceSchema),
  })
  .meta({ id: 'Wellbeing' });
export type Wellbeing = z.output<typeof wellbeingSchema>;
