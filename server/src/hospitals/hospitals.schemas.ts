import { z } from 'zod';
import { provinceSchema } from '../codes/province.codes.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';

export const hospitalSchema = z
  .object({
    id: idSchema,
    code: z.string().nullable(),
    nameTh: z.string(),
    nameEn: z.string().nullable(),
    province: provinceSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    active: z.boolean(),
  })
  .meta({ id: 'Hospital' });

export const hospitalSearchSchema = pageQuerySchema.extend({
  search: z.string().max(200).optional(),
  /** Among equally good matches, hospitals in this province come first. */
  nearProvince: provinceSchema.optional(),
});

export type HospitalSearch = z.output<typeof hospitalSearchSchema>;
