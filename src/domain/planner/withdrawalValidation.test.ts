import { describe, expect, it } from 'vitest';

import { MEERA } from '../../../dev/demoFamily';
import { buildWithdrawal, summarizeMeera } from '../../../tests/support/plannerAccounts';
import { findWithdrawalDateProblem, findWithdrawalOverdraft, listWithdrawalWarnings } from '..';

describe('findWithdrawalDateProblem', () => {
  it.each([
    ['2015-03-03', 'beforeOpening'],
    ['2015-03-04', null],
    ['2026-11-30', null],
    ['2026-12-01', 'afterEnd'],
    ['2027-01-11', 'inFuture'],
  ])('gives %s the problem %s', (date, expected) => {
    const account = { ...MEERA, accountCloseDate: '2026-12-01' };

    expect(findWithdrawalDateProblem(account, date, '2027-01-10')).toBe(expected);
  });
});

describe('findWithdrawalOverdraft', () => {
  it('accepts the whole balance', () => {
    const draft = buildWithdrawal('2027-01-10', 923_404);

    expect(findWithdrawalOverdraft(summarizeMeera(), draft)).toBeNull();
  });

  it('reports the balance that an amount exceeds', () => {
    const draft = buildWithdrawal('2027-01-10', 923_405);

    expect(findWithdrawalOverdraft(summarizeMeera(), draft)).toEqual({
      kind: 'aboveBalance',
      balance: 923_404,
    });
  });

  it('does not count the edited withdrawal twice', () => {
    const withdrawal = buildWithdrawal('2027-01-10', 900_000);
    const account = summarizeMeera({ withdrawals: [withdrawal] });

    expect(findWithdrawalOverdraft(account, withdrawal)).toBeNull();
  });

  it('reports the FY of a later withdrawal that is left without funds', () => {
    const account = summarizeMeera({ withdrawals: [buildWithdrawal('2027-01-10', 900_000)] });

    expect(findWithdrawalOverdraft(account, buildWithdrawal('2025-06-01', 100_000))).toEqual({
      kind: 'laterOverdraft',
      fy: '2026-27',
    });
  });
});

describe('listWithdrawalWarnings', () => {
  const account = summarizeMeera({
    today: '2028-01-10',
    withdrawals: [buildWithdrawal('2027-10-01', 400_000)],
  });

  it.each([
    [461_702, []],
    [461_703, ['aboveLimit']],
  ])('gives a first withdrawal of %i the warnings %j', (amount, expected) => {
    const draft = buildWithdrawal('2027-01-10', amount);

    expect(listWithdrawalWarnings(summarizeMeera(), draft)).toEqual(expected);
  });

  it('checks eligibility on the date of the withdrawal', () => {
    const draft = buildWithdrawal('2026-09-13', 1_000);

    expect(listWithdrawalWarnings(summarizeMeera(), draft)).toEqual(['notEligible']);
  });

  it.each(['2027-09-01', '2027-11-01'])('warns of a second instalment in an FY on %s', (date) => {
    expect(listWithdrawalWarnings(account, buildWithdrawal(date, 1_000))).toEqual([
      'instalmentTaken',
    ]);
  });

  it('does not count the edited withdrawal as an earlier instalment', () => {
    expect(listWithdrawalWarnings(account, account.withdrawals[0])).toEqual([]);
  });

  it('warns when a later withdrawal would exceed its limit', () => {
    expect(listWithdrawalWarnings(account, buildWithdrawal('2027-01-10', 100_000))).toEqual([
      'affectsLaterWithdrawal',
    ]);
  });
});
