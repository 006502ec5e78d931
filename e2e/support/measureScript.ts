import type { CDPSession, Page } from '@playwright/test';

/** The page has settled once it runs less than `IDLE_SCRIPT_MS` of script in one such interval. */
const IDLE_INTERVAL_MS = 150;
const IDLE_SCRIPT_MS = 1;

async function readDurations(session: CDPSession) {
  const { metrics } = await session.send('Performance.getMetrics');
  const readMs = (name) => metrics.find((metric) => metric.name === name).value * 1000;
  return { scriptMs: readMs('ScriptDuration'), taskMs: readMs('TaskDuration') };
}

async function readSettledDurations(page: Page, session: CDPSession) {
  let previous;
  let current = await readDurations(session);
  do {
    previous = current;
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    current = await readDurations(session);
  } while (current.scriptMs - previous.scriptMs >= IDLE_SCRIPT_MS);
  return current;
}

/**
 * Returns the main thread's time from `action` until the page settles: in script, and in all.
 * `action` must use only the raw mouse or keyboard, because a locator runs script in the page.
 */
export async function measureScript(page: Page, session: CDPSession, action: () => Promise<void>) {
  const before = await readSettledDurations(page, session);
  await action();
  const after = await readSettledDurations(page, session);
  return { scriptMs: after.scriptMs - before.scriptMs, taskMs: after.taskMs - before.taskMs };
}
