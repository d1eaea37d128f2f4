import { readFile } from 'node:fs/promises';

import {
  advanceClock,
  createAcceptedJob,
  createConfirmedJob,
  createSlipImage,
  expect,
  getCurrentPayment,
  linkRelative,
  pickSlip,
  signIn,
  test,
  TEST_PHONES,
  uploadSlip,
  uploadSlipThroughScreens,
} from './support';

function openPayment(openApp, { relative, booking }) {
  return openApp(relative, { path: `/bookings/${booking.id}/payment` });
}

test('saves the QR as a PNG', async ({ openApp }) => {
  const page = await openPayment(openApp, await createAcceptedJob());
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Save QR' }).click();

  const bytes = await readFile(await (await download).path());
  expect(bytes.subarray(1, 4).toString()).toBe('PNG');
});

test('sends a slip that was photographed in the app', async ({ openApp }) => {
  const page = await openPayment(openApp, await createAcceptedJob());

  for (const name of ['Upload slip', 'Take a photo', 'Take the photo', 'Use photo', 'Send slip']) {
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByRole('heading', { name: 'We’re checking your slip' })).toBeVisible();
});

test('converts a PNG screenshot to a JPEG whose QR is still readable', async ({ openApp }) => {
  const job = await createAcceptedJob();
  const page = await openPayment(openApp, job);
  const galleryPage = await page.context().newPage();
  await galleryPage.setViewportSize({ width: 1170, height: 2532 });
  const slipBase64 = (await createSlipImage()).toString('base64');
  await galleryPage.setContent(`<img width="1150" src="data:image/jpeg;base64,${slipBase64}">`);
  const screenshot = await galleryPage.screenshot({ type: 'png' });
  await galleryPage.close();

  await pickSlip(page, screenshot);
  await page.getByRole('button', { name: 'Send slip' }).click();

  await expect(page.getByText('Slip sent')).toBeVisible();
  const [slip] = (await getCurrentPayment(job.relative, job.booking.id)).slips;
  expect(slip.transactionReference).toMatch(/^\w{18}$/);
});

test('shows a second relative at once that a slip is under review', async ({ openApp }) => {
  const job = await createAcceptedJob();
  const brother = await linkRelative(job.relative, job.booking.elder.id);
  const brotherPage = await openPayment(openApp, { ...job, relative: brother });
  await brotherPage.getByRole('button', { name: 'Save QR' }).waitFor();

  await uploadSlipThroughScreens(await openPayment(openApp, job));

  await expect(
    brotherPage.getByRole('heading', { name: 'Ploy already sent a slip' }),
  ).toBeVisible();
});

test('asks for the same amount again after the payment is cancelled', async ({ openApp }) => {
  const job = await createAcceptedJob();
  await uploadSlip(job.relative, job.booking.id);
  const page = await openPayment(openApp, job);

  await page.getByRole('button', { name: 'Cancel payment' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('img', { name: 'PromptPay QR code for ฿450' })).toBeVisible();
});

test('shows the approval without a refresh', async ({ openApp }) => {
  const job = await createAcceptedJob();
  const slipId = await uploadSlip(job.relative, job.booking.id);
  const page = await openPayment(openApp, job);
  await page.getByText('We’re checking your slip').waitFor();

  await (await signIn(TEST_PHONES.staff)).api.post(`/staff-api/slips/${slipId}/approve`);

  await expect(page.getByRole('heading', { name: 'Deposit received' })).toBeVisible();
});

test('removes the QR when the deposit deadline passes', async ({ openApp }) => {
  const page = await openPayment(openApp, await createAcceptedJob());
  await page.getByRole('button', { name: 'Save QR' }).waitFor();

  await advanceClock({ hours: 24 });

  await expect(page.getByRole('heading', { name: 'This booking was cancelled' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save QR' })).toBeHidden();
});

test('opens a receipt from the payment history', async ({ openApp }) => {
  const { relative, booking } = await createConfirmedJob();
  const page = await openApp(relative, { path: '/payments' });

  await page.getByRole('button', { name: booking.reference }).click();

  await expect(page.getByText(`${booking.reference}-D`)).toBeVisible();
});
