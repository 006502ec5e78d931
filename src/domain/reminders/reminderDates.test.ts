import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ASHA, MEERA } from '../../../dev/demoFamily';
import {
  computeAccountLedger,
  countDaysBetween,
  getDayOfMonth,
  getNextReminderDate,
  listUpcomingReminders,
  REMINDER_DAYS_OF_MONTH,
  REMINDER_LEAD_DAYS,
  toIsoDate,
} from '..';

const FIELDS = { id: 'reminder', profileId: ASHA.id, enabled: true, scheduledIds: [] };
const buildAnnual = (leadDays) => ({ ...FIELDS, kind: 'annual', leadDays });
const buildMonthly = (dayOfMonth) => ({ ...FIELDS, kind: 'monthly', dayOfMonth });
const FY_START = { ...FIELDS, kind: 'fyStart' };
const NOW = new Date('2027-01-10T12:00');

describe('getNextReminderDate', () => {
  it.each([
    [buildAnnual(30), '2027-03-01'],
    [buildAnnual(15), '2027-03-16'],
    [buildAnnual(7), '2027-03-24'],
    [buildMonthly(4), '2027-02-04'],
    [FY_START, '2027-04-01'],
  ])('dates reminder %# on its next occurrence', (reminder, expected) => {
    expect(getNextReminderDate(reminder, ASHA, NOW)).toBe(expected);
  });

  it('is today before the firing hour', () => {
    expect(getNextReminderDate(FY_START, ASHA, new Date('2027-04-01T09:59'))).toBe('2027-04-01');
  });

  it('is the following occurrence from the firing hour on', () => {
    expect(getNextReminderDate(FY_START, ASHA, new Date('2027-04-01T10:00'))).toBe('2028-04-01');
  });

  it('moves from December into the next year', () => {
    const now = new Date('2027-12-02T10:00');

    expect(getNextReminderDate(buildMonthly(2), ASHA, now)).toBe('2028-01-02');
  });

  it('includes the last day of the deposit period', () => {
    const now = new Date('2033-07-20T12:00');

    expect(getNextReminderDate(buildMonthly(2), ASHA, now)).toBe('2033-08-02');
  });

  it('is null when the next occurrence follows the deposit period', () => {
    expect(getNextReminderDate(buildMonthly(3), ASHA, new Date('2033-07-20T12:00'))).toBeNull();
  });

  it('is null for a closed account', () => {
    const account = { ...ASHA, accountCloseDate: '2027-01-05' };

    expect(getNextReminderDate(buildAnnual(30), account, NOW)).toBeNull();
  });

  const nowArbitrary = fc.date({ min: NOW, max: new Date('2032-01-01'), noInvalidDate: true });

  it('precedes 31 March by leadDays, in leap years too', () => {
    fc.assert(
      fc.property(nowArbitrary, fc.constantFrom(...REMINDER_LEAD_DAYS), (now, leadDays) => {
        const date = getNextReminderDate(buildAnnual(leadDays), ASHA, now);
        expect(countDaysBetween(date, `${date.slice(0, 4)}-03-31`)).toBe(leadDays);
      }),
    );
  });

  it('falls on dayOfMonth within the coming month', () => {
    fc.assert(
      fc.property(nowArbitrary, fc.constantFrom(...REMINDER_DAYS_OF_MONTH), (now, dayOfMonth) => {
        const date = getNextReminderDate(buildMonthly(dayOfMonth), ASHA, now);
        expect(getDayOfMonth(date)).toBe(dayOfMonth);
        expect(new Date(`${date}T10:00`).getTime()).toBeGreaterThan(now.getTime());
        expect(countDaysBetween(toIsoDate(now), date)).toBeLessThanOrEqual(31);
      }),
    );
  });
});

describe('listUpcomingReminders', () => {
  const profiles = [ASHA, MEERA];

  it("orders every daughter's reminders by date", () => {
    const reminders = [FY_START, { ...buildAnnual(30), profileId: MEERA.id }];

    expect(listUpcomingReminders({ reminders, profiles }, NOW)).toMatchObject([
      { profile: MEERA, date: '2027-03-01' },
      { profile: ASHA, date: '2027-04-01' },
    ]);
  });

  it('leaves out a disabled reminder', () => {
    const reminders = [{ ...FY_START, enabled: false }];

    expect(listUpcomingReminders({ reminders, profiles }, NOW)).toEqual([]);
  });
});

it('gains the ₹5.4 lakh that the 1 April reminder states', () => {
  const computeMaturity = (getDepositDate) =>
    computeAccountLedger({
      accountOpenDate: '2026-04-01',
      asOfDate: '2047-04-01',
      deposits: Array.from({ length: 15 }, (_, index) => ({
        date: getDepositDate(2026 + index),
        amount: 150_000,
      })),
      withdrawals: [],
      confirmedBalances: [],
      rates: [{ effectiveFrom: '2026-04-01', ratePercent: 8.2 }],
    }).balance;

  const gain =
    computeMaturity((year) => `${year}-04-05`) - computeMaturity((year) => `${year + 1}-03-31`);

  expect((gain / 100_000).toFixed(1)).toBe('5.4');
});
