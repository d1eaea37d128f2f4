import { z } from 'zod';
import { scheduleShape } from '../bookings/booking-input.schemas.js';
import { idSchema } from '../http/schemas.js';

export const rescheduleParamsSchema = z.strictObject({
  bookingId: idSchema,
  rescheduleId: idSchema,
});
export type RescheduleParams = z.output<typeof rescheduleParamsSchema>;

export const newRescheduleSchema = z
  .strictObject({ id: idSchema, ...scheduleShape })
  .meta({ id: 'NewReschedule' });
export type NewReschedule = z.output<typeof newRescheduleSchema>;
