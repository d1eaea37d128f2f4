import { describe, expect, it, vi } from 'vitest';
import { defineBatchedQuery } from './batched-query.js';

const database = {};

function arrangeQuery(rows) {
  const execute = vi.fn(async ({ keys }) => rows.filter(row => keys.includes(row.id)));
  const findRow = defineBatchedQuery(
    () => ({ execute }),
    row => row.id,
  );
  return { execute, findRow: key => findRow(database, key) };
}

describe('a batched query', () => {
  it('executes once for concurrent calls', async () => {
    const { execute, findRow } = arrangeQuery([]);

    await Promise.all([findRow('a'), findRow('b')]);

    expect(execute.mock.calls).toEqual([[{ keys: ['a', 'b'] }]]);
  });

  it('returns to each call the row of its own key', async () => {
    const { findRow } = arrangeQuery([{ id: 'a' }, { id: 'b' }]);

    const rows = await Promise.all([findRow('b'), findRow('unknown'), findRow('a')]);

    expect(rows).toEqual([{ id: 'b' }, undefined, { id: 'a' }]);
  });

  it('does not return a row that was deleted after an earlier call', async () => {
    const rows = [{ id: 'a' }];
    const { findRow } = arrangeQuery(rows);
    await findRow('a');

    rows.pop();

    expect(await findRow('a')).toBeUndefined();
  });
});
