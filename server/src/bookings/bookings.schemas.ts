import { z } from 'zod';
import {
  bookingStatusSchema,
  cancelReasonSchema,
  departmentSchema,
  serviceSchema,
  slotSchema,
  stepSchema,
} from '../codes/booking.codes.js';
import {
  carerKindSchema,
  reviewTagSchema,
  spokenLanguageSchema,
  traitSchema,
} from '../codes/carer.codes.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { paymentSummarySchema, refundSummarySchema } from '../payments/payment-summary.schemas.js';
import { returnReasonSchema, stepOutcomeSchema } from './bookings.codes.js';

export const bookingTimeShape = {
  date: z.string(),
  slot: slotSchema.nullable(),
  appointmentTime: z.string().nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
};

export const namedPersonSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'NamedPerson' });

export const bookingHospitalSchema = z
  .object({ id: idSchema, nameTh: z.string(), nameEn: z.string().nullable(), active: z.boolean() })
  .meta({ id: 'BookingHospital' });

const bookingCarerSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    kind: carerKindSchema,
    photoFileId: idSchema.nullable(),
    /** Null once the job is over. */
    phone: z.string().nullable(),
    ratingAverage: z.number(),
    ratingCount: z.int(),
  })
  .meta({ id: 'BookingCarer' });

export const timelineStepSchema = z
  .object({
    step: stepSchema,
    /** Null until the step is recorded. */
    outcome: stepOutcomeSchema.nullable(),
    at: instantSchema.nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'TimelineStep' });
export type TimelineStep = z.output<typeof timelineStepSchema>;

const rescheduleSchema = z
  .object({ id: idSchema, status: z.enum(['pending', 'declined']), ...bookingTimeShape })
  .meta({ id: 'Reschedule' });

const matchingSchema = z
  .object({
    /**
     * `searching`: best match has no candidate yet. `offered`: at least one offer is open.
     * `choice_needed`: the chosen carer declined or became unavailable.
     */
    state: z.enum(['searching', 'offered', 'choice_needed']),
    /** Null for best match. */
    chosenCarer: namedPersonSchema.nullable(),
    openOfferCount: z.int(),
    /** When best match asks one more carer, if there is one. */
    nextOfferAt: instantSchema.nullable(),
    /** True once the no-match notice has been sent. */
    isDelayed: z.boolean(),
    /** When the booking is cancelled if nobody has accepted. */
    cancelsAt: instantSchema,
    returnReason: returnReasonSchema.nullable(),
  })
  .meta({ id: 'Matching' });
export type Matching = z.output<typeof matchingSchema>;

const bookingActionsSchema = z
  .object({
    canCancel: z.boolean(),
    canRematch: z.boolean(),
    canReschedule: z.boolean(),
    canPay: z.boolean(),
    canReview: z.boolean(),
  })
  .meta({ id: 'BookingActions' });

/** The fields that the family and the carer both see. */
export const bookingCoreShape = {
  id: idSchema,
  reference: z.string(),
  status: bookingStatusSchema,
  service: serviceSchema,
  ...bookingTimeShape,
  hospital: bookingHospitalSchema.nullable(),
  department: departmentSchema.nullable(),
  price: z.int(),
  /** The latest step that took place. A step that was not needed never appears here. */
  currentStep: stepSchema.nullable(),
  currentStepAt: instantSchema.nullable(),
  recordedStepCount: z.int(),
  stepCount: z.int(),
  isLate: z.boolean(),
  hasReport: z.boolean(),
  cancelReason: cancelReasonSchema.nullable(),
  reschedule: rescheduleSchema.nullable(),
};
export type BookingCore = z.output<z.ZodObject<typeof bookingCoreShape>>;

export const bookingSummarySchema = z
  .object({
    ...bookingCoreShape,
    elder: namedPersonSchema,
    carerKind: carerKindSchema,
    carer: bookingCarerSchema.nullable(),
    /** Set while the status is `pending_match`. */
    matching: matchingSchema.nullable(),
    /** The deposit or balance that is unpaid or under review. */
    openPayment: paymentSummarySchema.nullable(),
    actions: bookingActionsSchema,
  })
  .meta({ id: 'BookingSummary' });
export type BookingSummary = z.output<typeof bookingSummarySchema>;

export const bookingSchema = z
  .object({
    ...bookingSummarySchema.shape,
    traits: z.array(traitSchema),
    languages: z.array(spokenLanguageSchema),
    deposit: z.int(),
    adjustment: z.int(),
    balance: z.int(),
    /** Staff's reason, when they ended the job. */
    endReason: z.string().nullable(),
    /** Every step of the service in order, recorded or not. */
    steps: z.array(timelineStepSchema),
    payments: z.array(paymentSummarySchema),
    refund: refundSummarySchema.nullable(),
    cancellationOpensRefund: z.boolean(),
    review: z
      .object({ stars: z.int(), text: z.string().nullable(), tags: z.array(reviewTagSchema) })
      .nullable(),
    bookedByName: z.string(),
    cancelledByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Booking' });
export type Booking = z.output<typeof bookingSchema>;
