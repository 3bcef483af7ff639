import type { Locator } from '@playwright/test';

const REQUIRED_STABLE_FRAMES = 3;

/**
 * Waits until the sheet that contains `target`, if any, has finished its opening animation.
 * Playwright's own stability check also passes before that animation starts.
 */
export async function waitForSheet(target: Locator) {
  await target.evaluate(async (element, requiredFrameCount) => {
    const sheet = element.closest('[role="dialog"]');
    let stableFrameCount = 0;
    let previousTop;
    while (stableFrameCount < requiredFrameCount) {
      const closeButton = sheet?.querySelector('[aria-label="Close"]');
      if (!closeButton) return;
      const { top } = closeButton.getBoundingClientRect();
      stableFrameCount = top === previousTop && top < innerHeight ? stableFrameCount + 1 : 0;
      previousTop = top;
      await new Promise(requestAnimationFrame);
    }
  }, REQUIRED_STABLE_FRAMES);
}
