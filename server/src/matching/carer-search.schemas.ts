import { z } from 'zod';
import {
  jobShape,
  languagesSchema,
  requireServiceFields,
  traitsSchema,
} from '../bookings/booking-input.schemas.js';
import {
  carerKindSchema,
  specialtySchema,
  spokenLanguageSchema,
  traitSchema,
} from '../codes/carer.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';

/** Reads a list from a query string, as `a,b` or as a repeated parameter. */
function splitList(value: unknown): unknown {
  return typeof value === 'string' ? value.split(',').filter(Boolean) : value;
}

export const carerSearchSchema = requireServiceFields(
  pageQuerySchema.extend({
    ...jobShape,
    traits: z.preprocess(splitList, traitsSchema).default([]),
    languages: z.preprocess(splitList, languagesSchema).default(['thai']),
    /** Listed first if they are a candidate. */
    preferredCarerId: idSchema.optional(),
    /** The booking being matched again. Carers who declined it are left out. */
    bookingId: idSchema.optional(),
  }),
);
export type CarerSearch = z.output<typeof carerSearchSchema>;

export const carerProfileSchema = z
  .object({
    id: idSchema,
    /** The first name and the last name's initial. */
    name: z.string(),
    photoFileId: idSchema.nullable(),
    kind: carerKindSchema,
    yearsExperience: z.int(),
    specialties: z.array(specialtySchema),
    traits: z.array(traitSchema),
    languages: z.array(spokenLanguageSchema),
    ratingAverage: z.number(),
    /** 0 for a new carer. */
    ratingCount: z.int(),
  })
  .meta({ id: 'CarerProfile' });
export type CarerProfile = z.output<typeof carerProfileSchema>;

export const carerMatchSchema = z
  .object({
    ...carerProfileSchema.shape,
    /** Null when the elder has no pin. */
    distanceKm: z.number().nullable(),
    hasVisitedBefore: z.boolean(),
    /** True for the carer whom best match would ask first. */
    isBestMatch: z.boolean(),
  })
  .meta({ id: 'CarerMatch' });
export type CarerMatch = z.output<typeof carerMatchSchema>;

const searchChangeSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('remove_trait'), trait: traitSchema }),
    z.object({ type: z.literal('add_language'), language: spokenLanguageSchema }),
    z.object({ type: z.literal('change_kind'), carerKind: carerKindSchema }),
    z.object({ type: z.literal('change_date'), date: z.string() }),
  ])
  .meta({ id: 'SearchChange' });
export type SearchChange = z.output<typeof searchChangeSchema>;

const suggestionSchema = z
  .object({ change: searchChangeSchema, carerCount: z.int(), isCountCapped: z.boolean() })
  .meta({ id: 'SearchSuggestion' });
export type SearchSuggestion = z.output<typeof suggestionSchema>;

export const carerMatchPageSchema = z
  .object({
    items: z.array(carerMatchSchema),
    nextCursor: z.string().nullable(),
    totalCount: z.int(),
    /** True when more than `totalCount` carers match. */
    isCountCapped: z.boolean(),
    /** The single changes that would find carers, most carers first. Empty unless nobody matches. */
    suggestions: z.array(suggestionSchema),
  })
  .meta({ id: 'CarerMatchPage' });
export type CarerMatchPage = z.output<typeof carerMatchPageSchema>;
