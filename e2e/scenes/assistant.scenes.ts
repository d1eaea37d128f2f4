import type { TFunction } from 'i18next';

import {
  createAccount,
  setOffline,
  signIn,
  TEST_PHONES,
  type Account,
  type OpenApp,
} from '../support';
import { defineScenes } from '../support/scenes';

async function openChat(
  openApp: OpenApp,
  t: TFunction,
  account: Account,
  questions: string[] = [],
) {
  await account.api.delete('/assistant/messages');
  for (const text of questions) {
    await account.api.post('/assistant/messages', { id: crypto.randomUUID(), text });
  }
  const page = await openApp(account, { path: '/assistant' });
  await page
    .getByText(t(questions.length > 0 ? 'assistant.disclaimer' : 'assistant.welcomeTitle'))
    .first()
    .waitFor();
  return page;
}

defineScenes('assistant', {
  empty: async ({ openApp, t }) => openChat(openApp, t, await createAccount('relative')),
  help: async ({ openApp, t }) =>
    openChat(openApp, t, await createAccount('relative'), [t('assistant.starters.cancel')]),
  elder: async ({ openApp, t }) =>
    openChat(openApp, t, await signIn(TEST_PHONES.elder), [t('assistant.starters.nextJob')]),
  emergency: async ({ openApp, t }) =>
    openChat(openApp, t, await createAccount('relative'), ['แม่กินยาเกินขนาด']),
  async failed({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'));
    await page.route('**/assistant/messages', route => route.abort());
    await page.getByRole('button', { name: t('assistant.starters.prices') }).click();
    await page.getByText(t('assistant.sendFailed')).waitFor();
    return page;
  },
  async offline({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'), [
      t('assistant.starters.prices'),
    ]);
    await setOffline(page, true);
    await page.getByText(t('assistant.offline')).waitFor();
    return page;
  },
});
