/**
 * Runs in the page. Browsers have no system text size, so this applies `fontScale` to each Text as
 * React Native would, with its `allowFontScaling` and `maxFontSizeMultiplier` props.
 */
export function applyFontScale(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'))!;
    let fiber = (element as any)[fiberKey];
    let scale = fontScale;
    for (let depth = 0; fiber && depth < 6; depth += 1, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

/** Makes `useWindowDimensions` in the served `bundle` report `fontScale`; on the web it is always 1. */
export function replaceFontScale(bundle: string, fontScale: number): string {
  return bundle.replaceAll('{fontScale:1,', `{fontScale:${fontScale},`);
}
