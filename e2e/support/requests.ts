import type { Page } from '@playwright/test';

function createApiUrlMatcher(pathPattern: RegExp): (url: URL) => boolean {
  return url => url.origin === process.env.E2E_API_URL && pathPattern.test(url.pathname);
}

/** Leaves each API request whose path matches `pathPattern` pending. */
export async function holdRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(createApiUrlMatcher(pathPattern), () => undefined);
}

/** Fails each API request whose path matches `pathPattern` with a network error. */
export async function failRequests(page: Page, pathPattern: RegExp): Promise<void> {
  await page.route(createApiUrlMatcher(pathPattern), route => route.abort());
}

/** Merges `fields` into the JSON body of each API response whose path matches `pathPattern`. */
export async function patchResponses(
  page: Page,
  pathPattern: RegExp,
  fields: object,
): Promise<void> {
  await page.route(createApiUrlMatcher(pathPattern), async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
