import fc from 'fast-check';
import { expect, it } from 'vitest';

import { OFFICIAL_RATES } from '@/data/rates';

import { addDays, computeAccountLedger, findOverdrawnFy, getFyOfDate, sumAmounts } from '.';

// These dates span both cutoff days and several rates.
const OPEN_DATE = '2015-11-20';
const CLOSE_DATE = '2020-09-15';
const DATES = Array.from({ length: 1_761 }, (_, dayCount) => addDays(OPEN_DATE, dayCount));

/** Applies the Scheme's rules one day at a time, from the opening to the closure. */
function simulateAccount({ deposits, withdrawals }) {
  const closings = [];
  let overdrawnFy = null;
  let balance = 0;
  let lowestBalance = 0;
  let interestUnits = 0;
  for (const [index, date] of DATES.entries()) {
    const nextDate = DATES[index + 1] ?? CLOSE_DATE;
    const sumDay = (entries) => sumAmounts(entries.filter((entry) => entry.date === date));
    balance += sumDay(deposits) - sumDay(withdrawals);
    if (balance < 0) overdrawnFy ??= getFyOfDate(date);

    const cutoffDay = date >= '2016-04-01' && date <= '2019-12-31' ? '10' : '05';
    lowestBalance = date.endsWith(cutoffDay) ? balance : Math.min(lowestBalance, balance);
    if (nextDate.endsWith('-01')) {
      const { ratePercent } = OFFICIAL_RATES.rates.findLast((rate) => rate.effectiveFrom <= date);
      interestUnits += lowestBalance * Math.round(ratePercent * 100);
    }
    if (nextDate.endsWith('-04-01') || nextDate === CLOSE_DATE) {
      balance += Math.round(interestUnits / 120_000);
      interestUnits = 0;
      closings.push(balance);
    }
  }
  return { closings, overdrawnFy };
}

// Few distinct dates put deposits and withdrawals in the same month, and on the same day.
const dateArbitrary = fc.oneof(
  fc.constantFrom(...DATES),
  fc.constantFrom(...DATES.filter((date) => /^20(16-0[34]|20-01)-(0[56]|1[01]|31)$/.test(date))),
);

function createEntriesArbitrary(maxLength) {
  const amount = fc.integer({ min: 1, max: 200 }).map((stepCount) => stepCount * 50);
  return fc.array(fc.record({ date: dateArbitrary, amount }), { maxLength, size: 'max' });
}

const inputArbitrary = fc
  .record({ deposits: createEntriesArbitrary(30), withdrawals: createEntriesArbitrary(8) })
  .map((entries) => ({
    ...entries,
    accountOpenDate: OPEN_DATE,
    accountCloseDate: CLOSE_DATE,
    asOfDate: CLOSE_DATE,
    confirmedBalances: [],
    rates: OFFICIAL_RATES.rates,
  }));

it('closes each FY at the balance of a day-by-day simulation', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const closings = computeAccountLedger(input).rows.map((row) => row.closing);

      expect(closings).toEqual(simulateAccount(input).closings);
    }),
  );
});

it('finds the FY in which a day-by-day simulation is first overdrawn', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(findOverdrawnFy(input)).toBe(simulateAccount(input).overdrawnFy);
    }),
  );
});
