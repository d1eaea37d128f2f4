/** Returns the number of the database's connections that are waiting for a lock. */
export async function countWaitingLocks(server) {
  const { rowCount } = await server.database.$client.query(
    `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}
