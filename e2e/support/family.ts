import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Elder, LinkCodeKind, NewElder } from '../../src/api/generated';
import { createAccount, type Account } from './api';

export const LONG_ELDER_NAME = 'Phatcharaphon-Sirinapha Wongsawatkulchai na Ayutthaya';
export const LONG_DISPLAY_NAME = 'พิมพ์ณัฏฐ์ชญาน์ ศรีสวัสดิ์วงศ์ตระกูลไพศาล';

/** Adds Malee Wongsa, who lives in Silom and is allergic to penicillin. */
export function addElder(account: Account, overrides: Partial<NewElder> = {}): Promise<Elder> {
  return account.api.post('/elders', {
    id: randomUUID(),
    name: 'Malee Wongsa',
    birthDate: '1948-02-29',
    sex: 'female',
    address: '42 Soi 9, Silom, Bang Rak',
    province: 'TH-10',
    pin: { lat: 13.7262, lng: 100.5293 },
    health: {
      conditions: ['diabetes', 'hypertension'],
      otherConditions: [],
      drugAllergies: ['Penicillin'],
      bloodGroup: 'O',
      rhFactor: 'positive',
      selfCareLevel: 'partial',
      devices: ['cane'],
      otherDevices: [],
    },
    consent: {
      basis: account.user.role === 'elder' ? 'self' : 'elder_agreed',
      wordingVersion: '2027-01',
    },
    ...overrides,
  } satisfies NewElder);
}

/** Creates an account with one elder profile: its own, if `role` is `elder`. */
export async function createFamily(role: 'relative' | 'elder' = 'relative') {
  const account = await createAccount(role);
  return { account, elder: await addElder(account) };
}

export async function issueLinkCode(
  manager: Account,
  elderId: string,
  kind: LinkCodeKind = 'link',
) {
  return (await manager.api.post(`/elders/${elderId}/link-codes`, { kind })).code as string;
}

export async function linkRelative(manager: Account, elderId: string, displayName = 'Poom') {
  const relative = await createAccount('relative', displayName);
  await relative.api.post('/links/redeem', { code: await issueLinkCode(manager, elderId) });
  return relative;
}

/** Returns the code on the open link QR screen. */
export async function readLinkCode(page: Page): Promise<string> {
  return (await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText()).replace(' ', '');
}

/** Fills in the three steps of a new profile, from its first step, and saves it. */
export async function fillElderForm(
  page: Page,
  name: string,
  consent = 'They have agreed to this',
) {
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('textbox', { name: 'Day' }).fill('29');
  await page.getByRole('button', { name: /^Month/ }).click();
  await page.getByRole('radio', { name: 'February' }).click();
  await page.getByRole('textbox', { name: 'Year' }).fill('2491');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('textbox', { name: 'Address' }).fill('42 Soi 9, Silom, Bang Rak');
  await page.getByRole('button', { name: /^Province/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Bangkok');
  await page.getByRole('radio', { name: 'Bangkok' }).click();
  await page.getByLabel('Coordinates or map link').fill('13.7262, 100.5293');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Add a drug allergy' }).click();
  await page.getByRole('textbox', { name: 'Drug allergy 1' }).fill('Penicillin');
  await page.getByRole('checkbox', { name: 'Diabetes' }).click();
  await page.getByRole('radio', { name: 'Needs some help' }).click();
  await page.getByRole('checkbox', { name: consent }).click();
  await page.getByRole('button', { name: 'Save profile' }).click();
  await page.getByText('Profile saved').waitFor();
}

/** Adds an elder through the screens, from a relative's home. */
export async function addElderThroughScreens(page: Page, name = 'Malee Wongsa') {
  await page.getByRole('button', { name: 'Add an elder' }).click();
  await fillElderForm(page, name);
}
