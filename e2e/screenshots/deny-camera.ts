import type { Page } from '@playwright/test';

import { pressButton } from '../support/app';
import { expect } from '../support/fixtures';

/** Try to take a photo without the camera permission, and wait for the explanation. */
export async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('deniedPhotoSource', 'camera'));
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
}
