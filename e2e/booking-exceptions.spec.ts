import {
  addElder,
  advanceClock,
  answerOffer,
  createAcceptedJob,
  createAccount,
  createConfirmedJob,
  createOfferedJob,
  createVerifiedCarer,
  expect,
  getCurrentPayment,
  listPushes,
  setClock,
  signIn,
  submitBooking,
  test,
  TEST_PHONES,
} from './support';

/** Each is far from every seeded carer and from the others, so a test knows all its candidates. */
const PAI = { province: 'TH-58', pin: { lat: 19.36, lng: 98.44 } } as const;
const UMPHANG = { province: 'TH-63', pin: { lat: 16.02, lng: 98.86 } } as const;
const BETONG = { province: 'TH-95', pin: { lat: 5.77, lng: 101.07 } } as const;

test('after a decline, the family chooses another carer', async ({ openApp }) => {
  const { relative, carer, booking } = await createOfferedJob({}, PAI);
  const otherCarer = await createVerifiedCarer({ ...PAI, displayName: 'Suda Meechai' });
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });
  await expect(page.getByText('We’ve asked Kanya S.')).toBeVisible();

  await answerOffer(carer, booking.id, 'decline');
  await expect(page.getByText('Kanya S. can’t take this visit')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another carer' }).click();
  await expect(page.getByRole('heading', { name: '1 carer is free' })).toBeVisible();
  await page.getByRole('button', { name: 'Suda M.' }).click();
  await page.getByRole('button', { name: 'Choose Suda M.' }).click();
  await expect(page.getByText('We’ve asked Suda M.')).toBeVisible();
  await answerOffer(otherCarer, booking.id, 'accept');

  await expect(page.getByRole('heading', { name: 'Suda M. accepted' })).toBeVisible();
});

test('with no match in 12 hours, widening the filters finds a carer', async ({ openApp }) => {
  const relative = await createAccount('relative');
  const elder = await addElder(relative, UMPHANG);
  const carer = await createVerifiedCarer(UMPHANG);
  const booking = await submitBooking(relative, elder.id, { traits: ['own_vehicle'] });
  await advanceClock({ hours: 12 });
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });
  await expect(page.getByText('This is taking longer than usual')).toBeVisible();

  await page.getByRole('button', { name: 'Widen the search' }).click();
  await page.getByRole('button', { name: '1 carer if you remove Own vehicle' }).click();
  await page.getByRole('button', { name: 'Continue with best match' }).click();

  await expect(page.getByText('We’ve asked 1 carer')).toBeVisible();
  expect((await carer.api.get('/offers')).items).toMatchObject([{ bookingId: booking.id }]);
});

test('an unpaid deposit cancels the booking and frees the carer', async ({ openApp }) => {
  const { relative, carer, booking } = await createAcceptedJob();
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });
  await expect(page.getByRole('button', { name: 'Pay the ฿450 deposit' })).toBeVisible();

  await setClock((await getCurrentPayment(relative, booking.id)).dueAt);
  await advanceClock({ minutes: 1 });

  await expect(page.getByText('The deposit wasn’t paid in time')).toBeVisible();
  expect((await carer.api.get('/jobs?scope=upcoming')).items).toEqual([]);
});

test('cancelling a paid booking opens a refund that the family can follow', async ({ openApp }) => {
  const { relative, carer, booking } = await createConfirmedJob();
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByRole('dialog')).toContainText('refunding your ฿450 deposit');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('Cancelled by Ploy')).toBeVisible();
  await expect(page.getByText('Refund in progress')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await listPushes(carer.user.id)))
    .toMatch(/cancelled/i);

  const { refund } = await relative.api.get(`/bookings/${booking.id}`);
  const staff = await signIn(TEST_PHONES.staff);
  await staff.api.post(`/staff-api/refunds/${refund.id}/settle`, {
    status: 'refunded',
    amount: 450,
    transferReference: 'KB-2027-0001',
  });
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
});

test('after a withdrawal, the next carer keeps the deposit', async ({ openApp }) => {
  const { relative, carer, booking } = await createConfirmedJob({}, BETONG);
  const otherCarer = await createVerifiedCarer({ ...BETONG, displayName: 'Suda Meechai' });
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });
  await expect(page.getByRole('heading', { name: 'You’re all set' })).toBeVisible();

  await carer.api.post(`/jobs/${booking.id}/withdraw`, { reason: 'I have a fever' });
  await expect(page.getByText('Your carer had to withdraw')).toBeVisible();
  await expect(page.getByText('Your deposit carries over')).toBeVisible();
  await answerOffer(otherCarer, booking.id, 'accept');

  await expect(page.getByRole('heading', { name: 'You’re all set' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Suda M.' })).toBeVisible();
});
