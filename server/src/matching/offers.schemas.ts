import { z } from 'zod';
import { bookingHospitalSchema, bookingTimeShape } from '../bookings/bookings.schemas.js';
import { serviceSchema } from '../codes/booking.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { offerSourceSchema } from './offers.codes.js';

export const offerParamsSchema = z.strictObject({ offerId: idSchema });

/** It holds no name, address or health data. The department counts as health data. */
export const offerSchema = z
  .object({
    id: idSchema,
    bookingId: idSchema,
    source: offerSourceSchema,
    service: serviceSchema,
    ...bookingTimeShape,
    hospital: bookingHospitalSchema.nullable(),
    /** Rounded up. Null when the elder has no pin. */
    distanceKm: z.int().nullable(),
    price: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Offer' });
export type Offer = z.output<typeof offerSchema>;
