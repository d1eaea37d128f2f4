/**
 * Remounts a list when its first page arrives. In a browser, a FlatList that mounted empty adds rows
 * only in idle callbacks, and stays at 10 rows for as long as the user scrolls.
 */
export function getListKey(query: { currentData?: unknown }): string {
  return query.currentData === undefined ? 'loading' : 'loaded';
}
