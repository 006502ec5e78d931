import { describe, expect, it } from 'vitest';

import { computeHighestBalance, getStartingBalanceFy } from './startingBalance';

const ACCOUNT = { accountOpenDate: '2018-08-03' };

describe('getStartingBalanceFy', () => {
  it.each([
    ['2019-03-31', null],
    ['2019-04-01', '2018-19'],
    ['2027-03-31', '2025-26'],
    ['2045-01-01', '2038-39'],
  ])('on %s returns %s', (today, expectedFy) => {
    expect(getStartingBalanceFy(ACCOUNT, today)).toBe(expectedFy);
  });

  it("returns a closed account's last full FY", () => {
    const account = { ...ACCOUNT, accountCloseDate: '2024-06-01' };

    expect(getStartingBalanceFy(account, '2027-01-10')).toBe('2023-24');
  });
});

describe('computeHighestBalance', () => {
  it('equals the largest yearly plan for an account opened on 1 April', () => {
    const rates = [{ effectiveFrom: '2014-10-01', ratePercent: 8.2 }];

    expect(computeHighestBalance({ accountOpenDate: '2026-04-01' }, '2046-47', rates)).toBe(
      7_182_127,
    );
  });
});
