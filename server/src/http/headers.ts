import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Clock } from '../time/clock.js';

/** Sets the headers of every response. The security headers are OWASP's set for a REST API. */
export function createDefaultHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader('Strict-Transport-Security', 'max-age=31536000; includeSubDomains');
    response.setHeader('Content-Security-Policy', "default-src 'none';frame-ancestors 'none'");
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Server-Time', clock.now().toISOString());
    next();
  };
}

/** Lets an HTML page load its own scripts, styles and images, and adds the browser protections. */
export const pageHeaders = helmet({
  contentSecurityPolicy: { directives: { imgSrc: ["'self'", 'data:', 'blob:'] } },
});
