import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createAcceptedBooking,
  withdrawFromJob,
} from '../../testing/booking-factories.js';
import {
  createElder,
  createFamily,
  createJpeg,
  createRelative,
  createStaff,
  createVerifiedCarer,
  HEALTH_PROFILE,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  addRelative,
  createClaimedElder,
  getManagerId,
  listElderIds,
} from '../../testing/family-factories.js';
import { MEDICATION_INPUT, postMedication } from '../../testing/medication-factories.js';
import {
  approveSlip,
  createBalance,
  createDeposit,
  createPendingSlip,
  uploadSlip,
} from '../../testing/payment-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { createSession } from '../auth/sessions.service.js';
import { bookingHistory, bookings } from '../bookings/bookings.tables.js';
import { carers } from '../carers/carers.tables.js';
import { elders } from '../elders/elders.tables.js';
import { storeFile } from '../files/files.service.js';
import { files } from '../files/files.tables.js';
import { medicationVersions } from '../medications/medications.tables.js';
import { payments } from '../payments/payments.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { users } from '../users/users.tables.js';

const server = useTestServer();

const deleteAccount = user => server.request(user).delete('/me');
const deleteElder = (user, elder) => server.request(user).delete(`/elders/${elder.id}`);
const exportAccount = user => server.request(user).post('/me/export');
const listRows = (table, condition?) => server.database.select().from(table).where(condition);

/** A family with a medicine and a closed, reviewed booking that has a slip. */
async function createFamilyHistory() {
  const history = await createBalance(server);
  await postMedication(server, history);
  await createPendingSlip(server, history);
  await server.database.update(bookings).set({ status: 'closed' });
  await server.database.insert(reviews).values({
    id: randomUUID(),
    bookingId: history.booking.id,
    carerId: history.carer.id,
    authorId: history.relative.id,
    stars: 5,
    text: server.context.cipher.encrypt('Very kind to my mother'),
    tags: [],
    createdAt: server.clock.now(),
  });
  return history;
}

describe('deleting a profile', () => {
  it('erases its details, medicines and files, and keeps its payments', async () => {
    const { relative, elder } = await createFamilyHistory();

    await deleteElder(relative, elder).expect(204);

    const [row] = await listRows(elders);
    expect(row).toMatchObject({ name: '', birthDate: '1900-01-01', health: null, lat: null });
    expect(server.context.cipher.decrypt(row.address)).toBe('');
    expect(await listRows(medicationVersions)).toEqual([]);
    expect(await listRows(files)).toEqual([]);
    expect(await listRows(payments)).toMatchObject([{ amount: 1050 }]);
  });

  it("leaves another family's data alone", async () => {
    const otherHistory = await createFamilyHistory();
    const { body: exportBefore } = await exportAccount(otherHistory.relative);
    const { relative, elder } = await createFamilyHistory();

    await deleteElder(relative, elder).expect(204);

    expect((await exportAccount(otherHistory.relative)).body).toEqual(exportBefore);
  });

  it('removes it from the rest of the family, who are told', async () => {
    const { relative, elder } = await createFamily(server);
    const brother = await addRelative(server, elder);

    await deleteElder(relative, elder);

    expect(await listElderIds(server, brother)).toEqual([]);
    expect(await listNotificationTypes(server, brother)).toEqual(['elder_deleted']);
  });

  it.each(['pending_match', 'confirmed', 'awaiting_balance'])(
    'is refused while a booking is %s',
    async status => {
      const family = await createFamily(server);
      await insertBooking(server, family, { status });

      const { body } = await deleteElder(family.relative, family.elder);

      expect(body.code).toBe('elder_has_active_job');
    },
  );

  it('is refused to a relative of a claimed profile', async () => {
    const { elder } = await createClaimedElder(server);

    expect((await deleteElder(await addRelative(server, elder), elder)).status).toBe(403);
  });
});

describe('deleting an account', () => {
  it('lets the brother take over and pay when the owner deletes hers mid-job', async () => {
    const { relative: owner, elder, payment } = await createDeposit(server);
    const brother = await addRelative(server, elder);

    await deleteAccount(owner).expect(204);

    expect(await getManagerId(server, brother, elder)).toBe(brother.id);
    expect((await uploadSlip(server, brother, payment)).status).toBe(200);
    expect((await server.request(owner).get('/me')).status).toBe(401);
  });

  it('is refused, and changes nothing, for the only account of an elder with a job', async () => {
    const family = await createFamily(server);
    await createElder(server, family.relative, { name: 'Somchai' });
    await insertBooking(server, family);

    const { body } = await deleteAccount(family.relative);

    expect(body).toMatchObject({
      code: 'account_has_active_job',
      details: { elderName: 'Malee Wongsa' },
    });
    expect(await listElderIds(server, family.relative)).toHaveLength(2);
  });

  it('keeps one of the last two accounts when both are deleted at once mid-job', async () => {
    const family = await createFamily(server);
    const brother = await addRelative(server, family.elder);
    await insertBooking(server, family);

    const responses = await Promise.all([deleteAccount(family.relative), deleteAccount(brother)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  it('erases the name, phone, review text and unshared profiles', async () => {
    const { relative } = await createFamilyHistory();

    await deleteAccount(relative);

    expect(await listRows(users, eq(users.id, relative.id))).toMatchObject([
      { phone: null, displayName: '', deletedAt: server.clock.now() },
    ]);
    expect(await listRows(reviews)).toMatchObject([{ stars: 5, text: null }]);
    expect(await listRows(elders)).toMatchObject([{ name: '', health: null }]);
  });

  it('erases the image of its approved slip from a shared profile', async () => {
    const deposit = await createDeposit(server);
    await addRelative(server, deposit.elder);
    await approveSlip(server, await createStaff(server), await createPendingSlip(server, deposit));

    await deleteAccount(deposit.relative).expect(204);

    expect(await listRows(files)).toEqual([]);
  });

  it.each([
    ['review', () => undefined],
    ['refund', deposit => cancelBooking(server, deposit).expect(200)],
  ])('keeps the image of a slip that staff still have to %s', async (_name, arrange) => {
    const deposit = await createDeposit(server);
    await addRelative(server, deposit.elder);
    await createPendingSlip(server, deposit);
    await arrange(deposit);

    await deleteAccount(deposit.relative).expect(204);

    expect(await listRows(files)).toHaveLength(1);
  });

  it('ends a session that its number opened before registering', async () => {
    const relative = await createRelative(server);
    const token = await createSession(server.context, relative.phone, null);

    await deleteAccount(relative);

    expect((await server.request({ token }).post('/auth/signout')).status).toBe(401);
  });

  it("leaves an elder's profile unclaimed, owned by the longest-linked relative", async () => {
    const { elderUser, elder } = await createClaimedElder(server);
    const daughter = await addRelative(server, elder);
    await addRelative(server, elder);

    await deleteAccount(elderUser);

    expect((await server.request(daughter).get(`/elders/${elder.id}`)).body).toMatchObject({
      isClaimed: false,
      canManage: true,
    });
  });

  it('frees the number for a new account', async () => {
    const relative = await createRelative(server);
    await deleteAccount(relative);
    const { phone } = relative;
    await server.request().post('/auth/code').send({ phone });

    const code = server.smsGateway.getLastCode(phone);
    const { body } = await server.request().post('/auth/verify').send({ phone, code });

    expect(body.user).toBeNull();
  });

  it('is refused to the carer of an active job', async () => {
    const { carer } = await createDeposit(server);

    expect((await deleteAccount(carer)).body.code).toBe('carer_has_active_job');
  });

  it("erases a carer's reason for a withdrawal", async () => {
    const job = await createAcceptedBooking(server);
    await withdrawFromJob(server, job);

    await deleteAccount(job.carer).expect(204);

    expect((await listRows(bookingHistory)).filter(entry => entry.note)).toEqual([]);
  });

  it("erases a carer's photo, licence and location, and ends their verification", async () => {
    const image = await createJpeg();
    const photo = { kind: 'carer_photo', elderId: null, image };
    const photoFileId = await storeFile(server.context, photo);
    const carer = await createVerifiedCarer(server, { photoFileId, licenseNumber: '5511234567' });

    await deleteAccount(carer);

    expect(await listRows(carers)).toMatchObject([
      { status: 'suspended', photoFileId: null, licenseNumber: null, lat: 0, lng: 0 },
    ]);
    expect(await listRows(files)).toEqual([]);
  });
});

describe('exporting an account', () => {
  it("returns the account and its elders' data, decrypted", async () => {
    const { relative } = await createFamilyHistory();

    const { body } = await exportAccount(relative);

    expect(body.account).toMatchObject({
      users: [{ phone: relative.phone }],
      reviews: [{ text: 'Very kind to my mother' }],
    });
    expect(body.elders[0].tables).toMatchObject({
      elders: [{ health: HEALTH_PROFILE, address: '42 Soi 9, Silom, Bang Rak' }],
      medication_versions: [{ details: { name: MEDICATION_INPUT.name } }],
      payments: [{ amount: 1050 }],
    });
  });

  it("gives a carer their profile and jobs, and none of an elder's data", async () => {
    const { carer, booking } = await createDeposit(server);

    const { body } = await exportAccount(carer);

    expect(body.account).toMatchObject({
      carers: [{ kind: 'carer' }],
      bookings: [{ reference: booking.reference }],
    });
    expect(JSON.stringify(body)).not.toMatch(/Malee|Penicillin|Silom/);
  });
});
