import { z } from 'zod';
import { screenTargetSchema } from '../codes/screen-target.js';
import { idSchema, instantSchema } from '../http/schemas.js';

export const newMessageSchema = z.strictObject({ id: idSchema, text: z.string().trim().min(1) });
export type NewMessage = z.output<typeof newMessageSchema>;

const replySchema = z.object({
  kind: z.enum(['answer', 'emergency', 'medical', 'unknown']),
  text: z.string(),
  /** Each gets a call button. */
  phoneNumbers: z.array(z.string()),
  target: screenTargetSchema.nullable(),
  /** Messages that the user can send with one tap. */
  suggestions: z.array(z.string()),
});
export type Reply = z.output<typeof replySchema>;

/** A question with its reply. */
export const assistantMessageSchema = replySchema
  .extend({ id: idSchema, question: z.string(), at: instantSchema })
  .meta({ id: 'AssistantMessage' });
export type AssistantMessage = z.output<typeof assistantMessageSchema>;
