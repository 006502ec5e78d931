import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, buildDeposit } from '../../../dev/demoFamily';
import { accountArbitrary, dateArbitrary } from '../../../tests/support/accountArbitrary';
import {
  ASHA_SUMMARY,
  BROUGHT_FORWARD_SUMMARY,
  buildSummary,
} from '../../../tests/support/accountFixtures';
import { findAccountDatesProblem, findAccountProblem, findOpeningWarning } from '..';

describe('findOpeningWarning', () => {
  it.each([
    ['2016-05-01', 'notAfterBirth'],
    ['2016-05-02', null],
    ['2026-04-30', null],
    ['2026-05-01', 'aboveAgeLimit'],
  ])('for a birth on 2016-05-01 and an opening on %s returns %s', (openDate, expected) => {
    expect(findOpeningWarning('2016-05-01', openDate)).toBe(expected);
  });
});

describe('findAccountDatesProblem', () => {
  it.each([
    [{ accountOpenDate: '2018-08-04' }, 'accountOpenDate', 'entryBeforeOpening'],
    [{ accountCloseDate: '2027-01-03' }, 'accountCloseDate', 'entryAfterClosing'],
    [{ accountCloseDate: '2018-08-03' }, 'accountCloseDate', 'closedBeforeOpening'],
    [{ accountCloseDate: '2039-08-03' }, 'accountCloseDate', 'closedAfterMaturity'],
  ])('for %o points to %s with %s', (changes, field, kind) => {
    expect(findAccountDatesProblem(ASHA_SUMMARY, { ...ASHA, ...changes })).toMatchObject({
      field,
      kind,
    });
  });

  it('names a deposit that an earlier opening puts after the deposit period', () => {
    const account = buildSummary({ deposits: [buildDeposit(ASHA.id, '2031-01-01', 500)] });

    expect(findAccountDatesProblem(account, { accountOpenDate: '2015-01-01' })).toEqual({
      field: 'accountOpenDate',
      kind: 'entryAfterPeriod',
      date: '2031-01-01',
    });
  });

  it.each([
    [{ accountOpenDate: '2026-04-01' }, 'accountOpenDate'],
    [{ accountCloseDate: '2025-04-01' }, 'accountCloseDate'],
  ])('for a confirmed balance outside %o points to %s', (changes, field) => {
    expect(findAccountDatesProblem(BROUGHT_FORWARD_SUMMARY, { ...ASHA, ...changes })).toEqual({
      field,
      kind: 'balanceOutsidePeriod',
      fy: '2025-26',
    });
  });

  it('reports every opening date that storage would refuse, and no other', () => {
    fc.assert(
      fc.property(accountArbitrary, dateArbitrary, (account, accountOpenDate) => {
        const profile = { ...ASHA, accountOpenDate };
        const isRefused = findAccountProblem({ ...account, profile }) !== null;

        expect(findAccountDatesProblem(account, profile) !== null).toBe(isRefused);
      }),
    );
  });
});
