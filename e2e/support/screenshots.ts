import type { Page, ViewportSize } from '@playwright/test';
import { REPOSITORY_ROOT } from '@sootline/test-support';
import path from 'node:path';

// Sheets and toasts animate in JavaScript, which Playwright's `animations` option does not stop.
const ANIMATION_DURATION_MS = 400;
const PHONE_WIDTH = 390;
const NARROW_PHONE_WIDTH = 320;

async function captureViewport(page: Page, name: string, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const outputPath = path.join(REPOSITORY_ROOT, 'screenshots', `${name}.png`);
  await page.screenshot({ path: outputPath, animations: 'disabled' });
}

/**
 * Write `screenshots/<name>.png`, and for a phone-sized page also `<name>-320.png`. The app scrolls
 * inside its own views, so `height` enlarges the viewport to show a long screen whole.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  options: { height?: number } = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  const { width } = viewport;
  const height = options.height ?? viewport.height;
  await captureViewport(page, name, { width, height });
  if (width === PHONE_WIDTH) {
    await captureViewport(page, `${name}-${NARROW_PHONE_WIDTH}`, {
      width: NARROW_PHONE_WIDTH,
      height,
    });
  }
  await page.setViewportSize(viewport);
}
