import { randomInt } from 'node:crypto';

import {
  createAcceptedJob,
  createPhoneNumber,
  createSlipImage,
  createVerifiedCarer,
  expect,
  getThaiDate,
  test,
} from './support';
import { listSeriousViolations } from './support/accessibility';
import { chooseCsvFile, getButton, openConsole, submitReason } from './support/console';

const THAI_BLOCK_OFFSET = 0x0e00 - 0xa0;

function encodeWindows874(text: string): Buffer {
  const codes = [...text].map(character => character.charCodeAt(0));
  return Buffer.from(codes.map(code => (code < 0x80 ? code : code - THAI_BLOCK_OFFSET)));
}

test.describe('carers', () => {
  test('a nurse is added, checked and verified', async ({ openApp }) => {
    const page = await openConsole(openApp, '/carers');
    await getButton(page, 'Add a carer').click();
    await page.getByLabel('Full name').fill('Pranee Boonmee');
    await page.getByLabel('Mobile number').fill(createPhoneNumber());
    await page.getByLabel('Years of experience').fill('๗');
    await page.getByRole('radio', { name: /nurse$/i }).click();
    await getButton(page, /^Province/).click();
    await page.getByRole('radio', { name: 'Bangkok' }).click();
    await page.getByLabel('Base location').fill('13.7262, 100.5293');
    expect(await listSeriousViolations(page)).toEqual([]);
    await getButton(page, 'Save').click();

    await getButton(page, 'Check and verify').click();
    await page.getByRole('checkbox', { name: /ID card/ }).press('Space');
    await page.getByRole('checkbox', { name: /background/ }).press('Space');
    await page.getByLabel('Licence number').fill('5511209999');
    await page.getByLabel('Day').fill('15');
    await getButton(page, /^Month/).click();
    await page.getByRole('radio', { name: 'March' }).click();
    const year = (await getThaiDate(1000)).slice(0, 4);
    await page.getByLabel('Year').fill(String(Number(year) + 543));
    await getButton(page, 'Verify carer').click();

    await expect(page.getByText(`5511209999 · Valid until 15 Mar ${year}`)).toBeVisible();
    await expect(getButton(page, 'Suspend')).toBeVisible();
  });

  test('two staff edit one carer, and both edits are kept', async ({ openApp }) => {
    const path = `/carers?carerId=${(await createVerifiedCarer()).user.id}`;
    const [page, colleaguePage] = [
      await openConsole(openApp, path),
      await openConsole(openApp, path),
    ];
    await getButton(page, 'Edit').click();
    await page.getByLabel('Full name').fill('Pranee Srisook');
    await getButton(colleaguePage, 'Edit').click();
    await colleaguePage.getByLabel('Years of experience').fill('21');
    await getButton(colleaguePage, 'Save').click();
    await colleaguePage.getByText('21 years').waitFor();

    await getButton(page, 'Save').click();
    await getButton(page, 'Load their changes').click();
    await page.getByText('Experience: 21 years').waitFor();
    await getButton(page, 'Save').click();

    await expect(colleaguePage.getByRole('heading', { name: 'Pranee Srisook' })).toBeVisible();
    await expect(colleaguePage.getByText('21 years')).toBeVisible();
  });

  test('a photo is added', async ({ openApp }) => {
    const carer = await createVerifiedCarer();
    const page = await openConsole(openApp, `/carers?carerId=${carer.user.id}`);

    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Add photo').click();
    await (
      await fileChooser
    ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createSlipImage() });

    await expect(getButton(page, 'Change photo')).toBeVisible();
  });

  test('suspending a carer returns their job to matching', async ({ openApp }) => {
    const { relative, carer, booking } = await createAcceptedJob();
    const page = await openConsole(openApp, `/carers?carerId=${carer.user.id}`);

    await getButton(page, 'Suspend').click();
    await submitReason(page, 'Missed two visits', 'Suspend');

    await expect(page.getByText('Carer suspended')).toBeVisible();
    expect((await relative.api.get(`/bookings/${booking.id}`)).status).toBe('pending_match');
  });
});

test.describe('hospitals and the audit log', () => {
  test('a hospital is added and deactivated, which the audit log shows', async ({ openApp }) => {
    const name = `โรงพยาบาลทดสอบ ${randomInt(1_000_000)}`;
    const page = await openConsole(openApp, '/hospitals');
    await getButton(page, 'Add a hospital').click();
    await page.getByLabel('Thai name').fill(name);
    await getButton(page, /^Province/).click();
    await page.getByRole('radio', { name: 'Nonthaburi' }).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Deactivate').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
    await getButton(page, 'Reactivate').waitFor();

    await getButton(page, 'Audit log').click();
    await getButton(page, /^Action/).click();
    await page.getByRole('dialog').getByRole('textbox').fill('deactivated');
    await page.getByRole('radio', { name: 'Deactivated a hospital' }).click();

    await expect(getButton(page, new RegExp(name))).toHaveText(/Deactivated a hospital/);
  });

  test('a Thai Excel file is imported after one click on its encoding', async ({ openApp }) => {
    const name = `โรงพยาบาลนำเข้า ${randomInt(1_000_000)}`;
    const page = await openConsole(openApp, '/hospitals/import');
    await chooseCsvFile(page, encodeWindows874(`รายชื่อ\r\nชื่อโรงพยาบาล;จังหวัด\r\n${name};น่าน\r\n`));

    await getButton(page, 'Read it as Windows-874').click();
    await expect(page.getByText(name)).toBeVisible();
    expect(await listSeriousViolations(page)).toEqual([]);
    await getButton(page, 'Import').click();

    await expect(page.getByText('1 added, 0 changed')).toBeVisible();
    await page.getByRole('textbox').fill(name);
    await expect(getButton(page, new RegExp(name))).toBeVisible();
  });
});
