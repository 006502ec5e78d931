import { describe, expect, it } from 'vitest';

import { ASHA, buildDeposit, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import { buildSummary } from '../../../tests/support/accountFixtures';
import { findFyOverdrawnByEdit, findLatestDeposit, keepValidRevivedFys } from '..';

describe('findLatestDeposit', () => {
  it('skips arrears', () => {
    const arrears = buildDeposit(MEERA.id, DEMO_TODAY, 250, { revivedFys: ['2020-21'] });

    expect(findLatestDeposit([arrears, ...MEERA_DEPOSITS]).date).toBe('2025-04-04');
  });
});

describe('keepValidRevivedFys', () => {
  const revivedFys = ['2018-19', '2017-18'];

  it.each([
    [1_250, ['2017-18', '2018-19']],
    [1_200, ['2017-18']],
    [950, []],
  ])('keeps the oldest FYs that an amount of %i covers', (amount, expected) => {
    expect(keepValidRevivedFys(revivedFys, { amount, date: DEMO_TODAY })).toEqual(expected);
  });

  it('drops an FY that had not ended on the date', () => {
    expect(keepValidRevivedFys(revivedFys, { amount: 1_250, date: '2019-03-31' })).toEqual([
      '2017-18',
    ]);
  });
});

describe('findFyOverdrawnByEdit', () => {
  const deposit = buildDeposit(ASHA.id, '2026-04-03', 10_000);
  const account = buildSummary({
    deposits: [deposit],
    withdrawals: [{ date: '2026-06-01', amount: 5_000 }],
  });

  it.each([
    [{ amount: 5_000 }, null],
    [{ amount: 4_950 }, '2026-27'],
    [{ date: '2026-06-02' }, '2026-27'],
  ])('for the edit %o returns %s', (changes, expected) => {
    expect(findFyOverdrawnByEdit(account, { ...deposit, ...changes })).toBe(expected);
  });
});
