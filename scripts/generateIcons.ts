import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  BRAND_BACKGROUND_COLOR,
  BRAND_CORNER_RADIUS,
  BRAND_SHAPES,
  BRAND_VIEW_BOX_SIZE,
} from '@/components/brand/brandGeometry';

import { findChromium } from './findChromium';

interface Icon {
  fileName: string;
  sizePixels: number;
  tile: 'square' | 'rounded' | 'none';
  /** Side of the tile divided by the side of the image. */
  scale: number;
  /** Replaces the color of every shape, for icons that the system tints. */
  color?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

// An Android launcher shows the central 72 dp of a 108 dp layer.
const ADAPTIVE_SCALE = 72 / 108;
// Crops the tile's padding, so that the shapes fill the 24 dp of a status bar icon.
const NOTIFICATION_SCALE = 1.4;
const WHITE = '#FFFFFF';

const ICONS: readonly Icon[] = [
  { fileName: 'icon.png', sizePixels: 1024, tile: 'square', scale: 1 },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, tile: 'none', scale: ADAPTIVE_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePixels: 1024,
    tile: 'none',
    scale: ADAPTIVE_SCALE,
    color: WHITE,
  },
  { fileName: 'splash-icon.png', sizePixels: 1024, tile: 'rounded', scale: 1 },
  {
    fileName: 'notification-icon.png',
    sizePixels: 96,
    tile: 'none',
    scale: NOTIFICATION_SCALE,
    color: WHITE,
  },
  { fileName: 'favicon.png', sizePixels: 64, tile: 'rounded', scale: 1 },
];

function buildTile(tile: Icon['tile']): string {
  if (tile === 'none') return '';
  const radius = tile === 'rounded' ? BRAND_CORNER_RADIUS : 0;
  const size = BRAND_VIEW_BOX_SIZE;
  return `<rect width="${size}" height="${size}" rx="${radius}" fill="${BRAND_BACKGROUND_COLOR}"/>`;
}

function buildSvg({ tile, scale, color }: Icon): string {
  const size = BRAND_VIEW_BOX_SIZE / scale;
  const origin = (BRAND_VIEW_BOX_SIZE - size) / 2;
  const paths = BRAND_SHAPES.map(
    (shape) => `<path d="${shape.path}" fill="${color ?? shape.color}"/>`,
  );
  return `<svg viewBox="${origin} ${origin} ${size} ${size}" style="position: fixed; inset: 0">
    ${buildTile(tile)}${paths.join('')}
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
      await page.setContent(buildSvg(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, icon.fileName),
        // The App Store rejects an icon that has an alpha channel.
        omitBackground: icon.tile !== 'square',
      });
      console.log(`${icon.fileName}: ${icon.sizePixels} × ${icon.sizePixels}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
