import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createElder,
  createFamily,
  createRelative,
  createUser,
  createVerifiedCarer,
  HEALTH_PROFILE,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  addRelative,
  advanceMinutes,
  createClaimedElder,
  ELDER_FIELDS,
  listElderIds,
  postElder,
  RELATIVE_CONSENT,
  SELF_CONSENT,
} from '../../testing/family-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { auditLog } from '../audit/audit.tables.js';
import { consents, elders } from './elders.tables.js';

const server = useTestServer({ MAX_ELDERS_PER_ACCOUNT: '2' });

const getElder = (user, elder) => server.request(user).get(`/elders/${elder.id}`);
const withdrawConsent = (user, elder) => server.request(user).delete(`/elders/${elder.id}/consent`);
const putElder = (user, elder, overrides = {}) =>
  server
    .request(user)
    .put(`/elders/${elder.id}`)
    .send({ ...ELDER_FIELDS, version: 1, ...overrides });

async function createAssignedCarer(family) {
  const carer = await createVerifiedCarer(server);
  await insertBooking(server, family, { status: 'confirmed', carerId: carer.id });
  return carer;
}

describe('creating a profile', () => {
  it('records who gave consent, on what basis, to which wording and when', async () => {
    const relative = await createRelative(server, { displayName: 'Ploy' });

    const { body } = await postElder(server, relative);

    expect(body).toMatchObject({ ...ELDER_FIELDS, health: HEALTH_PROFILE, canManage: true });
    expect(body.consent).toEqual({
      ...RELATIVE_CONSENT,
      givenByName: 'Ploy',
      givenAt: server.clock.now().toISOString(),
    });
  });

  it('stores the address and health profile encrypted', async () => {
    await postElder(server, await createRelative(server));

    expect(JSON.stringify(await server.database.select().from(elders))).not.toMatch(
      /Penicillin|diabetes|Silom/,
    );
  });

  it('needs no consent without a health profile', async () => {
    const relative = await createRelative(server);

    const { body } = await postElder(server, relative, { health: undefined, consent: undefined });

    expect(body).toMatchObject({ health: null, consent: null });
  });

  it.each([
    [{ consent: undefined }, { consent: 'consent_required' }],
    [{ consent: SELF_CONSENT }, { consent: 'consent_required' }],
    [{ birthDate: '2027-11-09' }, { birthDate: 'birth_date_in_future' }],
    [{ birthDate: '2491-02-28' }, { birthDate: 'invalid' }],
    [{ pin: { lat: 100.5293, lng: 13.7262 } }, { pin: 'pin_outside_thailand' }],
    [{ name: '  ' }, { name: 'required' }],
  ])('refuses %o and stores nothing', async (overrides, expectedFields) => {
    const relative = await createRelative(server);

    const { body } = await postElder(server, relative, overrides);

    expect(body.fields).toEqual(expectedFields);
    expect(await listElderIds(server, relative)).toEqual([]);
  });

  it('creates one profile when the request is retried', async () => {
    const relative = await createRelative(server);
    const id = randomUUID();

    await Promise.all([postElder(server, relative, { id }), postElder(server, relative, { id })]);

    expect(await listElderIds(server, relative)).toEqual([id]);
  });

  it("does not return another family's profile for its ID", async () => {
    const { elder } = await createFamily(server);

    const { status } = await postElder(server, await createRelative(server), { id: elder.id });

    expect(status).toBe(403);
  });

  it("marks an elder's own profile as claimed", async () => {
    const elderUser = await createUser(server, 'elder');

    const { body } = await postElder(server, elderUser, { consent: SELF_CONSENT });

    expect(body).toMatchObject({ isClaimed: true, canManage: true });
  });

  it('refuses a second profile for an elder account', async () => {
    const { elderUser } = await createClaimedElder(server);

    const { body } = await postElder(server, elderUser, { consent: SELF_CONSENT });

    expect(body.code).toBe('elder_profile_exists');
  });

  it('refuses a profile beyond the limit of an account', async () => {
    const { relative } = await createFamily(server);
    await createElder(server, relative);

    const { body } = await postElder(server, relative);

    expect(body).toMatchObject({ code: 'elder_limit_reached', details: { limit: 2 } });
  });
});

describe('reading a profile', () => {
  it('refuses a relative from another family', async () => {
    const { elder } = await createFamily(server);

    expect((await getElder(await createRelative(server), elder)).status).toBe(403);
  });

  it('gives an assigned carer a copy that expires 2 hours after the job', async () => {
    const family = await createFamily(server);

    const { body } = await getElder(await createAssignedCarer(family), family.elder);

    expect(body).toMatchObject({
      health: HEALTH_PROFILE,
      canManage: false,
      offlineExpiresAt: '2027-11-11T15:00:00.000Z',
    });
  });

  const listViews = async ({ relative, elder }, query = {}) =>
    (await server.request(relative).get(`/elders/${elder.id}/views`).query(query)).body;

  it("lists a carer's reads for one visit as one entry, and audits each", async () => {
    const family = await createFamily(server);
    const carer = await createAssignedCarer(family);
    await getElder(carer, family.elder);
    advanceMinutes(server, 24 * 60);
    await getElder(carer, family.elder);
    await getElder(carer, family.elder);

    expect((await listViews(family)).items).toMatchObject([
      {
        viewerName: 'Kanya Srisuk',
        visitDate: '2027-11-11',
        viewCount: 3,
        lastViewedAt: '2027-11-09T02:00:00.000Z',
      },
    ]);
    expect(await server.database.$count(auditLog)).toBe(3);
  });

  it("lists a carer's second visit as another entry", async () => {
    const family = await createFamily(server);
    const carer = await createAssignedCarer(family);
    await getElder(carer, family.elder);
    await insertBooking(server, family, {
      carerId: carer.id,
      status: 'confirmed',
      date: '2027-11-10',
    });
    await getElder(carer, family.elder);

    expect((await listViews(family)).items).toMatchObject([
      { visitDate: '2027-11-10' },
      { visitDate: '2027-11-11' },
    ]);
  });

  it('lists reads audited without a booking by day, newest first, in pages', async () => {
    const family = await createFamily(server);
    const carer = await createAssignedCarer(family);
    const entry = { actorId: carer.id, action: 'health_profile_viewed', elderId: family.elder.id };
    await recordAuditEntry(server.context, entry);
    advanceMinutes(server, 24 * 60);
    await recordAuditEntry(server.context, entry);
    await recordAuditEntry(server.context, entry);

    const firstPage = await listViews(family, { limit: 1 });
    const secondPage = await listViews(family, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { visitDate: null, lastViewedAt: '2027-11-09T02:00:00.000Z' },
      { visitDate: null, lastViewedAt: '2027-11-08T02:00:00.000Z' },
    ]);
  });

  it('hides the list of reads from another family', async () => {
    const { elder } = await createFamily(server);
    const stranger = await createRelative(server);

    expect((await server.request(stranger).get(`/elders/${elder.id}/views`)).status).toBe(403);
  });
});

describe('editing a profile', () => {
  it('records which relative edited it', async () => {
    const { elder } = await createFamily(server);
    const brother = await addRelative(server, elder, { displayName: 'Poom' });

    const { body } = await putElder(brother, elder, { name: 'Malee W.' });

    expect(body).toMatchObject({ name: 'Malee W.', version: 2, updatedByName: 'Poom' });
  });

  it('accepts only one of two concurrent edits of a version', async () => {
    const { relative, elder } = await createFamily(server);
    const brother = await addRelative(server, elder);
    const addAllergy = (user, allergy) =>
      putElder(user, elder, { health: { ...HEALTH_PROFILE, drugAllergies: [allergy] } });

    const responses = await Promise.all([
      addAllergy(relative, 'Aspirin'),
      addAllergy(brother, 'Sulfa'),
    ]);

    expect(responses.map(response => response.body.code).sort()).toEqual([
      'elder_edit_conflict',
      undefined,
    ]);
  });

  it('keeps the health profile when the edit omits it', async () => {
    const { relative, elder } = await createFamily(server);

    expect((await putElder(relative, elder)).body.health).toEqual(HEALTH_PROFILE);
  });

  it('refuses an edit by the assigned carer', async () => {
    const family = await createFamily(server);

    expect((await putElder(await createAssignedCarer(family), family.elder)).status).toBe(403);
  });

  it("refreshes the assigned carer's copy", async () => {
    const family = await createFamily(server);
    const socket = await server.connectSocket(await createAssignedCarer(family));

    await putElder(family.relative, family.elder);

    await expect.poll(() => socket.events[0]?.payload.tags).toContain('Elders');
  });
});

describe('withdrawing consent', () => {
  it('erases the health profile and keeps the record of the consent', async () => {
    const relative = await createRelative(server);
    const { body: elder } = await postElder(server, relative);

    await withdrawConsent(relative, elder);

    expect((await getElder(relative, elder)).body).toMatchObject({ health: null, consent: null });
    expect(await server.database.select().from(consents)).toMatchObject([
      { withdrawnBy: relative.id, withdrawnAt: server.clock.now() },
    ]);
  });

  it('notifies the rest of the family', async () => {
    const { relative, elder } = await createFamily(server);
    const brother = await addRelative(server, elder);

    await withdrawConsent(relative, elder);

    expect(await listNotificationTypes(server, brother)).toEqual(['consent_withdrawn']);
  });

  it('requires new consent before health data is stored again', async () => {
    const { relative, elder } = await createFamily(server);
    await withdrawConsent(relative, elder);

    const { body } = await putElder(relative, elder, { version: 2, health: HEALTH_PROFILE });

    expect(body.code).toBe('consent_required');
  });
});
