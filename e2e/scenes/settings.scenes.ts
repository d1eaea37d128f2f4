import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createAccount, LONG_DISPLAY_NAME, signIn, TEST_PHONES, type OpenApp } from '../support';
import { createStateScenes, defineScenes, openSeeded, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

async function openSettings(
  openApp: OpenApp,
  t: TFunction,
  role: keyof typeof TEST_PHONES,
): Promise<Page> {
  return waitForText(await openSeeded(openApp, role, '/settings'), t('settings.display'));
}

async function openNameSheet(openApp: OpenApp, t: TFunction): Promise<Page> {
  const page = await openSettings(openApp, t, 'relative');
  await pressButton(page, t('settings.name.edit'));
  return waitForText(page, t('settings.name.label'));
}

defineScenes('settings', {
  relative: ({ openApp, t }) => openSettings(openApp, t, 'relative'),
  elder: ({ openApp, t }) => openSettings(openApp, t, 'elder'),
  carer: ({ openApp, t }) => openSettings(openApp, t, 'carer'),
  async 'long-name'({ openApp }) {
    const account = await createAccount('elder', LONG_DISPLAY_NAME);
    return waitForText(await openApp(account, { path: '/settings' }), LONG_DISPLAY_NAME);
  },
  name: ({ openApp, t }) => openNameSheet(openApp, t),
  async 'name-invalid'({ openApp, t }) {
    const page = await openNameSheet(openApp, t);
    await page.getByRole('textbox').fill('');
    await pressButton(page, t('common.save'));
    return waitForText(page, t('common.errors.required'));
  },
  async 'name-discard'({ openApp, t }) {
    const page = await openNameSheet(openApp, t);
    await page.getByRole('textbox').fill('Fon');
    await pressButton(page, t('common.close'));
    return waitForText(page, t('common.unsavedChanges.message'));
  },
  async 'language-elder'({ openApp, t }) {
    const page = await openSettings(openApp, t, 'elder');
    await pressButton(page, t('auth.language.label'));
    return waitForText(page, t('common.done'));
  },
  async 'text-size-elder'({ openApp, t }) {
    const page = await openSettings(openApp, t, 'elder');
    await pressButton(page, t('settings.textSize.label'));
    return waitForText(page, t('settings.textSize.sample'));
  },
  async 'sign-out'({ openApp, t }) {
    const page = await openSettings(openApp, t, 'relative');
    await pressButton(page, t('settings.signOut.label'));
    return waitForText(page, t('settings.signOut.message'));
  },
  async 'notifications-blocked'({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.relative), {
      path: '/settings/notifications',
      storage: { 'dev.permission.notifications': 'blocked' },
    });
    return waitForText(page, t('notifications.permission.blockedTitle'));
  },
  async 'notifications-elder'({ openApp, t }) {
    const page = await openSeeded(openApp, 'elder', '/settings/notifications');
    return waitForText(page, t('settings.notifications.dosesDescription'));
  },
  ...createStateScenes('notifications', /^\/me\/notification-settings$/, ({ openApp }) =>
    openSeeded(openApp, 'carer', '/settings/notifications'),
  ),
});

defineScenes('notifications', {
  list: async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/notifications'),
      t('notifications.markAllRead'),
    ),
  'list-elder': async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/notifications'), t('notifications.all')),
  ...createStateScenes('list', /^\/notifications$/, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/notifications'),
  ),
  async empty({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), {
      path: '/notifications',
      storage: { 'dev.permission.notifications': 'undetermined' },
    });
    return waitForText(page, t('notifications.empty.allTitle'));
  },
  async 'empty-unread'({ openApp, t }) {
    const page = await openApp(await createAccount('relative'), { path: '/notifications' });
    await page.getByRole('radio', { name: t('notifications.unread') }).click();
    return waitForText(page, t('notifications.empty.unreadTitle'));
  },
});

defineScenes('recovery', {
  async 'render-error'({ openApp, t }) {
    const page = await openSettings(openApp, t, 'elder');
    // The screen throws while rendering a response that has no `mutedCategories`.
    await page.route('**/me/notification-settings', route => route.fulfill({ json: {} }));
    await pressButton(page, t('settings.notifications.summary'));
    return waitForText(page, t('navigation.recovery.title'));
  },
});
