import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  addElder,
  createAccount,
  createFamily,
  linkRelative,
  LONG_ELDER_NAME,
  setOffline,
  type OpenApp,
} from '../support';
import { createStateScenes, defineScenes, openSeeded, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

type Role = 'relative' | 'elder';

async function openAboutStep(
  openApp: OpenApp,
  t: TFunction,
  role: Role = 'relative',
): Promise<Page> {
  const page = await openApp(await createAccount(role), { path: '/add-elder' });
  return waitForText(page, t('family.fields.name'));
}

async function openAddressStep(openApp: OpenApp, t: TFunction, role?: Role): Promise<Page> {
  const page = await openAboutStep(openApp, t, role);
  await page.getByLabel(t('family.fields.name')).fill('Malee Wongsa');
  await page.getByRole('textbox', { name: t('common.calendar.day') }).fill('12');
  await pressButton(page, t('common.calendar.month'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('textbox', { name: t('common.calendar.year') }).fill('2491');
  await page.getByRole('radio', { name: t('codes.sex.female') }).click();
  await pressButton(page, t('common.continue'));
  return waitForText(page, t('family.form.pinIntro'));
}

async function openHealthStep(openApp: OpenApp, t: TFunction, role?: Role): Promise<Page> {
  const page = await openAddressStep(openApp, t, role);
  await page.getByRole('textbox', { name: t('family.fields.address') }).fill('42 Silom 9');
  await pressButton(page, t('family.fields.province'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressButton(page, t('common.continue'));
  return waitForText(page, t('family.form.allergyHint'));
}

function pressEditButton(
  page: Page,
  t: TFunction,
  section: 'about' | 'address' | 'health',
): Promise<void> {
  return pressButton(
    page,
    t('family.profile.editSection', { section: t(`family.sections.${section}`) }),
  );
}

defineScenes('profile', {
  'add-about-elder': ({ openApp, t }) => openAboutStep(openApp, t, 'elder'),
  async 'add-about-invalid'({ openApp, t }) {
    const page = await openAboutStep(openApp, t);
    await pressButton(page, t('common.continue'));
    return waitForText(page, t('family.errors.choice_required'));
  },
  async 'add-discard'({ openApp, t }) {
    const page = await openAboutStep(openApp, t);
    await page.getByLabel(t('family.fields.name')).fill('Malee');
    await pressButton(page, t('common.back'));
    return waitForText(page, t('common.unsavedChanges.message'));
  },
  async 'add-address'({ openApp, t }) {
    const page = await openAddressStep(openApp, t);
    await page.getByLabel(t('family.form.pinLabel')).fill('13.7262, 100.5293');
    return page;
  },
  async 'add-address-invalid'({ openApp, t }) {
    const page = await openAddressStep(openApp, t);
    await page.getByLabel(t('family.form.pinLabel')).fill('Silom');
    await pressButton(page, t('common.continue'));
    return waitForText(page, t('family.errors.pin_unreadable'));
  },
  async 'add-health'({ openApp, t }) {
    const page = await openHealthStep(openApp, t);
    await pressButton(page, t('family.form.addEntry.drugAllergies'));
    await page.getByRole('textbox').fill('Penicillin');
    return page;
  },
  async 'add-health-invalid-elder'({ openApp, t }) {
    const page = await openHealthStep(openApp, t, 'elder');
    await pressButton(page, t('family.form.saveProfile'));
    return waitForText(page, t('family.errors.consent_required'));
  },
  async 'add-health-skip'({ openApp, t }) {
    const page = await openHealthStep(openApp, t);
    await pressButton(page, t('family.form.skip.label'));
    return waitForText(page, t('family.form.skip.message'));
  },
  view: async ({ openApp }) =>
    waitForText(await openSeeded(openApp, 'relative', '/elder'), 'Penicillin'),
  'view-elder': async ({ openApp }) =>
    waitForText(await openSeeded(openApp, 'elder', '/elder'), 'Penicillin'),
  ...createStateScenes('view', /^\/elders\/[^/]+$/, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/elder'),
  ),
  async 'view-long-name-no-health'({ openApp, t }) {
    const account = await createAccount('relative');
    await addElder(account, { name: LONG_ELDER_NAME, health: undefined, pin: null });
    return waitForText(await openApp(account, { path: '/elder' }), t('family.profile.addHealth'));
  },
  async 'view-empty'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/elder' });
    return waitForText(page, t('family.noElder.title'));
  },
  async 'edit-offline'({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/elder');
    await pressEditButton(page, t, 'about');
    await setOffline(page, true);
    return waitForText(page, t('common.needsConnection'));
  },
  async 'edit-province'({ openApp, t }) {
    const page = await openSeeded(openApp, 'elder', '/elder');
    await pressEditButton(page, t, 'address');
    await pressButton(page, t('family.fields.province'));
    await page.getByRole('dialog').getByRole('radio').first().waitFor();
    return page;
  },
  async 'edit-location-refused'({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/elder');
    // Granting an empty list denies every permission.
    await page.context().grantPermissions([]);
    await pressEditButton(page, t, 'address');
    await pressButton(page, t('family.form.useLocation'));
    await page.getByText(t('family.form.location.denied')).scrollIntoViewIfNeeded();
    return page;
  },
  async 'edit-conflict'({ openApp, t }) {
    const { account, elder } = await createFamily();
    const brother = await linkRelative(account, elder.id);
    const page = await openApp(account, { path: '/elder' });
    await pressEditButton(page, t, 'health');
    await page.getByRole('textbox').waitFor();
    const { name, birthDate, sex, address, province, pin, version } = elder;
    const health = { ...elder.health, drugAllergies: ['Penicillin', 'Aspirin'] };
    const edit = { name, birthDate, sex, address, province, pin, version, health };
    await brother.api.put(`/elders/${elder.id}`, edit);
    await pressButton(page, t('common.save'));
    return waitForText(page, t('family.form.conflict.savedValues'));
  },
  async delete({ openApp, t }) {
    const page = await openApp((await createFamily()).account, { path: '/elder' });
    await pressButton(page, t('family.profile.delete.label'));
    return waitForText(page, t('family.profile.delete.message'));
  },
  async 'delete-blocked-elder'({ openApp, t }) {
    const page = await openSeeded(openApp, 'elder', '/elder');
    await pressButton(page, t('family.profile.delete.label'));
    await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
    return waitForText(page, t('family.profile.delete.blockedTitle'));
  },
});
