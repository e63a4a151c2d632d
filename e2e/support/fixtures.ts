import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { Account } from '@sootline/test-support';

export { expect };

export const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;

export interface OpenAppOptions {
  /** Omit for a fresh install. */
  account?: Account;
  path?: string;
  width?: number;
  reducedMotion?: BrowserContextOptions['reducedMotion'];
  /** Runs before the page loads, to set up routes or init scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** Open the app's browser preview in a new phone-sized browser context. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  baseURL: async ({}, use) => use(process.env.PORTAL_URL),

  openApp: async ({ browser }, use) => {
    const origin = process.env.APP_PREVIEW_URL!;
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async ({ account, path = '/', width = PHONE_WIDTH, reducedMotion, prepare } = {}) => {
      const session = account && { tokens: account.tokens, user: account.user };
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const context = await browser.newContext({
        baseURL: origin,
        viewport: { width, height: PHONE_HEIGHT },
        deviceScaleFactor: 1.5,
        hasTouch: true,
        reducedMotion,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await prepare?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
