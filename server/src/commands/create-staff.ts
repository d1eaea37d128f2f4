import { z } from 'zod';
import { recordAuditEntry } from '../audit/audit.service.js';
import { phoneSchema } from '../auth/phone.js';
import { languageSchema } from '../codes/people.codes.js';
import { StartupError } from '../config/settings.js';
import { migrateDatabase } from '../database/migrate.js';
import { nameSchema } from '../http/schemas.js';
import { systemClock } from '../time/clock.js';
import { users } from '../users/users.tables.js';
import { parseArguments } from './parse-arguments.js';
import { runCommand, runDatabaseCommand } from './run-command.js';

const USAGE =
  'Usage: npm run staff:create -- --phone THAI_MOBILE_NUMBER --name NAME [--language th|en]';

const optionsSchema = z.object({
  phone: phoneSchema,
  name: nameSchema,
  language: languageSchema.default('th'),
});

await runCommand(async () => {
  const { values } = parseArguments(
    {
      options: {
        phone: { type: 'string' },
        name: { type: 'string' },
        language: { type: 'string' },
      },
    },
    USAGE,
  );
  const options = optionsSchema.safeParse(values);
  if (!options.success) {
    const lines = options.error.issues.map(issue => `--${issue.path.join()} is missing or invalid`);
    throw new StartupError([...lines, USAGE].join('\n'));
  }
  const { phone, name, language } = options.data;

  await runDatabaseCommand(async database => {
    await migrateDatabase(database);
    await database.transaction(async transaction => {
      const createdRows = await transaction
        .insert(users)
        .values({ phone, role: 'staff', displayName: name, language, createdAt: systemClock.now() })
        .onConflictDoNothing({ target: users.phone })
        .returning({ id: users.id });
      if (!createdRows[0])
        throw new StartupError(`${phone} already has an account. Use another number.`);
      await recordAuditEntry(
        { database: transaction, clock: systemClock },
        { actorId: null, action: 'staff_created', details: { userId: createdRows[0].id } },
      );
    });
    console.log(`Created the staff account ${phone}. Sign in at /staff.`);
  });
});
