import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Language } from '../../src/i18n';
import type { TextSize } from '../../src/store/preferencesSlice';
import type { Account } from './api';
import { failRequests, holdRequests, patchResponses } from './requests';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const CONSOLE_VIEWPORT = { width: 1440, height: 900 };

export interface OpenOptions {
  /** A deep link such as `/settings`. A path below `/staff` opens the console. */
  path?: string;
  language?: Language;
  textSize?: TextSize;
  viewport?: { width: number; height: number };
  timezoneId?: string;
  /** Initial localStorage items, which configure the fakes in dev/fakes. */
  storage?: Record<string, string>;
  /** API paths whose requests stay pending from launch. */
  heldRequests?: RegExp;
  /** API paths whose requests fail from launch. */
  failedRequests?: RegExp;
  /** Fields merged into API responses from launch, for a state that needs a later clock. */
  responsePatches?: [pathPattern: RegExp, fields: object][];
}

export type OpenApp = (account: Account | null, options?: OpenOptions) => Promise<Page>;

/** redux-persist stores each top-level value as JSON inside a JSON object. */
function serializeSlice(slice: object): string {
  const entries = Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(entries));
}

export const test = base.extend<{ openApp: OpenApp }>({
  /** Opens the app as a separate device, signed in to `account` or freshly installed. */
  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (account, options = {}) => {
      const { language = 'en', textSize = 'standard', timezoneId = 'Asia/Bangkok' } = options;
      const path = options.path ?? (account?.user?.role === 'staff' ? '/staff' : '/');
      const appName = path.startsWith('/staff') ? 'console' : 'phone';
      const origin = String(process.env.E2E_APP_URL);
      const items = {
        'dev.apiUrl': String(process.env.E2E_API_URL),
        [`${appName}.preferences`]: serializeSlice({ textSize }),
        ...(account && {
          [`${appName}.session`]: serializeSlice({ token: account.token, user: account.user }),
        }),
        ...options.storage,
      };
      const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: origin,
        viewport: options.viewport ?? (appName === 'console' ? CONSOLE_VIEWPORT : PHONE_VIEWPORT),
        locale: language === 'th' ? 'th-TH' : 'en-GB',
        timezoneId,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      if (options.heldRequests) {
        await holdRequests(page, options.heldRequests);
      }
      if (options.failedRequests) {
        await failRequests(page, options.failedRequests);
      }
      for (const [pathPattern, fields] of options.responsePatches ?? []) {
        await patchResponses(page, pathPattern, fields);
      }
      await page.goto(path);
      return page;
    });

    // Closing a page disposes the response of a route handler that is still running.
    const pages = contexts.flatMap(context => context.pages());
    await Promise.all(pages.map(page => page.unrouteAll({ behavior: 'ignoreErrors' })));
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
