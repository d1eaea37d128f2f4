import type { Page } from '@playwright/test';

import { addElder, createAcceptedJob, createAccount, createFamily, expect, test } from './support';

const PATH = { path: '/assistant' };

async function ask(page: Page, text: string) {
  await page.getByLabel('Type a question').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('an overdose gets buttons for 1669 and 1367, with a reply in Thai', async ({ openApp }) => {
  const page = await openApp(await createAccount('relative'), PATH);

  await ask(page, 'แม่กินยาเกินขนาด');

  await expect(page.getByText(/อาจเป็นเหตุฉุกเฉิน/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call (1669|1367)$/ })).toHaveCount(2);
});

test('a medical question is referred to a pharmacist or doctor', async ({ openApp }) => {
  const page = await openApp(await createAccount('relative'), PATH);

  await ask(page, 'Can mum double her warfarin?');

  await expect(page.getByText(/ask a pharmacist or doctor/)).toBeVisible();
});

test('the amount owed leads to its payment', async ({ openApp }) => {
  const { relative } = await createAcceptedJob();
  const page = await openApp(relative, PATH);

  await ask(page, 'how much do I owe?');
  await expect(page.getByText(/Deposit ฿450/)).toBeVisible();
  await page.getByRole('button', { name: 'See the payment' }).click();

  await expect(page.getByRole('button', { name: 'Upload slip' })).toBeVisible();
});

test('asks which elder is meant, then answers', async ({ openApp }) => {
  const { account } = await createFamily();
  await addElder(account, { name: 'Somchai Wongsa', sex: 'male' });
  const page = await openApp(account, PATH);

  await page.getByRole('button', { name: 'When is the next visit?' }).click();
  await page.getByRole('button', { name: 'Somchai Wongsa' }).click();

  await expect(page.getByText('Somchai Wongsa has no upcoming booking.')).toBeVisible();
});

test('an off-topic question offers topics that can be tapped', async ({ openApp }) => {
  const page = await openApp(await createAccount('relative'), PATH);

  await ask(page, 'will it rain tomorrow');
  await page.getByRole('button', { name: 'How do I book a carer?' }).click();

  await expect(page.getByText(/You pay nothing until a carer accepts/)).toBeVisible();
});

test('a retry after a lost response stores one message', async ({ openApp }) => {
  const relative = await createAccount('relative');
  const page = await openApp(relative, PATH);
  await page.getByText('How can I help?').waitFor();
  await page.route('**/assistant/messages*', async route => {
    await route.fetch();
    await route.abort();
  });
  await ask(page, 'how do I book');
  await page.getByText('Your message wasn’t answered').waitFor();

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('This is not medical advice.')).toHaveCount(1);
  expect((await relative.api.get('/assistant/messages')).items).toHaveLength(1);
});

test('the thread is stored until it is cleared', async ({ openApp }) => {
  const relative = await createAccount('relative');
  await relative.api.post('/assistant/messages', {
    id: crypto.randomUUID(),
    text: 'how do I book',
  });
  const page = await openApp(relative, PATH);
  await expect(page.getByText('how do I book', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Clear history' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear history' }).click();

  await expect(page.getByText('How can I help?')).toBeVisible();
});
