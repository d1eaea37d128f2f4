import { pipeline } from 'node:stream/promises';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { authenticate, type Session } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { ApiError } from './api-error.js';
import { parseInput } from './input.js';
import type { FileResponse, Route, RouteRequest } from './route.js';
import { readUpload } from './upload.js';

const emptySchema = z.strictObject({});
const parseJson = express.json({ limit: '64kb' });

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const bodyParsers = route.body && !route.upload ? [parseJson] : [];
    router[route.method](expressPath, ...bodyParsers, createHandler(context, route));
  }
  return router;
}

function createHandler(context: Context, route: Route): RequestHandler {
  const format = route.response instanceof z.ZodType ? z.compile(route.response) : route.response;
  return async (request, response) => {
    response.locals.operationId = route.operationId;
    const session = await authorize(context, route, request);
    if (route.rateLimit) {
      await context.rateLimiter.consume(route.rateLimit, session?.user?.id ?? request.ip ?? '');
    }
    const params = parseInput(route.params ?? emptySchema, request.params);
    const query = parseInput(route.query ?? emptySchema, request.query);
    const file = route.upload && (await readUpload(request, response, route.upload.maxBytes));
    const body = route.body && parseInput(route.body, request.body ?? {});

    const routeRequest = { context, session, user: session?.user, params, query, body, file };
    await sendResult(response, format, await route.handle(routeRequest as RouteRequest));
  };
}

async function authorize(
  context: Context,
  { access, operationId }: Route,
  request: Request,
): Promise<Session | undefined> {
  if (access === 'public') return undefined;

  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const session = await authenticate(context, token);
  if (access !== 'session' && !(session.user && access.includes(session.user.role))) {
    throw new ApiError('forbidden', `${operationId} requires the role ${access.join(' or ')}`);
  }
  return session;
}

async function sendResult(
  response: Response,
  format: Route['response'],
  result: unknown,
): Promise<void> {
  if (format === undefined) {
    response.status(204).end();
  } else if (typeof format === 'string') {
    const { content, fileName } = result as FileResponse;
    if (fileName) response.attachment(fileName);
    response.type(format);
    if (typeof content === 'string' || Buffer.isBuffer(content)) response.send(content);
    else await pipeline(content, response);
  } else {
    response.json(format.parse(result));
  }
}
