import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';

import { ASHA, buildDeposit, DEMO_FAMILY, MEERA } from '../../../dev/demoFamily';
import { summarizeAccounts } from '../../../tests/support/documents';
import {
  addDays,
  computeTaxSummary,
  getDefaultTaxFy,
  getMonthIndex,
  listAssumedRatePeriods,
  listStatementEntries,
  listTaxFys,
  sumAmounts,
} from '..';

const WITHDRAWAL = { id: 'fees', profileId: MEERA.id, date: '2026-10-01', amount: 1_000 };

describe('listStatementEntries', () => {
  function listEntries(collections) {
    return listStatementEntries(summarizeAccounts({ profiles: [MEERA], ...collections })[0]);
  }

  it("sorts by date, with a day's deposits before its withdrawal", () => {
    const deposits = ['2026-11-01', '2026-10-01'].map((date) =>
      buildDeposit(MEERA.id, date, 5_000),
    );
    const entries = listEntries({ deposits, withdrawals: [WITHDRAWAL] });

    expect(entries.map(({ date, kind }) => [date, kind])).toEqual([
      ['2026-10-01', 'deposit'],
      ['2026-10-01', 'withdrawal'],
      ['2026-11-01', 'deposit'],
    ]);
  });

  it.each([
    [500, 'arrears'],
    [5_000, 'depositWithArrears'],
  ])('classifies ₹%i that revives two FYs as %s', (amount, kind) => {
    const revivedFys = ['2020-21', '2021-22'];
    const deposits = [buildDeposit(MEERA.id, '2026-05-02', amount, { revivedFys })];

    expect(listEntries({ deposits })[0].kind).toBe(kind);
  });

  it('omits an entry dated after today, as the ledger does', () => {
    expect(listEntries({ deposits: [buildDeposit(MEERA.id, '2027-01-11', 500)] })).toEqual([]);
  });
});

describe('listAssumedRatePeriods', () => {
  function listPeriods(today, rateEntries = []) {
    const [{ ledger }] = summarizeAccounts({ ...DEMO_FAMILY, rateEntries }, today);
    const official = { ...OFFICIAL_RATES, confirmedThrough: '2026-12-31' };
    return listAssumedRatePeriods(ledger.rows, official, rateEntries);
  }

  function buildPeriod(firstDate, lastDate, ratePercent) {
    return {
      firstMonth: getMonthIndex(firstDate),
      lastMonth: getMonthIndex(lastDate),
      ratePercent,
    };
  }

  it('is empty until an unconfirmed month is complete', () => {
    expect(listPeriods('2027-01-31')).toEqual([]);
  });

  it('joins consecutive months across FYs', () => {
    expect(listPeriods('2027-06-10')).toEqual([buildPeriod('2027-01-01', '2027-05-01', 8.2)]);
  });

  it('skips a quarter that the user confirmed', () => {
    const rateEntries = [{ id: 'rate', effectiveFrom: '2027-04-01', ratePercent: 7.9 }];

    expect(listPeriods('2027-09-10', rateEntries)).toEqual([
      buildPeriod('2027-01-01', '2027-03-01', 8.2),
      buildPeriod('2027-07-01', '2027-08-01', 7.9),
    ]);
  });
});

describe('computeTaxSummary', () => {
  const demoAccounts = summarizeAccounts(DEMO_FAMILY);

  it("adds every daughter's deposits of the FY", () => {
    expect(computeTaxSummary(demoAccounts, '2025-26').deductible).toBe(120_000);
  });

  it('caps the deduction across daughters', () => {
    const deposits = [ASHA, MEERA].map(({ id }) => buildDeposit(id, '2026-04-04', 100_000));
    const summary = computeTaxSummary(summarizeAccounts({ ...DEMO_FAMILY, deposits }), '2026-27');

    expect(summary).toMatchObject({ deposited: 200_000, deductible: 150_000 });
  });

  it.each([
    ['2025-26', 'section80C'],
    ['2026-27', 'section123'],
  ])('cites for FY %s %s', (fy, section) => {
    expect(computeTaxSummary(demoAccounts, fy).section).toBe(section);
  });

  it('omits an account that was not yet open', () => {
    const { accounts } = computeTaxSummary(demoAccounts, '2016-17');

    expect(accounts.map(({ profile }) => profile.name)).toEqual(['Meera']);
  });

  it('does not count a balance brought forward as deposits', () => {
    const confirmedBalances = [{ id: 'c', profileId: MEERA.id, fy: '2025-26', amount: 900_000 }];
    const accounts = summarizeAccounts({ profiles: [MEERA], confirmedBalances });

    expect(computeTaxSummary(accounts, '2025-26')).toMatchObject({
      deposited: 0,
      accounts: [{ total: null }],
    });
  });

  it('does not list withdrawals', () => {
    const accounts = summarizeAccounts({ ...DEMO_FAMILY, withdrawals: [WITHDRAWAL] });

    expect(computeTaxSummary(accounts, '2026-27').accounts[1].entries).toEqual([]);
  });

  it('lists each deposit in exactly the FY whose total counts it', () => {
    const depositArbitrary = fc
      .tuple(fc.constantFrom(ASHA.id, MEERA.id), fc.nat(3_000), fc.integer({ min: 1, max: 100 }))
      .map(([id, day, steps]) => buildDeposit(id, addDays(ASHA.accountOpenDate, day), steps * 50));

    fc.assert(
      fc.property(fc.array(depositArbitrary), (deposits) => {
        const accounts = summarizeAccounts({ ...DEMO_FAMILY, deposits });
        for (const fy of listTaxFys(accounts)) {
          const summary = computeTaxSummary(accounts, fy);
          const expectedTotal = sumAmounts(deposits.filter((deposit) => deposit.fy === fy));
          expect(summary.deposited).toBe(expectedTotal);
          expect(sumAmounts(summary.accounts.flatMap(({ entries }) => entries))).toBe(
            expectedTotal,
          );
        }
      }),
    );
  });
});

describe('getDefaultTaxFy', () => {
  it('is the newest FY with a deposit', () => {
    expect(getDefaultTaxFy(summarizeAccounts(DEMO_FAMILY, '2027-06-01'))).toBe('2026-27');
  });

  it('is the current FY when there are no deposits', () => {
    expect(getDefaultTaxFy(summarizeAccounts({ profiles: [ASHA] }))).toBe('2026-27');
  });
});
