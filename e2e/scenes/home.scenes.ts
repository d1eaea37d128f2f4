import {
  addElder,
  createAccount,
  createFamily,
  LONG_DISPLAY_NAME,
  LONG_ELDER_NAME,
} from '../support';
import { createStateScenes, defineScenes, openSeeded, waitForText } from '../support/scenes';

const HOME_PATH = /^\/home$/;

defineScenes('home', {
  relative: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'relative', '/'), t('home.shortcuts.profile')),
  ...createStateScenes('relative', HOME_PATH, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/'),
  ),
  'relative-empty': async ({ openApp, t }) =>
    waitForText(await openApp(await createAccount('relative')), t('home.empty.title')),
  async 'relative-no-booking'({ openApp, t }) {
    const { account } = await createFamily();
    const storage = { 'dev.permission.notifications': 'undetermined' };
    return waitForText(await openApp(account, { storage }), t('home.noBooking.title'));
  },
  async 'relative-long-names'({ openApp, t }) {
    const account = await createAccount('relative', LONG_DISPLAY_NAME);
    await addElder(account, { name: LONG_ELDER_NAME });
    await addElder(account);
    return waitForText(await openApp(account), t('home.noBooking.title'));
  },
  elder: async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/'), t('home.elder.myQr')),
  ...createStateScenes('elder', HOME_PATH, ({ openApp }) => openSeeded(openApp, 'elder', '/')),
  'elder-onboarding': async ({ openApp, t }) =>
    waitForText(await openApp(await createAccount('elder')), t('home.onboarding.title')),
  async 'elder-no-booking'({ openApp, t }) {
    const account = await createAccount('elder', LONG_DISPLAY_NAME);
    await addElder(account);
    const storage = { 'dev.permission.notifications': 'blocked' };
    return waitForText(await openApp(account, { storage }), t('home.noBooking.title'));
  },
});
