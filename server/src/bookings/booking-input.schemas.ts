import { z } from 'zod';
import { departmentSchema, serviceSchema, slotSchema } from '../codes/booking.codes.js';
import { carerKindSchema, spokenLanguageSchema, traitSchema } from '../codes/carer.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, timeSchema } from '../http/schemas.js';

const REQUIRED_FIELDS = {
  home_care: ['slot'],
  escort: ['appointmentTime', 'hospitalId', 'department'],
};

export const bookingParamsSchema = z.strictObject({ bookingId: idSchema });

export const noteSchema = createTextSchema(500);
export const reasonBodySchema = z.strictObject({ reason: noteSchema.min(1) });

export const scheduleShape = {
  date: dateSchema,
  /** Required for home care. */
  slot: slotSchema.optional(),
  /** Required for an escort. */
  appointmentTime: timeSchema.optional(),
};

export const jobShape = {
  elderId: idSchema,
  service: serviceSchema,
  ...scheduleShape,
  carerKind: carerKindSchema,
};

export const traitsSchema = z.array(traitSchema).max(traitSchema.options.length);
export const languagesSchema = z
  .array(spokenLanguageSchema)
  .min(1)
  .max(spokenLanguageSchema.options.length);

/** Makes the optional fields of `schema` that its `service` needs required. */
export function requireServiceFields<Schema extends z.ZodObject<{ service: typeof serviceSchema }>>(
  schema: Schema,
): Schema {
  return schema.superRefine((input, { addIssue }) => {
    for (const field of REQUIRED_FIELDS[input.service]) {
      if (field in schema.shape && !(field in input)) {
        const message = `required for ${input.service}`;
        addIssue({ code: 'custom', path: [field], input: undefined, message });
      }
    }
  });
}

export const newBookingSchema = requireServiceFields(
  z.strictObject({
    id: idSchema,
    ...jobShape,
    hospitalId: idSchema.optional(),
    department: departmentSchema.optional(),
    traits: traitsSchema.default([]),
    languages: languagesSchema.default(['thai']),
    /** The chosen carer. Omit it for best match. */
    carerId: idSchema.optional(),
    /** The price that the user reviewed. */
    expectedPrice: z.int().min(0).max(100_000_000),
  }),
).meta({ id: 'NewBooking' });
export type NewBooking = z.output<typeof newBookingSchema>;

export const matchingChangeSchema = z
  .strictObject({
    /** The chosen carer. Omit it for best match. */
    carerId: idSchema.optional(),
    traits: traitsSchema.optional(),
    languages: languagesSchema.optional(),
  })
  .meta({ id: 'MatchingChange' });
export type MatchingChange = z.output<typeof matchingChangeSchema>;

export const scopeQuerySchema = pageQuerySchema.extend({ scope: z.enum(['upcoming', 'past']) });
export type ScopeQuery = z.output<typeof scopeQuerySchema>;

export const bookingListQuerySchema = scopeQuerySchema.extend({ elderId: idSchema.optional() });
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;
