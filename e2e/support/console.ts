import { expect, type Locator, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n';
import { signIn, TEST_PHONES } from './api';
import type { OpenApp } from './fixtures';

/** A browser window on a 1366×768 screen at 125% scale. */
export const LAPTOP_VIEWPORT = { width: 1090, height: 540 };

export async function openConsole(openApp: OpenApp, path: string): Promise<Page> {
  return openApp(await signIn(TEST_PHONES.staff), { path: `/staff${path}` });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Scrolls the list at the window's centre until it renders `row`. Lists are virtualised and paged. */
export async function scrollListTo(page: Page, row: Locator) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, height / 2);
      return row.count();
    })
    .toBe(1);
}

export async function submitReason(page: Page, reason: string, buttonName: string) {
  await page.getByRole('dialog').getByRole('textbox').first().fill(reason);
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}

/** From the hospital import page, chooses a file with `content`. */
export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
  t = i18n.getFixedT('en'),
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('staff.import.choose'), exact: true }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'hospitals.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
