import { expect, it } from 'vitest';
import {
  createElder,
  createFamily,
  createRelative,
  insertBooking,
} from '../../testing/factories.js';
import { addRelative, advanceMinutes } from '../../testing/family-factories.js';
import { MEDICATION_INPUT, postMedication } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const getHome = async (user, elderId?) =>
  (await server.request(user).get('/home').query({ elderId })).body;

it('selects no elder for a new account', async () => {
  expect(await getHome(await createRelative(server))).toEqual({
    elders: [],
    selected: null,
    unreadCount: 0,
  });
});

it("returns the first elder's next booking and today's doses", async () => {
  const family = await createFamily(server);
  const booking = await insertBooking(server, family);
  await postMedication(server, family, { times: ['18:00'] });

  const { selected } = await getHome(family.relative);

  expect(selected.nextBooking.id).toBe(booking.id);
  expect(selected.dayDoses.doses.at(-1).name).toBe(MEDICATION_INPUT.name);
});

it('lists every elder and shows only the requested one', async () => {
  const family = await createFamily(server);
  await insertBooking(server, family);
  advanceMinutes(server, 1);
  const father = await createElder(server, family.relative, { name: 'Somchai' });

  expect(await getHome(family.relative, father.id)).toMatchObject({
    elders: [{ name: 'Malee Wongsa' }, { name: 'Somchai' }],
    selected: { elder: { id: father.id }, nextBooking: null },
  });
});

it("selects the caller's first elder in place of another family's", async () => {
  const { relative, elder } = await createFamily(server);
  const otherFamily = await createFamily(server);

  expect((await getHome(relative, otherFamily.elder.id)).selected.elder.id).toBe(elder.id);
});

it('counts unread notifications', async () => {
  const { relative, elder } = await createFamily(server);
  const brother = await addRelative(server, elder);
  await server.request(brother).delete(`/elders/${elder.id}/consent`);

  expect((await getHome(relative)).unreadCount).toBe(1);
});
