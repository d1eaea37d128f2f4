import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n';
import { test, type OpenApp, type OpenOptions } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_CAPTURE_HEIGHT = 4000;

const VARIANTS = {
  th: { language: 'th' },
  en: { language: 'en' },
  'th-small': { language: 'th', viewport: SMALL_VIEWPORT },
  'en-small': { language: 'en', viewport: SMALL_VIEWPORT },
  'th-largest': { language: 'th', textSize: 'largest' },
  'en-largest': { language: 'en', textSize: 'largest' },
} satisfies Record<string, OpenOptions>;

type VariantName = keyof typeof VARIANTS;

/** Brings a screen into a state, waits until that state is visible, and returns its page. */
type Scene = (tools: { openApp: OpenApp; t: TFunction }) => Promise<Page>;

/** Returns how much taller the window must be to show all of the largest scrolling area. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div')]
      .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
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

  const { width, height } = page.viewportSize()!;
  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight > 1) {
    await page.setViewportSize({
      width,
      height: Math.min(height + hiddenHeight, MAX_CAPTURE_HEIGHT),
    });
    await page.screenshot({ path: `${pathPrefix}.full.png`, animations: 'disabled' });
  }
}

/** Writes `screenshots/<area>/<scene>.<variant>.png`, for the variants that VARIANTS lists or all. */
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
        const page = await scene({
          openApp: (account, options) => openApp(account, { ...variant, ...options }),
          t: i18n.getFixedT(variant.language),
        });
        await captureScreen(page, `screenshots/${area}/${sceneName}.${variantName}`);
      });
    }
  }
}
