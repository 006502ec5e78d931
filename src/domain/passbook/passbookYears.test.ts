import { describe, expect, it } from 'vitest';

import { ASHA, DEMO_TODAY } from '../../../dev/demoFamily';
import {
  ASHA_SUMMARY,
  BROUGHT_FORWARD_SUMMARY,
  buildConfirmation,
  buildSummary,
  MEERA_SUMMARY,
} from '../../../tests/support/accountFixtures';
import { countMissedYears, listPassbookMonths, listPassbookYears, setFyMissed } from '..';

describe('listPassbookYears', () => {
  it("keeps the running FY's interest apart", () => {
    expect(listPassbookYears(ASHA_SUMMARY, DEMO_TODAY).at(-1)).toMatchObject({
      isCredited: false,
      interest: 0,
      accruedInterest: 40_202,
    });
  });

  it('has no figures for the years before money was brought forward', () => {
    const years = listPassbookYears(BROUGHT_FORWARD_SUMMARY, DEMO_TODAY);

    expect(years.filter(({ hasFigures }) => hasFigures).map(({ fy }) => fy)).toEqual(['2026-27']);
  });

  it('has no figures for such a year once it is marked as missed', () => {
    const account = buildSummary({
      ...BROUGHT_FORWARD_SUMMARY,
      profile: setFyMissed(ASHA, '2018-19', true),
    });

    expect(listPassbookYears(account, DEMO_TODAY)[0]).toMatchObject({
      isMarkedMissed: true,
      hasFigures: false,
    });
  });

  it('reports the mark on a 16th FY, which is never defaulted', () => {
    const today = '2034-06-01';
    const confirmedBalances = [buildConfirmation('2033-34', 600_000)];
    const profile = setFyMissed(ASHA, '2033-34', true);
    const years = listPassbookYears(buildSummary({ profile, confirmedBalances, today }), today);

    expect(years[15].isMarkedMissed).toBe(true);
  });
});

describe('countMissedYears', () => {
  it('counts the defaulted FYs', () => {
    expect(countMissedYears(MEERA_SUMMARY)).toBe(2);
  });

  it('is 0 for an account with no records yet', () => {
    expect(countMissedYears(buildSummary())).toBe(0);
  });
});

describe('setFyMissed', () => {
  it('leaves no field behind when the last mark is removed', () => {
    expect(setFyMissed(setFyMissed(ASHA, '2020-21', true), '2020-21', false)).toStrictEqual(ASHA);
  });
});

describe('listPassbookMonths', () => {
  function listStates(account, rowIndex) {
    const months = listPassbookMonths(account.ledger.rows.at(rowIndex), account.profile);
    return months.map(({ state }) => state);
  }

  it('marks the months before opening', () => {
    expect(listStates(ASHA_SUMMARY, 0).slice(3, 5)).toEqual(['beforeOpening', 'completed']);
  });

  it('marks the running month as pending', () => {
    expect(listStates(ASHA_SUMMARY, -1).slice(8, 10)).toEqual(['completed', 'pending']);
  });

  it('marks the months from maturity', () => {
    expect(listStates(buildSummary({ today: '2040-01-01' }), -1).slice(3, 5)).toEqual([
      'completed',
      'afterEnd',
    ]);
  });
});
