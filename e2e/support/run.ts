import type { Page } from '@playwright/test';

/** Runs the frozen clock in short steps, so that React renders between the timers. */
export async function advanceClock(page: Page, durationMs: number, stepMs = 100): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await page.clock.runFor(Math.min(stepMs, durationMs - elapsedMs));
  }
}

/** Touches the centre of a response target, without waiting for it to stop moving. */
export async function touchTarget(page: Page, response: string): Promise<void> {
  const box = (await page.getByTestId(`response-${response}`).boundingBox())!;
  await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
}

/** Returns the state that the drill view is drawing, read from React's tree, or null. */
export function readDrillView(page: Page): Promise<{ state: any; activeMs: number } | null> {
  return page.evaluate(() => {
    const surface = document.querySelector('[data-testid="touch-surface"]') as any;
    const propsKey = surface && Object.keys(surface).find((key) => key.startsWith('__reactProps$'));
    let props = surface?.[propsKey];
    while (props && !props.getActiveMs) props = props.children?.props;
    return props ? { state: props.state, activeMs: props.getActiveMs() } : null;
  });
}
