import { gt, sql } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit/audit.service.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { ApiError } from '../../http/api-error.js';
import { lockHospitals } from '../hospitals.service.js';
import { hospitals, type HospitalRow } from '../hospitals.tables.js';
import type { ImportEncoding, ImportProblem, ImportReport } from './import.schemas.js';
import { parseRow, type HospitalLine } from './parse-row.js';
import { planImport, type ImportPlan } from './plan-import.js';
import { readTable } from './read-table.js';
import { iterateInTimeSlices } from './time-slices.js';

const MAX_REPORTED_COUNT = 100;
const BATCH_SIZE = 1000;

const PROBLEM_DESCRIPTIONS: Record<ImportProblem['code'], string> = {
  extra_cells: 'more cells than the header; quote a value that contains the separator',
  name_missing: 'the Thai name is empty',
  name_too_long: 'the name is too long',
  name_garbled: 'the name was saved or decoded in the wrong encoding',
  province_missing: 'the province is empty',
  province_unknown: 'unknown province',
  province_conflict: 'the province columns disagree',
  code_invalid: 'the code must be 1 to 20 letters, digits or hyphens',
  location_invalid: 'expected a latitude and a longitude in Thailand',
  duplicate_row: 'the same hospital has other values on another line',
  match_ambiguous: 'several hospitals in the province have this name; add the code',
};

interface ImportRequest {
  file: Buffer;
  encoding: ImportEncoding;
  /** Null for the command line. */
  actorId: string | null;
}

type ParsedRow = HospitalLine | ImportProblem;

async function parseFile(file: Buffer, encoding: ImportEncoding): Promise<ParsedRow[]> {
  const table = await readTable(file, encoding);
  const rows: ParsedRow[] = [];
  for await (const row of iterateInTimeSlices(table.rows)) {
    rows.push(parseRow(row, table.columnFields));
  }
  return rows;
}

/** Reads in batches, because mapping one large result would block the event loop. */
async function listStoredHospitals(database: Queryable): Promise<HospitalRow[]> {
  const storedHospitals: HospitalRow[] = [];
  let batch: HospitalRow[];
  do {
    const lastHospital = storedHospitals.at(-1);
    batch = await database
      .select()
      .from(hospitals)
      .where(lastHospital && gt(hospitals.id, lastHospital.id))
      .orderBy(hospitals.id)
      .limit(BATCH_SIZE);
    storedHospitals.push(...batch);
  } while (batch.length === BATCH_SIZE);
  return storedHospitals;
}

async function planRows(database: Queryable, rows: ParsedRow[]): Promise<ImportPlan> {
  const lines = rows.filter(row => 'hospital' in row);
  const { changes, problems } = await planImport(await listStoredHospitals(database), lines);
  const rowProblems = rows.filter(row => 'code' in row);
  return {
    // Updates come first: they overwrite data, so the preview must show them.
    changes: changes.sort((a, b) => Number(!a.before) - Number(!b.before) || a.line - b.line),
    problems: [...rowProblems, ...problems].sort((a, b) => a.line - b.line),
  };
}

function buildReport(rowCount: number, { changes, problems }: ImportPlan): ImportReport {
  const updatedCount = changes.filter(change => change.before).length;
  return {
    createdCount: changes.length - updatedCount,
    updatedCount,
    unchangedCount: rowCount - changes.length - problems.length,
    problemCount: problems.length,
    changes: changes.slice(0, MAX_REPORTED_COUNT),
    problems: problems.slice(0, MAX_REPORTED_COUNT),
  };
}

function createInvalidRowsError({ problemCount, problems }: ImportReport): ApiError {
  const lines = problems.map(
    ({ line, code, value }) =>
      `Line ${line}: ${PROBLEM_DESCRIPTIONS[code]}${value && ` (${value})`}`,
  );
  return new ApiError(
    'import_rows_invalid',
    [`Invalid rows: ${problemCount}`, ...lines].join('\n'),
  );
}

async function writeChanges(transaction: Queryable, changes: ImportPlan['changes']): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
    const batch = changes
      .slice(offset, offset + BATCH_SIZE)
      .map(({ id, after }) => ({ id, ...after }));
    await transaction.execute(sql`
      INSERT INTO ${hospitals} (id, code, name_th, name_en, province, lat, lng)
      SELECT * FROM json_to_recordset(${JSON.stringify(batch)})
        AS batch(id uuid, code text, "nameTh" text, "nameEn" text, province text, lat float8, lng float8)
      ON CONFLICT (id) DO UPDATE SET
        code = excluded.code, name_th = excluded.name_th, name_en = excluded.name_en,
        province = excluded.province, lat = excluded.lat, lng = excluded.lng,
        version = hospitals.version + 1`);
  }
}

export async function previewHospitalImport(
  database: Queryable,
  file: Buffer,
  encoding: ImportEncoding,
): Promise<ImportReport> {
  const rows = await parseFile(file, encoding);
  return buildReport(rows.length, await planRows(database, rows));
}

/** Applies every row in one transaction, or throws and applies none. */
export async function importHospitals(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  { file, encoding, actorId }: ImportRequest,
): Promise<ImportReport> {
  const rows = await parseFile(file, encoding);
  return database.transaction(async transaction => {
    await lockHospitals(transaction);
    const plan = await planRows(transaction, rows);
    const report = buildReport(rows.length, plan);
    if (report.problemCount > 0) throw createInvalidRowsError(report);

    await writeChanges(transaction, plan.changes);
    const { createdCount, updatedCount } = report;
    await recordAuditEntry(
      { database: transaction, clock },
      { actorId, action: 'hospitals_imported', details: { createdCount, updatedCount } },
    );
    return report;
  });
}
