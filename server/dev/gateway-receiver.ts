import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

interface ReceivedRequest {
  headers: IncomingHttpHeaders;
  body: string;
}

/** A loopback stand-in for the operator's SMS and push endpoints. */
export class GatewayReceiver {
  /** `fail` answers 500, and `hang` never answers. */
  behavior: 'accept' | 'fail' | 'hang' = 'accept';
  readonly acceptedRequests: ReceivedRequest[] = [];
  requestCount = 0;

  private readonly server = createServer(async (request, response) => {
    this.requestCount++;
    const body = await text(request).catch(() => undefined);
    if (body === undefined || this.behavior === 'hang') return;
    if (this.behavior === 'accept') this.acceptedRequests.push({ headers: request.headers, body });
    response.writeHead(this.behavior === 'accept' ? 204 : 500).end();
  });

  /** Starts listening and returns the URL. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }
}
