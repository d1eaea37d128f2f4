import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildEscort, createJobAtStep, recordStep } from '../../testing/booking-factories.js';
import {
  reportIncident,
  submitReport,
  uploadAppointmentCard,
} from '../../testing/care-factories.js';
import { createRelative, HEALTH_PROFILE } from '../../testing/factories.js';
import { postElder, RELATIVE_CONSENT } from '../../testing/family-factories.js';
import { createMedication } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();
// JPEG quantisation table header, as `bytea` prints it.
const JPEG_HEX = 'ffd8ffdb0043';

/** Runs an escort with private text in every field, and returns a pattern for all of its secrets. */
async function runMainJob() {
  const relative = await createRelative(server);
  await server.request().post('/auth/code').send({ phone: relative.phone });
  const health = { ...HEALTH_PROFILE, drugAllergies: ['private allergy'] };
  const { body: elder } = await postElder(server, relative, {
    address: 'private address',
    health,
    consent: RELATIVE_CONSENT,
  }).expect(200);
  const family = { relative, elder };

  const job = await createJobAtStep(server, 'arrived', { family, ...(await buildEscort(server)) });
  await recordStep(server, job, 'registered', { note: 'private step note' }).expect(200);
  await uploadAppointmentCard(server, job);
  await reportIncident(server, job, { note: 'private incident' }).expect(204);
  await submitReport(server, job, {
    note: 'private report',
    doctorInstructions: 'private instructions',
  }).expect(204);
  for (const step of ['seeing_doctor', 'medicine', 'returning', 'home', 'done']) {
    await recordStep(server, job, step).expect(200);
  }
  await createMedication(server, family, { name: 'private medicine', notes: 'private notes' });
  const message = { id: randomUUID(), text: 'private question about today’s doses' };
  await server.request(relative).post('/assistant/messages').send(message).expect(200);

  const code = `\\b${server.smsGateway.getLastCode(relative.phone)}\\b(?![+.:])`;
  return new RegExp(
    ['private \\w+', 'diabetes', JPEG_HEX, relative.token, job.carer.token, code].join('|'),
    'g',
  );
}

async function dumpDatabase() {
  const pool = server.database.$client;
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const { rows } = await pool.query(
    tables.map(({ name }) => `SELECT record::text FROM ${name} AS record`).join(' UNION ALL '),
  );
  return rows.map(row => row.record).join('\n');
}

it('stores no health text, image, token or sign-in code in the clear', async () => {
  const secretPattern = await runMainJob();

  expect((await dumpDatabase()).match(secretPattern)).toBeNull();
});

it('logs no health text, image, token or sign-in code', async () => {
  const secretPattern = await runMainJob();

  expect(server.logLines.join('').match(secretPattern)).toBeNull();
});
