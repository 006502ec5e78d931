import { describe, expect, it } from 'vitest';

import { buildDeposit } from '../../dev/demoFamily';
import {
  findAmountProblem,
  findDepositDateProblem,
  getAccountPhase,
  getDateInMonth,
  getFirstEarningMonth,
  getFyRoom,
} from '.';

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

describe('deposit rules', () => {
  it.each([
    [null, 'notAnAmount'],
    [200, 'belowMinimum'],
    [250, null],
    [275, 'notMultiple'],
    [150_050, 'aboveMaximum'],
  ])('the amount %s has the problem %s', (amount, expected) => {
    expect(findAmountProblem(amount, { minimum: 250, maximum: 150_000 })).toBe(expected);
  });

  it.each([
    ['2015-03-03', 'beforeOpening'],
    ['2030-03-03', null],
    ['2030-03-04', 'afterDepositPeriod'],
    ['2031-01-02', 'inFuture'],
  ])('the date %s has the problem %s', (date, expected) => {
    expect(findDepositDateProblem(ACCOUNT, date, '2031-01-01')).toBe(expected);
  });

  it("leaves the edited deposit out of the FY's room", () => {
    const edited = buildDeposit('p', '2026-05-01', 100_000);
    const deposits = [edited, buildDeposit('p', '2027-03-31', 48_000)];

    expect(getFyRoom(deposits, '2026-27', edited.id)).toBe(102_000);
  });
});
