import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../src/config/settings.js';
import { DEV_DEFAULTS } from './dev-environment.js';

const PRODUCTION_ENTRY = fileURLToPath(new URL('../dist/main.js', import.meta.url));
const START_TIMEOUT_MS = 60_000;

export const METRICS_TOKEN = 'm'.repeat(32);

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A child process that serves `/health` on loopback. It can be restarted on the same port. */
export class ServerProcess {
  url = '';
  private child: ChildProcess | undefined;

  constructor(
    private readonly nodeArguments: string[],
    private readonly environment: Environment,
  ) {}

  /** Resolves once `/health` answers. */
  async start(): Promise<this> {
    this.url ||= `http://127.0.0.1:${await findFreePort()}`;
    const child = spawn(process.execPath, this.nodeArguments, {
      env: { ...this.environment, HOST: '127.0.0.1', PORT: new URL(this.url).port },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.child = child;

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (this.isRunning() && Date.now() < deadline) {
      const response = await fetch(`${this.url}/health`).catch(() => undefined);
      if (response?.ok) return this;
      await sleep(100);
    }
    await this.stop('SIGKILL');
    throw new Error(`node ${this.nodeArguments.join(' ')} did not answer at ${this.url}/health`);
  }

  isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Sends `signal` and returns the exit code, which is null if the signal killed the process. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (this.child && this.isRunning()) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child?.exitCode ?? null;
  }
}

/** The compiled server, as `npm start` runs it. `npm run build` must have run. */
export function createProductionProcess(
  databaseUrl: string,
  gatewayUrl: string,
  overrides: Environment = {},
): ServerProcess {
  return new ServerProcess([PRODUCTION_ENTRY], {
    ...DEV_DEFAULTS,
    MALLOC_ARENA_MAX: '2',
    LOG_LEVEL: 'info',
    DATABASE_URL: databaseUrl,
    SMS_GATEWAY_URL: gatewayUrl,
    PUSH_GATEWAY_URL: gatewayUrl,
    GATEWAY_SECRET: 'g'.repeat(32),
    METRICS_TOKEN,
    ...overrides,
  });
}
