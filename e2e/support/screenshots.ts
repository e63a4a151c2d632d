import type { Page } from '@playwright/test';
import { REPOSITORY_ROOT } from '@sootline/test-support';
import path from 'node:path';

// Sheets and toasts animate in JavaScript, which Playwright's `animations` option does not stop.
const ANIMATION_DURATION_MS = 400;

/**
 * Write `screenshots/<name>.png`. The app scrolls inside its own views, so `height` enlarges the
 * viewport to show a long screen whole.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  { height }: { height?: number } = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: height ?? viewport.height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const outputPath = path.join(REPOSITORY_ROOT, 'screenshots', `${name}.png`);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
  await page.setViewportSize(viewport);
}
