import type { TFunction } from 'i18next';

import {
  createPhoneNumber,
  createSession,
  createWrongCode,
  requestCode,
  signIn,
  TEST_PHONES,
  type OpenApp,
} from '../support';
import { defineScenes } from '../support/scenes';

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
  phone: ({ openApp, t }) => openPhoneEntry(openApp, t),
  async 'phone-refused'({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await page.getByRole('textbox').fill('021234567');
    await page.getByRole('button', { name: t('auth.phone.submit') }).click();
    await page.getByText(t('auth.errors.phone_not_mobile')).waitFor();
    return page;
  },
  async code({ openApp, t }) {
    const page = await openPhoneEntry(openApp, t);
    await requestCode(page, createPhoneNumber(), t);
    await page.getByLabel(t('auth.code.label')).fill('481');
    return page;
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
