import { createApp } from '../src/app.js';
import { runCommand } from '../src/commands/run-command.js';
import { loadConfig } from '../src/config/config.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { runDueJobs, startBackgroundJobs } from '../src/jobs/background-jobs.js';
import { AdjustableClock } from './clocks.js';
import { createDatabaseIfMissing } from './database-admin.js';
import { DEV_DEFAULTS } from './dev-environment.js';
import { createDevRouter } from './dev.routes.js';
import { FakePushGateway, FakeSmsGateway } from './fake-gateways.js';
import { seedDatabase } from './seed/seed.js';
import { TEST_LOGINS } from './seed/test-logins.js';

await runCommand(async () => {
  const config = loadConfig({ ...DEV_DEFAULTS, ...process.env });
  await createDatabaseIfMissing(config.databaseUrl);
  const database = await connectDatabase(config);
  await migrateDatabase(database);

  const fakes = {
    clock: new AdjustableClock(),
    smsGateway: new FakeSmsGateway(),
    pushGateway: new FakePushGateway(),
  };
  const app = await createApp({
    ...fakes,
    database,
    config,
    createMiddleware: context => [
      createDevRouter({ ...fakes, runDueJobs: () => runDueJobs(context, database.$client) }),
    ],
  });
  await seedDatabase(app.context);
  await startBackgroundJobs(app.context, database.$client);
  const port = await app.listen(process.env.HOST);

  console.log(`API: http://localhost:${port}  Swagger UI: http://localhost:${port}/api-docs`);
  console.log('Test logins (the code screen shows the code):');
  for (const { role, phone, displayName } of Object.values(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(9)}${phone.replace('+66', '0')}  ${displayName}`);
  }
});
