import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addDays,
  addMonths,
  addYears,
  countDaysBetween,
  getAge,
  getFyEndDate,
  getFyOfDate,
  getFyStartDate,
  getQuarterStart,
} from '.';

const dateArbitrary = fc.nat(40_000).map((dayCount) => addDays('2000-01-01', dayCount));

describe('calendar dates', () => {
  it.each([
    [1, '2025-02-28'],
    [4, '2028-02-29'],
  ])('anniversary %i of 29 February 2024 is %s', (yearCount, expected) => {
    expect(addYears('2024-02-29', yearCount)).toBe(expected);
  });

  it('clamps an added month to its length', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it.each([
    ['2036-04-30', 17],
    ['2036-05-01', 18],
  ])('the age on %s of a girl born on 1 May 2018 is %i', (date, expected) => {
    expect(getAge('2018-05-01', date)).toBe(expected);
  });

  it('counts the days that were added', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('financial years', () => {
  it.each([
    ['2026-03-31', '2025-26'],
    ['2026-04-01', '2026-27'],
    ['2100-01-01', '2099-00'],
  ])('%s is in %s', (date, expected) => {
    expect(getFyOfDate(date)).toBe(expected);
  });

  it("holds every date between its FY's first and last day", () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const fy = getFyOfDate(date);
        return getFyStartDate(fy) <= date && date <= getFyEndDate(fy);
      }),
    );
  });

  it('finds the next quarter across the new year', () => {
    expect(getQuarterStart('2026-12-31', 1)).toBe('2027-01-01');
  });
});
