import type { Page } from '@playwright/test';
import type * as Axe from 'axe-core';
import { readFileSync } from 'node:fs';

declare const axe: typeof Axe;

// Every test runs axe, and @axe-core/playwright would evaluate its unminified source twice a run.
const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => {
    // A button's label fades in after loading, even with reduced motion, and axe would measure its
    // contrast halfway.
    const getTransitions = () =>
      document.getAnimations().filter((animation) => animation instanceof CSSTransition);
    while (getTransitions().length > 0) {
      await Promise.allSettled(getTransitions().map((transition) => transition.finished));
    }
    return (await axe.run({ resultTypes: ['violations'], preload: false })).violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
