import { z } from 'zod';

const screenNameSchema = z
  .enum([
    'home',
    'bookings',
    'newBooking',
    'booking',
    'payment',
    'paymentHistory',
    'review',
    'visitReport',
    'job',
    'jobs',
    'carerWeek',
    'medication',
    'doctorSummary',
    'addElder',
    'elderProfile',
    'family',
    'linkCode',
    'scanLink',
    'wellbeing',
    'emergencyCard',
    'notifications',
    'settings',
    'privacy',
    'assistant',
    'attention',
  ])
  .meta({ id: 'ScreenName' });

/** The screen that a notification, a push or an assistant button opens. */
export const screenTargetSchema = z
  .object({
    screen: screenNameSchema,
    bookingId: z.uuid().optional(),
    elderId: z.uuid().optional(),
  })
  .meta({ id: 'ScreenTarget' });

export type ScreenTarget = z.output<typeof screenTargetSchema>;
