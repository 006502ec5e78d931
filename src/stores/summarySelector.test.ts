import { describe, expect, it } from 'vitest';

import { ASHA, buildDeposit, DEMO_FAMILY, DEMO_TODAY } from '../../dev/demoFamily';
import { createSummarySelector } from './summarySelector';
import { changeSettings, putRecords, removeRecords } from './updates';

function selectBeforeAndAfter(update, nextDate = DEMO_TODAY) {
  const selectSummaries = createSummarySelector();
  const before = selectSummaries(DEMO_FAMILY, DEMO_TODAY);
  return { before, after: selectSummaries(update(DEMO_FAMILY), nextDate) };
}

const ashaDeposit = DEMO_FAMILY.deposits.findLast(({ profileId }) => profileId === ASHA.id);

describe('createSummarySelector', () => {
  it('returns the same list after a change of settings', () => {
    const { before, after } = selectBeforeAndAfter(changeSettings({ theme: 'dark' }));

    expect(after).toBe(before);
  });

  describe.each([
    ['an added deposit', putRecords('deposits', [buildDeposit(ASHA.id, DEMO_TODAY, 500)]), 500],
    ['an edited deposit', putRecords('deposits', [{ ...ashaDeposit, amount: 4_000 }]), -1_000],
    ['a deleted deposit', removeRecords('deposits', [ashaDeposit.id]), -5_000],
  ])('after %s', (_name, update, expectedChange) => {
    it("recomputes that account's summary", () => {
      const { before, after } = selectBeforeAndAfter(update);

      expect(after[0].ledger.balance - before[0].ledger.balance).toBe(expectedChange);
    });

    it("reuses the other account's summary", () => {
      const { before, after } = selectBeforeAndAfter(update);

      expect(after[1]).toBe(before[1]);
    });
  });

  it('recomputes after a change of rate', () => {
    const rateEntry = { id: 'rate-1', effectiveFrom: '2023-04-01', ratePercent: 9 };
    const { before, after } = selectBeforeAndAfter(putRecords('rateEntries', [rateEntry]));

    expect(after[1].ledger.balance).toBeGreaterThan(before[1].ledger.balance);
  });

  it('recomputes on another date', () => {
    const { before, after } = selectBeforeAndAfter((data) => data, '2027-04-01');

    expect(after[1].ledger.balance).toBeGreaterThan(before[1].ledger.balance);
  });
});
