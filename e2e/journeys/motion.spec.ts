import type { Page } from '@playwright/test';
import { createApprovedOem } from '@sootline/test-support';

import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';

/** Run `action`, and return whether a part of the dialog was translucent in any frame of it. */
async function detectFade(page: Page, action: () => Promise<void>): Promise<boolean> {
  const recording = await page.evaluateHandle(() => {
    const state = { hasFaded: false };
    function sampleFrame() {
      // Buttons are left out, because a pressed one is translucent.
      for (const element of document.querySelectorAll('[role=dialog] div')) {
        const opacity = Number(getComputedStyle(element).opacity);
        if (opacity > 0 && opacity < 1) state.hasFaded = true;
      }
      requestAnimationFrame(sampleFrame);
    }
    sampleFrame();
    return state;
  });
  await action();
  return recording.evaluate((state) => state.hasFaded);
}

async function openSheet(page: Page): Promise<void> {
  await pressButton(page, 'Add a photo');
  // A trial click waits until the button has stopped moving.
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });
  await page.waitForFunction(() => document.getAnimations().length === 0);
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Choose from gallery')).not.toBeAttached();
}

// Jest replaces Reanimated, so only a browser runs the animations.
for (const [reducedMotion, isFadeExpected] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test.describe(`with reducedMotion ${reducedMotion}, a sheet`, () => {
    const verb = isFadeExpected ? 'fades' : 'does not fade';
    let page: Page;

    test.beforeEach(async ({ openApp }) => {
      page = await openApp({
        account: await createApprovedOem(),
        path: '/jobs/new',
        reducedMotion,
      });
    });

    test(`${verb} in`, async () => {
      expect(await detectFade(page, () => openSheet(page))).toBe(isFadeExpected);
    });

    test(`${verb} out`, async () => {
      await openSheet(page);

      expect(await detectFade(page, () => closeSheet(page))).toBe(isFadeExpected);
    });
  });
}
