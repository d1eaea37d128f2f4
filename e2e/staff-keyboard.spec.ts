import type { Page } from '@playwright/test';

import { createVerifiedCarer, expect, test } from './support';
import { getButton, openConsole } from './support/console';

const MAX_TAB_COUNT = 80;

/** Presses Tab until the focus leaves the page, and describes each stop that has no outline. */
async function listStopsWithoutOutline(page: Page): Promise<string[]> {
  const descriptions: string[] = [];
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    const stop = await page.evaluate(() => {
      const element = document.activeElement!;
      // A text input's outline is on the box around it.
      const { outlineStyle, outlineWidth } = getComputedStyle(
        element.matches('input, textarea') ? element.parentElement! : element,
      );
      const hasOutline = outlineStyle !== 'none' && parseFloat(outlineWidth) > 0;
      return element === document.body ? null : { hasOutline, html: element.outerHTML };
    });
    if (!stop) {
      break;
    }
    if (!stop.hasOutline) {
      descriptions.push(stop.html.slice(0, 200));
    }
  }
  return descriptions;
}

for (const path of [
  '/attention',
  '/slips',
  '/bookings',
  '/carers',
  '/refunds',
  '/hospitals',
  '/hospitals/import',
  '/payments',
  '/audit',
]) {
  test(`${path} shows the focus at every tab stop`, async ({ openApp }) => {
    const page = await openConsole(openApp, path);
    await page.getByRole('main').getByRole('heading').first().waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    expect(await listStopsWithoutOutline(page)).toEqual([]);
  });
}

test('Space chooses the language before sign-in', async ({ openApp }) => {
  const page = await openApp(null, { path: '/staff' });

  await page.getByRole('radio', { name: 'ไทย' }).press('Space');

  await expect(page.getByRole('radio', { name: 'ไทย' })).toBeChecked();
});

test('the focus follows the arrow keys through a list', async ({ openApp }) => {
  const page = await openConsole(openApp, '/hospitals');
  const cards = getButton(page, /Hospital /);
  await cards.first().press('Enter');
  await page.getByRole('heading', { level: 2 }).first().waitFor();

  await page.keyboard.press('ArrowDown');

  await expect(cards.nth(1)).toBeFocused();
  await expect(cards.nth(1)).toHaveAttribute('aria-current', 'true');
});

test.describe('a dialog', () => {
  async function openCarerForm(openApp) {
    const carer = await createVerifiedCarer();
    const page = await openConsole(openApp, `/carers?carerId=${carer.user.id}`);
    await getButton(page, 'Edit').press('Enter');
    await page.getByRole('dialog').getByLabel('Full name').waitFor();
    return page;
  }

  test('shows the focus at every tab stop', async ({ openApp }) => {
    const page = await openCarerForm(openApp);

    expect(await listStopsWithoutOutline(page)).toEqual([]);
  });

  test('presses a radio with Space', async ({ openApp }) => {
    const page = await openCarerForm(openApp);

    await page.getByRole('radio', { name: 'Registered nurse' }).press('Space');

    await expect(page.getByRole('radio', { name: 'Registered nurse' })).toBeChecked();
  });

  test('presses a checkbox with Space', async ({ openApp }) => {
    const page = await openCarerForm(openApp);

    await page.getByRole('checkbox', { name: 'Thai', exact: true }).press('Space');

    await expect(page.getByRole('checkbox', { name: 'Thai', exact: true })).not.toBeChecked();
  });

  test('closes with Esc, and returns the focus to its button', async ({ openApp }) => {
    const page = await openCarerForm(openApp);

    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Edit')).toBeFocused();
  });
});
