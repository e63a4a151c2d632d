/**
 * Jest replaces Reanimated, so only a browser runs the animations. No test depends on the frame
 * rate: an entrance is a CSS animation, which raises an event, and an exit follows the fake clock.
 */
import type { Locator, Page } from '@playwright/test';
import { createApprovedOem } from '@sootline/test-support';

import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

const HALF_EXIT_DURATION_MS = 90;

let page: Page;

function openNewJobBeforeEach(reducedMotion: 'no-preference' | 'reduce'): void {
  test.beforeEach(async ({ openApp }) => {
    page = await openApp({
      account: await createApprovedOem(),
      path: '/jobs/new',
      reducedMotion,
      prepare: (newPage) => newPage.clock.install(),
    });
  });
}

function getSheetTitle(): Locator {
  return page.getByRole('dialog').getByText('Add a photo');
}

/** Open the sheet, and return the number of CSS animations that started in it. */
async function openSheet(): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { animationCount: 0 };
    document.addEventListener('animationstart', ({ target }) => {
      if ((target as Element).closest('[aria-modal]')) state.animationCount += 1;
    });
    return state;
  });
  await pressButton(page, 'Add a photo');
  // Reanimated hides an entering element until its animation has started.
  await expect(getSheetTitle()).toBeVisible();
  return counter.evaluate((state) => state.animationCount);
}

async function closeSheetAndAdvanceClock(durationMs: number): Promise<void> {
  // `pauseAt` needs a time that the page has not reached yet.
  await page.clock.pauseAt(Date.now() + test.info().timeout);
  await pressButton(page, 'Close');
  await page.clock.runFor(durationMs);
}

function getSheetOpacity(): Promise<number> {
  const exitingLayer = page.locator('[aria-modal] [aria-hidden=true]').first();
  return exitingLayer.evaluate((element) => Number(getComputedStyle(element).opacity));
}

test.describe('a sheet', () => {
  openNewJobBeforeEach('no-preference');

  test('animates in', async () => {
    expect(await openSheet()).toBeGreaterThan(0);
  });

  test('is translucent halfway through its exit', async () => {
    await openSheet();

    await closeSheetAndAdvanceClock(HALF_EXIT_DURATION_MS);

    const opacity = await getSheetOpacity();
    expect(opacity).toBeGreaterThan(0);
    expect(opacity).toBeLessThan(1);
  });

  test('is removed after its exit', async () => {
    await openSheet();

    await closeSheetAndAdvanceClock(3 * HALF_EXIT_DURATION_MS);

    await expect(getSheetTitle()).not.toBeAttached();
  });
});

test.describe('with reduced motion, a sheet', () => {
  openNewJobBeforeEach('reduce');

  test('does not animate in', async () => {
    expect(await openSheet()).toBe(0);
  });

  test('is removed without an exit', async () => {
    await openSheet();

    await closeSheetAndAdvanceClock(HALF_EXIT_DURATION_MS);

    await expect(getSheetTitle()).not.toBeAttached();
  });
});
