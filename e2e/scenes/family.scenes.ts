import type { Page } from '@playwright/test';

import { buildLinkQr } from '../../src/screens/Family/linkQr';
import {
  createAccount,
  createFamily,
  failRequests,
  issueLinkCode,
  linkRelative,
  LONG_DISPLAY_NAME,
  readLinkCode,
  scanQrCode,
  type OpenApp,
} from '../support';
import { createStateScenes, defineScenes, openSeeded, waitForText } from '../support/scenes';
import { pressButton } from '../support/screen';

async function openScannedCode(openApp: OpenApp, role: 'relative' | 'elder'): Promise<Page> {
  const { account, elder } = await createFamily();
  const code = await issueLinkCode(account, elder.id, role === 'elder' ? 'claim' : 'link');
  return openApp(await createAccount(role), { path: `/link/${code}` });
}

async function openScanner(openApp: OpenApp, permission = 'granted'): Promise<Page> {
  const storage = { 'dev.permission.camera': permission };
  return openApp(await createAccount('relative'), { path: '/link', storage });
}

async function openAsLinkedRelative(openApp: OpenApp, path: string): Promise<Page> {
  const { account, elder } = await createFamily();
  return openApp(await linkRelative(account, elder.id, LONG_DISPLAY_NAME), { path });
}

defineScenes('family', {
  'members-elder': async ({ openApp, t }) =>
    waitForText(await openSeeded(openApp, 'elder', '/family'), t('family.members.invite.link')),
  'members-long-name': async ({ openApp, t }) =>
    waitForText(await openAsLinkedRelative(openApp, '/family'), t('family.members.intro')),
  ...createStateScenes('members', /\/links$/, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/family'),
  ),
  async remove({ openApp, t }) {
    const { account, elder } = await createFamily('elder');
    await linkRelative(account, elder.id, 'Poom');
    const page = await openApp(account, { path: '/family' });
    await pressButton(page, t('family.members.remove.accessibilityLabel', { name: 'Poom' }));
    return waitForText(page, t('family.members.remove.message', { name: 'Poom' }));
  },
  async 'unlink-error'({ openApp, t }) {
    const page = await openAsLinkedRelative(openApp, '/family');
    await failRequests(page, /\/links\/[^/]+$/);
    await pressButton(page, t('family.members.unlink.label'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('family.members.unlink.label') })
      .click();
    return waitForText(page, t('common.errors.network'));
  },
  'linked-accounts': async ({ openApp, t }) =>
    waitForText(
      await openSeeded(openApp, 'relative', '/settings/linked-accounts'),
      t('family.members.invite.claim'),
    ),
  async 'linked-accounts-empty'({ openApp, t }) {
    const page = await openApp(await createAccount('elder'), { path: '/settings/linked-accounts' });
    return waitForText(page, t('family.noElder.title'));
  },
  ...createStateScenes('linked-accounts', /\/links$/, ({ openApp }) =>
    openSeeded(openApp, 'relative', '/settings/linked-accounts'),
  ),
  async 'code-elder'({ openApp }) {
    const page = await openApp((await createFamily('elder')).account, { path: '/family/code' });
    await readLinkCode(page);
    return page;
  },
  ...createStateScenes('code', /\/link-codes$/, async ({ openApp }) =>
    openApp((await createFamily()).account, { path: '/family/code?kind=claim' }),
  ),
  async 'code-used'({ openApp, t }) {
    const { account, elder } = await createFamily();
    const page = await openApp(account, { path: '/family/code' });
    await readLinkCode(page);
    await linkRelative(account, elder.id);
    return waitForText(page, t('family.code.linkedMessage'));
  },
  async 'code-not-manager'({ openApp, t }) {
    const page = await openAsLinkedRelative(openApp, '/family/code');
    return waitForText(page, t('family.code.managerOnly', { name: 'Ploy' }));
  },
  async 'scan-elder'({ openApp, t }) {
    const page = await openApp(await createAccount('elder'), { path: '/link' });
    return waitForText(page, t('family.scan.instructions.elder'));
  },
  async 'scan-foreign'({ openApp, t }) {
    const page = await openScanner(openApp);
    await scanQrCode(page, 'https://example.com');
    return waitForText(page, t('family.scan.foreignQr'));
  },
  async 'scan-incorrect'({ openApp, t }) {
    const page = await openScanner(openApp);
    await scanQrCode(page, buildLinkQr('AAAAAAAA'));
    return waitForText(page, t('family.scan.scanAgain'));
  },
  'scan-permission': async ({ openApp, t }) =>
    waitForText(await openScanner(openApp, 'undetermined'), t('family.scan.askTitle')),
  async 'scan-blocked'({ openApp, t }) {
    const page = await openScanner(openApp, 'blocked');
    await waitForText(page, t('family.scan.refused'));
    await page.getByRole('radio', { name: t('family.scan.camera') }).click();
    return waitForText(page, t('family.scan.openSettings'));
  },
  async 'type-code-invalid'({ openApp, t }) {
    const page = await openScanner(openApp, 'blocked');
    await page.getByLabel(t('family.scan.codeLabel')).fill('ABC');
    await pressButton(page, t('common.continue'));
    return waitForText(page, t('family.errors.link_code_malformed'));
  },
  'scan-confirm': async ({ openApp }) =>
    waitForText(await openScannedCode(openApp, 'relative'), 'Malee Wongsa'),
  'claim-confirm': async ({ openApp }) =>
    waitForText(await openScannedCode(openApp, 'elder'), 'Malee Wongsa'),
});
