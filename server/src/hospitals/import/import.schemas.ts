import { z } from 'zod';
import { hospitalSchema } from '../hospitals.schemas.js';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

export const importEncodingSchema = z.enum(['utf-8', 'windows-874']).meta({ id: 'ImportEncoding' });
export type ImportEncoding = z.output<typeof importEncodingSchema>;

export const importOptionsSchema = z.strictObject({
  encoding: importEncodingSchema.default('utf-8'),
});

export const importFieldSchema = z
  .enum(['code', 'nameTh', 'nameEn', 'province', 'lat', 'lng'])
  .meta({ id: 'ImportField' });
export type ImportField = z.output<typeof importFieldSchema>;

const importedHospitalSchema = hospitalSchema
  .omit({ id: true, active: true })
  .meta({ id: 'ImportedHospital' });
export type ImportedHospital = z.output<typeof importedHospitalSchema>;

const importProblemSchema = z
  .object({
    line: z.int(),
    code: z.enum([
      'extra_cells',
      'name_missing',
      'name_too_long',
      'name_garbled',
      'province_missing',
      'province_unknown',
      'province_conflict',
      'code_invalid',
      'location_invalid',
      'duplicate_row',
      'match_ambiguous',
    ]),
    /** The offending text. For `duplicate_row`, the number of the other line. */
    value: z.string(),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.output<typeof importProblemSchema>;

const importChangeSchema = z
  .object({
    line: z.int(),
    /** Null for a new hospital. */
    before: importedHospitalSchema.nullable(),
    after: importedHospitalSchema,
    changedFields: z.array(importFieldSchema),
  })
  .meta({ id: 'ImportChange' });
export type ImportChange = z.output<typeof importChangeSchema>;

/** `changes` and `problems` hold the first entries only; the counts cover the whole file. */
export const importReportSchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    problemCount: z.int(),
    changes: z.array(importChangeSchema),
    problems: z.array(importProblemSchema),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.output<typeof importReportSchema>;
