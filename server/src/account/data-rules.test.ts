import { getTableName, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestServer } from '../../testing/test-server.js';
import { ACCOUNT_DATA_RULES, CARER_DATA_RULES } from './account-data.rules.js';
import { listEncryptedColumns } from './data-rule.js';
import { ELDER_DATA_RULES } from './elder-data.rules.js';

/** Rate limits are keyed by a hash and expire within an hour. */
const TABLES_WITHOUT_PERSONAL_DATA = ['hospitals', 'rate_limits'];

const RULES = [...ELDER_DATA_RULES, ...ACCOUNT_DATA_RULES, ...CARER_DATA_RULES];
const server = useTestServer();

it('has an export and erasure rule for every table with personal data', async () => {
  const { rows } = await server.database.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const coveredTables = [
    ...RULES.map(rule => getTableName(rule.table)),
    ...TABLES_WITHOUT_PERSONAL_DATA,
  ];

  expect(rows.map(row => row.tablename).filter(name => !coveredTables.includes(name))).toEqual([]);
});

it('erases every encrypted column of the rows that outlive their subject', () => {
  const keptColumns = [...ELDER_DATA_RULES, ...ACCOUNT_DATA_RULES]
    .filter(({ erasure }) => erasure !== 'delete')
    .flatMap(({ table, erasure }) =>
      listEncryptedColumns(table)
        .filter(column => erasure[column] !== null)
        .map(column => `${getTableName(table)}.${column}`),
    );

  expect(keptColumns).toEqual(['elders.address']);
});
