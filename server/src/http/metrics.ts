import { createHash, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Histogram, register } from 'prom-client';
import { ApiError } from './api-error.js';

export const requestDuration = new Histogram({
  name: 'http_request_duration_seconds',
  help: 'Duration of HTTP requests',
  labelNames: ['operationId', 'status'],
  buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
});

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Serves this process's Prometheus metrics to callers that send `token` as a bearer token. */
export function createMetricsHandler(token: string): RequestHandler {
  collectDefaultMetrics();
  const expectedHash = hashText(`Bearer ${token}`);
  return async (request, response) => {
    if (!timingSafeEqual(hashText(request.headers.authorization ?? ''), expectedHash)) {
      throw new ApiError('unauthenticated', 'The bearer token is not METRICS_TOKEN');
    }
    response.type(register.contentType).send(await register.metrics());
  };
}
