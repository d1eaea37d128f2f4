import type { TFunction } from 'i18next';

import {
  createAccount,
  createPhoneNumber,
  createSession,
  createWrongCode,
  failRequests,
  requestCode,
  setOffline,
  signIn,
  TEST_PHONES,
  type OpenApp,
} from '../support';
import { defineScenes, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

async function openPhoneEntry(openApp: OpenApp, t: TFunction) {
  const page = await openApp(null);
  await page.getByRole('button', { name: t('auth.welcome.start') }).click();
  await page.getByText(t('auth.phone.title')).waitFor();
  return page;
}

defineScenes('auth', {
  async welcome({ openApp, t }) {
    const page = await openApp(null);
    await page.getByText(t('auth.welcome.tagline')).waitFor();
    return page;
  },
  async 'session-expired'({ openApp, t }) {
    const account = await createAccount('relative');
    await account.api.post('/auth/signout');
    return waitForText(await openApp(account), t('auth.sessionExpired'));
  },
  phone: ({ openApp, t }) => openPhoneEntry(openApp, t),
  async 'phone-refused'({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await page.getByRole('textbox').fill('021234567');
    await page.getByRole('button', { name: t('auth.phone.submit') }).click();
    await page.getByText(t('auth.errors.phone_not_mobile')).waitFor();
    return page;
  },
  async 'phone-error'({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await failRequests(page, /^\/auth\/code$/);
    await page.getByRole('textbox').fill(createPhoneNumber());
    await pressButton(page, t('auth.phone.submit'));
    return waitForText(page, t('common.errors.network'));
  },
  async 'phone-offline'({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await setOffline(page, true);
    return waitForText(page, t('common.needsConnection'));
  },
  async code({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await requestCode(page, createPhoneNumber(), t);
    await page.getByLabel(t('auth.code.label')).fill('481');
    return page;
  },
  async 'code-incorrect'({ openApp, t }) {
    const phone = createPhoneNumber();
    const page = await openPhoneEntry(openApp, t);
    await requestCode(page, phone, t);
    await page.getByLabel(t('auth.code.label')).fill(await createWrongCode(phone));
    return waitForText(page, t('auth.errors.code_incorrect', { remainingAttemptCount: 4 }));
  },
  async 'code-expired'({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await page.route('**/auth/code', async route => {
      const response = await route.fetch();
      const pastInstant = new Date(0).toISOString();
      const json = { ...(await response.json()), expiresAt: pastInstant, resendAt: pastInstant };
      await route.fulfill({ response, json });
    });
    await requestCode(page, createPhoneNumber(), t);
    return waitForText(page, t('auth.errors.code_expired'));
  },
  async 'code-locked'({ openApp, t }) {
    const phone = createPhoneNumber();
    const page = await openPhoneEntry(openApp, t);
    await requestCode(page, phone, t);
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await page.getByLabel(t('auth.code.label')).fill(await createWrongCode(phone));
      await page.getByText(t('auth.errors.code_incorrect', { remainingAttemptCount })).waitFor();
    }
    await page.getByLabel(t('auth.code.label')).fill(await createWrongCode(phone));
    await page.getByText(t('auth.code.lockedTitle')).waitFor();
    return page;
  },
  async registration({ openApp, t }) {
    const page = await openApp(await createSession(createPhoneNumber()));
    await page.getByRole('radio', { name: t('auth.registration.relativeDescription') }).click();
    return page;
  },
  async 'registration-invalid'({ openApp, t }) {
    const page = await openApp(await createSession(createPhoneNumber()));
    await pressButton(page, t('auth.registration.submit'));
    return waitForText(page, t('auth.registration.roleRequired'));
  },
  async 'staff-account'({ openApp, t }) {
    const page = await openApp(await signIn(TEST_PHONES.staff), { path: '/' });
    await page.getByText(t('auth.wrongApp.phoneTitle')).waitFor();
    return page;
  },
});

defineScenes(
  'auth',
  {
    async console({ openApp, t }) {
      const page = await openApp(null, { path: '/staff' });
      await page.getByText(t('auth.phone.consoleTitle')).waitFor();
      return page;
    },
  },
  ['th', 'en'],
);
