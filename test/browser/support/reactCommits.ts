import type { Page } from '@playwright/test';

// React reports each commit to the DevTools hook, in production builds too.
const COMMIT_COUNTER_SCRIPT = `
  window.reactCommitCount = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => window.reactCommitCount++,
  };`;

/** Takes effect at the page's next navigation. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(COMMIT_COUNTER_SCRIPT);
}

/** Returns the number of React commits made while `action` runs. */
export async function countCommits(page: Page, action: () => Promise<unknown>): Promise<number> {
  const readCount = () => page.evaluate<number>('reactCommitCount');
  const initialCount = await readCount();
  await action();
  return (await readCount()) - initialCount;
}
