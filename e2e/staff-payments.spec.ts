import { readFile } from 'node:fs/promises';

import {
  createAcceptedJob,
  createConfirmedJob,
  createSlipImage,
  expect,
  getCurrentPayment,
  test,
  uploadSlip,
} from './support';
import { listSeriousViolations } from './support/accessibility';
import { getButton, openConsole } from './support/console';

async function createPendingSlip(image?: Buffer) {
  const job = await createAcceptedJob();
  return { ...job, slipId: await uploadSlip(job.relative, job.booking.id, image) };
}

async function openSlip(openApp, slipId) {
  const page = await openConsole(openApp, `/slips?slipId=${slipId}`);
  await expect(getButton(page, 'Approve')).toBeEnabled();
  return page;
}

test('approves with the A key on the Thai layout', async ({ openApp }) => {
  const { relative, booking, slipId } = await createPendingSlip();
  const page = await openSlip(openApp, slipId);

  await page.locator('body').dispatchEvent('keydown', { key: 'ฟ', code: 'KeyA' });

  await expect(page.getByText(`Approved ${booking.reference}`)).toBeVisible();
  expect((await getCurrentPayment(relative, booking.id)).status).toBe('approved');
});

test('approves only the open slip when A is pressed repeatedly', async ({ openApp }) => {
  await createPendingSlip();
  const { booking, slipId } = await createPendingSlip();
  const page = await openSlip(openApp, slipId);
  const approvalUrls = [];
  page.on('request', request => {
    if (request.method() === 'POST') approvalUrls.push(request.url());
  });

  // The page's own timer keeps the presses evenly spaced on a slow machine.
  await page.evaluate(async () => {
    for (let pressCount = 0; pressCount < 60; pressCount++) {
      window.dispatchEvent(new KeyboardEvent('keydown', { code: 'KeyA' }));
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  });

  await expect(
    page.getByRole('button', { name: `Open booking ${booking.reference}` }),
  ).toBeHidden();
  await expect(getButton(page, 'Approve')).toBeEnabled();
  expect(approvalUrls).toEqual([expect.stringContaining(slipId)]);
});

test('tells staff when another console decides the open slip', async ({ openApp }) => {
  const { slipId } = await createPendingSlip();
  const page = await openSlip(openApp, slipId);
  const otherPage = await openSlip(openApp, slipId);

  await getButton(otherPage, 'Approve').click();

  await expect(page.getByText(/already approved this slip/)).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('leads to the new slip when the family replaces the open one', async ({ openApp }) => {
  const { relative, booking, slipId } = await createPendingSlip();
  const page = await openSlip(openApp, slipId);

  const replacementId = await uploadSlip(relative, booking.id);
  await page.getByRole('button', { name: 'Open the new slip' }).click();

  await expect(page).toHaveURL(new RegExp(replacementId));
});

test('warns about a slip that another payment used', async ({ openApp }) => {
  const image = await createSlipImage();
  const { booking } = await createPendingSlip(image);

  const page = await openSlip(openApp, (await createPendingSlip(image)).slipId);

  await expect(page.getByText(`${booking.reference} · Deposit · ฿450`)).toBeVisible();
});

test('zooms the slip', async ({ openApp }) => {
  const page = await openSlip(openApp, (await createPendingSlip()).slipId);
  const image = page.getByRole('img', { name: 'Transfer slip' });
  const { width } = await image.boundingBox();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(width * 2, 0);
});

test('records a refund that the family then sees', async ({ openApp }) => {
  const { relative, booking } = await createConfirmedJob();
  const { refund } = await relative.api.post(`/bookings/${booking.id}/cancel`);
  const familyPage = await openApp(relative, { path: `/bookings/${booking.id}/payment` });
  const page = await openConsole(openApp, `/refunds?refundId=${refund.id}`);

  await page.getByRole('button', { name: 'Record a refund' }).click();
  await page.getByRole('textbox', { name: 'Transfer reference' }).fill('TX20270042');
  await page.getByRole('button', { name: 'Record refund' }).click();

  await expect(familyPage.getByRole('heading', { name: 'Refunded' })).toBeVisible();
  await expect(familyPage.getByText('TX20270042')).toBeVisible();
});

test('downloads payments as UTF-8 with one BOM and no formula', async ({ openApp }) => {
  const { booking } = await createConfirmedJob({}, { name: '=มาลี' });
  const page = await openConsole(openApp, '/payments');
  await page.getByRole('radio', { name: 'Today' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"/);
  expect(csv).toContain(`"${booking.reference}","'=มาลี"`);
});

test('has no serious axe violation in slip review', async ({ openApp }) => {
  const page = await openSlip(openApp, (await createPendingSlip()).slipId);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.keyboard.press('r');
  await page.getByRole('dialog').waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('has no serious axe violation in a refund case', async ({ openApp }) => {
  const page = await openConsole(openApp, '/refunds');
  await page.getByRole('button', { name: 'Record a refund' }).waitFor();
  expect(await listSeriousViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Record a refund' }).click();
  await page.getByRole('dialog').waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});

test('has no serious axe violation in the export', async ({ openApp }) => {
  const page = await openConsole(openApp, '/payments');
  await page.getByRole('button', { name: 'Download CSV' }).waitFor();

  expect(await listSeriousViolations(page)).toEqual([]);
});
