import { describe, expect, it } from 'vitest';

import { buildDeposit, DEMO_TODAY, MEERA, MEERA_DEPOSITS } from '../../../dev/demoFamily';
import { ASHA_SUMMARY, buildSummary } from '../../../tests/support/accountFixtures';
import { getFyProgress } from '..';

describe('getFyProgress', () => {
  it('measures the current FY against the maximum', () => {
    expect(getFyProgress(ASHA_SUMMARY, DEMO_TODAY)).toMatchObject({
      deposited: 50_000,
      room: 100_000,
      remainingDayCount: 80,
    });
  });

  it('does not count arrears toward the minimum', () => {
    const arrears = buildDeposit(MEERA.id, DEMO_TODAY, 500, { revivedFys: ['2020-21', '2021-22'] });
    const account = buildSummary({ profile: MEERA, deposits: [...MEERA_DEPOSITS, arrears] });

    expect(getFyProgress(account, DEMO_TODAY).amountDue).toBe(250);
  });

  it.each([
    ['2027-01-05', '2027-01-05'],
    ['2027-01-06', '2027-02-05'],
    ['2027-03-06', null],
  ])('on %s has the next cutoff date %s', (today, expected) => {
    expect(getFyProgress(buildSummary({ today }), today).nextCutoffDate).toBe(expected);
  });

  it('ends the 16th FY with the deposit period, and asks for no minimum', () => {
    const today = '2033-07-01';

    expect(getFyProgress(buildSummary({ today }), today)).toMatchObject({
      lastDate: '2033-08-02',
      amountDue: 0,
    });
  });

  it('returns null after the deposit period', () => {
    expect(getFyProgress(buildSummary({ today: '2033-08-03' }), '2033-08-03')).toBeNull();
  });
});
