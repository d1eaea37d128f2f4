import type { Page } from '@playwright/test';

import {
  addElderThroughScreens,
  createPhoneNumber,
  createVerifiedCarer,
  expect,
  fillEscortSteps,
  getThaiDate,
  recordStepThroughScreens,
  sendReportThroughScreens,
  setClock,
  signIn,
  signUpThroughScreens,
  test,
  TEST_PHONES,
  uploadSlipThroughScreens,
  type OpenApp,
} from './support';

const STEPS = [
  ['departed', 'Carer set off'],
  ['arrived', 'Arrived at home'],
  ['registered', 'Registered at hospital'],
  ['seeing_doctor', 'Seeing the doctor'],
  ['medicine', 'Collecting medicine'],
  ['returning', 'On the way home'],
  ['home', 'Dropped home'],
] as const;

async function payThroughScreens(
  relativePage: Page,
  openApp: OpenApp,
  reference: string,
  buttonName: string,
): Promise<void> {
  await relativePage.getByRole('button', { name: buttonName }).click();
  await uploadSlipThroughScreens(relativePage);
  await relativePage.getByRole('button', { name: 'Back', exact: true }).click();

  const staffPage = await openApp(await signIn(TEST_PHONES.staff), { path: '/staff/slips' });
  await staffPage.getByRole('button', { name: reference }).click();
  await staffPage.getByRole('button', { name: 'Approve' }).click();
  await expect(staffPage.getByText(`Approved ${reference}`)).toBeVisible();
  await staffPage.close();
}

test('an escort runs from sign-up to closed', async ({ openApp }) => {
  test.slow();
  // No other carer speaks Khmer and has all four traits, so best match asks this one.
  const carer = await createVerifiedCarer({
    displayName: 'Lamai Thongdee',
    languages: ['khmer'],
    traits: ['overnight', 'own_vehicle', 'pet_friendly', 'vaccinated'],
  });
  const date = await getThaiDate(3);
  const page = await openApp(null);

  await test.step('the relative signs up, adds an elder and books', async () => {
    await signUpThroughScreens(page, createPhoneNumber(), 'Relative', 'Ploy');
    await addElderThroughScreens(page);
    await page.getByRole('button', { name: 'Book care for Malee' }).click();
    await fillEscortSteps(page, date);
    for (const name of [
      'Overnight stays',
      'Own vehicle',
      'Pet-friendly',
      'Vaccinated',
      'Khmer',
      'Thai',
    ]) {
      await page.getByRole('checkbox', { name, exact: true }).click();
    }
    await page.getByRole('button', { name: 'Show carers' }).click();
    await expect(page.getByRole('button', { name: /Best match Lamai T/ })).toBeVisible();
    await page.getByRole('button', { name: 'Continue with best match' }).click();
    await expect(page.getByText('Allergic to Penicillin')).toBeVisible();
    await page.getByRole('button', { name: 'Send booking request' }).click();
    await expect(page.getByRole('heading', { name: 'Waiting for a reply' })).toBeVisible();
  });
  const reference = await page.getByText(/^[A-Z\d]{3}-[A-Z\d]{3}$/).innerText();

  await test.step('the carer accepts', async () => {
    const carerPage = await openApp(carer);
    await carerPage.getByRole('button', { name: /^Accept/ }).click();
    await expect(page.getByRole('heading', { name: 'Lamai T. accepted' })).toBeVisible();
    await carerPage.close();
  });

  await test.step('the relative pays the deposit and staff approve it', async () => {
    await payThroughScreens(page, openApp, reference, 'Pay the ฿450 deposit');
    await expect(page.getByRole('heading', { name: 'You’re all set' })).toBeVisible();
  });

  await test.step('the carer runs the job while the relative watches', async () => {
    await setClock(`${date}T07:15:00+07:00`);
    const [job] = (await carer.api.get('/jobs?scope=upcoming')).items;
    const carerPage = await openApp(carer, { path: `/jobs/${job.id}` });
    for (const [step, label] of STEPS) {
      await recordStepThroughScreens(carerPage, step);
      await expect(page.getByRole('heading', { name: label })).toBeVisible();
    }
    await sendReportThroughScreens(carerPage);
    await recordStepThroughScreens(carerPage, 'done');
    await expect(page.getByRole('heading', { name: 'The visit is complete' })).toBeVisible();
    await carerPage.close();
  });

  await test.step('the relative pays the balance and reviews', async () => {
    await payThroughScreens(page, openApp, reference, 'Pay the ฿1,050 balance');
    await expect(page.getByText('Balance (paid)')).toBeVisible();
    await page.getByRole('button', { name: 'Review your carer' }).click();
    await page.getByRole('radio', { name: '5 stars' }).click();
    await page.getByRole('button', { name: 'Send review' }).click();
    await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible();
  });

  expect((await carer.api.get('/jobs?scope=past')).items).toMatchObject([
    { reference, status: 'closed' },
  ]);
});
