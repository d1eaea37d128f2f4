import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { dropDatabase } from '../../dev/database-admin.js';
import { createStaff } from '../../testing/factories.js';
import { createReleaseDatabase } from '../../testing/release-database.js';
import { TestServer } from '../../testing/test-server.js';
import { migrateDatabase } from './migrate.js';

describe('a migrated database of release 1.0.0', () => {
  const server = new TestServer();
  let release;

  beforeAll(async () => {
    release = await createReleaseDatabase('1.0.0');
    await migrateDatabase(release.database);
    await release.database.$client.end();
    await server.start(release.databaseUrl);
  });

  afterAll(async () => {
    await server.stop();
    await dropDatabase(release.databaseUrl);
  });

  it('keeps the order of the slip queue', async () => {
    const { body } = await server.request(await createStaff(server)).get('/staff-api/slips');

    expect(body.items.map(item => item.booking.reference)).toEqual([
      'CCC-333',
      'BBB-222',
      'AAA-111',
    ]);
  });
});
