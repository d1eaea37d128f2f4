import { sql } from 'drizzle-orm';
import { recordAuditEntry } from '../../audit/audit.service.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/connection.js';
import { ApiError } from '../../http/api-error.js';
import { lockHospitals } from '../hospitals.service.js';
import { hospitals } from '../hospitals.tables.js';
import type { ImportEncoding, ImportProblem, ImportReport } from './import.schemas.js';
import { parseRow } from './parse-row.js';
import { planImport, type ImportPlan } from './plan-import.js';
import { readTable, type Table } from './read-table.js';

const MAX_REPORTED_COUNT = 100;
const WRITE_BATCH_SIZE = 1000;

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

async function planTable(database: Queryable, table: Table): Promise<ImportPlan> {
  const results = table.rows.map(row => parseRow(row, table.columnFields));
  const lines = results.filter(result => 'hospital' in result);
  const { changes, problems } = planImport(await database.select().from(hospitals), lines);
  const rowProblems = results.filter(result => 'code' in result);
  return {
    // Updates come first: they overwrite data, so the preview must show them.
    changes: changes.sort((a, b) => Number(!a.before) - Number(!b.before) || a.line - b.line),
    problems: [...rowProblems, ...problems].sort((a, b) => a.line - b.line),
  };
}

function buildReport(table: Table, { changes, problems }: ImportPlan): ImportReport {
  const updatedCount = changes.filter(change => change.before).length;
  return {
    createdCount: changes.length - updatedCount,
    updatedCount,
    unchangedCount: table.rows.length - changes.length - problems.length,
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
  for (let offset = 0; offset < changes.length; offset += WRITE_BATCH_SIZE) {
    const batch = changes.slice(offset, offset + WRITE_BATCH_SIZE);
    await transaction
      .insert(hospitals)
      .values(batch.map(({ id, after }) => ({ id, ...after })))
      .onConflictDoUpdate({
        target: hospitals.id,
        set: {
          code: sql`excluded.code`,
          nameTh: sql`excluded.name_th`,
          nameEn: sql`excluded.name_en`,
          province: sql`excluded.province`,
          lat: sql`excluded.lat`,
          lng: sql`excluded.lng`,
        },
      });
  }
}

export async function previewHospitalImport(
  database: Queryable,
  file: Buffer,
  encoding: ImportEncoding,
): Promise<ImportReport> {
  const table = readTable(file, encoding);
  return buildReport(table, await planTable(database, table));
}

/** Applies every row in one transaction, or throws and applies none. */
export async function importHospitals(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  { file, encoding, actorId }: ImportRequest,
): Promise<ImportReport> {
  const table = readTable(file, encoding);
  return database.transaction(async transaction => {
    await lockHospitals(transaction);
    const plan = await planTable(transaction, table);
    const report = buildReport(table, plan);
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
