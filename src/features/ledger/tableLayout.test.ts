import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getAmountWidthEm } from '@/components/ui/amountWidth';
import { computePlanLedger, formatNumber } from '@/domain';

import { AMOUNT_KEYS, computeTableLayout } from './tableLayout';

const FONT_SIZE = 13;

function computeRows(rate) {
  return computePlanLedger({ amount: 150_000, mode: 'yearly', startFy: '2026-27', rate });
}

it.each([
  [390, 1, false],
  [360, 1, false],
  [320, 1, true],
  [390, 2, true],
])('at %i dp and a text scale of %i, isScrollable is %s', (width, fontScale, expected) => {
  const layout = computeTableLayout(computeRows(8.2), width, FONT_SIZE * fontScale);

  expect(layout.isScrollable).toBe(expected);
});

it('ends its scroll at the edge of a column', () => {
  const layout = computeTableLayout(computeRows(20), 390, FONT_SIZE);

  expect(layout.contentWidth - layout.viewportWidth).toBeCloseTo(layout.amountWidths.opening);
});

it('snaps to the left edge of each column that it can reach', () => {
  const { snapOffsets, amountWidths } = computeTableLayout(computeRows(20), 320, FONT_SIZE);
  const { opening, deposit } = amountWidths;

  expect(snapOffsets).toEqual([0, opening, opening + deposit]);
});

it('starts with only the gap of the first hidden column in view', () => {
  const layout = computeTableLayout(computeRows(8.2), 320, FONT_SIZE);
  const { opening, deposit, interest } = layout.amountWidths;

  const visibleWidth = layout.viewportWidth - (layout.yearWidth + opening + deposit + interest);
  expect(visibleWidth).toBeCloseTo(0.45 * FONT_SIZE);
});

it('fits every amount in its column and beside the pinned column', () => {
  const rateArbitrary = fc.integer({ min: 1, max: 20 });
  const widthArbitrary = fc.integer({ min: 320, max: 640 });
  const fontSizeArbitrary = fc.integer({ min: FONT_SIZE, max: FONT_SIZE * 2 });

  fc.assert(
    fc.property(rateArbitrary, widthArbitrary, fontSizeArbitrary, (rate, width, fontSize) => {
      const rows = computeRows(rate);
      const { amountWidths, viewportWidth, yearWidth } = computeTableLayout(rows, width, fontSize);
      for (const key of AMOUNT_KEYS) {
        const textWidths = rows.map((row) => getAmountWidthEm(formatNumber(row[key])) * fontSize);
        const availableWidth = Math.min(amountWidths[key], viewportWidth - yearWidth);
        expect(Math.max(...textWidths)).toBeLessThanOrEqual(availableWidth);
      }
    }),
    { examples: [[20, 320, FONT_SIZE * 2]] },
  );
});
