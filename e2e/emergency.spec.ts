import {
  createAcceptedJob,
  createArrivedJob,
  createFamily,
  expect,
  expectPush,
  signIn,
  test,
  TEST_PHONES,
  waitUntilStored,
} from './support';
import { addMedication } from './support/medication';
import { expectText, pressButton } from './support/screen';

test.describe('emergency', () => {
  for (const role of ['relative', 'elder'] as const) {
    test(`the ${role}'s card opens in one tap after a cold start offline`, async ({ openApp }) => {
      const { account, elder } = await createFamily(role);
      await addMedication(account, elder.id, { name: 'Warfarin 3 mg' });
      const page = await openApp(account, { path: '/settings' });
      await waitUntilStored(page, 'getHome', '42 Soi 9');
      await page.route(`${process.env.E2E_API_URL}/**`, route => route.abort());
      await page.goto('/');

      await pressButton(page, /^Emergency/);

      for (const text of ['Call 1669', '42 Soi 9', 'Penicillin', 'Diabetes', 'Warfarin 3 mg']) {
        await expectText(page, text);
      }
    });
  }

  test("the carer's card has the family's numbers", async ({ openApp }) => {
    const { carer, booking } = await createAcceptedJob();
    const page = await openApp(carer, { path: `/jobs/${booking.id}` });

    await pressButton(page, 'Emergency card');

    await expectText(page, 'Read out this address');
    await expect(page.getByRole('button', { name: 'Call Ploy' })).toBeVisible();
  });

  test('an incident alerts the family and staff at once', async ({ openApp }) => {
    const { carer, relative, booking } = await createArrivedJob();
    const familyPage = await openApp(relative, { path: `/bookings/${booking.id}` });
    const page = await openApp(carer, { path: `/jobs/${booking.id}` });

    await pressButton(page, 'Report an incident');
    await page.getByRole('radio', { name: 'A fall' }).click();
    await pressButton(page, 'Alert the family and staff');

    await expectText(familyPage, 'Incident: A fall');
    await expectPush(relative, 'Urgent');
    const { items } = await (await signIn(TEST_PHONES.staff)).api.get('/staff-api/attention');
    expect(items).toContainEqual(
      expect.objectContaining({
        kind: 'incident',
        booking: expect.objectContaining({ id: booking.id }),
      }),
    );
  });
});
