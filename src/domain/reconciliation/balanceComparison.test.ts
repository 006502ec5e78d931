import { describe, expect, it } from 'vitest';

import { ASHA, ASHA_DEPOSITS, buildDeposit } from '../../../dev/demoFamily';
import {
  buildConfirmation,
  buildSummary,
  MEERA_SUMMARY,
} from '../../../tests/support/accountFixtures';
import { compareBalance, getClosingBalanceDate, listDefaultsClearedBy, listMatchableFys } from '..';

const FY = '2025-26';
const PROFILE = { ...ASHA, accountOpenDate: '2025-04-01' };
const DEPOSIT = buildDeposit(PROFILE.id, '2025-04-02', 150_000);

describe('listMatchableFys', () => {
  it('lists past FYs, newest first', () => {
    const account = buildSummary({ profile: { ...ASHA, accountOpenDate: '2024-03-31' } });

    expect(listMatchableFys(account)).toEqual(['2025-26', '2024-25', '2023-24']);
  });

  it('is empty during the first FY', () => {
    const account = buildSummary({ profile: { ...ASHA, accountOpenDate: '2026-04-01' } });

    expect(listMatchableFys(account)).toEqual([]);
  });
});

it("dates a closed account's last balance on its closing date", () => {
  const profile = { ...ASHA, accountCloseDate: '2025-09-15' };

  expect(getClosingBalanceDate(profile, FY)).toBe('2025-09-15');
});

describe('compareBalance', () => {
  it('finds no difference from the computed closing', () => {
    const account = buildSummary({ profile: PROFILE, deposits: [DEPOSIT] });

    expect(compareBalance(account, FY, 162_300)).toMatchObject({ difference: 0, cause: null });
  });

  it("ignores the FY's own confirmed balance", () => {
    const confirmedBalances = [buildConfirmation(FY, 600_000)];
    const account = buildSummary({ deposits: ASHA_DEPOSITS, confirmedBalances });

    expect(compareBalance(account, FY, 600_000).computedBalance).toBe(628_699);
  });

  it('builds on an earlier confirmed balance', () => {
    const account = buildSummary({ confirmedBalances: [buildConfirmation('2024-25', 100_000)] });

    expect(compareBalance(account, FY, 0).computedBalance).toBe(108_200);
  });

  it("compares a closed account's last FY with its payout", () => {
    const profile = { ...PROFILE, accountCloseDate: '2025-10-01' };
    const account = buildSummary({ profile, deposits: [DEPOSIT] });

    expect(compareBalance(account, FY, 156_150).difference).toBe(0);
  });

  it('rejects an FY before the account opened', () => {
    expect(() => compareBalance(buildSummary({ profile: PROFILE }), '2020-21', 0)).toThrow(
      RangeError,
    );
  });
});

describe('listDefaultsClearedBy', () => {
  it('lists the empty defaulted FYs before money brought forward', () => {
    expect(listDefaultsClearedBy(MEERA_SUMMARY, { fy: FY, amount: 923_404 + 250 })).toEqual([
      '2020-21',
      '2021-22',
    ]);
  });

  it('is empty for a smaller adjustment', () => {
    expect(listDefaultsClearedBy(MEERA_SUMMARY, { fy: FY, amount: 923_404 + 249 })).toEqual([]);
  });
});
