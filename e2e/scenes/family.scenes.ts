import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildLinkQr } from '../../src/screens/Family/linkQr';
import {
  addElder,
  createAccount,
  createFamily,
  issueLinkCode,
  linkRelative,
  readLinkCode,
  scanQrCode,
  signIn,
  TEST_PHONES,
  type OpenApp,
} from '../support';
import { defineScenes } from '../support/scenes';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function waitForText(page: Page, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

async function openSeeded(openApp: OpenApp, role: 'relative' | 'elder', path: string) {
  return openApp(await signIn(TEST_PHONES[role]), { path });
}

async function openAddressStep(openApp: OpenApp, t: TFunction) {
  const page = await openApp(await createAccount('relative'), { path: '/add-elder' });
  await page.getByLabel(t('family.fields.name')).fill('Malee Wongsa');
  await page.getByRole('textbox', { name: t('common.calendar.day') }).fill('12');
  await pressButton(page, t('common.calendar.month'));
  await page.getByRole('dialog').getByRole('radio').first().click();
  await page.getByRole('textbox', { name: t('common.calendar.year') }).fill('2491');
  await page.getByRole('radio', { name: t('codes.sex.female') }).click();
  await pressButton(page, t('common.continue'));
  await page.getByLabel(t('family.form.pinLabel')).fill('13.7262, 100.5293');
  return page;
}

async function openScannedCode(openApp: OpenApp, role: 'relative' | 'elder') {
  const { account, elder } = await createFamily();
  const code = await issueLinkCode(account, elder.id, role === 'elder' ? 'claim' : 'link');
  return openApp(await createAccount(role), { path: `/link/${code}` });
}

defineScenes('home', {
  relative: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'relative', '/'), t('home.shortcuts.profile')),
  'relative-empty': async ({ openApp, t }) =>
    waitForText(await openApp(await createAccount('relative')), t('home.empty.title')),
  async 'relative-no-booking'({ openApp, t }) {
    const { account } = await createFamily();
    await addElder(account, { name: 'Phatcharaphon-Sirinapha Wongsawatkulchai na Ayutthaya' });
    const storage = { 'dev.permission.notifications': 'undetermined' };
    return waitForText(await openApp(account, { storage }), t('home.noBooking.title'));
  },
  async 'relative-offline'({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/');
    await waitForText(page, t('home.shortcuts.profile'));
    await page.context().setOffline(true);
    return waitForText(page, t('common.offline'));
  },
  elder: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/'), t('home.elder.myQr')),
  'elder-onboarding': async ({ openApp, t }) =>
    waitForText(await openApp(await createAccount('elder')), t('home.onboarding.title')),
});

defineScenes('family', {
  async 'add-about-invalid'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/add-elder' });
    await pressButton(page, t('common.continue'));
    return waitForText(page, t('family.errors.choice_required'));
  },
  'add-address': ({ openApp, t }) => openAddressStep(openApp, t),
  async 'add-health'({ openApp, t }) {
    const page = await openAddressStep(openApp, t);
    await page.getByRole('textbox', { name: t('family.fields.address') }).fill('42 Silom 9');
    await pressButton(page, t('family.fields.province'));
    await page.getByRole('dialog').getByRole('radio').first().click();
    await pressButton(page, t('common.continue'));
    await pressButton(page, t('family.form.addEntry.drugAllergies'));
    await page.getByRole('textbox').fill('Penicillin');
    return page;
  },
  profile: async ({ openApp }) =>
    waitForText(await openSeeded(openApp, 'relative', '/elder'), 'Penicillin'),
  async 'profile-elder-no-health'({ openApp, t }) {
    const account = await createAccount('elder');
    await addElder(account, { health: undefined, pin: null });
    return waitForText(await openApp(account, { path: '/elder' }), t('family.profile.addHealth'));
  },
  async 'edit-conflict'({ openApp, t }) {
    const { account, elder } = await createFamily();
    const brother = await linkRelative(account, elder.id);
    const page = await openApp(account, { path: '/elder' });
    await pressButton(
      page,
      t('family.profile.editSection', { section: t('family.sections.health') }),
    );
    await page.getByRole('textbox').waitFor();
    const { name, birthDate, sex, address, province, pin, version } = elder;
    const health = { ...elder.health, drugAllergies: ['Penicillin', 'Aspirin'] };
    const edit = { name, birthDate, sex, address, province, pin, version, health };
    await brother.api.put(`/elders/${elder.id}`, edit);
    await pressButton(page, t('common.save'));
    return waitForText(page, t('family.form.conflict.savedValues'));
  },
  async 'delete-blocked'({ openApp, t }) {
    const page = await openSeeded(openApp, 'elder', '/elder');
    await pressButton(page, t('family.profile.delete.label'));
    await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
    return waitForText(page, t('family.profile.delete.blockedTitle'));
  },
  members: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/family'), t('family.members.invite.link')),
  'linked-accounts': async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/settings/linked-accounts'),
      t('family.members.invite.claim'),
    ),
  async code({ openApp }) {
    const page = await openApp((await createFamily('elder')).account, { path: '/family/code' });
    await readLinkCode(page);
    return page;
  },
  async 'code-used'({ openApp, t }) {
    const { account, elder } = await createFamily();
    const page = await openApp(account, { path: '/family/code' });
    await readLinkCode(page);
    await linkRelative(account, elder.id);
    return waitForText(page, t('family.code.linkedMessage'));
  },
  async 'scan-foreign'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/link' });
    await scanQrCode(page, 'https://example.com');
    return waitForText(page, t('family.scan.foreignQr'));
  },
  async 'scan-incorrect'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/link' });
    await scanQrCode(page, buildLinkQr('AAAAAAAA'));
    return waitForText(page, t('family.scan.scanAgain'));
  },
  async 'scan-permission'({ openApp, t }) {
    const storage = { 'dev.permission.camera': 'undetermined' };
    const page = await openApp(await createAccount('relative'), { path: '/link', storage });
    return waitForText(page, t('family.scan.askTitle'));
  },
  async 'scan-refused'({ openApp, t }) {
    const storage = { 'dev.permission.camera': 'blocked' };
    const page = await openApp(await createAccount('relative'), { path: '/link', storage });
    return waitForText(page, t('family.scan.refused'));
  },
  'scan-confirm': async ({ openApp }) =>
    waitForText(await openScannedCode(openApp, 'relative'), 'Malee Wongsa'),
  'claim-confirm': async ({ openApp }) =>
    waitForText(await openScannedCode(openApp, 'elder'), 'Malee Wongsa'),
});

defineScenes('privacy', {
  menu: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'relative', '/privacy'), t('privacy.withdraw.label')),
  notice: async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/privacy/notice'),
      t('privacy.notice.version'),
    ),
  async views({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/elder');
    await pressButton(page, t('privacy.views.title'));
    return waitForText(page, t('privacy.views.intro'));
  },
  async 'views-empty'({ openApp, t }) {
    const { account, elder } = await createFamily();
    const page = await openApp(account, { path: `/privacy/views/${elder.id}` });
    return waitForText(page, t('privacy.views.emptyTitle'));
  },
  async withdraw({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/elder');
    await pressButton(page, t('privacy.withdraw.label'));
    return waitForText(page, t('privacy.withdraw.confirm'));
  },
  'delete-account': async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/settings/delete-account'),
      t('privacy.deleteAccount.submit'),
    ),
});
