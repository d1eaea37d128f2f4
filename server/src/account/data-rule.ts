import { eq, getTableColumns, getTableName, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import type { Encrypted } from '../encryption/cipher.js';

/** How one table's rows about a subject, an elder or an account, are exported and erased. */
interface DataRule<ColumnName = string, Values = Record<string, unknown>> {
  table: PgTable;
  getCondition: (subjectId: string) => SQL;
  /** Only these columns are exported, so a new column stays private until it is listed. */
  exportedColumns: ColumnName[];
  /** `keep` is for rows that hold nothing personal once the subject is anonymous. */
  erasure: 'delete' | 'keep' | Values;
}

/** Rows by table name. */
type ExportedTables = Record<string, Record<string, unknown>[]>;

/** Checks the column names and values of `rule` against its table. */
export function defineDataRule<Table extends PgTable>(
  rule: DataRule<keyof Table['$inferSelect'] & string, Partial<Table['$inferInsert']>> & {
    table: Table;
  },
): DataRule {
  return rule;
}

export function matchColumn(column: Column): (subjectId: string) => SQL {
  return subjectId => eq(column, subjectId);
}

export function listEncryptedColumns(table: PgTable): string[] {
  return Object.entries(getTableColumns(table))
    .filter(([, column]) => column.getSQLType() === 'encrypted_text')
    .map(([name]) => name);
}

export async function exportSubject(
  context: Context,
  rules: DataRule[],
  subjectId: string,
): Promise<ExportedTables> {
  const tables: ExportedTables = {};
  for (const rule of rules.filter(({ exportedColumns }) => exportedColumns.length > 0)) {
    tables[getTableName(rule.table)] = await exportRows(context, rule, subjectId);
  }
  return tables;
}

/** Applies `rules` in order, so a table precedes the tables that it refers to. */
export async function eraseSubject(
  { database }: Transaction,
  rules: DataRule[],
  subjectId: string,
): Promise<void> {
  for (const { table, getCondition, erasure } of rules) {
    const condition = getCondition(subjectId);
    if (erasure === 'delete') await database.delete(table).where(condition);
    else if (erasure !== 'keep') await database.update(table).set(erasure).where(condition);
  }
}

async function exportRows(
  { database, cipher }: Context,
  { table, getCondition, exportedColumns }: DataRule,
  subjectId: string,
): Promise<Record<string, unknown>[]> {
  const encryptedColumns = listEncryptedColumns(table);
  const columns = Object.entries(getTableColumns(table)).filter(([name]) =>
    exportedColumns.includes(name),
  );
  const rows = await database
    .select(Object.fromEntries(columns))
    .from(table)
    .where(getCondition(subjectId));

  return rows.map(row =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [
        name,
        encryptedColumns.includes(name)
          ? cipher.decryptNullable(value as Encrypted<unknown> | null)
          : value,
      ]),
    ),
  );
}
