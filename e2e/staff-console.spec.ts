import { randomUUID } from 'node:crypto';

import {
  advanceClock,
  completeJob,
  createConfirmedJob,
  createFamily,
  createOfferedJob,
  createVerifiedCarer,
  expect,
  setClock,
  signIn,
  submitBooking,
  test,
  TEST_PHONES,
  uploadSlip,
  createAcceptedJob,
} from './support';
import { listSeriousViolations } from './support/accessibility';
import { getButton, openConsole, scrollListTo, submitReason } from './support/console';

test.describe('every page', () => {
  for (const [path, title, record] of [
    ['/attention', 'Needs attention'],
    ['/slips', 'Slips to review'],
    ['/bookings', 'Bookings', /\w{3}-\w{3}/],
    ['/carers', 'Carers', /Verified/],
    ['/refunds', 'Refunds'],
    ['/hospitals', 'Hospitals', /Hospital /],
    ['/hospitals/import', 'Import hospitals'],
    ['/payments', 'Export payments'],
    ['/audit', 'Audit log'],
  ] as const) {
    test(`${path} has no serious accessibility violation`, async ({ openApp }) => {
      const page = await openConsole(openApp, path);
      await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
      await page.waitForLoadState('networkidle');
      if (record) {
        await page.getByRole('main').getByRole('button', { name: record }).first().click();
        await page.getByRole('heading', { level: 2 }).first().waitFor();
      }

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
});

test.describe('navigation', () => {
  test('the back button returns through records and pages', async ({ openApp }) => {
    const page = await openConsole(openApp, '');
    await getButton(page, 'Hospitals').click();
    await page.getByRole('textbox').fill('Bangkok');
    await getButton(page, /^Lerdsin/).click();
    await getButton(page, /^Taksin/).click();

    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Lerdsin Hospital' })).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveValue('Bangkok');
    await page.goBack();
    await expect(page.getByText('Choose a hospital')).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  });

  test('a reload keeps the selected record', async ({ openApp }) => {
    const page = await openConsole(openApp, '/hospitals?search=Lerdsin');
    await getButton(page, /^Lerdsin/).click();
    await expect(page).toHaveURL(/hospitalId=/);

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Lerdsin Hospital' })).toBeVisible();
  });

  test('the keyboard searches and selects a record', async ({ openApp }) => {
    const page = await openConsole(openApp, '');
    await getButton(page, 'Hospitals').press('Enter');
    await getButton(page, /Hospital /)
      .first()
      .waitFor();

    await page.keyboard.press('/');
    await page.keyboard.type('siriraj');
    await expect(getButton(page, /Hospital /)).toHaveCount(1);
    await page.keyboard.press('Tab');
    await page.keyboard.press('ArrowDown');

    await expect(page.getByRole('heading', { name: 'Siriraj Hospital' })).toBeVisible();
  });

  test('the language toggle translates the console', async ({ openApp }) => {
    const page = await openConsole(openApp, '/carers');

    await page.getByRole('radio', { name: 'ไทย' }).click();

    await expect(page.getByRole('heading', { name: 'ผู้ดูแล', exact: true })).toBeVisible();
  });

  test('signing out ends the session', async ({ openApp }) => {
    const staff = await signIn(TEST_PHONES.staff);
    const page = await openApp(staff);

    await getButton(page, 'Sign out').click();

    await expect(page.getByRole('navigation')).toBeHidden();
    expect((await staff.api.send('GET', '/me')).status).toBe(401);
  });

  test('a session ends after 12 hours', async ({ openApp }) => {
    const page = await openConsole(openApp, '');
    await page.getByRole('navigation').waitFor();

    await advanceClock({ hours: 12 });

    await expect(page.getByRole('navigation')).toBeHidden();
  });
});

test.describe('attention and bookings', () => {
  test('a new unmatched booking appears live and is directed to a carer', async ({ openApp }) => {
    const { account, elder } = await createFamily();
    const chosenCarer = await createVerifiedCarer({ languages: ['khmer'], kind: 'nurse' });
    const carer = await createVerifiedCarer({
      displayName: 'Duangjai Rak',
      languages: ['khmer'],
      kind: 'nurse',
    });
    const page = await openConsole(openApp, '/attention');
    await page.waitForLoadState('networkidle');

    const booking = await submitBooking(account, elder.id, {
      carerKind: 'nurse',
      languages: ['khmer'],
      carerId: chosenCarer.user.id,
    });
    await getButton(page, new RegExp(booking.reference)).click();
    await getButton(page, 'Offer to a carer').click();
    await getButton(page, 'Send offer to Duangjai R.').click();

    await expect(page.getByText('Offered to Duangjai Rak')).toBeVisible();
    expect((await carer.api.get('/offers')).items).toMatchObject([{ bookingId: booking.id }]);
  });

  test('a new slip raises the count in the sidebar', async ({ openApp }) => {
    const { relative, booking } = await createAcceptedJob();
    const page = await openConsole(openApp, '/audit');
    const { slips } = await (await signIn(TEST_PHONES.staff)).api.get('/staff-api/queue-counts');
    await page.waitForLoadState('networkidle');

    await uploadSlip(relative, booking.id);

    await expect(getButton(page, `Slips, ${slips + 1} waiting`)).toBeVisible();
  });

  test('a booking found by phone is cancelled', async ({ openApp }) => {
    const { relative, booking } = await createOfferedJob();
    const page = await openConsole(openApp, '/bookings');

    await page.getByRole('textbox').fill(relative.user.phone);
    await getButton(page, new RegExp(booking.reference)).click();
    await getButton(page, 'Cancel booking').click();
    await submitReason(page, 'The family called', 'Cancel booking');

    await expect(page.getByText('Cancelled by Klaijai staff')).toBeVisible();
  });

  test('a stuck job is ended with a lower balance', async ({ openApp }) => {
    const { relative, carer, booking } = await createConfirmedJob();
    await setClock(booking.startsAt);
    await carer.api.post(`/jobs/${booking.id}/steps`, { step: 'departed' });
    const page = await openConsole(openApp, `/bookings?bookingId=${booking.id}`);

    await getButton(page, 'End job').click();
    await page.getByLabel('Balance to pay (baht)').fill('300');
    await submitReason(page, 'The carer left early', 'End job');

    await expect(page.getByText('Job ended')).toBeVisible();
    expect(await relative.api.get(`/bookings/${booking.id}`)).toMatchObject({
      status: 'awaiting_balance',
      adjustment: -750,
    });
  });

  test('an overdue balance is written off from the attention list', async ({ openApp }) => {
    const job = await createConfirmedJob();
    await completeJob(job);
    await advanceClock({ days: 3 });
    const page = await openConsole(openApp, '/attention');

    const row = getButton(page, new RegExp(`Balance overdue.*${job.booking.reference}`));
    await scrollListTo(page, row);
    await row.click();
    await getButton(page, 'Write off the balance').click();
    await submitReason(page, 'No answer', 'Write off the balance');

    await expect(page.getByText('Balance written off')).toBeVisible();
    expect((await job.relative.api.get(`/bookings/${job.booking.id}`)).status).toBe('closed');
  });

  test('an incident is resolved from the attention list', async ({ openApp }) => {
    const { carer, booking } = await createConfirmedJob();
    await carer.api.post(`/jobs/${booking.id}/incidents`, {
      id: randomUUID(),
      kind: 'fall',
      note: 'Slipped',
    });
    const page = await openConsole(openApp, '/attention');

    await getButton(page, new RegExp(`Incident reported.*${booking.reference}`)).click();
    await getButton(page, 'Resolve this incident').click();
    await submitReason(page, 'No injury', 'Mark as resolved');

    await expect(page.getByText('Slipped · No injury')).toBeVisible();
  });
});
