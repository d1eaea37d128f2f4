import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  addElder,
  addElderThroughScreens,
  advanceClock,
  createAcceptedJob,
  createAccount,
  createFamily,
  expect,
  fillElderForm,
  issueLinkCode,
  linkRelative,
  readLinkCode,
  scanQrCode,
  test,
} from './support';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function typeLinkCode(page: Page, code: string) {
  await page.getByLabel('8-character code').fill(code);
  await getButton(page, 'Continue').click();
}

async function typeAllergy(page: Page, allergy: string) {
  await getButton(page, 'Edit: Health profile').click();
  await getButton(page, 'Add a drug allergy').click();
  await page.getByRole('textbox', { name: 'Drug allergy 2' }).fill(allergy);
}

test('a relative adds an elder with a Buddhist birth year, a pin and consent', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('relative'));

  await addElderThroughScreens(page);

  await getButton(page, 'Profile').click();
  await expect(page.getByText('Born 29 Feb 1948')).toBeVisible();
  await expect(page.getByText('Allergic to Penicillin')).toBeVisible();
  await expect(page.getByText('Location pinned')).toBeVisible();
  await expect(page.getByText(/Ploy confirmed the elder’s consent/)).toBeVisible();
});

test('the selected elder is remembered between launches', async ({ openApp }) => {
  const { account } = await createFamily();
  await addElder(account, { name: 'Somchai Wongsa' });
  const page = await openApp(account);
  await page.getByRole('radio', { name: 'Somchai Wongsa' }).click();
  await expect(getButton(page, 'Book care for Somchai')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Book care for Somchai')).toBeVisible();
});

test('two relatives who each add an allergy at once keep both', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(account, { path: '/elder' });
  const brotherPage = await openApp(await linkRelative(account, elder.id), { path: '/elder' });
  await typeAllergy(page, 'Aspirin');
  await typeAllergy(brotherPage, 'Sulfa');
  await getButton(brotherPage, 'Save').click();
  await brotherPage.getByText('Profile saved').waitFor();

  await getButton(page, 'Save').click();
  await expect(page.getByText('Poom just changed this profile')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(brotherPage.getByText('Allergic to Penicillin, Sulfa, Aspirin')).toBeVisible();
});

test('deleting a profile says why while a job is active', async ({ openApp }) => {
  const page = await openApp((await createAcceptedJob()).relative, { path: '/elder' });

  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('This profile has a booking that isn’t finished')).toBeVisible();
});

test('deleting the only profile returns to the empty home', async ({ openApp }) => {
  const page = await openApp((await createFamily()).account, { path: '/elder' });

  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Who are you caring for?')).toBeVisible();
});

test('a sibling who refused the camera types the code', async ({ openApp }) => {
  const { account } = await createFamily();
  const ownerPage = await openApp(account, { path: '/family' });
  await ownerPage.getByRole('button', { name: /Invite a relative/ }).click();
  const page = await openApp(await createAccount('relative', 'Poom'), {
    storage: { 'dev.permission.camera': 'blocked' },
  });

  await getButton(page, 'Scan elder’s QR').click();
  await typeLinkCode(page, (await readLinkCode(ownerPage)).toLowerCase());
  await getButton(page, 'Link').click();

  await expect(getButton(page, 'Book care for Malee')).toBeVisible();
});

test('a QR from another app gets its own message', async ({ openApp }) => {
  const page = await openApp(await createAccount('relative'), { path: '/link' });

  await scanQrCode(page, 'https://example.com/menu');

  await expect(page.getByText('This isn’t a Klaijai QR code')).toBeVisible();
});

test('the QR is replaced when it expires', async ({ openApp }) => {
  const { account } = await createFamily('elder');
  const page = await openApp(account, { path: '/family/code' });
  const firstCode = await readLinkCode(page);

  await advanceClock({ minutes: 10 });
  // The app learns the moved clock from the response that this notification causes.
  await account.api.post('/notifications/read');

  await expect.poll(() => readLinkCode(page)).not.toBe(firstCode);
});

test('an elder creates their own profile', async ({ openApp }) => {
  const page = await openApp(await createAccount('elder'));

  await getButton(page, 'Create my profile').click();
  await fillElderForm(page, 'Malee Wongsa', 'I agree to this use of my health data');

  await expect(getButton(page, 'My QR')).toBeVisible();
});

test('an elder claims the profile that their family added', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(await createAccount('elder'));

  await getButton(page, 'My family already added me').click();
  await page.getByRole('radio', { name: 'Type code' }).click();
  await typeLinkCode(page, await issueLinkCode(account, elder.id, 'claim'));
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await getButton(page, 'Yes, this is me').click();

  await getButton(page, 'My profile').click();
  await expect(page.getByText('Allergic to Penicillin')).toBeVisible();
});

test('a removed relative loses the elder without a refresh', async ({ openApp }) => {
  const { account, elder } = await createFamily('elder');
  const relativePage = await openApp(await linkRelative(account, elder.id));
  await getButton(relativePage, 'Book care for Malee').waitFor();
  const page = await openApp(account, { path: '/family' });

  await getButton(page, 'Remove Poom').click();
  await getButton(page, 'Remove').click();

  await expect(relativePage.getByText('Who are you caring for?')).toBeVisible();
});

test('a relative unlinks from Settings', async ({ openApp }) => {
  const { account, elder } = await createFamily();
  const page = await openApp(await linkRelative(account, elder.id), { path: '/settings' });

  await getButton(page, 'Linked accounts').click();
  await getButton(page, 'Unlink from Malee Wongsa').click();
  await getButton(page, 'Unlink').click();

  await expect(page.getByText('No profile yet')).toBeVisible();
});

test('the family sees that the carer opened the health profile', async ({ openApp }) => {
  const { relative, carer } = await createAcceptedJob();
  const { selected } = await relative.api.get('/home');
  await carer.api.get(`/elders/${selected.elder.id}`);
  const page = await openApp(relative, { path: '/elder' });

  await getButton(page, 'Who viewed this health profile').click();

  await expect(page.getByText(/Carer\sFor the visit on/)).toBeVisible();
});

test('withdrawing consent erases the health profile', async ({ openApp }) => {
  const page = await openApp((await createFamily()).account, { path: '/elder' });

  await page.getByRole('button', { name: /Withdraw consent/ }).click();
  await getButton(page, 'Withdraw and erase').click();

  await expect(page.getByText(/No health profile yet/)).toBeVisible();
  await expect(page.getByText('Penicillin')).toBeHidden();
});

test('the export is one file with the health profile', async ({ openApp }) => {
  const page = await openApp((await createFamily()).account, { path: '/privacy' });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Export my data/ }).click();
  await getButton(page, 'Create the file').click();

  const { elders } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(elders[0].tables.elders[0].health.drugAllergies).toEqual(['Penicillin']);
});

test('deleting an account signs it out and hands the profile to the sibling', async ({
  openApp,
}) => {
  const { account, elder } = await createFamily();
  const brother = await linkRelative(account, elder.id);
  const page = await openApp(account, { path: '/settings' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getButton(page, 'Start with your mobile number')).toBeVisible();
  expect((await brother.api.get(`/elders/${elder.id}`)).canManage).toBe(true);
});
