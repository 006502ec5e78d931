import { SourceMap } from 'node:module';

/** Matches the source map's path of a module in `app/` or `src/`. */
const OWN_SOURCE_PATTERN = /^[./]*(app|src)\//;

const sourceMapsByUrl = new Map<string, SourceMap>();

async function loadSourceMap(bundleUrl: string) {
  if (!sourceMapsByUrl.has(bundleUrl)) {
    const response = await fetch(`${bundleUrl}.map`);
    sourceMapsByUrl.set(bundleUrl, new SourceMap(await response.json()));
  }
  return sourceMapsByUrl.get(bundleUrl);
}

async function isOwnFrame({ url, lineNumber, columnNumber }) {
  if (!url.endsWith('.js')) return false;
  const { originalSource } = (await loadSourceMap(url)).findEntry(lineNumber, columnNumber);
  return OWN_SOURCE_PATTERN.test(originalSource);
}

/**
 * Returns the milliseconds of a CPU profile that were spent in a function of `app/` or `src/`, or
 * in anything that such a function called.
 */
export async function sumOwnTime({ nodes, samples, timeDeltas }) {
  const ownNodeIds = new Set();
  // A profile lists each node before its children.
  for (const { id, callFrame, children = [] } of nodes) {
    if (!ownNodeIds.has(id) && !(await isOwnFrame(callFrame))) continue;
    [id, ...children].forEach((nodeId) => ownNodeIds.add(nodeId));
  }
  const ownDeltas = timeDeltas.filter((_, index) => ownNodeIds.has(samples[index]));
  return ownDeltas.reduce((total, delta) => total + delta, 0) / 1000;
}
