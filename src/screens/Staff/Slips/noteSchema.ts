import { z } from 'zod';

import { countCharacters } from '../../../utils/text';

export const NOTE_MAX_CHARACTER_COUNT = 300;

/** A staff note that the family reads. */
export const noteSchema = z
  .string()
  .trim()
  .refine(note => countCharacters(note) <= NOTE_MAX_CHARACTER_COUNT, 'too_long');
