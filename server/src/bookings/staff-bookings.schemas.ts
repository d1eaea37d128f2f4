import { z } from 'zod';
import { bookingStatusSchema } from '../codes/booking.codes.js';
import { roleSchema } from '../codes/people.codes.js';
import { provinceSchema } from '../codes/province.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { offerSourceSchema, offerStatusSchema } from '../matching/offers.codes.js';
import { noteSchema } from './booking-input.schemas.js';
import { bookingSchema, bookingTimeShape } from './bookings.schemas.js';

export const staffBookingSearchSchema = pageQuerySchema.extend({
  /** A reference, a phone number, or part of the name of the elder, a relative or the carer. */
  search: z.string().trim().max(100).optional(),
  status: bookingStatusSchema.optional(),
});
export type StaffBookingSearch = z.output<typeof staffBookingSearchSchema>;

export const jobEndSchema = z
  .strictObject({
    /** The family sees it. */
    reason: noteSchema.min(1),
    /** Baht added to the price. At least `minAdjustment`, which leaves a balance of 0. */
    adjustment: z.int().min(-1_000_000).max(1_000_000),
  })
  .meta({ id: 'JobEnd' });
export type JobEnd = z.output<typeof jobEndSchema>;

const contactSchema = z
  .object({ id: idSchema, name: z.string(), role: roleSchema, phone: z.string().nullable() })
  .meta({ id: 'BookingContact' });

const historyEntrySchema = z
  .object({
    status: bookingStatusSchema,
    /** Null when a deadline caused the change. */
    by: contactSchema.nullable(),
    note: z.string().nullable(),
    at: instantSchema,
  })
  .meta({ id: 'BookingHistoryEntry' });

const offerEntrySchema = z
  .object({
    id: idSchema,
    carer: contactSchema,
    source: offerSourceSchema,
    status: offerStatusSchema,
    createdAt: instantSchema,
    closedAt: instantSchema.nullable(),
  })
  .meta({ id: 'BookingOfferEntry' });

const rescheduleEntrySchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'declined', 'applied', 'dismissed']),
    ...bookingTimeShape,
    createdAt: instantSchema,
  })
  .meta({ id: 'BookingRescheduleEntry' });

export const staffBookingSchema = z
  .object({
    ...bookingSchema.omit({ actions: true }).shape,
    province: provinceSchema,
    family: z.array(contactSchema),
    /** The assigned carer's full name and phone. */
    carerContact: contactSchema.nullable(),
    history: z.array(historyEntrySchema),
    offers: z.array(offerEntrySchema),
    reschedules: z.array(rescheduleEntrySchema),
    isOverrun: z.boolean(),
    minAdjustment: z.int(),
    actions: z.object({
      canDirect: z.boolean(),
      canCancel: z.boolean(),
      canEnd: z.boolean(),
      canWriteOff: z.boolean(),
    }),
  })
  .meta({ id: 'StaffBooking' });
export type StaffBooking = z.output<typeof staffBookingSchema>;
