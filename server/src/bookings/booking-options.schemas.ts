import { z } from 'zod';
import { serviceSchema, slotSchema } from '../codes/booking.codes.js';
import { carerKindSchema } from '../codes/carer.codes.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { jobShape, requireServiceFields } from './booking-input.schemas.js';

export const optionsQuerySchema = z.strictObject({
  /** With `date`, marks the slots in which the elder has a booking. */
  elderId: idSchema.optional(),
  date: dateSchema.optional(),
  /** The booking being rescheduled, which does not count as an overlap. */
  bookingId: idSchema.optional(),
});
export type OptionsQuery = z.output<typeof optionsQuerySchema>;

const slotOptionSchema = z
  .object({
    slot: slotSchema,
    startTime: z.string(),
    endTime: z.string(),
    unavailableReason: z.enum(['too_soon', 'too_far', 'overlap']).nullable(),
  })
  .meta({ id: 'SlotOption' });
export type SlotOption = z.output<typeof slotOptionSchema>;

const priceOptionSchema = z
  .object({
    service: serviceSchema,
    slot: slotSchema.nullable(),
    carerKind: carerKindSchema,
    price: z.int(),
    deposit: z.int(),
  })
  .meta({ id: 'PriceOption' });

export const bookingOptionsSchema = z
  .object({
    minDate: z.string(),
    maxDate: z.string(),
    earliestAppointmentAt: instantSchema,
    latestAppointmentAt: instantSchema,
    slots: z.array(slotOptionSchema),
    prices: z.array(priceOptionSchema),
    minLeadHours: z.int(),
    maxLeadDays: z.int(),
    escortLeadHours: z.int(),
    escortDurationHours: z.int(),
    depositPercent: z.int(),
    depositDueHours: z.int(),
    reviewMaxCharacters: z.int(),
  })
  .meta({ id: 'BookingOptions' });
export type BookingOptions = z.output<typeof bookingOptionsSchema>;

export const quoteQuerySchema = requireServiceFields(z.strictObject(jobShape));
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

export const quoteSchema = z
  .object({
    startsAt: instantSchema,
    endsAt: instantSchema,
    rate: z.int(),
    blockCount: z.number(),
    travelFee: z.int(),
    price: z.int(),
    deposit: z.int(),
    balance: z.int(),
  })
  .meta({ id: 'Quote' });
export type Quote = z.output<typeof quoteSchema>;
