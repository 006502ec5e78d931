import { describe, expect, it } from 'vitest';

import { getAccountPhase, getDateInMonth, getFirstEarningMonth } from '.';

const ACCOUNT = { accountOpenDate: '2015-03-04' };

describe('getAccountPhase', () => {
  it.each([
    ['2030-03-03', 'depositing'],
    ['2030-03-04', 'depositsEnded'],
    ['2036-03-03', 'depositsEnded'],
    ['2036-03-04', 'matured'],
  ])('on %s is %s', (date, expected) => {
    expect(getAccountPhase(ACCOUNT, date)).toBe(expected);
  });

  it('is closed from an early closing date', () => {
    const account = { ...ACCOUNT, accountCloseDate: '2027-01-10' };

    expect(getAccountPhase(account, '2027-01-10')).toBe('closed');
  });
});

describe('getFirstEarningMonth', () => {
  it.each([
    ['2016-03-06', '2016-04-01'],
    ['2016-04-10', '2016-04-01'],
    ['2019-12-10', '2019-12-01'],
    ['2020-01-05', '2020-01-01'],
    ['2020-01-06', '2020-02-01'],
  ])('a deposit on %s earns from %s', (date, expected) => {
    expect(getDateInMonth(getFirstEarningMonth(date), 1)).toBe(expected);
  });
});
