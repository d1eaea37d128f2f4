import pg from 'pg';
import type { Context } from '../context.js';
import { REALTIME_CHANNEL, type RealtimeCommand } from './realtime.events.js';

const RECONNECT_DELAY_MS = 500;

interface ListenerCallbacks {
  onCommand(command: RealtimeCommand): void;
  /** Called after a reconnect. Commands published while disconnected are lost. */
  onReconnect(): void;
}

/** Receives every process's commands on a dedicated connection. Returns a function that stops it. */
export async function listenForCommands(
  { config, logger }: Context,
  { onCommand, onReconnect }: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: config.databaseTimeoutSeconds * 1000,
      keepAlive: true,
    });
    client.on('error', error => logger.warn({ err: error }, 'The LISTEN connection failed'));
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload }) => payload && onCommand(JSON.parse(payload)));
    await client.connect();
    await client.query(`LISTEN ${REALTIME_CHANNEL}`);
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => connect().then(onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
