import { describe, expect, it } from 'vitest';

import { buildDeposit } from '../../dev/demoFamily';
import { findAmountProblem, findDepositDateProblem, getFyRoom } from '.';

const ACCOUNT = { accountOpenDate: '2015-03-04' };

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
