import { expect, it } from 'vitest';
import { createAcceptedBooking, createJobAtStep } from '../../testing/booking-factories.js';
import { createElder, createFamily, createRelative } from '../../testing/factories.js';
import { addRelative } from '../../testing/family-factories.js';
import { createMedication } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const getCard = (user, elder) => server.request(user).get(`/elders/${elder.id}/emergency-card`);

it('holds the address, the health profile and the other family members', async () => {
  const { relative, elder } = await createFamily(server);
  const brother = await addRelative(server, elder);

  expect((await getCard(relative, elder)).body).toMatchObject({
    address: '42 Soi 9, Silom, Bang Rak',
    health: { drugAllergies: ['Penicillin'], bloodGroup: 'O' },
    contacts: [{ phone: brother.phone }],
    offlineExpiresAt: null,
  });
});

it('lists only the medicines that have started', async () => {
  const family = await createFamily(server);
  await createMedication(server, family, { name: 'Metformin' });
  await createMedication(server, family, { name: 'Warfarin', startDate: '2027-12-01' });

  const { body } = await getCard(family.relative, family.elder);

  expect(body.medications.map(medication => medication.name)).toEqual(['Metformin']);
});

it("expires the carer's copy 2 hours after the job's end", async () => {
  const { carer, elder } = await createAcceptedBooking(server);

  const { body } = await getCard(carer, elder);

  expect(new Date(body.offlineExpiresAt)).toEqual(new Date('2027-11-11T22:00+07:00'));
});

it('refuses the carer after done', async () => {
  const { carer, elder } = await createJobAtStep(server, 'done');

  expect((await getCard(carer, elder)).status).toBe(403);
});

it('refuses another family', async () => {
  const { elder } = await createFamily(server);

  expect((await getCard(await createRelative(server), elder)).status).toBe(403);
});

it("lists the card of each of the caller's elders, and of no other", async () => {
  const { relative, elder } = await createFamily(server);
  const secondElder = await createElder(server, relative, { name: 'Somchai Wongsa' });
  await createFamily(server);
  const responses = await Promise.all([getCard(relative, elder), getCard(relative, secondElder)]);

  const { body } = await server.request(relative).get('/me/emergency-cards');

  expect(body.items).toHaveLength(2);
  expect(body.items).toEqual(expect.arrayContaining(responses.map(response => response.body)));
});
