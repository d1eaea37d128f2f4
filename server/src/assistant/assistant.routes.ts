import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute, FAMILY_ROLES } from '../http/route.js';
import { assistantMessageSchema, newMessageSchema } from './assistant.schemas.js';
import { answerMessage, clearMessages, listMessages } from './assistant.service.js';

export const assistantRoutes = [
  defineRoute({
    operationId: 'sendAssistantMessage',
    summary: 'Answers a question, in its language',
    method: 'post',
    path: '/assistant/messages',
    tags: ['Assistant'],
    access: FAMILY_ROLES,
    rateLimit: 'assistant',
    body: newMessageSchema,
    response: assistantMessageSchema,
    handle: ({ context, user, body }) => answerMessage(context, user, body),
  }),
  defineRoute({
    operationId: 'listAssistantMessages',
    summary: 'Lists the questions and replies of the thread, newest first',
    method: 'get',
    path: '/assistant/messages',
    tags: ['Assistant'],
    access: FAMILY_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(assistantMessageSchema),
    handle: ({ context, user, query }) => listMessages(context, user.id, query),
  }),
  defineRoute({
    operationId: 'clearAssistantMessages',
    summary: 'Deletes the thread',
    method: 'delete',
    path: '/assistant/messages',
    tags: ['Assistant'],
    access: FAMILY_ROLES,
    handle: ({ context, user }) => clearMessages(context, user.id),
  }),
];
