import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
