import { and, desc, eq, isNull, lt, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { buildFamilyCondition } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../http/pagination.js';
import { createTextSchema } from '../http/schemas.js';
import type { AssistantMessage, NewMessage } from './assistant.schemas.js';
import { assistantMessages } from './assistant.tables.js';
import { composeReply } from './replies.service.js';

type MessageRow = typeof assistantMessages.$inferSelect;

const sequenceCursorSchema = z.tuple([z.int().nonnegative()]);

/** Returns the user's messages, newest first, without those about an elder they have left. */
function selectMessages(
  { database }: Context,
  userId: string,
  limit: number,
  condition?: SQL,
): Promise<MessageRow[]> {
  const isAccessible = or(
    isNull(assistantMessages.elderId),
    buildFamilyCondition(userId, assistantMessages.elderId),
  );
  return database
    .select()
    .from(assistantMessages)
    .where(and(eq(assistantMessages.userId, userId), isAccessible, condition))
    .orderBy(desc(assistantMessages.sequence))
    .limit(limit);
}

function decryptMessage(
  { cipher }: Context,
  { id, question, reply, at }: MessageRow,
): AssistantMessage {
  return { id, at, question: cipher.decrypt(question), ...cipher.decrypt(reply) };
}

/** Stores a question with its reply. A retry with the same `id` returns the first reply. */
export async function answerMessage(
  context: Context,
  user: CurrentUser,
  { id, text }: NewMessage,
): Promise<AssistantMessage> {
  const { database, cipher, clock, config } = context;
  const maxCharacterCount = config.rules.assistantMaxCharacters;
  if (!createTextSchema(maxCharacterCount).safeParse(text).success) {
    throw new ApiError('message_too_long', `text exceeds ${maxCharacterCount} characters`, {
      fields: { text: 'message_too_long' },
      details: { maxCharacterCount },
    });
  }

  const [previous] = await selectMessages(context, user.id, 1);
  const pendingQuestion = previous?.pendingIntent
    ? { text: cipher.decrypt(previous.question), intent: previous.pendingIntent }
    : undefined;
  const { reply, ...references } = await composeReply(context, user, text, pendingQuestion);
  await database
    .insert(assistantMessages)
    .values({
      id,
      userId: user.id,
      question: cipher.encrypt(text),
      reply: cipher.encrypt(reply),
      at: clock.now(),
      ...references,
    })
    .onConflictDoNothing();

  const [message] = await selectMessages(context, user.id, 1, eq(assistantMessages.id, id));
  if (!message) throw new ApiError('id_conflict', `Another message already has the id ${id}`);
  return decryptMessage(context, message);
}

export async function listMessages(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AssistantMessage>> {
  const sortKey = decodeCursor(cursor, sequenceCursorSchema);
  const rows = await selectMessages(
    context,
    userId,
    limit + 1,
    sortKey && lt(assistantMessages.sequence, sortKey[0]),
  );
  const page = buildPage(rows, limit, row => [row.sequence]);
  return { ...page, items: page.items.map(row => decryptMessage(context, row)) };
}

export async function clearMessages({ database }: Context, userId: string): Promise<void> {
  await database.delete(assistantMessages).where(eq(assistantMessages.userId, userId));
}
