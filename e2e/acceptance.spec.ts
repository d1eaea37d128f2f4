import { buildLinkQr } from '../src/screens/Family/linkQr';
import { createHousehold } from './language/household';
import {
  visitBookingStatuses,
  visitCarerScreens,
  visitFamilyScreens,
  visitPaymentStatuses,
  visitSignInScreens,
} from './language/screens';
import { EnglishTour } from './language/tour';
import {
  addElder,
  addElderThroughScreens,
  advanceClock,
  completeJob,
  createAcceptedJob,
  createAccount,
  createApiClient,
  createConfirmedJob,
  createFamily,
  createPhoneNumber,
  createVerifiedCarer,
  createWrongCode,
  expect,
  fillEscortSteps,
  getCurrentPayment,
  getSmsCode,
  getThaiDate,
  listPushes,
  pickDate,
  readLinkCode,
  recordStepThroughScreens,
  requestCode,
  scanQrCode,
  setClock,
  signIn,
  signUpThroughScreens,
  startNextDayAt,
  submitBooking,
  test,
  TEST_PHONES,
  uploadSlipThroughScreens,
  type Account,
} from './support';
import { addMedication } from './support/medication';

test('acceptance 1: a new relative signs up and is asked to add an elder', async ({ openApp }) => {
  const page = await openApp(null);

  await signUpThroughScreens(page, createPhoneNumber(), 'Relative', 'Ploy');

  await expect(page.getByRole('button', { name: 'Add an elder' })).toBeVisible();
});

test('acceptance 2: five wrong codes block further tries for 15 minutes', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const api = createApiClient();
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Start with your mobile number' }).click();
  await requestCode(page, phone);
  const wrongCode = await createWrongCode(phone);

  for (const remainingCount of [4, 3, 2, 1]) {
    await page.getByLabel('6-digit code').fill(wrongCode);
    await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
  }
  await page.getByLabel('6-digit code').fill(wrongCode);

  await expect(page.getByText(/You can try again in 1[45]\smin/)).toBeVisible();
  await expect(page.getByLabel('6-digit code')).not.toBeEditable();
  await advanceClock({ minutes: 14 });
  const lateAttempt = await api.send('POST', '/auth/verify', {
    phone,
    code: await getSmsCode(phone),
  });
  expect(lateAttempt.body.code).toBe('phone_locked');
  await advanceClock({ minutes: 1 });
  expect((await api.send('POST', '/auth/code', { phone })).status).toBe(200);
});

test('acceptance 3: the switcher lists a second elder, and each has their own doses', async ({
  openApp,
}) => {
  await startNextDayAt('07:00');
  const { account, elder } = await createFamily();
  await addMedication(account, elder.id, { name: 'Metformin 500 mg' });
  const page = await openApp(account);

  await addElderThroughScreens(page, 'Somchai Wongsa');
  await expect(page.getByRole('radio', { name: 'Somchai Wongsa' })).toBeVisible();
  const [, secondElder] = (await account.api.get('/elders')).items;
  await addMedication(account, secondElder.id, { name: 'Allopurinol 100 mg' });

  const doseRows = page.getByRole('button', { name: / mg/ });
  await page.getByRole('radio', { name: 'Somchai Wongsa' }).click();
  await expect(doseRows).toHaveText([/Allopurinol/]);
  await page.getByRole('radio', { name: 'Malee Wongsa' }).click();
  await expect(doseRows).toHaveText([/Metformin/]);
});

test('acceptance 4: a scanned QR links the relative, and is expired afterwards', async ({
  openApp,
}) => {
  const { account: elderAccount } = await createFamily('elder');
  const elderPage = await openApp(elderAccount);
  const page = await openApp(await createAccount('relative'));
  await elderPage.getByRole('button', { name: 'My QR' }).click();
  const qrText = buildLinkQr(await readLinkCode(elderPage));

  await advanceClock({ minutes: 8 });
  await page.getByRole('button', { name: 'Scan elder’s QR' }).click();
  await scanQrCode(page, qrText);
  await page.getByRole('button', { name: 'Link', exact: true }).click();

  await expect(page.getByRole('radio', { name: 'Malee Wongsa' })).toBeChecked();
  await expect(elderPage.getByText('Ploy is now linked', { exact: true })).toBeVisible();
  await advanceClock({ minutes: 3 });
  await page.getByRole('button', { name: 'Scan elder’s QR' }).click();
  await scanQrCode(page, qrText);
  await expect(page.getByText('This code has expired')).toBeVisible();
});

test('acceptance 5: a full day tomorrow is refused as less than 24 hours away', async ({
  openApp,
}) => {
  await startNextDayAt('09:00');
  const { account, elder } = await createFamily();
  const tomorrow = await getThaiDate(1);
  const page = await openApp(account, { path: '/book' });

  await page.getByRole('button', { name: 'Continue' }).click();
  await pickDate(page, tomorrow);

  await expect(page.getByText('A visit must start at least 24 hours from now')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Full day Too soon' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await expect(submitBooking(account, elder.id, { date: tomorrow })).rejects.toThrow(
    'booking_too_soon',
  );
});

test('acceptance 6: the vaccinated filter lists only vaccinated carers', async ({ openApp }) => {
  // No seeded carer serves this town.
  const location = { province: 'TH-55', pin: { lat: 18.78, lng: 100.78 } } as const;
  await createVerifiedCarer({ ...location, displayName: 'Suda Meechai', traits: ['vaccinated'] });
  await createVerifiedCarer({ ...location, displayName: 'Wichai Tanee', traits: [] });
  const relative = await createAccount('relative');
  await addElder(relative, location);
  const page = await openApp(relative, { path: '/book' });
  await fillEscortSteps(page, await getThaiDate(3));
  await page.getByRole('button', { name: 'Show carers' }).click();
  await expect(page.getByRole('heading', { name: '2 carers are free' })).toBeVisible();

  await page.getByRole('button', { name: 'Change requirements' }).click();
  await page.getByRole('checkbox', { name: 'Vaccinated' }).click();
  await page.getByRole('button', { name: 'Show carers' }).click();

  await expect(page.getByRole('heading', { name: '1 carer is free' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Suda M.' })).toContainText('Vaccinated');
  await expect(page.getByText('Wichai T.')).toBeHidden();
});

test('acceptance 7: a matched booking of 1,500 baht shows a deposit of 450', async ({
  openApp,
}) => {
  const { relative, booking } = await createAcceptedJob();
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });

  await page.getByRole('button', { name: /^Pay .*฿450/ }).click();

  await expect(page.getByRole('img', { name: 'PromptPay QR code for ฿450' })).toBeVisible();
  await expect(page.getByText('Deposit now (30%)').locator('..')).toContainText('฿450');
  await expect(page.getByText('Total').last().locator('..')).toContainText('฿1,500');
});

test('acceptance 8: a rejected slip shows its reason and allows another', async ({ openApp }) => {
  const { relative, booking } = await createAcceptedJob();
  const page = await openApp(relative, { path: `/bookings/${booking.id}/payment` });
  await uploadSlipThroughScreens(page);
  const [slip] = (await getCurrentPayment(relative, booking.id)).slips;
  const staffPage = await openApp(await signIn(TEST_PHONES.staff), {
    path: `/staff/slips?slipId=${slip.id}`,
  });

  await staffPage.getByRole('button', { name: 'Reject with a reason' }).click();
  await staffPage.getByRole('radio', { name: 'The amount is wrong' }).click();
  await staffPage.getByRole('button', { name: 'Reject slip' }).click();

  await expect(page.getByText('Slip rejected: The amount is wrong')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload slip' })).toBeEnabled();
});

test('acceptance 9: "arrived" updates the timeline live and sends a push', async ({ openApp }) => {
  const { relative, carer, booking } = await createConfirmedJob();
  await setClock(booking.startsAt);
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });
  await expect(page.getByRole('listitem', { name: /^Arrived at home, \D/ })).toBeVisible();
  const carerPage = await openApp(carer, { path: `/jobs/${booking.id}` });

  await recordStepThroughScreens(carerPage, 'departed');
  await recordStepThroughScreens(carerPage, 'arrived');

  await expect(page.getByRole('listitem', { name: /^Arrived at home, 08:/ })).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await listPushes(relative.user.id)))
    .toMatch(/arrived/i);
});

test('acceptance 10: an 08:00 dose that is unconfirmed at 10:01 is missed on the calendar', async ({
  openApp,
}) => {
  const date = await startNextDayAt('07:00');
  const { account, elder } = await createFamily();
  await addMedication(account, elder.id, { times: ['08:00'] });

  await setClock(`${date}T10:01:00+07:00`);
  const page = await openApp(account, { path: '/medicines' });

  await expect(page.getByRole('radio', { name: /^Today, .*, Missed$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Metformin/ })).toHaveText(/08:00.*Missed/);
});

test('acceptance 11: a review adds one rating, and a second is refused', async ({ openApp }) => {
  const job = await createConfirmedJob();
  await completeJob(job);
  const { relative, carer, booking } = job;
  const profilePath = `/carers/${carer.user.id}`;
  const { ratingCount } = await relative.api.get(profilePath);
  const page = await openApp(relative, { path: `/bookings/${booking.id}` });

  await page.getByRole('button', { name: 'Review your carer' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('checkbox', { name: 'Gentle' }).click();
  await page.getByRole('button', { name: 'Send review' }).click();

  await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review your carer' })).toBeHidden();
  const secondReview = await relative.api.send('POST', `/bookings/${booking.id}/review`, {
    id: crypto.randomUUID(),
    stars: 1,
  });
  expect(secondReview).toMatchObject({ status: 409, body: { code: 'review_exists' } });
  expect(await relative.api.get(profilePath)).toMatchObject({
    ratingCount: ratingCount + 1,
    ratingAverage: 5,
  });
});

test('acceptance 12: after a switch to English, every screen and status is in English', async ({
  openApp,
}) => {
  test.slow();
  const household = await createHousehold();
  async function startTour(account: Account) {
    const tour = new EnglishTour(await openApp(account, { path: '/settings', language: 'th' }));
    await tour.switchToEnglish();
    return tour;
  }
  const relativeTour = await startTour(household.relative);
  const elderTour = await startTour(household.elder);
  const carerTour = await startTour(household.carer);

  await Promise.all([
    visitFamilyScreens(relativeTour, household),
    visitFamilyScreens(elderTour, household),
    visitCarerScreens(carerTour, household),
  ]);
  await Promise.all([
    visitBookingStatuses(relativeTour, household),
    visitPaymentStatuses(elderTour, household),
    visitSignInScreens(carerTour),
  ]);

  expect(await relativeTour.listUnvisitedRoutes('relative')).toEqual([]);
  expect(await elderTour.listUnvisitedRoutes('elder')).toEqual([]);
  expect(await carerTour.listUnvisitedRoutes('carer')).toEqual([]);
});
