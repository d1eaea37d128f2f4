import type { TFunction } from 'i18next';

import {
  createAccount,
  createFamily,
  expect,
  failRequests,
  holdRequests,
  setOffline,
  type Account,
  type OpenApp,
} from '../support';
import { LONG_NOTE, openAs, pressUntilText } from '../support/careScenes';
import { createStateScenes, defineScenes, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

const MESSAGES_PATTERN = /^\/assistant\/messages$/;

async function openChat(
  openApp: OpenApp,
  t: TFunction,
  account: Account,
  questions: string[] = [],
) {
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
  'empty-elder': async ({ openApp, t }) =>
    openChat(openApp, t, (await createFamily('elder')).account),
  ...createStateScenes('history', MESSAGES_PATTERN, async tools =>
    openAs(tools, await createAccount('relative'), '/assistant'),
  ),
  help: async ({ openApp, t }) =>
    openChat(openApp, t, await createAccount('relative'), [t('assistant.starters.cancel')]),
  elder: async ({ openApp, t }) =>
    openChat(openApp, t, (await createFamily('elder')).account, [t('assistant.starters.nextJob')]),
  emergency: async ({ openApp, t }) =>
    openChat(openApp, t, await createAccount('relative'), ['แม่กินยาเกินขนาด']),
  'long-text': async ({ openApp, t }) =>
    openChat(openApp, t, await createAccount('relative'), [LONG_NOTE]),
  async 'long-reply'({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'));
    await pressUntilText(page, t('assistant.starters.prices'), t('assistant.disclaimer'));
    await expect(page.getByText(t('assistant.starters.prices'), { exact: true })).toBeInViewport();
    return page;
  },
  async typing({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'));
    await holdRequests(page, MESSAGES_PATTERN);
    await pressButton(page, t('assistant.starters.prices'));
    await page.getByLabel(t('assistant.typing')).waitFor();
    return page;
  },
  async clear({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'), [
      t('assistant.starters.prices'),
    ]);
    return pressUntilText(page, t('assistant.clear'), t('assistant.clearTitle'));
  },
  async failed({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'));
    await failRequests(page, MESSAGES_PATTERN);
    await page.getByRole('button', { name: t('assistant.starters.prices') }).click();
    await page.getByText(t('assistant.sendFailed')).waitFor();
    return page;
  },
  async 'draft-offline'({ openApp, t }) {
    const page = await openChat(openApp, t, await createAccount('relative'), [
      t('assistant.starters.prices'),
    ]);
    await page.getByLabel(t('assistant.inputLabel')).fill(t('assistant.starters.cancel'));
    await setOffline(page, true);
    return waitForText(page, t('assistant.offline'));
  },
});
