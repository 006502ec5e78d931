import type { CDPSession, Page } from '@playwright/test';

/** Long enough for deferred renders and writes to finish. */
const SETTLE_DELAY_MS = 900;
const NON_SCRIPT_NODES = ['(idle)', '(program)', '(root)'];

/**
 * Profiles `action`, which must use only the raw mouse or keyboard: a locator runs script in the
 * page. Returns the time in JavaScript: in total, and in the longest uninterrupted run.
 */
export async function measureScript(page: Page, session: CDPSession, action: () => Promise<void>) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await session.send('Profiler.start');
  // Starting the profiler is itself sampled as script.
  await page.waitForTimeout(100);
  await action();
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const { profile } = await session.send('Profiler.stop');

  const nonScriptIds = profile.nodes
    .filter(({ callFrame }) => NON_SCRIPT_NODES.includes(callFrame.functionName))
    .map(({ id }) => id);
  let totalMs = 0;
  let runMs = 0;
  let longestMs = 0;
  profile.samples.slice(1).forEach((nodeId, index) => {
    const sampleMs = nonScriptIds.includes(nodeId) ? 0 : profile.timeDeltas[index + 1] / 1000;
    runMs = sampleMs === 0 ? 0 : runMs + sampleMs;
    totalMs += sampleMs;
    longestMs = Math.max(longestMs, runMs);
  });
  return { totalMs, longestMs };
}
