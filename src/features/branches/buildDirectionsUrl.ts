import type { Branch } from './types';

const APPLE_MAPS_URL = 'https://maps.apple.com/';

/** Parentheses are removed because they delimit the label in a `geo:` URI. */
function formatMapLabel({ name, bankName }: Branch): string {
  const label = bankName ? `${bankName} ${name}` : `${name} Post Office`;
  return label.replace(/[()]/g, '');
}

/**
 * Builds the URL that opens `branch` in the platform's maps app: its coordinates when it has a
 * point of its own, otherwise a search for its name and PIN.
 */
export function buildDirectionsUrl(branch: Branch, platform: 'android' | 'ios'): string {
  const label = formatMapLabel(branch);

  if (branch.isApproximate || branch.lat === undefined || branch.lng === undefined) {
    const query = encodeURIComponent(`${label}, ${branch.pin}`);
    return platform === 'android' ? `geo:0,0?q=${query}` : `${APPLE_MAPS_URL}?q=${query}`;
  }

  const coordinates = `${branch.lat},${branch.lng}`;
  return platform === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${encodeURIComponent(label)})`
    : `${APPLE_MAPS_URL}?daddr=${coordinates}`;
}
