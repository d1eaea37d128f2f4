import { describe, expect, it } from 'vitest';
import { createRelative, createVerifiedCarer } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const updateUser = (user, changes) => server.request(user).patch('/me').send(changes);

describe('PATCH /me', () => {
  it('changes the name and keeps the language', async () => {
    const relative = await createRelative(server);

    await updateUser(relative, { displayName: '  พลอย ' });

    const { body } = await server.request(relative).get('/me');
    expect(body).toMatchObject({ displayName: 'พลอย', language: 'en' });
  });

  it('names the field of a blank name', async () => {
    const response = await updateUser(await createRelative(server), { displayName: ' ' });

    expect(response.body.fields).toEqual({ displayName: 'required' });
  });

  it('rejects a change of role', async () => {
    const response = await updateUser(await createRelative(server), { role: 'staff' });

    expect(response.body.fields).toEqual({ role: 'unknown_field' });
  });

  it('accepts an empty change', async () => {
    const response = await updateUser(await createRelative(server), {});

    expect(response.status).toBe(200);
  });

  it("refuses to change a carer's verified name", async () => {
    const response = await updateUser(await createVerifiedCarer(server), { displayName: 'Other' });

    expect(response.status).toBe(403);
  });

  it("changes a carer's language", async () => {
    const response = await updateUser(await createVerifiedCarer(server), { language: 'th' });

    expect(response.body.language).toBe('th');
  });
});
