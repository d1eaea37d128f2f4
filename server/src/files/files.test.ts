import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createFamily,
  createJpeg,
  createRelative,
  createStaff,
  createVerifiedCarer,
  insertBooking,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { storeFile } from './files.service.js';
import { files } from './files.tables.js';

const server = useTestServer();

async function arrangeFile(kind) {
  const family = await createFamily(server);
  const carer = await createVerifiedCarer(server);
  await insertBooking(server, family, { status: 'confirmed', carerId: carer.id });
  const image = await createJpeg();
  const elderId = kind === 'carer_photo' ? null : family.elder.id;
  const fileId = await storeFile(server.context, { kind, elderId, image });
  return { relative: family.relative, carer, image, path: `/files/${fileId}` };
}

describe('files', () => {
  it('returns the stored image', async () => {
    const { relative, path, image } = await arrangeFile('slip');

    const response = await server.request(relative).get(path);

    expect([response.type, response.body]).toEqual(['image/jpeg', image]);
  });

  it('encrypts the image in the database', async () => {
    const { image } = await arrangeFile('slip');

    const [file] = await server.database.select().from(files);

    expect(file.content.includes(image.subarray(0, 16))).toBe(false);
  });

  it.each([
    ['slip', { relative: 200, carer: 403, staff: 200, otherRelative: 403, signedOut: 401 }],
    [
      'medication_photo',
      { relative: 200, carer: 200, staff: 403, otherRelative: 403, signedOut: 401 },
    ],
    ['carer_photo', { relative: 200, carer: 200, staff: 200, otherRelative: 200, signedOut: 401 }],
  ])('limits who reads a %s', async (kind, expectedStatuses) => {
    const { relative, carer, path } = await arrangeFile(kind);
    const staff = await createStaff(server);
    const otherRelative = await createRelative(server);
    const users = { relative, carer, staff, otherRelative, signedOut: undefined };

    const statuses = {};
    for (const [name, user] of Object.entries(users)) {
      statuses[name] = (await server.request(user).get(path)).status;
    }

    expect(statuses).toEqual(expectedStatuses);
  });

  it('answers 404 for an unknown file', async () => {
    const response = await server
      .request(await createRelative(server))
      .get(`/files/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
