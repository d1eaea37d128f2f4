import { z } from 'zod';

/** A user can mute the pushes of every category except `urgent`. */
export const notificationCategorySchema = z
  .enum(['bookings', 'job_status', 'payments', 'doses', 'family', 'urgent'])
  .meta({ id: 'NotificationCategory' });

export type NotificationCategory = z.output<typeof notificationCategorySchema>;
