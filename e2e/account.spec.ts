import {
  answerOffer,
  createAccount,
  createFamily,
  createOfferedJob,
  expect,
  listPushes,
  readStoredReads,
  requestCode,
  getSmsCode,
  advanceClock,
  signInThroughScreens,
  tapNotification,
  test,
  TEST_PHONES,
  waitUntilStored,
} from './support';

test('counts a new notification live and opens its screen', async ({ openApp }) => {
  const { relative, carer, booking } = await createOfferedJob();
  const page = await openApp(relative);
  await page.getByRole('button', { name: 'Book care for Malee' }).waitFor();

  await answerOffer(carer, booking.id, 'accept');

  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await page.getByRole('button', { name: /^Unread,/ }).click();
  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}`));
  await expect
    .poll(() => relative.api.get('/notifications/unread-count'))
    .toEqual({ unreadCount: 0 });
});

test('opens the screen of a push that is tapped while the app runs', async ({ openApp }) => {
  const { relative, booking } = await createOfferedJob();
  const page = await openApp(relative);
  await page.getByRole('button', { name: 'Book care for Malee' }).waitFor();

  await tapNotification(page, { screen: 'booking', bookingId: booking.id });

  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}$`));
});

test('opens the screen of a push from a cold start, above home', async ({ openApp }) => {
  const { relative, carer, booking } = await createOfferedJob();
  await answerOffer(carer, booking.id, 'accept');
  await expect.poll(() => listPushes(relative.user.id)).not.toEqual([]);
  const [push] = await listPushes(relative.user.id);

  const page = await openApp(relative, {
    storage: { 'dev.launchNotification': JSON.stringify(push.data) },
  });

  await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}`));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Book care for Malee' })).toBeVisible();
});

test('remembers the language on the device and on the server', async ({ openApp }) => {
  const relative = await createAccount('relative');
  const page = await openApp(relative, { path: '/settings' });
  await page.getByRole('button', { name: /^Language/ }).click();

  await page.getByRole('radio', { name: 'ไทย' }).click();

  await expect.poll(async () => (await relative.api.get('/me')).language).toBe('th');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'ตั้งค่า' })).toBeVisible();
});

test('shows the next account nothing of the one that signed out', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const nextAccount = await createAccount('relative', 'Fon');
  await advanceClock({ minutes: 1 });
  const page = await openApp(account);
  await waitUntilStored(page, elder.name);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signInThroughScreens(page, nextAccount.user.phone);

  await expect(page.getByText('Who are you caring for?')).toBeVisible();
  expect(await readStoredReads(page)).not.toContain(elder.name);
  expect((await account.api.send('GET', '/me')).status).toBe(401);
});

test('opens the requested console page after staff sign in', async ({ openApp }) => {
  await advanceClock({ minutes: 1 });
  const page = await openApp(null, { path: '/staff/hospitals' });

  await requestCode(page, TEST_PHONES.staff);
  await page.getByLabel('6-digit code').fill(await getSmsCode(TEST_PHONES.staff));

  await expect(page.getByRole('heading', { name: 'Hospitals' })).toBeVisible();
});
