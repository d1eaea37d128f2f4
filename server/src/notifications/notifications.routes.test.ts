import { describe, expect, it } from 'vitest';
import { createRelative } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { createSession } from '../auth/sessions.service.js';
import { runTransaction } from '../database/transaction.js';
import { notifyUsers } from './notify.service.js';

const server = useTestServer();

function notifyUser(user, title = 'Carer arrived', category = 'job_status') {
  return runTransaction(server.context, transaction =>
    notifyUsers(transaction, [user.id], {
      type: 'test',
      category,
      text: { en: { title, body: 'At home' }, th: { title: 'ผู้ดูแลมาถึงแล้ว', body: 'ที่บ้าน' } },
      target: { screen: 'home' },
    }),
  );
}

async function listNotifications(user, query = {}) {
  return (await server.request(user).get('/notifications').query(query)).body;
}

async function getUnreadCount(user) {
  return (await server.request(user).get('/notifications/unread-count')).body.unreadCount;
}

function setMuted(user, category, isMuted) {
  return server.request(user).put(`/me/notification-settings/${category}`).send({ isMuted });
}

function registerToken(user, token) {
  return server.request(user).put('/me/push-token').send({ token });
}

async function listTokens(user) {
  await server.runDueJobs();
  return server.pushGateway.listTokens(user.id);
}

describe('list', () => {
  it("holds only the caller's notifications, newest first", async () => {
    const relative = await createRelative(server);
    await notifyUser(await createRelative(server), 'Not theirs');
    await notifyUser(relative, 'First');
    server.clock.advance({ minutes: 1 });
    await notifyUser(relative, 'Second');

    const { items } = await listNotifications(relative);

    expect(items.map(item => item.title)).toEqual(['Second', 'First']);
  });

  it('pages through notifications of the same instant without gaps', async () => {
    const relative = await createRelative(server);
    for (const title of ['A', 'B', 'C']) await notifyUser(relative, title);

    const firstPage = await listNotifications(relative, { limit: 2 });
    const lastPage = await listNotifications(relative, { limit: 2, cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...lastPage.items].map(item => item.title);
    expect(titles.sort()).toEqual(['A', 'B', 'C']);
  });

  it("uses the device's language when it differs from the account's", async () => {
    const relative = await createRelative(server);
    await notifyUser(relative);

    const { items } = await listNotifications(relative, { language: 'th' });

    expect(items[0].title).toBe('ผู้ดูแลมาถึงแล้ว');
  });

  it('follows a change of language', async () => {
    const relative = await createRelative(server);
    await notifyUser(relative);

    await server.request(relative).patch('/me').send({ language: 'th' });

    expect((await listNotifications(relative)).items[0].title).toBe('ผู้ดูแลมาถึงแล้ว');
  });
});

describe('marking as read', () => {
  it('removes one notification from the unread filter', async () => {
    const relative = await createRelative(server);
    await notifyUser(relative);
    await notifyUser(relative);
    const [readItem, unreadItem] = (await listNotifications(relative)).items;

    await server.request(relative).post(`/notifications/${readItem.id}/read`);

    expect((await listNotifications(relative, { filter: 'unread' })).items).toEqual([unreadItem]);
  });

  it("clears the caller's unread count and nobody else's", async () => {
    const relative = await createRelative(server);
    const otherRelative = await createRelative(server);
    await notifyUser(relative);
    await notifyUser(otherRelative);

    await server.request(relative).post('/notifications/read');

    expect([await getUnreadCount(relative), await getUnreadCount(otherRelative)]).toEqual([0, 1]);
  });

  it("answers 404 for another user's notification", async () => {
    const relative = await createRelative(server);
    await notifyUser(relative);
    const [item] = (await listNotifications(relative)).items;

    const response = await server
      .request(await createRelative(server))
      .post(`/notifications/${item.id}/read`);

    expect(response.status).toBe(404);
  });
});

describe('muted categories', () => {
  it('lists a muted notification without pushing it', async () => {
    const relative = await createRelative(server);
    await setMuted(relative, 'job_status', true);

    await notifyUser(relative);

    expect(await server.listPushes(relative)).toEqual([]);
    expect(await getUnreadCount(relative)).toBe(1);
  });

  it('pushes again after unmuting', async () => {
    const relative = await createRelative(server, { mutedCategories: ['job_status'] });
    await setMuted(relative, 'job_status', false);

    await notifyUser(relative);

    expect(await server.listPushes(relative)).toHaveLength(1);
  });

  it('keeps concurrent changes, each once', async () => {
    const relative = await createRelative(server);

    await Promise.all(['doses', 'doses', 'family'].map(name => setMuted(relative, name, true)));

    const { body } = await server.request(relative).get('/me/notification-settings');
    expect(body.mutedCategories.sort()).toEqual(['doses', 'family']);
  });

  it('refuses to mute urgent notifications', async () => {
    const response = await setMuted(await createRelative(server), 'urgent', true);

    expect(response.status).toBe(400);
  });
});

describe('push tokens', () => {
  it("replaces the session's previous token", async () => {
    const relative = await createRelative(server);
    await registerToken(relative, 'old-token');
    await server.runDueJobs();

    await registerToken(relative, 'new-token');

    expect(await listTokens(relative)).toEqual(['new-token']);
  });

  it("removes only this device's token at sign-out", async () => {
    const relative = await createRelative(server);
    const tablet = { token: await createSession(server.context, relative.phone, relative) };
    await registerToken(relative, 'phone-token');
    await registerToken(tablet, 'tablet-token');
    await server.runDueJobs();

    await server.request(relative).post('/auth/signout');

    expect(await listTokens(relative)).toEqual(['tablet-token']);
  });

  it('moves a token to the account that registered it last', async () => {
    const previousUser = await createRelative(server);
    const currentUser = await createRelative(server);
    await registerToken(previousUser, 'shared-token');
    await server.runDueJobs();

    await registerToken(currentUser, 'shared-token');

    expect(await listTokens(previousUser)).toEqual([]);
    expect(await listTokens(currentUser)).toEqual(['shared-token']);
  });
});
