import { and, eq, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import { files } from '../files/files.tables.js';
import type { Cipher, Encrypted } from './cipher.js';

const BATCH_SIZE = 500;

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
  { tableName, columnName }: EncryptedColumn,
): Promise<number> {
  const table = sql.identifier(tableName);
  const column = sql.identifier(columnName);

  // The rows stay locked from the read to the write, so a concurrent edit is never overwritten.
  function rotateBatch(): Promise<number> {
    return database.transaction(async transaction => {
      const { rows } = await transaction.execute<{ ctid: string; value: Encrypted<unknown> }>(sql`
        SELECT ctid, ${column} AS value FROM ${table}
        WHERE NOT starts_with(${column}, ${`${cipher.activeKeyId}:`})
        LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE`);
      for (const { ctid, value } of rows) {
        await transaction.execute(sql`
          UPDATE ${table} SET ${column} = ${cipher.encrypt(cipher.decrypt(value))}
          WHERE ctid = ${ctid}::tid`);
      }
      return rows.length;
    });
  }

  let valueCount = 0;
  for (let rowCount = await rotateBatch(); rowCount > 0; rowCount = await rotateBatch()) {
    valueCount += rowCount;
  }
  return valueCount;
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
