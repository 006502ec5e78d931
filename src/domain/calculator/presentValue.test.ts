import { describe, expect, it } from 'vitest';

import { computePresentValue, parseInflationRate } from '..';

describe('computePresentValue', () => {
  it('compounds inflation yearly', () => {
    expect(computePresentValue(121_000, 10, 2)).toBe(100_000);
  });

  it('discounts a part of a year', () => {
    expect(computePresentValue(110_000, 21, 0.5)).toBe(100_000);
  });

  it('keeps the amount without inflation', () => {
    expect(computePresentValue(7_182_127, 0, 21)).toBe(7_182_127);
  });
});

describe('parseInflationRate', () => {
  it.each([
    ['0', 0],
    ['5,5 %', 5.5],
    ['20', 20],
    ['20.1', null],
    ['-2', null],
    ['', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseInflationRate(text)).toBe(expected);
  });
});
