import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { StartupError } from '../config/settings.js';
import { migrateDatabase } from '../database/migrate.js';
import { importEncodingSchema, MAX_IMPORT_BYTES } from '../hospitals/import/import.schemas.js';
import { importHospitals } from '../hospitals/import/import.service.js';
import { ApiError } from '../http/api-error.js';
import { systemClock } from '../time/clock.js';
import { parseArguments } from './parse-arguments.js';
import { runCommand, runDatabaseCommand } from './run-command.js';

const USAGE = 'Usage: npm run hospitals:import -- FILE [--encoding utf-8|windows-874]';
const ENCODING_HINT =
  'For a CSV file saved by Thai Excel, add --encoding windows-874. Otherwise save it as "CSV UTF-8".';

async function readImportFile(path: string): Promise<Buffer> {
  const rejectUnreadableFile = (error: NodeJS.ErrnoException): never => {
    throw new StartupError(`Cannot read ${path} (${error.code})`);
  };
  const { size } = await stat(path).catch(rejectUnreadableFile);
  if (size > MAX_IMPORT_BYTES) {
    throw new StartupError(`${path} is ${size} bytes, over the limit of 10 MB. Split the file.`);
  }
  return readFile(path).catch(rejectUnreadableFile);
}

function rejectImport(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const hint = error.code === 'import_encoding_invalid' ? `. ${ENCODING_HINT}` : '';
  throw new StartupError(`${error.message}${hint}\nNothing was imported.`);
}

await runCommand(async () => {
  const { values, positionals } = parseArguments(
    { allowPositionals: true, options: { encoding: { type: 'string', default: 'utf-8' } } },
    USAGE,
  );
  const encoding = importEncodingSchema.safeParse(values.encoding.toLowerCase()).data;
  if (!positionals[0] || positionals.length > 1 || !encoding) throw new StartupError(USAGE);
  // npm runs scripts in the package's directory, and sets INIT_CWD to the operator's.
  const file = await readImportFile(resolve(process.env.INIT_CWD ?? '', positionals[0]));

  await runDatabaseCommand(async database => {
    await migrateDatabase(database);
    const context = { database, clock: systemClock };
    const report = await importHospitals(context, { file, encoding, actorId: null }).catch(
      rejectImport,
    );
    console.log(
      `Imported: ${report.createdCount} added, ${report.updatedCount} updated, ${report.unchangedCount} unchanged.`,
    );
  });
});
