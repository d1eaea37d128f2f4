import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createRelative } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { users } from '../users/users.tables.js';

const server = useTestServer();

function runCommand(fileName, commandArguments, environment = {}) {
  const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl, ...environment };
  const nodeArguments = [
    '--import',
    'tsx',
    join(import.meta.dirname, fileName),
    ...commandArguments,
  ];
  return new Promise(resolve => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function runImport(content) {
  const directory = await mkdtemp(join(tmpdir(), 'hospitals-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'list.csv'), content);
  return runCommand('import-hospitals.ts', ['list.csv'], { INIT_CWD: directory });
}

it('imports a file relative to the directory where npm was run', async () => {
  const result = await runImport('name,province\nโรงพยาบาลน่าน,Nan');

  expect(result.exitCode).toBe(0);
  expect(await server.database.$count(hospitals)).toBe(1);
});

it('exits with 1 and names the encoding option for invalid UTF-8', async () => {
  const result = await runImport(Buffer.from([0xb9, 0xe8, 0xd2, 0xb9]));

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--encoding windows-874'),
  });
});

it('creates a staff account', async () => {
  await runCommand('create-staff.ts', ['--phone', '081-234-5678', '--name', 'Orathai']);

  expect(await server.database.select().from(users)).toMatchObject([
    { phone: '+66812345678', role: 'staff' },
  ]);
});

it('does not turn an existing account into staff', async () => {
  const relative = await createRelative(server);

  const result = await runCommand('create-staff.ts', [
    '--phone',
    relative.phone,
    '--name',
    'Orathai',
  ]);

  expect(result.exitCode).toBe(1);
  expect(await server.database.select().from(users)).toMatchObject([{ role: 'relative' }]);
});
