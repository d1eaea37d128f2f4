import type { TFunction } from 'i18next';

import { createAccount, setOffline, signIn, TEST_PHONES, type OpenApp } from '../support';
import { createStateScenes, defineScenes } from '../support/scenes';

const BLOCKED_NOTIFICATIONS = { 'dev.permission.notifications': 'blocked' };

async function openSettings(openApp: OpenApp, t: TFunction, phone = TEST_PHONES.relative) {
  const page = await openApp(await signIn(phone), { path: '/settings' });
  await page.getByText(t('settings.display')).waitFor();
  return page;
}

defineScenes('settings', {
  relative: ({ openApp, t }) => openSettings(openApp, t),
  elder: ({ openApp, t }) => openSettings(openApp, t, TEST_PHONES.elder),
  carer: ({ openApp, t }) => openSettings(openApp, t, TEST_PHONES.carer),
  async name({ openApp, t }) {
    const page = await openSettings(openApp, t);
    await page.getByRole('button', { name: t('settings.name.edit') }).click();
    await page.getByRole('textbox').waitFor();
    return page;
  },
  async 'text-size'({ openApp, t }) {
    const page = await openSettings(openApp, t);
    await page.getByRole('button', { name: t('settings.textSize.label') }).click();
    await page.getByText(t('settings.textSize.sample')).waitFor();
    return page;
  },
  async 'sign-out'({ openApp, t }) {
    const page = await openSettings(openApp, t);
    await page.getByRole('button', { name: t('settings.signOut.label') }).click();
    await page.getByText(t('settings.signOut.message')).waitFor();
    return page;
  },
  async notifications({ openApp }) {
    const page = await openApp(await signIn(TEST_PHONES.relative), {
      path: '/settings/notifications',
      storage: BLOCKED_NOTIFICATIONS,
    });
    await page.getByRole('switch').first().waitFor();
    return page;
  },
});

defineScenes('notifications', {
  async list({ openApp, t }) {
    const relative = await signIn(TEST_PHONES.relative);
    const page = await openApp(relative, { path: '/notifications' });
    await page.getByRole('button', { name: t('notifications.markAllRead') }).waitFor();
    await page
      .getByRole('button', { name: t('notifications.unread') })
      .first()
      .waitFor();
    return page;
  },
  ...createStateScenes('list', /^\/notifications$/, async ({ openApp }) =>
    openApp(await signIn(TEST_PHONES.relative), { path: '/notifications' }),
  ),
  async empty({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), {
      path: '/notifications',
      storage: { 'dev.permission.notifications': 'undetermined' },
    });
    await page.getByText(t('notifications.empty.allTitle')).waitFor();
    return page;
  },
});

defineScenes('offline', {
  async home({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.relative));
    await page.getByRole('radio').first().waitFor();
    await setOffline(page, true);
    await page.getByText(t('common.offline')).waitFor();
    return page;
  },
});
