import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createFamily, submitBooking, type OpenApp } from '../support';
import { createStateScenes, defineScenes, openSeeded, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

const DELETE_ACCOUNT_PATH = '/settings/delete-account';

async function openProfileViews(openApp: OpenApp, t: TFunction): Promise<Page> {
  const page = await openSeeded(openApp, 'relative', '/elder');
  await pressButton(page, t('privacy.views.title'));
  return waitForText(page, t('privacy.views.shortTitle'));
}

defineScenes('privacy', {
  menu: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'relative', '/privacy'), t('privacy.withdraw.label')),
  'menu-elder': async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/privacy'), t('privacy.withdraw.label')),
  ...createStateScenes('menu', /^\/elders\/[^/]+$/, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/privacy'),
  ),
  async export({ openApp, t }) {
    const page = await openSeeded(openApp, 'relative', '/privacy');
    await pressButton(page, t('privacy.export.label'));
    return waitForText(page, t('privacy.export.confirm'));
  },
  notice: async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/privacy/notice'),
      t('privacy.notice.version'),
    ),
  views: async ({ openApp, t }) =>
    waitForText(await openProfileViews(openApp, t), t('privacy.views.intro')),
  ...createStateScenes('views', /\/views$/, ({ openApp, t }) => openProfileViews(openApp, t)),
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
      await openSeeded(openApp, 'relative', DELETE_ACCOUNT_PATH),
      t('privacy.deleteAccount.submit'),
    ),
  async 'delete-account-confirm-elder'({ openApp, t }) {
    const page = await openSeeded(openApp, 'elder', DELETE_ACCOUNT_PATH);
    await pressButton(page, t('privacy.deleteAccount.submit'));
    return waitForText(page, t('privacy.deleteAccount.confirmTitle'));
  },
  async 'delete-account-blocked'({ openApp, t }) {
    const { account, elder } = await createFamily();
    await submitBooking(account, elder.id);
    const page = await openApp(account, { path: DELETE_ACCOUNT_PATH });
    await pressButton(page, t('privacy.deleteAccount.submit'));
    await pressButton(page, t('privacy.deleteAccount.confirm'));
    return waitForText(page, t('privacy.errors.account_has_active_job', { elderName: elder.name }));
  },
});
