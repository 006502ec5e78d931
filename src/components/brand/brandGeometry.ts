/** Side of the square tile on which the shapes are laid out. */
export const BRAND_VIEW_BOX_SIZE = 96;

/** Corner radius of the tile, in view box units. */
export const BRAND_CORNER_RADIUS = 26;

export const BRAND_BACKGROUND_COLOR = '#1F2C8C';

const COIN = { path: 'M36 31a12 12 0 1 1 24 0a12 12 0 1 1-24 0z', color: '#FFB83D' };
const STEM = { path: 'M45 48a3 3 0 0 1 6 0v28a3 3 0 0 1-6 0z', color: '#AEB9FF' };
const LEFT_LEAF = { path: 'M48 62c0-13-10-21-25-21c0 13 10 21 25 21z', color: '#AEB9FF' };
const RIGHT_LEAF = { path: 'M48 68c0-12 10-19 24-19c0 12-10 19-24 19z', color: '#FFFFFF' };

/** Filled SVG paths in painting order. Run `npm run generate:icons` after a change. */
export const BRAND_SHAPES: readonly { path: string; color: string }[] = [
  COIN,
  STEM,
  LEFT_LEAF,
  RIGHT_LEAF,
];
