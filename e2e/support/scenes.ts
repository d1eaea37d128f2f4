import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n';
import { signIn, TEST_PHONES } from './api';
import { setOffline } from './device';
import { test, type OpenApp, type OpenOptions } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_CAPTURE_HEIGHT = 4000;

const VARIANTS = {
  th: { language: 'th' },
  en: { language: 'en' },
  'th-largest': { language: 'th', textSize: 'largest' },
  'en-largest': { language: 'en', textSize: 'largest' },
} satisfies Record<string, OpenOptions>;

type VariantName = keyof typeof VARIANTS;

/** Brings a screen into a state, waits until that state is visible, and returns its page. */
type Scene = (tools: { openApp: OpenApp; t: TFunction }) => Promise<Page>;

function getLoadingIndicators(page: Page, t: TFunction): Locator {
  return page.getByRole('progressbar', { name: t('common.loading') });
}

async function hasResponse(page: Page, pathPattern: RegExp): Promise<boolean> {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  return urls.some(url => pathPattern.test(new URL(url).pathname));
}

/** Waits until `text` is visible, and returns `page` so that a scene can end with this call. */
export async function waitForText(page: Page, text: string): Promise<Page> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  return page;
}

/**
 * Returns the scenes `<name>-loading`, `<name>-error` and `<name>-offline` of the screen that
 * `openScreen` opens, without waiting for its data. `pathPattern` matches that data's API path.
 */
export function createStateScenes(
  name: string,
  pathPattern: RegExp,
  openScreen: Scene,
): Record<string, Scene> {
  function openWithOptions(overrides: OpenOptions, openApp: OpenApp, t: TFunction): Promise<Page> {
    return openScreen({
      openApp: (account, options) => openApp(account, { ...options, ...overrides }),
      t,
    });
  }

  return {
    async [`${name}-loading`]({ openApp, t }) {
      const page = await openWithOptions({ heldRequests: pathPattern }, openApp, t);
      await getLoadingIndicators(page, t).first().waitFor();
      return page;
    },
    async [`${name}-error`]({ openApp, t }) {
      const page = await openWithOptions({ failedRequests: pathPattern }, openApp, t);
      return waitForText(page, t('common.retry'));
    },
    async [`${name}-offline`]({ openApp, t }) {
      const page = await openScreen({ openApp, t });
      await expect.poll(() => hasResponse(page, pathPattern)).toBe(true);
      await expect(getLoadingIndicators(page, t)).toHaveCount(0);
      await setOffline(page, true);
      return waitForText(page, t('common.offline'));
    },
  };
}

/** Returns how much taller the window must be to show all of the largest scrolling area. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** React renders for a new viewport in one frame, and for the resulting `onLayout` in the next. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function extendViewport(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const fullHeight = height + (await measureHiddenHeight(page));
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_CAPTURE_HEIGHT) });
  await waitForLayout(page);
}

async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  // A lazy image on a screen below the top one never loads.
  await expect
    .poll(() =>
      page.evaluate(() =>
        [...document.images].every(image => image.complete || !image.checkVisibility()),
      ),
    )
    .toBe(true);
  await page.screenshot({ path: `${pathPrefix}.png`, animations: 'disabled' });

  if ((await measureHiddenHeight(page)) > 1) {
    // A taller window can select a taller layout, so it is extended twice.
    await extendViewport(page);
    await extendViewport(page);
    await page.screenshot({ path: `${pathPrefix}.full.png`, animations: 'disabled' });
  }
}

/**
 * Writes `screenshots/<area>/<scene>.<variant>.png`, for the variants that VARIANTS lists or all.
 * A phone at the standard text size is then resized for `<variant>-small`.
 */
export function defineScenes(
  area: string,
  scenes: Record<string, Scene>,
  variantNames = Object.keys(VARIANTS) as VariantName[],
): void {
  const selectedNames = process.env.VARIANTS?.split(',') ?? variantNames;
  for (const [sceneName, scene] of Object.entries(scenes)) {
    for (const variantName of variantNames.filter(name => selectedNames.includes(name))) {
      const variant = VARIANTS[variantName];
      test(`${area}/${sceneName}.${variantName}`, async ({ openApp }) => {
        const t = i18n.getFixedT(variant.language);
        const page = await scene({
          openApp: (account, options) => openApp(account, { ...variant, ...options }),
          t,
        });
        if (!sceneName.endsWith('loading')) {
          await expect(getLoadingIndicators(page, t)).toHaveCount(0);
        }
        const pathPrefix = `screenshots/${area}/${sceneName}.${variantName}`;
        await captureScreen(page, pathPrefix);
        if (!('textSize' in variant) && !new URL(page.url()).pathname.startsWith('/staff')) {
          await page.setViewportSize(SMALL_VIEWPORT);
          await waitForLayout(page);
          await captureScreen(page, `${pathPrefix}-small`);
        }
      });
    }
  }
}

/** Opens `path` as one of the seeded logins. */
export async function openSeeded(
  openApp: OpenApp,
  role: keyof typeof TEST_PHONES,
  path: string,
): Promise<Page> {
  return openApp(await signIn(TEST_PHONES[role]), { path });
}
