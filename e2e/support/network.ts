import type { Page } from '@playwright/test';

/** Leave the requests that match `url` unanswered, to show a loading state. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => undefined);
}

/** Fail the requests that match `url`, as a lost connection does. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.abort());
}
