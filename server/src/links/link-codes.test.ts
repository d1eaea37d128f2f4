import { describe, expect, it } from 'vitest';
import {
  createFamily,
  createRelative,
  createUser,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  addRelative,
  advanceMinutes,
  createClaimedElder,
  getManagerId,
  listElderIds,
  requestLinkCode,
  SELF_CONSENT,
} from '../../testing/family-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { generateLinkCode } from './link-code.js';
import { linkCodes } from './links.tables.js';

const UNKNOWN_CODE = 'AAAAAAAA';
const server = useTestServer({ MAX_FAMILY_SIZE: '3' });

const issueCode = async (user, elder, kind?) =>
  (await requestLinkCode(server, user, elder, kind)).body.code;
const previewCode = (user, code) => server.request(user).post('/links/preview').send({ code });
const redeemCode = (user, code, consent?) =>
  server.request(user).post('/links/redeem').send({ code, consent });

async function createPendingLink() {
  const { elderUser, elder } = await createClaimedElder(server);
  const relative = await createRelative(server);
  return { elderUser, elder, relative, code: await issueCode(elderUser, elder) };
}

async function createPendingClaim() {
  const { relative: owner, elder } = await createFamily(server);
  const elderUser = await createUser(server, 'elder');
  return { owner, elder, elderUser, code: await issueCode(owner, elder, 'claim') };
}

async function failAttempts(user, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) await previewCode(user, UNKNOWN_CODE);
}

describe('link codes', () => {
  it('has 8 characters and no look-alikes', () => {
    expect(Array.from({ length: 200 }, generateLinkCode).join(' ')).toMatch(
      /^([^0O1IL2Z5S6G8BUV ]{8} ?)+$/,
    );
  });

  it('links a relative who types the code in lower case with a dash', async () => {
    const { elder, relative, code } = await createPendingLink();

    await redeemCode(relative, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(await listElderIds(server, relative)).toEqual([elder.id]);
  });

  it('previews only the name and leaves the code usable', async () => {
    const { relative, code } = await createPendingLink();

    const { body } = await previewCode(relative, code);

    expect(body).toEqual({ name: 'Malee Wongsa' });
    expect((await redeemCode(relative, code)).status).toBe(200);
  });

  it('answers expired after 10 minutes', async () => {
    const { relative, code } = await createPendingLink();
    advanceMinutes(server, 10);

    expect((await redeemCode(relative, code)).body.code).toBe('link_code_expired');
  });

  it('answers expired to the second of two concurrent relatives', async () => {
    const { relative, code } = await createPendingLink();
    const brother = await createRelative(server);

    const responses = await Promise.all([redeemCode(relative, code), redeemCode(brother, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 410]);
  });

  it('tells a linked relative that they are already linked', async () => {
    const { elder, code } = await createPendingLink();

    const { body } = await redeemCode(await addRelative(server, elder), code);

    expect(body.code).toBe('already_linked');
  });

  it('refuses a link code from an elder account', async () => {
    const { code } = await createPendingLink();

    const { body } = await redeemCode(await createUser(server, 'elder'), code);

    expect(body.code).toBe('link_code_for_relative');
  });

  it('refuses a link beyond the family limit', async () => {
    const { elder, relative, code } = await createPendingLink();
    await addRelative(server, elder);
    await addRelative(server, elder);

    expect((await redeemCode(relative, code)).body.code).toBe('family_limit_reached');
  });

  it('notifies the elder and the owner of a new link', async () => {
    const { owner, elder, elderUser, code } = await createPendingClaim();
    await redeemCode(elderUser, code, SELF_CONSENT);

    await redeemCode(await createRelative(server), await issueCode(elderUser, elder));

    expect(await listNotificationTypes(server, elderUser)).toEqual(['account_linked']);
    expect(await listNotificationTypes(server, owner)).toEqual([
      'account_linked',
      'account_linked',
    ]);
  });

  it('refuses a code to a relative who does not manage the profile', async () => {
    const { elder } = await createFamily(server);

    const { status } = await requestLinkCode(server, await addRelative(server, elder), elder);

    expect(status).toBe(403);
  });

  it('deletes a code 30 days after it expires', async () => {
    await createPendingLink();
    advanceMinutes(server, 31 * 24 * 60);

    await server.runDueJobs();

    expect(await server.database.$count(linkCodes)).toBe(0);
  });
});

describe('claim codes', () => {
  it('makes the elder the manager and records their own consent', async () => {
    const { owner, elder, elderUser, code } = await createPendingClaim();

    await redeemCode(elderUser, code, SELF_CONSENT);

    const { body } = await server.request(owner).get(`/elders/${elder.id}`);
    expect(body).toMatchObject({ isClaimed: true, canManage: false, consent: SELF_CONSENT });
    expect(await getManagerId(server, owner, elder)).toBe(elderUser.id);
  });

  it('refuses a claim without consent and leaves the code usable', async () => {
    const { elderUser, code } = await createPendingClaim();

    const { body } = await redeemCode(elderUser, code);

    expect(body.code).toBe('consent_required');
    expect((await redeemCode(elderUser, code, SELF_CONSENT)).status).toBe(200);
  });

  it('refuses a claim code from a relative', async () => {
    const { code } = await createPendingClaim();

    const { body } = await redeemCode(await createRelative(server), code);

    expect(body.code).toBe('link_code_for_elder');
  });

  it('refuses a claim by an elder who has a profile', async () => {
    const { code } = await createPendingClaim();
    const { elderUser } = await createClaimedElder(server);

    const { body } = await redeemCode(elderUser, code, SELF_CONSENT);

    expect(body.code).toBe('elder_profile_exists');
  });

  it("expires the owner's other codes", async () => {
    const { owner, elder, elderUser, code } = await createPendingClaim();
    const siblingCode = await issueCode(owner, elder);

    await redeemCode(elderUser, code, SELF_CONSENT);

    expect((await redeemCode(await createRelative(server), siblingCode)).status).toBe(410);
  });
});

describe('incorrect codes', () => {
  it('refuses a valid code for 15 minutes after five incorrect ones', async () => {
    const { relative, code } = await createPendingLink();
    await failAttempts(relative, 5);

    const { body } = await redeemCode(relative, code);

    expect(body).toMatchObject({
      code: 'link_locked',
      details: { retryAt: '2027-11-08T02:15:00.000Z' },
    });
  });

  it('accepts a code once the lock has ended', async () => {
    const { elderUser, elder, relative } = await createPendingLink();
    await failAttempts(relative, 5);
    advanceMinutes(server, 15);

    expect((await redeemCode(relative, await issueCode(elderUser, elder))).status).toBe(200);
  });

  it('keeps counting across the preview of a valid code', async () => {
    const { relative, code } = await createPendingLink();
    await failAttempts(relative, 4);
    await previewCode(relative, code);

    expect((await previewCode(relative, UNKNOWN_CODE)).body.code).toBe('link_locked');
  });

  it('counts each of many concurrent attempts', async () => {
    const relative = await createRelative(server);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => redeemCode(relative, UNKNOWN_CODE)),
    );

    expect(responses.filter(({ body }) => body.code === 'link_code_incorrect')).toHaveLength(4);
  });

  it('names the cause when the code has the wrong length', async () => {
    const { body } = await previewCode(await createRelative(server), 'ACD');

    expect(body.fields).toEqual({ code: 'link_code_malformed' });
  });
});
