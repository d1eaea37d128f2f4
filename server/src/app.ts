import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import swaggerUi from 'swagger-ui-express';
import type { Config } from './config/config.js';
import type { Context } from './context.js';
import type { Database } from './database/connection.js';
import { createDeletionPageRouter } from './deletion-page/deletion-page.router.js';
import { Cipher } from './encryption/cipher.js';
import type { PushGateway, SmsGateway } from './gateways/gateways.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { createDefaultHeaders, pageHeaders } from './http/headers.js';
import { createOpenApiDocument } from './http/openapi.js';
import { RateLimiter } from './http/rate-limits.js';
import { createRequestLog } from './http/request-log.js';
import { createRouter } from './http/router.js';
import { createLogger } from './logger.js';
import { startSocketServer } from './realtime/socket-server.js';
import { routes } from './routes.js';
import type { Clock } from './time/clock.js';

interface AppDependencies {
  database: Database;
  clock: Clock;
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
  config: Config;
  logger?: Logger;
  /** Returns the entry point's own middleware, which runs before the API's routes. */
  createMiddleware?: (context: Context) => RequestHandler[];
  /** The entry point's own pages, which are tried after the API's routes. */
  pages?: RequestHandler[];
}

interface App {
  context: Context;
  /** Starts accepting requests on `config.port` and returns the bound port. */
  listen(host?: string): Promise<number>;
  /** Disconnects sockets and waits for requests in progress. */
  close(): Promise<void>;
}

export async function createApp(dependencies: AppDependencies): Promise<App> {
  const { createMiddleware, pages = [], ...services } = dependencies;
  const { config, database, clock } = services;
  const context: Context = {
    ...services,
    logger: services.logger ?? createLogger(config.logLevel),
    cipher: new Cipher(config.encryptionKeys),
    rateLimiter: new RateLimiter(database.$client, config.rules, clock),
  };
  const httpServer: Server = createServer(
    createExpressApp(context, createMiddleware?.(context) ?? [], pages),
  );
  const socketServer = await startSocketServer(context, httpServer);

  return {
    context,
    async listen(host) {
      await once(httpServer.listen(config.port, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    close: socketServer.close,
  };
}

function createExpressApp(
  context: Context,
  middleware: RequestHandler[],
  pages: RequestHandler[],
): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLog(context.logger), createDefaultHeaders(context.clock), ...middleware);
  app.use(createRouter(context, routes));
  app.use(pageHeaders, ...pages);
  app.use('/delete-account', createDeletionPageRouter(context));
  app.use('/api-docs', swaggerUi.serve, swaggerUi.setup(createOpenApiDocument(routes)));
  app.use(request => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
