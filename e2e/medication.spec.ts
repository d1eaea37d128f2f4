import type { Page } from '@playwright/test';

import {
  advanceClock,
  arriveAtJob,
  createConfirmedJob,
  createFamily,
  createSlipImage,
  expect,
  getThaiDate,
  linkRelative,
  listPushes,
  pickTime,
  setClock,
  startNextDayAt,
  tapNotification,
  test,
} from './support';
import { listSeriousViolations } from './support/accessibility';
import { addMedication, confirmDose, listScheduledReminders } from './support/medication';

/** Starts a day at 07:00 with a family whose elder has a medicine at `times`. */
async function startDayWithMedication(role: 'relative' | 'elder' = 'relative', times = ['08:00']) {
  const date = await startNextDayAt('07:00');
  const { account, elder } = await createFamily(role);
  const medication = await addMedication(account, elder.id, { times });
  const getInstant = (time: string) => new Date(`${date}T${time}:00+07:00`).toISOString();
  return { account, elder, medication, getInstant };
}

function getDoseRows(page: Page) {
  return page.getByRole('button', { name: /^Metformin 500 mg/ });
}

async function openMedicationForm(page: Page) {
  await page.getByRole('button', { name: 'All medicines' }).click();
  await page.getByRole('button', { name: /Metformin 500 mg.*Every day/ }).click();
}

test('a relative adds a medicine from its label, with a photo of the pack', async ({ openApp }) => {
  await startNextDayAt('07:00');
  const page = await openApp((await createFamily()).account, { path: '/medicines' });

  await page.getByRole('button', { name: 'Add a medicine' }).click();
  await page.getByLabel('Name and strength').fill('Metformin 500 mg');
  await page.getByRole('button', { name: '1 tablet' }).click();
  await page.getByRole('checkbox', { name: 'Morning' }).click();
  await page.getByRole('checkbox', { name: 'Evening' }).click();
  await page.getByRole('radio', { name: 'After food' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from' }).click();
  const buffer = await createSlipImage();
  await (await fileChooser).setFiles({ name: 'pack.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();
  await page.getByRole('button', { name: 'Save medicine' }).click();

  await expect(getDoseRows(page)).toHaveText([/08:00 · 1 tablet after food/, /18:00 · 1 tablet/]);
  await getDoseRows(page).first().click();
  await expect(page.getByRole('img', { name: 'Photo of the pack' })).toBeVisible();
});

test('a name that matches a drug allergy is saved only after a warning', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(account, { path: `/elders/${elder.id}/medicine` });

  await page.getByLabel('Name and strength').fill('penicillin V');
  await expect(page.getByText('The name matches a drug allergy: Penicillin')).toBeVisible();
  await page.getByRole('button', { name: '1 tablet' }).click();
  await page.getByRole('checkbox', { name: 'Bedtime' }).click();
  await page.getByRole('button', { name: 'Save medicine' }).click();
  await page.getByRole('button', { name: 'Save anyway' }).click();

  await expect(page.getByText('Medicine saved')).toBeVisible();
});

test('moving a taken dose to a later time warns and starts tomorrow', async ({ openApp }) => {
  const day = await startDayWithMedication('relative', ['08:00', '20:00']);
  await setClock(day.getInstant('09:00'));
  await confirmDose(day.account, day.elder.id, day.medication.id, day.getInstant('08:00'));
  const page = await openApp(day.account, { path: '/medicines' });

  await openMedicationForm(page);
  await page.getByRole('button', { name: 'Dose 1: 08:00' }).click();
  await pickTime(page, '10:00');
  await page.getByRole('button', { name: 'Save medicine' }).click();
  await expect(page.getByRole('radio', { name: 'Start tomorrow' })).toBeChecked();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Changes start tomorrow')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getDoseRows(page)).toHaveText([/08:00.*Taken/, /20:00.*Pending/]);
});

test('deleting a medicine stops its doses and keeps its history', async ({ openApp }) => {
  const day = await startDayWithMedication('relative', ['08:00', '20:00']);
  await confirmDose(day.account, day.elder.id, day.medication.id, day.getInstant('08:00'));
  const page = await openApp(day.account, { path: '/medicines' });

  await openMedicationForm(page);
  await page.getByRole('button', { name: 'Delete this medicine' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('heading', { name: 'No medicines yet' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getDoseRows(page)).toHaveText([/08:00.*Taken/]);
});

test("the elder's confirmation and its undo reach the relative's home live", async ({
  openApp,
}) => {
  const { account, elder, getInstant } = await startDayWithMedication('elder');
  await setClock(getInstant('08:00'));
  const relativePage = await openApp(await linkRelative(account, elder.id));
  const elderPage = await openApp(account);
  await expect(getDoseRows(relativePage)).toContainText('Due now');

  await elderPage.getByRole('button', { name: 'I’ve taken it' }).click();
  await expect(getDoseRows(relativePage)).toContainText('confirmed by Malee');

  await elderPage.getByRole('button', { name: 'Undo, not taken yet' }).click();
  await expect(getDoseRows(relativePage)).toContainText('Due now');
});

test('a missed dose alerts the relative, who records it as taken late', async ({ openApp }) => {
  const { account, elder, getInstant } = await startDayWithMedication();
  const page = await openApp(account);
  await getDoseRows(page).waitFor();

  await setClock(getInstant('10:01'));
  await expect
    .poll(() => listPushes(account.user.id))
    .toMatchObject([{ title: 'Malee Wongsa may have missed their medicine' }]);
  await tapNotification(page, { screen: 'medication', elderId: elder.id });
  await page.getByRole('button', { name: 'All medicines' }).waitFor();
  await getDoseRows(page).click();
  await page.getByLabel('Note').fill('Taken with lunch');
  await page.getByRole('button', { name: 'Record as taken late' }).click();

  await expect(getDoseRows(page)).toHaveText(/confirmed by you.*Taken late.*Taken with lunch/);
});

test('the carer marks a dose missed with a note, which the family sees', async ({ openApp }) => {
  const job = await createConfirmedJob();
  const { relative, carer, booking } = job;
  await arriveAtJob(job);
  const [elder] = (await relative.api.get('/elders')).items;
  await addMedication(relative, elder.id, { times: ['09:00'] });
  await advanceClock({ hours: 1 });
  const relativePage = await openApp(relative, { path: '/medicines' });
  const carerPage = await openApp(carer, { path: `/jobs/${booking.id}` });

  await carerPage.getByRole('button', { name: 'Add a note' }).click();
  const sheet = carerPage.getByRole('dialog').last();
  await sheet.getByLabel('Note').fill('She felt sick');
  await sheet.getByRole('button', { name: 'Mark missed' }).click();

  await expect(getDoseRows(relativePage)).toHaveText(/recorded by Kanya.*Missed.*She felt sick/);
});

test('a future day shows the plan', async ({ openApp }) => {
  const { account } = await startDayWithMedication();
  const page = await openApp(account, { path: '/medicines' });

  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: / 15 .*Planned/ }).click();
  await page.getByRole('heading', { name: / 15 / }).waitFor();
  await getDoseRows(page).click();

  await expect(page.getByText(/You can confirm this from .* 06:00/)).toBeVisible();
});

test('the month view takes one request', async ({ openApp }) => {
  const { account } = await startDayWithMedication();
  const page = await openApp(account);
  await getDoseRows(page).waitFor();
  const dosePaths = new Set<string>();
  page.on('request', request => {
    if (request.url().includes('/elders/')) {
      dosePaths.add(new URL(request.url()).pathname);
    }
  });

  await page.getByRole('tab', { name: 'Medicines' }).click();
  await page.getByRole('button', { name: 'All medicines' }).waitFor();

  expect([...dosePaths]).toEqual([expect.stringMatching(/dose-calendar$/)]);
});

test('a relative in Sydney sees Thai time and is reminded at the same instant', async ({
  openApp,
}) => {
  const { account, getInstant } = await startDayWithMedication();
  const page = await openApp(account, { path: '/medicines', timezoneId: 'Australia/Sydney' });
  await expect(getDoseRows(page)).toContainText('08:00 Thai time');

  await page.getByRole('button', { name: 'Dose reminders' }).click();
  await page.getByRole('switch', { name: 'Malee Wongsa' }).click();

  await expect
    .poll(async () => (await listScheduledReminders(page))[0])
    .toMatchObject({
      id: `dose-${getInstant('08:00')}`,
      body: 'Malee Wongsa, 08:00 Thai time. Tap to see the list.',
    });
});

test('reminders are rebuilt without duplicates after a force stop', async ({ openApp }) => {
  const { account } = await startDayWithMedication('elder', ['08:00', '20:00']);
  const page = await openApp(account);
  const listIds = async () => (await listScheduledReminders(page)).map(reminder => reminder.id);
  await expect.poll(listIds).toHaveLength(60);
  const expectedIds = await listIds();

  await page.evaluate(() => localStorage.removeItem('dev.scheduledNotifications'));
  await page.reload();

  await expect.poll(listIds).toEqual(expectedIds);
  expect(new Set(expectedIds).size).toBe(60);
});

test('signing out removes the reminders', async ({ openApp }) => {
  const { account } = await startDayWithMedication('elder');
  const page = await openApp(account, { path: '/settings' });
  await expect.poll(() => listScheduledReminders(page)).not.toEqual([]);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out' }).last().click();

  await expect.poll(() => listScheduledReminders(page)).toEqual([]);
});

test("the doctor's summary lists allergies, medicines and adherence", async ({ openApp }) => {
  const { account, elder, medication, getInstant } = await startDayWithMedication();
  await confirmDose(account, elder.id, medication.id, getInstant('08:00'));
  await setClock(`${await getThaiDate(1)}T11:00:00+07:00`);
  const page = await openApp(account, { path: '/medicines' });

  await page.getByRole('button', { name: 'For the doctor' }).click();

  await expect(page.getByText('Drug allergies: Penicillin')).toBeVisible();
  await expect(page.getByText('Every day · 08:00')).toBeVisible();
  await expect(page.getByText('1 of 2 taken 1 missed', { exact: true })).toBeVisible();
});

test('the calendar and the form have no serious accessibility violation', async ({ openApp }) => {
  const { account } = await startDayWithMedication('elder');
  const page = await openApp(account, { path: '/medicines' });
  await getDoseRows(page).waitFor();
  expect(await listSeriousViolations(page)).toEqual([]);

  await openMedicationForm(page);
  await page.getByRole('button', { name: 'Save medicine' }).waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});
