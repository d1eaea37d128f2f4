import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { createApp } from './app.js';
import { runCommand } from './commands/run-command.js';
import { loadConfig } from './config/config.js';
import { productionSettingsSchema } from './config/production-settings.js';
import { readSettings } from './config/settings.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { HttpPushGateway, HttpSmsGateway } from './gateways/http-gateways.js';
import { createMetricsHandler } from './http/metrics.js';
import { createConsoleRouter } from './http/staff-console.js';
import { handleQueueRejection, startBackgroundJobs } from './jobs/background-jobs.js';
import { systemClock } from './time/clock.js';

const CONSOLE_DIRECTORY = fileURLToPath(new URL('console', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const config = loadConfig(process.env);
  const settings = readSettings(productionSettingsSchema, process.env);
  const operatorRouter = Router().use(createConsoleRouter(CONSOLE_DIRECTORY));
  if (settings.metricsToken) {
    operatorRouter.get('/metrics', createMetricsHandler(settings.metricsToken));
  }

  const database = await connectDatabase(config);
  await migrateDatabase(database);
  const webhook = {
    secret: settings.gatewaySecret,
    timeoutSeconds: settings.gatewayTimeoutSeconds,
    clock: systemClock,
  };
  const app = await createApp({
    database,
    config,
    clock: systemClock,
    smsGateway: new HttpSmsGateway({ ...webhook, url: settings.smsGatewayUrl }),
    pushGateway: new HttpPushGateway({ ...webhook, url: settings.pushGatewayUrl }),
    pages: [operatorRouter],
  });
  const { logger } = app.context;
  process.on('unhandledRejection', error => handleQueueRejection(app.context, error));
  const stopBackgroundJobs = await startBackgroundJobs(app.context, database.$client);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: await app.listen(settings.host) }, 'Listening');

  await shutdownSignal;
  logger.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([app.close(), stopBackgroundJobs()]);
  await database.$client.end();
});
