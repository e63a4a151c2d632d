import type { Page } from '@playwright/test';

/** Leave the requests that match `url` unanswered, to show a loading state. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, () => undefined);
}

/** Fail the requests that match `url`, as a lost connection does. */
export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.abort());
}

/** Take the app offline. Unlike a phone, the browser fetches each font at its first use. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.context().setOffline(true);
}
