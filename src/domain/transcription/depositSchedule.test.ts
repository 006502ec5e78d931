import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, ASHA_DEPOSITS, DEMO_TODAY } from '../../../dev/demoFamily';
import { addDays, getDayOfMonth, getMonth } from '../dates';
import { getDefaultSchedule, listScheduleDates, type DepositSchedule } from './depositSchedule';

const ACCOUNT = { profile: ASHA, deposits: [], withdrawals: [], confirmedBalances: [] };
const DEFAULT_SCHEDULE = getDefaultSchedule(ACCOUNT, DEMO_TODAY);

const dateArbitrary = fc.nat(1_200).map((dayCount) => addDays('2019-01-01', dayCount));
const scheduleArbitrary = fc.record<DepositSchedule>({
  mode: fc.constantFrom('monthly', 'yearly'),
  dayOfMonth: fc.integer({ min: 1, max: 31 }),
  month: fc.integer({ min: 1, max: 12 }),
  startDate: dateArbitrary,
  endDate: dateArbitrary,
});

function listDatesDayByDay({ mode, dayOfMonth, month, startDate, endDate }: DepositSchedule) {
  const dates = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const day = getDayOfMonth(date);
    const isLastDay = getDayOfMonth(addDays(date, 1)) === 1;
    const matchesDay = day === dayOfMonth || (isLastDay && day < dayOfMonth);
    if (matchesDay && (mode === 'monthly' || getMonth(date) === month)) dates.push(date);
  }
  return dates;
}

describe('listScheduleDates', () => {
  it('returns to the 31st after a short month', () => {
    const range = { startDate: '2020-01-01', endDate: '2020-04-30' };

    expect(listScheduleDates({ ...DEFAULT_SCHEDULE, ...range, dayOfMonth: 31 })).toEqual([
      '2020-01-31',
      '2020-02-29',
      '2020-03-31',
      '2020-04-30',
    ]);
  });

  it('equals a day-by-day search for any schedule', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        expect(listScheduleDates(schedule)).toEqual(listDatesDayByDay(schedule));
      }),
    );
  });
});

describe('getDefaultSchedule', () => {
  it('repeats on the opening day from the opening until today', () => {
    expect(listScheduleDates(DEFAULT_SCHEDULE)).toEqual(ASHA_DEPOSITS.map(({ date }) => date));
  });

  it('ends on the last deposit day once that has passed', () => {
    expect(getDefaultSchedule(ACCOUNT, '2040-01-01').endDate).toBe('2033-08-02');
  });

  it('starts on the day after the latest confirmed balance', () => {
    const confirmedBalances = ['2025-26', '2020-21'].map((fy) => ({
      id: fy,
      profileId: ASHA.id,
      fy,
      amount: 1_000,
    }));

    expect(getDefaultSchedule({ ...ACCOUNT, confirmedBalances }, DEMO_TODAY).startDate).toBe(
      '2026-04-01',
    );
  });
});
