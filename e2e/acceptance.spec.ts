import { buildLinkQr } from '../src/screens/Family/linkQr';
import {
  advanceClock,
  createAccount,
  createApiClient,
  createFamily,
  createPhoneNumber,
  createWrongCode,
  expect,
  getSmsCode,
  readLinkCode,
  requestCode,
  scanQrCode,
  signUpThroughScreens,
  test,
} from './support';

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

  await expect(page.getByText(/You can try again in 1[45] min/)).toBeVisible();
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
