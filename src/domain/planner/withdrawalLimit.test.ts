import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, MEERA } from '../../../dev/demoFamily';
import {
  buildWithdrawal,
  summarizeAsha,
  summarizeMeera,
} from '../../../tests/support/plannerAccounts';
import { computeWithdrawalAllowance, computeWithdrawalLimit, isEligibleToWithdraw } from '..';

function getAllowance(overrides) {
  return computeWithdrawalAllowance(summarizeMeera(overrides).ledgerInput);
}

describe('eligibility', () => {
  it.each([
    ['2036-04-30', false],
    ['2036-05-01', true],
  ])('starts on the 18th birthday: on %s it is %s', (date, expected) => {
    expect(isEligibleToWithdraw(ASHA, date)).toBe(expected);
  });

  it.each([
    ['2034-02-27', false],
    ['2034-02-28', true],
  ])('starts on 28 February for a 29 February birthday: on %s it is %s', (date, expected) => {
    expect(isEligibleToWithdraw({ ...ASHA, dob: '2016-02-29' }, date)).toBe(expected);
  });

  it('holds at any age once 10th standard is passed', () => {
    expect(isEligibleToWithdraw({ ...ASHA, tenthPassed: true }, '2027-01-10')).toBe(true);
  });
});

describe('the limit before any withdrawal', () => {
  it("is half of the previous FY's closing balance", () => {
    expect(computeWithdrawalLimit(summarizeMeera().ledgerInput)).toBe(461_702);
  });

  it('rounds an odd balance down', () => {
    expect(computeWithdrawalLimit(summarizeAsha().ledgerInput)).toBe(314_349);
  });

  it('follows a confirmed balance', () => {
    const confirmedBalances = [{ fy: '2025-26', amount: 900_000 }];

    expect(getAllowance({ confirmedBalances }).limit).toBe(450_000);
  });

  it('is 0 in the opening FY', () => {
    expect(getAllowance({ today: '2015-03-31' })).toMatchObject({
      limit: 0,
      zeroLimitReason: 'noPreviousBalance',
    });
  });

  it.each([
    ['matured', { today: '2036-03-04' }],
    ['closed', { profile: { ...MEERA, accountCloseDate: '2027-01-10' } }],
  ])('is 0 once the account has %s', (_, overrides) => {
    expect(getAllowance(overrides)).toMatchObject({ limit: 0, zeroLimitReason: 'accountEnded' });
  });
});

describe('the limit after a withdrawal', () => {
  const withdrawals = [buildWithdrawal('2026-10-01', 100_000)];

  it('is 0 for the rest of that FY', () => {
    expect(getAllowance({ withdrawals, today: '2027-03-31' })).toMatchObject({
      limit: 0,
      zeroLimitReason: 'instalmentTaken',
    });
  });

  it.each(['2027-04-01', '2031-03-31'])('is the rest of the first limit on %s', (today) => {
    expect(getAllowance({ withdrawals, today }).limit).toBe(361_702);
  });

  it('is 0 after the fifth FY', () => {
    expect(getAllowance({ withdrawals, today: '2031-04-01' })).toMatchObject({
      limit: 0,
      zeroLimitReason: 'instalmentPeriodEnded',
    });
  });

  it("is this FY's 50% when that is smaller", () => {
    const confirmedBalances = [{ fy: '2026-27', amount: 200_000 }];

    expect(getAllowance({ withdrawals, confirmedBalances, today: '2027-04-01' }).limit).toBe(
      100_000,
    );
  });

  it.each([461_702, 600_000])('is 0 after a first withdrawal of %i', (amount) => {
    const overrides = { withdrawals: [buildWithdrawal('2026-10-01', amount)], today: '2027-04-01' };

    expect(getAllowance(overrides)).toMatchObject({ limit: 0, zeroLimitReason: 'limitUsed' });
  });

  it('ignores a withdrawal after asOfDate', () => {
    expect(getAllowance({ withdrawals, today: '2026-09-30' }).limit).toBe(461_702);
  });

  it('never lets the instalments exceed the first limit', () => {
    const percentsArbitrary = fc.array(fc.integer({ min: 1, max: 100 }), {
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(percentsArbitrary, (percents) => {
        const instalments = [];
        percents.forEach((percent, index) => {
          const today = `${2026 + index}-10-01`;
          const { limit } = getAllowance({ withdrawals: instalments, today });
          instalments.push(buildWithdrawal(today, Math.floor((limit * percent) / 100)));
        });

        const { withdrawnTotal } = getAllowance({ withdrawals: instalments, today: '2035-01-01' });
        expect(withdrawnTotal).toBeLessThanOrEqual(461_702);
      }),
    );
  });
});
