import type { CDPSession, Page } from '@playwright/test';

/** Long enough for deferred renders and writes to finish. */
const SETTLE_DELAY_MS = 500;

async function readDurations(session: CDPSession) {
  const { metrics } = await session.send('Performance.getMetrics');
  const readMs = (name) => metrics.find((metric) => metric.name === name).value * 1000;
  return { scriptMs: readMs('ScriptDuration'), taskMs: readMs('TaskDuration') };
}

/**
 * Returns the main thread's time from `action` until the page settles: in script, and in all.
 * `action` must use only the raw mouse or keyboard, because a locator runs script in the page.
 */
export async function measureScript(page: Page, session: CDPSession, action: () => Promise<void>) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const before = await readDurations(session);
  await action();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const after = await readDurations(session);
  return { scriptMs: after.scriptMs - before.scriptMs, taskMs: after.taskMs - before.taskMs };
}
