import express, { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { deleteAccount } from '../account/deletion.service.js';
import { sendSignInCode, verifySignInCode } from '../auth/auth.service.js';
import { signInCodeSchema } from '../auth/auth.schemas.js';
import { phoneSchema } from '../auth/phone.js';
import { authenticate, endSession } from '../auth/sessions.service.js';
import { languageSchema } from '../codes/people.codes.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { ErrorCode } from '../http/error-codes.js';
import { parseInput } from '../http/input.js';
import { renderPage, type PageState } from './deletion-page.html.js';

const phoneFormSchema = z.object({ phone: phoneSchema });
const codeFormSchema = z.object({ code: signInCodeSchema });

/** The public page on which a user deletes their account without the app, as Google Play requires. */
export function createDeletionPageRouter(context: Context): Router {
  function createPageHandler(getState: (request: Request) => Promise<PageState>): RequestHandler {
    return async (request, response) => {
      const language = languageSchema
        .catch(request.acceptsLanguages('th', 'en') === 'en' ? 'en' : 'th')
        .parse(request.query.language);
      const state = await getState(request).catch((error): PageState => ({
        step: 'phone',
        errorCode: getErrorCode(error),
      }));
      response.send(renderPage(language, context.config.supportPhone, state));
    };
  }

  async function readPhone(request: Request): Promise<string> {
    await context.rateLimiter.consume('signIn', request.ip ?? '');
    return parseInput(phoneFormSchema, request.body).phone;
  }

  const router = Router();
  router.use(express.urlencoded({ limit: '1kb' }));
  router.get(
    '/',
    createPageHandler(async () => ({ step: 'phone' })),
  );
  router.post(
    '/code',
    createPageHandler(async request => {
      const { phone } = await sendSignInCode(context, await readPhone(request));
      return { step: 'code', phone };
    }),
  );
  router.post(
    '/confirm',
    createPageHandler(async request => {
      const phone = await readPhone(request);
      return confirmDeletion(context, phone, request.body).catch(error => ({
        step: 'code',
        phone,
        errorCode: getErrorCode(error),
      }));
    }),
  );
  return router;
}

async function confirmDeletion(context: Context, phone: string, form: unknown): Promise<PageState> {
  const { token } = await verifySignInCode(context, phone, parseInput(codeFormSchema, form).code);
  const { id: sessionId, user } = await authenticate(context, token);
  await endSession(context, sessionId);
  if (!user) return { step: 'noAccount' };
  if (user.role === 'staff') return { step: 'staffAccount' };

  await deleteAccount(context, user);
  return { step: 'deleted' };
}

/** Rethrows any error but an `ApiError`. */
function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  throw error;
}
