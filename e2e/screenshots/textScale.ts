import type {Page} from '@playwright/test';

/**
 * Imitates the system's text size by scaling every text on the page. The preview reports no
 * `fontScale` and drops `maxFontSizeMultiplier`, so layouts that use them look worse than on a phone.
 */
export function setTextScale(page: Page, textScale: number) {
  return page.evaluate(scale => {
    const id = 'text-scale';
    document
      .getAnimations()
      .filter(animation => animation.id === id)
      .forEach(animation => animation.cancel());
    if (scale === 1) {
      return;
    }

    // The tab bar, whose tabs have icons, limits the size of its labels.
    const elements = document.querySelectorAll(
      ':is([dir], [dir] span, input, textarea):not([role=tab]:has(svg) *)',
    );
    // Nested text inherits its size, so read all sizes before changing any.
    const scaledStyles = [...elements].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
    });
    // An animation overrides a style without changing the attributes that React manages.
    elements.forEach((element, index) =>
      element.animate(scaledStyles[index], {id, fill: 'forwards'}),
    );
  }, textScale);
}
