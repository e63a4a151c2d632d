import type { Page, ViewportSize } from '@playwright/test';
import { REPOSITORY_ROOT } from '@sootline/test-support';
import path from 'node:path';

import { PHONE_WIDTH } from './fixtures';
import { setFontScale } from './font-scale';

// Sheets and toasts animate in JavaScript, which Playwright's `animations` option does not stop.
const ANIMATION_DURATION_MS = 400;
const LAYOUT_DURATION_MS = 200;
const NARROW_PHONE_WIDTH = 320;
/** The width of most Android phones. */
const LARGE_TEXT_PHONE_WIDTH = 360;
const LARGE_FONT_SCALE = 2;
const HIDE_DEV_TOOLS_CSS = '.__expo_fast_refresh { display: none !important; }';

async function resizeViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

async function writeScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const outputPath = path.join(REPOSITORY_ROOT, 'screenshots', `${name}.png`);
  await page.screenshot({ path: outputPath, animations: 'disabled', style: HIDE_DEV_TOOLS_CSS });
}

/** Return the most that a scroll view hides, in the open sheet or dialog if there is one. */
function getOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const overflowHeights = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

async function applyLargeText(page: Page, height: number): Promise<void> {
  await resizeViewport(page, { width: LARGE_TEXT_PHONE_WIDTH, height });
  await setFontScale(page, LARGE_FONT_SCALE);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

/** The viewport grows with the text, so that the picture has the content of the other sizes. */
async function writeLargeTextScreenshot(page: Page, name: string, height: number): Promise<void> {
  await applyLargeText(page, height);
  const extraHeight = Math.min(await getOverflowHeight(page), height * (LARGE_FONT_SCALE - 1));
  if (extraHeight > 0) await applyLargeText(page, height + extraHeight);
  await writeScreenshot(page, name);
  await setFontScale(page, 1);
}

/**
 * Write `screenshots/<name>.png`. For a phone-sized page, also write `<name>-320.png` and, at 200%
 * text size, `<name>-large-text.png`. The app scrolls inside its own views, so `height` enlarges
 * the viewport to show a long screen whole.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  options: { height?: number } = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  const { width } = viewport;
  const height = options.height ?? viewport.height;
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await writeScreenshot(page, name);
  if (width === PHONE_WIDTH) {
    await resizeViewport(page, { width: NARROW_PHONE_WIDTH, height });
    await writeScreenshot(page, `${name}-${NARROW_PHONE_WIDTH}`);
    await writeLargeTextScreenshot(page, `${name}-large-text`, height);
  }
  await page.setViewportSize(viewport);
}
