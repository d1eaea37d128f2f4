import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { cancelBooking, getBooking } from '../../testing/booking-factories.js';
import {
  createFamily,
  createRelative,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  addRelative,
  createClaimedElder,
  getManagerId,
  listElderIds,
  requestLinkCode,
} from '../../testing/family-factories.js';
import { postMedication } from '../../testing/medication-factories.js';
import { countWaitingLocks } from '../../testing/locks.js';
import { useTestServer } from '../../testing/test-server.js';
import { runTransaction } from '../database/transaction.js';
import { lockElder } from '../elders/elders.service.js';
import { publishChange, publishStatus } from '../realtime/realtime.service.js';
import { leaveFamily } from './links.service.js';

const server = useTestServer();

const getFamily = (user, elder) => server.request(user).get(`/elders/${elder.id}/links`);
const unlink = (user, elder, member = user) =>
  server.request(user).delete(`/elders/${elder.id}/links/${member.id}`);

describe('the family list', () => {
  it('offers the owner both codes and the removal of any relative', async () => {
    const { relative: owner, elder } = await createFamily(server);
    await addRelative(server, elder);

    expect((await getFamily(owner, elder)).body).toMatchObject({
      codeKinds: ['link', 'claim'],
      members: [
        { isSelf: true, isManager: true, canUnlink: true },
        { isSelf: false, isManager: false, canUnlink: true },
      ],
    });
  });

  it('offers another relative only their own unlink', async () => {
    const { elder } = await createFamily(server);
    const brother = await addRelative(server, elder);

    expect((await getFamily(brother, elder)).body).toMatchObject({
      codeKinds: [],
      members: [{ canUnlink: false }, { canUnlink: true }],
    });
  });

  it('is hidden from another family', async () => {
    const { elder } = await createFamily(server);

    expect((await getFamily(await createRelative(server), elder)).status).toBe(403);
  });
});

describe('unlinking', () => {
  it('makes the longest-linked relative owner when the owner unlinks', async () => {
    const { relative: owner, elder } = await createFamily(server);
    const brother = await addRelative(server, elder);
    await addRelative(server, elder);

    await unlink(owner, elder);

    expect(await getManagerId(server, brother, elder)).toBe(brother.id);
    expect(await listNotificationTypes(server, brother)).toEqual(['ownership_transferred']);
  });

  it('expires the codes of an owner who unlinks', async () => {
    const { relative: owner, elder } = await createFamily(server);
    await addRelative(server, elder);
    const { code } = (await requestLinkCode(server, owner, elder)).body;

    await unlink(owner, elder);

    expect((await server.request(owner).post('/links/redeem').send({ code })).status).toBe(410);
  });

  it('lets the elder remove a relative, who is told', async () => {
    const { elderUser, elder } = await createClaimedElder(server);
    const relative = await addRelative(server, elder);

    await unlink(elderUser, elder, relative);

    expect(await listElderIds(server, relative)).toEqual([]);
    expect(await listNotificationTypes(server, relative)).toEqual(['link_removed']);
  });

  it('refuses a removal by a relative who does not manage the profile', async () => {
    const { relative: owner, elder } = await createFamily(server);

    expect((await unlink(await addRelative(server, elder), elder, owner)).status).toBe(403);
  });

  it("refuses to unlink the elder's own account", async () => {
    const { elderUser, elder } = await createClaimedElder(server);
    await addRelative(server, elder);

    expect((await unlink(elderUser, elder)).status).toBe(403);
  });

  it('keeps one of the last two relatives when both unlink at once', async () => {
    const { relative: owner, elder } = await createFamily(server);
    const brother = await addRelative(server, elder);

    const responses = await Promise.all([unlink(owner, elder), unlink(brother, elder)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'last_family_member',
      undefined,
    ]);
  });

  it("leaves the elder's medicines out of the relative's later export", async () => {
    const family = await createFamily(server);
    await postMedication(server, family, { times: ['20:00'] });
    const brother = await addRelative(server, family.elder);
    const { text: reply } = await server
      .request(brother)
      .post('/assistant/messages')
      .send({ id: randomUUID(), text: 'What medicines are due today?' });
    expect(reply).toContain('Metformin');

    await unlink(family.relative, family.elder, brother);

    const { text } = await server.request(brother).post('/me/export').expect(200);
    expect(text).not.toContain('Metformin');
  });

  it("refuses the relative's cancellation that was waiting for the elder's lock", async () => {
    const family = await createFamily(server);
    const brother = await addRelative(server, family.elder);
    const booking = await insertBooking(server, family, { status: 'confirmed' });

    const { cancellation } = await runTransaction(server.context, async transaction => {
      await leaveFamily(transaction, await lockElder(transaction, family.elder.id), brother.id);
      const cancellation = Promise.resolve(cancelBooking(server, { relative: brother, booking }));
      await expect.poll(() => countWaitingLocks(server)).toBe(1);
      return { cancellation };
    });

    expect((await cancellation).status).toBe(403);
    expect((await getBooking(server, { ...family, booking })).status).toBe('confirmed');
  });

  it('sends no further job event to a relative who is unlinked while watching', async () => {
    const family = await createFamily(server);
    const brother = await addRelative(server, family.elder);
    const { id: bookingId } = await insertBooking(server, family);
    const socket = await server.connectSocket(brother);
    expect(await socket.emitWithAck('booking:join', { bookingId })).toEqual({ joined: true });

    await unlink(family.relative, family.elder, brother);
    const at = server.clock.now();
    await publishStatus(server.context, { bookingId, step: 'arrived', at, byUserId: brother.id });

    // Events arrive in order, so the status would precede this marker.
    await publishChange(server.context, [brother.id], ['Health']);
    await expect.poll(() => socket.events.at(-1)?.payload.tags).toEqual(['Health']);
    const eventNames = socket.events.map(({ event }) => event);
    expect(eventNames).toContain('access_ended');
    expect(eventNames).not.toContain('status');
  });
});
