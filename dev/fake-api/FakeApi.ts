import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ErrorBody } from '../../src/api/generated';
import { createHandlers, createTables, type Tables } from './handlers';

/** A method and an Express path, such as `GET /bookings/:bookingId`. */
type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

interface RecordedRequest {
  /** The method and the actual path, such as `GET /bookings/42`. */
  endpoint: string;
  query: unknown;
  body: unknown;
}

/** An in-memory stand-in for the server, for screen tests. It holds no business rule. */
export class FakeApi {
  tables: Tables = createTables();
  /** The value of `X-Server-Time`. */
  now = new Date();
  url = '';
  private requests: RecordedRequest[] = [];
  private overrides: RequestHandler[] = [];
  private handlers = createHandlers(this.tables);
  private readonly server = createServer(
    express()
      .use(express.json())
      .use((request, response, next) => {
        const { method, path, query, body } = request;
        this.requests.push({ endpoint: `${method} ${path}`, query: { ...query }, body });
        response.set({ 'X-Server-Time': this.now.toISOString(), Connection: 'close' });
        express.Router().use([...this.overrides, this.handlers])(request, response, next);
      })
      .use((request, response) => {
        response.status(404).json({ code: 'not_found', message: `No handler: ${request.path}` });
      }),
  );

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  reset(now: Date): void {
    this.tables = createTables();
    this.handlers = createHandlers(this.tables);
    this.overrides = [];
    this.requests = [];
    this.now = now;
  }

  /** Lists the requests to an actual path, such as `POST /bookings/42/cancel`. */
  listRequests(endpoint: Endpoint): RecordedRequest[] {
    return this.requests.filter(request => request.endpoint === endpoint);
  }

  /** Returns the endpoints requested since the last call, sorted, and forgets those requests. */
  drainRequests(): string[] {
    return this.requests
      .splice(0)
      .map(request => request.endpoint)
      .sort();
  }

  /** Answers `endpoint` with `body`. Each override returns a function that removes it. */
  respond<Body>(endpoint: Endpoint, body: Body): () => void {
    return this.override(endpoint, (_request, response) => response.json(body));
  }

  fail(endpoint: Endpoint, status: number, error: Omit<ErrorBody, 'message'>): () => void {
    return this.override(endpoint, (_request, response) =>
      response.status(status).json({ ...error, message: error.code }),
    );
  }

  /** Closes the connection without a response, as an unreachable server does. */
  disconnect(endpoint: Endpoint): () => void {
    return this.override(endpoint, request => request.socket.destroy());
  }

  /** Delays the responses of `endpoint` until the returned function is called. */
  delay(endpoint: Endpoint): () => void {
    const delayedRequests: (() => void)[] = [];
    const removeOverride = this.override(endpoint, (_request, _response, next) =>
      delayedRequests.push(next),
    );
    return () => {
      removeOverride();
      delayedRequests.forEach(resume => resume());
    };
  }

  private override(endpoint: Endpoint, handler: RequestHandler): () => void {
    const [method, path = '/'] = endpoint.split(' ');
    const router = express
      .Router()
      .all(path, (request, response, next) =>
        request.method === method ? handler(request, response, next) : next(),
      );
    this.overrides.unshift(router);
    return () => {
      this.overrides = this.overrides.filter(override => override !== router);
    };
  }
}
