/**
 * Emulates a phone's text size setting in the browser preview. react-native-web always reports a
 * `fontScale` of 1 and drops `maxFontSizeMultiplier`, so this reaches `Dimensions` through Metro's
 * development module registry, and each text's props through React's fiber.
 */
import type { Page } from '@playwright/test';

interface MetroModule {
  verboseName: string;
  publicModule: { exports: { default: unknown } };
}

interface Dimensions {
  get(name: 'window'): { fontScale: number };
}

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

declare const __r: { getModules(): Map<number, MetroModule> };

/** Runs in the page. A resize renews the dimensions, and React renders them after this returns. */
function reportFontScale(fontScale: number): void {
  const dimensionsModule = [...__r.getModules().values()].find(({ verboseName }) =>
    verboseName.endsWith('/exports/Dimensions/index.js'),
  );
  const dimensions = dimensionsModule!.publicModule.exports.default as Dimensions;
  window.visualViewport!.dispatchEvent(new Event('resize'));
  dimensions.get('window').fontScale = fontScale;
}

/** Runs in the page. The sizes go into a style sheet, which leaves React's inline styles intact. */
function scaleTexts(fontScale: number): void {
  const STYLE_ID = 'font-scale';

  function getTextScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    // The fibers up to the parent element are the components that rendered `element`.
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  document.getElementById(STYLE_ID)?.remove();
  if (fontScale === 1) return;
  const texts = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');
  const rules = [...texts].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getTextScale(element);
    element.setAttribute('data-text-index', String(index));
    // The browser discards the second declaration when `lineHeight` is "normal".
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: STYLE_ID, textContent: rules.join('') }),
  );
}

/**
 * Lay out what `page` now shows at `fontScale`, where 2 is 200%. Call it again after a resize, and
 * after more text has appeared.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(reportFontScale, fontScale);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(scaleTexts, fontScale);
}
