import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  advanceClock,
  answerOffer,
  arriveAtJob,
  buildEscort,
  completeJob,
  createAcceptedJob,
  createConfirmedJob,
  createFamily,
  createVerifiedCarer,
  expect,
  getThaiDate,
  listPushes,
  pickDate,
  pickTime,
  recordStepThroughScreens,
  signIn,
  submitBooking,
  test,
  TEST_PHONES,
  type Account,
  type Job,
} from './support';
import { addMedication, confirmDose } from './support/medication';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const expectPush = (account: Account, title: string) =>
  expect.poll(async () => JSON.stringify(await listPushes(account.user.id))).toContain(title);

async function createArrivedJob(...args: Parameters<typeof createConfirmedJob>): Promise<Job> {
  const job = await createConfirmedJob(...args);
  await arriveAtJob(job);
  return job;
}

/** Creates an escort whose report names an appointment `dayCount` days later. */
async function createReportedEscort(dayCount: number): Promise<Job> {
  const job = await createArrivedJob(await buildEscort());
  const nextAppointment = { date: await getThaiDate(dayCount), time: '10:30', department: 'eye' };
  await job.carer.api.put(`/jobs/${job.booking.id}/report`, { mood: 'calm', nextAppointment });
  return job;
}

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

test.describe('the next booking', () => {
  test('"Book again" lists the same carer first, marked as visited', async ({ openApp }) => {
    const job = await createConfirmedJob();
    await completeJob(job);
    const page = await openApp(job.relative, { path: `/bookings/${job.booking.id}/report` });

    await pressButton(page, 'Book again');
    await pickDate(page, await getThaiDate(5));
    await pressButton(page, 'Continue');
    await pressButton(page, 'Show carers');

    await expect(page.getByRole('button', { name: /years?/ }).first()).toContainText(
      'Visited before',
    );
  });

  test('"Book an escort" is prefilled from the next appointment', async ({ openApp }) => {
    const { relative, booking } = await createReportedEscort(14);
    const page = await openApp(relative, { path: `/bookings/${booking.id}/report` });

    await pressButton(page, 'Book an escort');

    await expect(page.getByRole('button', { name: /^Appointment time.*10:30/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Hospital:.*Lerdsin/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Department.*Eye/ })).toBeVisible();
  });

  test('an appointment over 60 days away gets a reminder', async ({ openApp }) => {
    const { relative, booking } = await createReportedEscort(62);
    const page = await openApp(relative, { path: `/bookings/${booking.id}/report` });
    await pressButton(page, 'Remind me to book');
    await expectText(page, 'We’ll remind the family');

    await advanceClock({ days: 4 });

    await expectPush(relative, 'Time to book the next escort');
    await expect(page.getByRole('button', { name: 'Book an escort' })).toBeVisible();
  });
});

test.describe('rescheduling', () => {
  async function requestNewDate(page: Page, date: string): Promise<void> {
    await pressButton(page, 'Change the time');
    await pickDate(page, date);
    await pressButton(page, 'Ask for this time');
    await expectText(page, 'Waiting for your carer to accept the new time');
  }

  test('moves the job once the carer accepts, and keeps the deposit', async ({ openApp }) => {
    const { carer, relative, booking } = await createConfirmedJob();
    const date = await getThaiDate(6);
    await requestNewDate(await openApp(relative, { path: `/bookings/${booking.id}` }), date);
    expect((await relative.api.get(`/bookings/${booking.id}`)).date).toBe(booking.date);
    const page = await openApp(carer);

    await pressButton(page, 'Accept new time');

    await expectText(page, 'The job has moved');
    expect(await relative.api.get(`/bookings/${booking.id}`)).toMatchObject({
      date,
      status: 'confirmed',
      price: booking.price,
    });
  });

  test('leaves the choice to the family when the carer declines', async ({ openApp }) => {
    const { carer, relative, booking } = await createConfirmedJob();
    const familyPage = await openApp(relative, { path: `/bookings/${booking.id}` });
    await requestNewDate(familyPage, await getThaiDate(6));

    await pressButton(await openApp(carer), 'I can’t make it');

    await expectText(familyPage, 'Your carer can’t make the new time');
    expect((await relative.api.get(`/bookings/${booking.id}`)).date).toBe(booking.date);
  });
});

test.describe('emergency', () => {
  for (const role of ['relative', 'elder'] as const) {
    test(`the ${role}'s card opens in one tap after a cold start offline`, async ({ openApp }) => {
      const { account, elder } = await createFamily(role);
      await addMedication(account, elder.id, { name: 'Warfarin 3 mg' });
      const page = await openApp(account, { path: '/settings' });
      await page.waitForLoadState('networkidle');
      await waitForStorage(page, 'phone.reads');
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

test.describe("the carer's week", () => {
  test('shows accepted jobs, and warns before time off that overlaps one', async ({ openApp }) => {
    const { carer, booking } = await createAcceptedJob();
    const page = await openApp(carer, { path: '/week' });
    await expectText(page, 'Home care · Malee Wongsa');

    await pressButton(page, 'Add time off');
    await pressButton(page, /^Last day/);
    await pickDate(page, booking.date);
    await pressButton(page, 'Save');
    await pressButton(page, 'Add it and keep the jobs');

    await expectText(page, 'You still have 1 accepted job');
  });

  test('keeps the carer out of matching on a weekday off', async ({ openApp }) => {
    const carer = await createVerifiedCarer();
    const { account, elder } = await createFamily();
    const date = await getThaiDate(3);
    const weekday = new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
    const page = await openApp(carer, { path: '/week' });

    await pressButton(page, 'Working days');
    await page.getByRole('checkbox', { name: weekday }).click();
    await pressButton(page, 'Save');

    await expectText(page, 'Day off');
    await expect(submitBooking(account, elder.id, { carerId: carer.user.id })).rejects.toThrow(
      'carer_unavailable',
    );
  });

  test('the profile has completed jobs by month, and reviews', async ({ openApp }) => {
    const job = await createConfirmedJob();
    await completeJob(job);
    const review = { id: randomUUID(), stars: 5, text: 'Very patient' };
    await job.relative.api.post(`/bookings/${job.booking.id}/review`, review);
    const page = await openApp(job.carer, { path: '/profile' });

    await expectText(page, 'Very patient');
    await pressButton(page, /1 job.*฿1,500/);

    await expectText(page, '08:00–20:00');
  });
});
