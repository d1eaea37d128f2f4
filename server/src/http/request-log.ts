import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line a request. It names the operation, because a URL can hold personal data. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const operationId: string = response.locals.operationId ?? 'other';
      const durationMs = Math.round(performance.now() - startedAt);
      logger.info({ requestId, operationId, status: response.statusCode, durationMs });
    });
    next();
  };
}
