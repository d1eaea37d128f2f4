import { z } from 'zod';

import type { Pin, Province } from '../../../api/generated';
import { parseCoordinates } from '../../../utils/coordinates';
import { normalizeDigits } from '../../../utils/text';

/** A whole number as typed, with Thai digits or thousands separators. */
export const integerTextSchema = z
  .string()
  .transform(text => normalizeDigits(text).replace(/\s|,(?=\d{3}\b)/g, ''))
  .pipe(z.string().regex(/^\d+$/))
  .transform(Number);

export const nullableTextSchema = z.string().transform(text => text.trim() || null);

export const provinceSchema = z
  .custom<Province | null>()
  .pipe(z.custom<Province>(Boolean, { error: 'choice_required' }));

/** Coordinates or a map link, as pasted. */
export const pinTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(parseCoordinates)
  .pipe(z.custom<Pin>(Boolean, { error: 'pin_unreadable' }));
