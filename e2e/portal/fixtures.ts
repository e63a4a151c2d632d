import type { Locator, Page } from '@playwright/test';
import type { SessionTokens } from '@sootline/api-client';
import { createAnonymousClient, getDemoAccount, type Account } from '@sootline/test-support';
import { readFile } from 'node:fs/promises';

import { test as base, expect } from '../support/fixtures';
import { findSeriousViolations } from './accessibility';

export { expect };

/** Chromium logs each failed request as a console error; tests that provoke one carry this tag. */
export const FAILED_REQUEST = { tag: '@failed-request' };
/** React logs an error that reaches a boundary; tests that provoke one carry this tag. */
export const EXPECTED_CRASH = { tag: '@expected-crash' };

interface Fixtures {
  /** Open `path` signed in as `account`, by default the demo admin. */
  openPortal(path: string, account?: Account): Promise<void>;
  /** Open the table at `path` searched for `term`, which leaves out the rows of parallel tests. */
  openSearch(path: string, term: string): Promise<Locator>;
}

/** A worker can outlive the cached admin's access token, and a 401 is a console error. */
async function renewAdminTokens(): Promise<SessionTokens> {
  const { refresh } = (await getDemoAccount('admin')).tokens;
  const { data } = await createAnonymousClient().post('/auth/refresh', { refresh });
  return { access: data.access, refresh };
}

export const test = base.extend<Fixtures>({
  // Every test also fails on a console error, or on a serious axe finding in its final state.
  page: async ({ page }, use, testInfo) => {
    const allowsFailedRequests = testInfo.tags.includes(FAILED_REQUEST.tag);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      const isAllowed =
        allowsFailedRequests && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isAllowed) errors.push(message.text());
    });
    // axe would measure the contrast of half-faded dialogs.
    await page.emulateMedia({ reducedMotion: 'reduce' });

    await use(page);

    if (!testInfo.tags.includes(EXPECTED_CRASH.tag)) expect(errors).toEqual([]);
    expect(await findSeriousViolations(page)).toEqual([]);
  },

  openPortal: async ({ page }, use) => {
    await use(async (path, account) => {
      const tokens = account?.tokens ?? (await renewAdminTokens());
      const session = JSON.stringify({ state: { tokens }, version: 0 });
      // The script runs once, so that a reload after sign-out does not restore the session.
      const script = await page.addInitScript(
        (value) => localStorage.setItem('sootline.session', value),
        session,
      );
      await page.goto(path);
      await script.dispose();
    });
  },

  openSearch: async ({ page, openPortal }, use) => {
    await use(async (path, term) => {
      const separator = path.includes('?') ? '&' : '?';
      await openPortal(`${path}${separator}search=${encodeURIComponent(term)}`);
      return waitForOnlyRow(page, term);
    });
  },
});

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRow(page: Page, text: string): Locator {
  return page.getByRole('row').filter({ hasText: text });
}

export async function searchForRow(page: Page, term: string): Promise<Locator> {
  await page.getByRole('searchbox').fill(term);
  return waitForOnlyRow(page, term);
}

/** Wait until the table has one row below its header, and that row contains `term`. */
async function waitForOnlyRow(page: Page, term: string): Promise<Locator> {
  await expect(page.getByRole('row')).toHaveCount(2);
  await expect(getRow(page, term)).toBeVisible();
  return getRow(page, term);
}

export async function chooseOption(page: Page, label: string, option: string, searchText?: string) {
  const input = page.getByRole('dialog').getByRole('combobox', { name: label });
  await input.click();
  if (searchText) await input.fill(searchText);
  await page.getByRole('listbox').getByRole('option', { name: option }).first().click();
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('main').getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

export async function submitSignIn(page: Page, { email, password }: Account['credentials']) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).first().click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
