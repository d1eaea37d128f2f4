import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from './api-error.js';

export const pageQuerySchema = z.strictObject({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The sort key of a list ordered by an instant, then by ID. */
export const instantCursorSchema = z.tuple([
  z.iso.datetime().transform(text => new Date(text)),
  z.uuid(),
]);

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', 'cursor is not a nextCursor of this list', {
      fields: { cursor: 'invalid' },
    });
  }
}

/** Selects the rows after `cursor` in a list ordered by an instant, then by ID. */
export function buildCursorCondition(
  cursor: string | undefined,
  [instantColumn, idColumn]: [Column, Column],
  direction: 'ascending' | 'descending',
): SQL | undefined {
  const sortKey = decodeCursor(cursor, instantCursorSchema);
  const operator = direction === 'ascending' ? sql`>` : sql`<`;
  return sortKey && sql`(${instantColumn}, ${idColumn}) ${operator} ${sortKey}`;
}

/** Builds a page from a query that selected `limit + 1` rows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastRow
    ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
    : null;
  return { items, nextCursor };
}
