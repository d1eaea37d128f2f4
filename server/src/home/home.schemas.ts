import { z } from 'zod';
import { bookingSummarySchema } from '../bookings/bookings.schemas.js';
import { dayDosesSchema } from '../doses/doses.schemas.js';
import { elderSummarySchema } from '../elders/elders.schemas.js';

const elderDaySchema = z
  .object({
    elder: elderSummarySchema,
    nextBooking: bookingSummarySchema.nullable(),
    dayDoses: dayDosesSchema,
  })
  .meta({ id: 'ElderDay' });

export const homeSchema = z
  .object({
    elders: z.array(elderSummarySchema),
    /** Null for an account with no elder. */
    selected: elderDaySchema.nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Home' });

export type Home = z.output<typeof homeSchema>;
