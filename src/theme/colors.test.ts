import { describe, expect, it } from 'vitest';

import { COLORS, TONES } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error', 'accent'];
const TEXT_ON_SURFACE_PAIRS = [
  ...['background', 'card', 'field'].flatMap((surface) =>
    TEXT_COLORS.map((text) => [text, surface]),
  ),
  ...['onHero', 'onHeroSecondary', 'heroInterest'].map((text) => [text, 'hero']),
  ...Object.values(TONES).map(({ content, container }) => [content, container]),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  it.each(TEXT_ON_SURFACE_PAIRS)('gives %s on %s a contrast of 4.5:1', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
