import { expect, type Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { th } from '../../src/i18n/th';
import type * as routes from '../../src/navigation/routes';
import type { PhoneRole } from '../../src/navigation/types';

declare global {
  interface Window {
    devRoutes: typeof routes;
  }
}

/** Thai script, a translation key, a placeholder, a snake_case or province code, or a bad value. */
const UNTRANSLATED_PATTERN =
  /\p{Script=Thai}|\b[a-z]{2,}\.[a-z]\w+|\{\{|[a-z]_[a-z]|TH-\d|\b(undefined|null|NaN)\b/u;

const ENUM_VALUES = [...Object.values(en.codes), en.medication.status]
  .flatMap(labelByCode => Object.keys(labelByCode))
  .filter(code => /^[a-z]/.test(code));

/** Returns the lines of visible text, and the labels and placeholders of visible elements. */
function readLines(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter(element => element.checkVisibility())
      .flatMap(element => ['aria-label', 'placeholder'].map(name => element.getAttribute(name)));
    return [...document.body.innerText.split('\n'), ...labels.filter(label => label !== null)];
  });
}

/** Moves through one device's screens, and asserts that each one is wholly in English. */
export class EnglishTour {
  private readonly visitedRouteNames = new Set<string>();

  constructor(readonly page: Page) {}

  /** Starts from the settings screen in Thai. */
  async switchToEnglish(): Promise<void> {
    await this.page.getByRole('button', { name: th.auth.language.label }).click();
    await this.page.getByRole('radio', { name: 'English' }).click();
    await this.page.getByRole('button', { name: 'Done' }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
    await this.checkScreen('Text size');
  }

  /** Navigates through the browser's history, which is much faster than loading the app again. */
  async openPath(path: string, ...expectedTexts: string[]): Promise<void> {
    await this.page.evaluate(url => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.checkScreen(...expectedTexts);
  }

  /** Starts the app again, which discards unsaved forms and refetches every read. */
  async restartAt(path: string, ...expectedTexts: string[]): Promise<void> {
    await this.page.goto(path);
    await this.checkScreen(...expectedTexts);
  }

  async openTab(name: string, ...expectedTexts: string[]): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
    await this.checkScreen(...expectedTexts);
  }

  async pressButton(name: string, ...expectedTexts: string[]): Promise<void> {
    await this.page.getByRole('button', { name }).first().click();
    await this.checkScreen(...expectedTexts);
  }

  async checkScreen(...expectedTexts: string[]): Promise<void> {
    const { page } = this;
    for (const text of expectedTexts) {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    }
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    // React Navigation sets the document's title to the name of the focused route.
    const routeName = await page.title();
    const untranslatedLines = (await readLines(page))
      // The language toggle names each language in that language.
      .filter(line => line !== en.auth.language.th)
      .filter(line => UNTRANSLATED_PATTERN.test(line) || ENUM_VALUES.includes(line));
    expect.soft(untranslatedLines, `untranslated text on ${routeName}`).toEqual([]);
    this.visitedRouteNames.add(routeName);
  }

  async listUnvisitedRoutes(role: PhoneRole): Promise<string[]> {
    const routeNames = await this.page.evaluate(
      phoneRole => [
        ...window.devRoutes.listTabRoutes(phoneRole).map(route => route.tab),
        ...window.devRoutes.listStackRoutes(phoneRole).map(route => route.name),
      ],
      role,
    );
    return routeNames.filter(name => !this.visitedRouteNames.has(name));
  }
}
