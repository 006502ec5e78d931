import type { CDPSession, Page } from '@playwright/test';

import { sumOwnTime } from './ownTime';

/** The page has settled once it runs less than `IDLE_SCRIPT_MS` of script in one such interval. */
const IDLE_INTERVAL_MS = 150;
const IDLE_SCRIPT_MS = 1;

async function readScriptTime(session: CDPSession) {
  const { metrics } = await session.send('Performance.getMetrics');
  return metrics.find((metric) => metric.name === 'ScriptDuration').value * 1000;
}

async function readSettledScriptTime(page: Page, session: CDPSession) {
  let previous;
  let current = await readScriptTime(session);
  do {
    previous = current;
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    current = await readScriptTime(session);
  } while (current - previous >= IDLE_SCRIPT_MS);
  return current;
}

/**
 * Returns the script time from `action` until the page settles: all of it, and the app's own.
 * `action` must use only the raw mouse or keyboard, because a locator runs script in the page.
 */
export async function measureScript(page: Page, session: CDPSession, action: () => Promise<void>) {
  await session.send('Profiler.enable');
  const startMs = await readSettledScriptTime(page, session);
  await session.send('Profiler.start');
  await action();
  const endMs = await readSettledScriptTime(page, session);
  const { profile } = await session.send('Profiler.stop');
  return { scriptMs: endMs - startMs, ownMs: await sumOwnTime(profile) };
}
