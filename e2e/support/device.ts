import { expect, type Page } from '@playwright/test';
import { createDecipheriv } from 'node:crypto';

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

export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Waits until the reads, which are stored after a throttle, hold each of `texts`. */
export async function waitUntilStored(page: Page, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await expect.poll(() => readStoredReads(page)).toContain(text);
  }
}

/** Decrypts the stored reads with the key from the browser's stand-in for secure store. */
export async function readStoredReads(page: Page): Promise<string> {
  const [ciphertext, key] = await page.evaluate(() =>
    ['phone.reads', 'cache-key'].map(name => localStorage.getItem(name)),
  );
  if (!ciphertext || !key) {
    return '';
  }
  const sealed = Buffer.from(ciphertext, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'hex'), sealed.subarray(0, 12));
  decipher.setAuthTag(sealed.subarray(-16));
  return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]).toString();
}

/** Starts the app again at `path` with no network. Only its bundle loads, as on a phone. */
export async function restartOffline(page: Page, path: string): Promise<void> {
  await page.route(`${process.env.E2E_APP_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  // Chromium treats a page that Playwright served as public, so its calls to loopback need this.
  await page
    .context()
    .grantPermissions(['local-network-access'], { origin: process.env.E2E_APP_URL });
  await setOffline(page, true);
  await page.goto(path);
}

export async function tapNotification(page: Page, target: ScreenTarget): Promise<void> {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('dev.notificationTap', { detail })),
    target,
  );
}
