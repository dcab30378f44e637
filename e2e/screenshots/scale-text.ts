import type { Page } from '@playwright/test';

/**
 * Approximates a system font scale, which a browser lacks. It reads each text's React props, so as
 * to honour `maxFontSizeMultiplier` and `allowFontScaling` as a phone does.
 */
export function scaleText(page: Page, fontScale: number) {
  return page.locator('[dir], input, textarea').evaluateAll((elements, systemScale) => {
    function getScale(element: Element) {
      const [, ownFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = ownFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

    const scaledStyles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
  }, fontScale);
}
