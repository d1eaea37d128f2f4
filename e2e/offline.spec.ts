import type { Page } from '@playwright/test';

import {
  addElder,
  completeJob,
  createConfirmedJob,
  createFamily,
  expect,
  readStoredReads,
  restartOffline,
  setClock,
  setOffline,
  startNextDayAt,
  test,
  waitUntilStored,
} from './support';
import { addMedication } from './support/medication';

const HOUR_MS = 3_600_000;

function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function createRunningJob() {
  const job = await createConfirmedJob();
  await setClock(job.booking.startsAt);
  await job.carer.api.post(`/jobs/${job.booking.id}/steps`, { step: 'departed' });
  await addMedication(job.relative, job.booking.elder.id, { times: ['18:00'] });
  return job;
}

test.describe('after a cold start without a network', () => {
  const screens = [
    { name: 'home', path: '/home', endpoint: 'getHome(', text: 'Metformin 500 mg' },
    { name: 'the bookings list', path: '/bookings', endpoint: 'listBookings(', text: 'Kanya S.' },
    { name: 'tracking', path: '/bookings/:id', endpoint: 'getBooking(', text: 'Kanya S.' },
    {
      name: 'the dose calendar',
      path: '/medicines',
      endpoint: 'getDoseCalendar(',
      text: 'Metformin 500 mg',
    },
    { name: 'the profile', path: '/elder', endpoint: 'getElder(', text: 'Penicillin' },
    {
      name: 'the emergency card',
      path: '/emergency',
      endpoint: 'getEmergencyCard(',
      text: 'Penicillin',
    },
  ];

  for (const { name, path, endpoint, text } of screens) {
    test(`${name} shows its last state and its age`, async ({ openApp }) => {
      const { relative, booking } = await createRunningJob();
      const screenPath = path.replace(':id', booking.id);
      const page = await openApp(relative, { path: screenPath });
      await findText(page, text).waitFor();
      await waitUntilStored(page, endpoint, text);

      await restartOffline(page, screenPath);

      await expect(findText(page, text)).toBeVisible();
      await expect(findText(page, /You’re offline · updated/)).toBeVisible();
    });
  }

  test("a second elder's emergency card opens without an earlier visit", async ({ openApp }) => {
    const { account } = await createFamily();
    const elder = await addElder(account, { name: 'Somchai Wongsa', address: '7 Sathon Road' });
    const page = await openApp(account);
    await waitUntilStored(page, '7 Sathon Road');

    await restartOffline(page, `/emergency?elderId=${elder.id}`);

    await expect(findText(page, /7 Sathon Road/)).toBeVisible();
  });

  test("the carer's job shows the allergy and disables the next status", async ({ openApp }) => {
    const { carer, booking } = await createRunningJob();
    const page = await openApp(carer, { path: `/jobs/${booking.id}` });
    await waitUntilStored(page, 'Penicillin');

    await restartOffline(page, `/jobs/${booking.id}`);

    await expect(findText(page, 'Penicillin')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Next status/ })).toBeDisabled();
    await expect(findText(page, 'Connect to the internet to do this')).toBeVisible();
  });

  test("the carer's copy of the profile expires 2 hours after the job", async ({ openApp }) => {
    const { carer, booking } = await createRunningJob();
    const page = await openApp(carer, { path: `/jobs/${booking.id}` });
    await waitUntilStored(page, 'Penicillin');
    const jobDurationMs = Date.parse(booking.endsAt) - Date.parse(booking.startsAt);
    await page.clock.setSystemTime(Date.now() + jobDurationMs + 2 * HOUR_MS + 60_000);

    await restartOffline(page, `/jobs/${booking.id}`);

    await findText(page, /You’re offline/).waitFor();
    await expect.poll(() => readStoredReads(page)).not.toContain('Penicillin');
    await expect(page.getByText('Penicillin')).toHaveCount(0);
  });
});

test('catches up and is live again after reconnecting', async ({ openApp }) => {
  await startNextDayAt('07:00');
  const { account, elder } = await createFamily();
  const page = await openApp(account);
  await waitUntilStored(page, elder.name);
  await restartOffline(page, '/home');
  await findText(page, /You’re offline/).waitFor();
  await addMedication(account, elder.id, { name: 'Added while offline' });

  await setOffline(page, false);

  await expect(findText(page, 'Added while offline')).toBeVisible();
  await expect(page.getByText(/You’re offline/)).toHaveCount(0);
  await addMedication(account, elder.id, { name: 'Added afterwards' });
  await expect(findText(page, 'Added afterwards')).toBeVisible();
});

test('shows home from the cache while the server is slow', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(account);
  await waitUntilStored(page, elder.name);
  await page.route(`${process.env.E2E_API_URL}/**`, () => undefined);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Book care for Malee' })).toBeVisible();
});

test('offers a retry when the server is unreachable', async ({ openApp }) => {
  const { account } = await createFamily();
  const page = await openApp(account, { path: '/settings' });
  const settingsUrl = `${process.env.E2E_API_URL}/me/notification-settings`;
  await page.route(settingsUrl, route => route.abort());
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(findText(page, /We can’t reach Klaijai/)).toBeVisible();
  await page.unroute(settingsUrl);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('switch', { name: 'Payments' })).toBeVisible();
});

test("deletes the carer's copy of the profile when the job ends", async ({ openApp }) => {
  const job = await createConfirmedJob();
  const page = await openApp(job.carer, { path: `/jobs/${job.booking.id}` });
  await waitUntilStored(page, 'Penicillin');

  await completeJob(job);

  await expect.poll(() => readStoredReads(page)).not.toContain('Penicillin');
  await expect(page.getByText('Penicillin')).toHaveCount(0);
});

test('stores health data only encrypted', async ({ openApp }) => {
  const { account } = await createFamily();

  const page = await openApp(account, { path: '/elder' });

  await waitUntilStored(page, 'Penicillin');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Penicillin');
});

test('returns to sign-in and keeps nothing when the session is revoked', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(account);
  await waitUntilStored(page, elder.name);

  await account.api.post('/auth/signout');

  await expect(page.getByText('You were signed out. Please sign in again.')).toBeVisible();
  await expect.poll(() => readStoredReads(page)).not.toContain(elder.name);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.token);
});
