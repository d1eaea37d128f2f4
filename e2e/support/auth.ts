import type { Page } from '@playwright/test';

import { i18n } from '../../src/i18n';
import { getSmsCode } from './api';

export async function requestCode(page: Page, phone: string, t = i18n.getFixedT('en')) {
  await page.getByRole('textbox', { name: t('auth.phone.label') }).fill(phone);
  await page.getByRole('button', { name: t('auth.phone.submit') }).click();
  await page.getByLabel(t('auth.code.label')).waitFor();
}

/** Signs in through the phone app's screens, from the welcome screen. */
export async function signInThroughScreens(page: Page, phone: string) {
  await page.getByRole('button', { name: 'Start with your mobile number' }).click();
  await requestCode(page, phone);
  await page.getByLabel('6-digit code').fill(await getSmsCode(phone));
}

/** Creates an account through the phone app's screens, from the welcome screen. */
export async function signUpThroughScreens(
  page: Page,
  phone: string,
  role: 'Relative' | 'Elder',
  displayName: string,
) {
  await signInThroughScreens(page, phone);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
  await page.getByLabel('What should we call you?').fill(displayName);
  await page.getByRole('button', { name: 'Get started' }).click();
}

export async function createWrongCode(phone: string) {
  return (await getSmsCode(phone)) === '000000' ? '111111' : '000000';
}
