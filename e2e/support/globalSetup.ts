import express from 'express';
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app/dist');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

function createTemporaryDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/klaijai_e2e_${randomUUID().slice(0, 8)}`;
  return url.href;
}

function exportApp(): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev/app'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', FORCE_COLOR: '0' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

async function serveApp(): Promise<Server> {
  const server = express()
    .use(express.static(BUILD_DIRECTORY, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(Number(process.env.E2E_APP_PORT ?? 0), '127.0.0.1');
  await once(server, 'listening');
  return server;
}

async function readApiUrl(server: ChildProcess): Promise<string> {
  for await (const line of createInterface({ input: server.stdout! })) {
    const port = line.match(/^API: http:\/\/[^:]+:(\d+)/)?.[1];
    if (port) {
      return `http://127.0.0.1:${port}`;
    }
    console.log(line);
  }
  throw new Error('The dev server exited before it started listening.');
}

/** Starts the real dev server on a temporary database, and serves a static export of dev/app. */
export default async function startServers(): Promise<() => Promise<void>> {
  if (!process.env.E2E_SKIP_BUILD) {
    exportApp();
  }
  const serverOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: createTemporaryDatabaseUrl(),
      HOST: '127.0.0.1',
      // The scenes create thousands of accounts from this one address.
      SIGN_IN_REQUESTS_PER_ADDRESS_HOURLY: '100000',
      PORT: process.env.E2E_API_PORT ?? '0',
    },
  };
  const apiServer = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...serverOptions,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const apiServerExit = once(apiServer, 'exit');
  const appServer = await serveApp();

  async function stopServers(): Promise<void> {
    appServer.close();
    apiServer.kill('SIGKILL');
    await apiServerExit;
    execFileSync(process.execPath, ['--import', 'tsx', 'dev/drop-database.ts'], serverOptions);
  }

  try {
    process.env.E2E_API_URL = await readApiUrl(apiServer);
  } catch (error) {
    await stopServers();
    throw error;
  }
  apiServer.stdout.pipe(process.stdout);
  process.env.E2E_APP_URL = `http://127.0.0.1:${(appServer.address() as AddressInfo).port}`;
  return stopServers;
}
