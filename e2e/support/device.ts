import type { Page } from '@playwright/test';

import type { ScreenTarget } from '../../src/api/generated';

/** Shows `text` to the open QR scanner. */
export async function scanQrCode(page: Page, text: string): Promise<void> {
  await page.getByLabel('Fake QR scanner').fill(text);
  await page.getByLabel('Fake QR scanner').press('Enter');
}

/** Confirms `time` in the open time picker. */
export async function pickTime(page: Page, time: string): Promise<void> {
  await page.getByLabel('HH:mm').fill(time);
  await page.getByLabel('HH:mm').press('Enter');
}

export async function tapNotification(page: Page, target: ScreenTarget): Promise<void> {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('dev.notificationTap', { detail })),
    target,
  );
}
