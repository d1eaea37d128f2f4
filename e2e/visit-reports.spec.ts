import type { Page } from '@playwright/test';

import {
  answerOffer,
  buildEscort,
  createArrivedJob,
  createVerifiedCarer,
  expect,
  expectPush,
  getThaiDate,
  pickDate,
  pickTime,
  recordStepThroughScreens,
  signIn,
  submitBooking,
  test,
  TEST_PHONES,
} from './support';
import { addMedication, confirmDose } from './support/medication';
import { expectText, pressButton } from './support/screen';

/** Waits until the stored value under `key` has stopped changing. */
async function waitForStorage(page: Page, key: string): Promise<void> {
  let previousValue: string | null = null;
  const isSettled = async () => {
    const value = await page.evaluate(name => localStorage.getItem(name), key);
    const isSame = value !== null && value === previousValue;
    previousValue = value;
    return isSame;
  };
  await expect.poll(isSettled, { intervals: [500] }).toBe(true);
}

test.describe('visit report', () => {
  test('reaches the family at once with its doses, and allows done', async ({ openApp }) => {
    const { carer, relative, booking } = await createArrivedJob();
    const medication = await addMedication(relative, booking.elder.id, { times: ['09:00'] });
    const doseAt = new Date(`${booking.date}T09:00+07:00`).toISOString();
    await confirmDose(carer, booking.elder.id, medication.id, doseAt);
    const familyPage = await openApp(relative, { path: `/bookings/${booking.id}/report` });
    await expectText(familyPage, 'No report yet');
    const page = await openApp(carer, { path: `/jobs/${booking.id}` });

    await pressButton(page, 'Write the visit report');
    await page.getByRole('radio', { name: 'Cheerful' }).click();
    await page.getByRole('checkbox', { name: 'Bathing' }).click();
    await page.getByLabel('Upper pressure').fill('๑๒๘');
    await page.getByLabel('Lower pressure').fill('78');
    await page.getByLabel('Temperature').fill('366');
    await pressButton(page, 'Send to the family');
    await expectText(page, 'This can’t be right');
    await page.getByLabel('Temperature').fill('36,6');
    await pressButton(page, 'Send to the family');

    for (const text of ['Cheerful', 'Bathing', '128/78', '36.6', 'Metformin 500 mg']) {
      await expectText(familyPage, text);
    }
    await expectPush(relative, 'The visit report is ready');
    await recordStepThroughScreens(page, 'done');
    await expectText(page, 'No access');
  });

  test('keeps an encrypted draft across a restart', async ({ openApp }) => {
    const { carer, booking } = await createArrivedJob();
    const page = await openApp(carer, { path: `/jobs/${booking.id}/report` });
    await page.getByRole('radio', { name: 'Tired' }).click();
    await page.getByLabel('Note for the family').fill('Slept after lunch');
    await waitForStorage(page, 'phone.reportDrafts');

    await page.reload();

    await expect(page.getByRole('radio', { name: 'Tired' })).toBeChecked();
    await expect(page.getByLabel('Note for the family')).toHaveValue('Slept after lunch');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Slept');
  });

  test("of an escort has the doctor's instructions, card and next date", async ({ openApp }) => {
    const { carer, relative, booking } = await createArrivedJob(await buildEscort());
    const page = await openApp(carer, { path: `/jobs/${booking.id}/report` });
    await page.getByRole('radio', { name: 'Calm' }).click();
    await page.getByLabel('Doctor’s instructions').fill('Less salt');
    await pressButton(page, 'Add a photo of the card');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose from photos');
    await (await fileChooser).setFiles('src/assets/images/icon.png');
    await expectText(page, 'Remove photo');
    await pressButton(page, /^Date of next appointment/);
    await pickDate(page, await getThaiDate(14));
    await pressButton(page, /^Time/);
    await pickTime(page, '10:30');

    await pressButton(page, 'Send to the family');

    const familyPage = await openApp(relative, { path: `/bookings/${booking.id}/report` });
    await expectText(familyPage, 'Less salt');
    await expectText(familyPage, '10:30 · Cardiology');
    await expect(familyPage.getByRole('img', { name: 'Appointment card' }).first()).toBeVisible();
  });

  test('is shown to the next assigned carer', async ({ openApp }) => {
    const { carer, relative, booking } = await createArrivedJob();
    await carer.api.put(`/jobs/${booking.id}/report`, { mood: 'low', note: 'Likes warm tea' });
    const nextCarer = await createVerifiedCarer();
    const { id } = await submitBooking(relative, booking.elder.id, { carerId: nextCarer.user.id });
    await answerOffer(nextCarer, id, 'accept');
    const page = await openApp(nextCarer, { path: `/jobs/${id}` });

    await pressButton(page, 'Last visit’s report');

    await expectText(page, 'Likes warm tea');
  });
});

test('wellbeing charts readings and adherence, and lists past reports', async ({ openApp }) => {
  const page = await openApp(await signIn(TEST_PHONES.relative));

  await pressButton(page, 'Wellbeing');

  await expect(page.getByRole('img', { name: 'Chart: Blood pressure' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Chart: Medicines taken' })).toBeVisible();
  await expectText(page, 'not a diagnosis');
  await page.getByText('Reports', { exact: true }).click();
  await pressButton(page, /Hospital escort/);
  await expectText(page, 'Doctor’s instructions');
});
