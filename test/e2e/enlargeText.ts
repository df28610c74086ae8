import type { Page } from '@playwright/test';

import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/theme/typography';

/**
 * Enlarges the text as a phone's 200% setting would, which a browser ignores. Text that the app exempts
 * from scaling is inside an element with one of `FIXED_TEXT_SELECTORS`.
 */
const FIXED_TEXT_SELECTORS =
  '[data-testid=share-card], [data-testid=week-bars], [role=timer], [data-testid=year-grid], [data-testid=weekday-labels]';

/** Text inside these elements sets `maxFontSizeMultiplier` to 1.3. */
const LIMITED_TEXT_SELECTORS = '[role=tab], div:has(> [aria-label^="Active goal"])';

export function enlargeText(page: Page) {
  const variants = Object.entries(TEXT_STYLES).map(([variant, style]) => ({
    ...style,
    scale: MAX_FONT_SCALES[variant as TextVariant],
  }));
  return page.evaluate(
    (parameters) => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
        const { fontFamily, fontSize } = getComputedStyle(element);
        const variant = parameters.variants.find(
          (candidate) => fontFamily.includes(candidate.fontFamily) && fontSize === `${candidate.fontSize}px`,
        );
        if (variant === undefined || element.closest(parameters.fixedTextSelectors)) continue;
        const scale = element.closest(parameters.limitedTextSelectors) ? 1.3 : variant.scale;
        element.style.fontSize = `${variant.fontSize * scale}px`;
        element.style.lineHeight = `${variant.lineHeight * scale}px`;
      }
    },
    { variants, fixedTextSelectors: FIXED_TEXT_SELECTORS, limitedTextSelectors: LIMITED_TEXT_SELECTORS },
  );
}
