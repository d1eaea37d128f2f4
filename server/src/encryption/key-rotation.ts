import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { getOnlyRow } from '../database/rows.js';
import { files } from '../files/files.tables.js';
import type { Cipher, Encrypted } from './cipher.js';

const BATCH_PAGE_COUNT = 16;

type EncryptedColumn = { tableName: string; columnName: string };

/**
 * Re-encrypts every value and file that is not under the active key, and returns their count. It
 * is safe beside running servers, and can be interrupted and repeated.
 */
export async function rotateEncryptionKey(database: Queryable, cipher: Cipher): Promise<number> {
  const { rows: columns } = await database.execute<EncryptedColumn>(sql`
    SELECT table_name AS "tableName", column_name AS "columnName"
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND domain_name = 'encrypted_text'`);

  let valueCount = await rotateFiles(database, cipher);
  for (const column of columns) valueCount += await rotateColumn(database, cipher, column);
  return valueCount;
}

async function rotateColumn(
  database: Queryable,
  cipher: Cipher,
  column: EncryptedColumn,
): Promise<number> {
  const { rows } = await database.execute<{ pageCount: number }>(sql`
    SELECT (pg_relation_size(${column.tableName}::regclass) / current_setting('block_size')::int)::int
      AS "pageCount"`);

  let valueCount = 0;
  for (let firstPage = 0; firstPage < getOnlyRow(rows).pageCount; firstPage += BATCH_PAGE_COUNT) {
    valueCount += await rotatePages(database, cipher, column, firstPage);
  }
  // A concurrent update can move a row to a page that was already visited, so check again.
  return valueCount === 0 ? 0 : valueCount + (await rotateColumn(database, cipher, column));
}

/** Selects by physical page, which needs no knowledge of the table's primary key. */
function rotatePages(
  database: Queryable,
  cipher: Cipher,
  { tableName, columnName }: EncryptedColumn,
  firstPage: number,
): Promise<number> {
  const table = sql.identifier(tableName);
  const column = sql.identifier(columnName);
  return database.transaction(async transaction => {
    const { rows } = await transaction.execute<{ ctid: string; value: Encrypted<unknown> }>(sql`
      SELECT ctid, ${column} AS value FROM ${table}
      WHERE ctid >= ${`(${firstPage},0)`}::tid AND ctid < ${`(${firstPage + BATCH_PAGE_COUNT},0)`}::tid
        AND NOT starts_with(${column}, ${`${cipher.activeKeyId}:`})
      FOR NO KEY UPDATE`);
    for (const { ctid, value } of rows) {
      await transaction.execute(sql`
        UPDATE ${table} SET ${column} = ${cipher.encrypt(cipher.decrypt(value))}
        WHERE ctid = ${ctid}::tid`);
    }
    return rows.length;
  });
}

async function rotateFiles(database: Queryable, cipher: Cipher): Promise<number> {
  const isStale = ne(files.keyId, cipher.activeKeyId);
  const staleFiles = await database.select({ id: files.id }).from(files).where(isStale);
  for (const { id } of staleFiles) {
    const [file] = await database
      .select()
      .from(files)
      .where(and(eq(files.id, id), isStale));
    if (!file) continue;
    await database
      .update(files)
      .set(cipher.encryptBytes(cipher.decryptBytes(file)))
      .where(eq(files.id, id));
  }
  return staleFiles.length;
}
