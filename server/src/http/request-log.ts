import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { requestDuration } from './metrics.js';

/** Logs and times each request. The log names the operation, because a URL can hold personal data. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const operationId: string = response.locals.operationId ?? 'other';
      const status = response.statusCode;
      const durationMs = performance.now() - startedAt;
      requestDuration.observe({ operationId, status }, durationMs / 1000);
      logger.info({ requestId, operationId, status, durationMs: Math.round(durationMs) });
    });
    next();
  };
}
