import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Waits until the stored value under `key` has stopped changing. */
export async function waitForStorage(page: Page, key: string): Promise<void> {
  let previousValue: string | null = null;
  const isSettled = async () => {
    const value = await page.evaluate(name => localStorage.getItem(name), key);
    const isSame = value !== null && value === previousValue;
    previousValue = value;
    return isSame;
  };
  await expect.poll(isSettled, { intervals: [500] }).toBe(true);
}
