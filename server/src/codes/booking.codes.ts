import { z } from 'zod';

export const serviceSchema = z.enum(['home_care', 'escort']).meta({ id: 'Service' });
export type Service = z.output<typeof serviceSchema>;

export const slotSchema = z
  .enum(['morning', 'afternoon', 'evening', 'full_day'])
  .meta({ id: 'Slot' });
export type Slot = z.output<typeof slotSchema>;

export const bookingStatusSchema = z
  .enum([
    'pending_match',
    'matched',
    'awaiting_deposit',
    'confirmed',
    'in_progress',
    'completed',
    'awaiting_balance',
    'closed',
    'cancelled',
  ])
  .meta({ id: 'BookingStatus' });
export type BookingStatus = z.output<typeof bookingStatusSchema>;

export const stepSchema = z
  .enum([
    'departed',
    'arrived',
    'registered',
    'seeing_doctor',
    'medicine',
    'returning',
    'home',
    'done',
  ])
  .meta({ id: 'Step' });
export type Step = z.output<typeof stepSchema>;

export const departmentSchema = z
  .enum([
    'internal_medicine',
    'cardiology',
    'surgery',
    'orthopedics',
    'eye',
    'ear_nose_throat',
    'neurology',
    'oncology',
    'family_medicine',
    'physiotherapy',
    'dentistry',
    'psychiatry',
    'dialysis',
    'other',
  ])
  .meta({ id: 'Department' });
export type Department = z.output<typeof departmentSchema>;

export const cancelReasonSchema = z
  .enum(['family', 'staff', 'no_match', 'deposit_unpaid', 'slip_unreviewed'])
  .meta({ id: 'CancelReason' });
export type CancelReason = z.output<typeof cancelReasonSchema>;
