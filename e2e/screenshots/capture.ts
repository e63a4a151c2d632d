import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

/** Wait until the app shows `text`, and write `screenshots/app/<name>.png`. */
export async function captureWhenShown(
  page: Page,
  text: string,
  name: string,
  height?: number,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, `app/${name}`, { height });
}

/** Wait until the app shows a skeleton, and write `screenshots/app/<name>.png`. */
export async function captureLoadingState(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await saveScreenshot(page, `app/${name}`);
}
