import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../dates';
import { formatDateInput, hasAllDateDigits, parseDayFirstDate } from './dayFirstDate';

const dateArbitrary = fc.nat(36_000).map((dayCount) => addDays('2000-01-01', dayCount));

function toDigits(date: string) {
  return date.split('-').reverse().join('');
}

describe('parseDayFirstDate', () => {
  it.each([
    '03042019',
    '030419',
    '3/4/2019',
    '03-04-19',
    '03.04.2019',
    ' 3 / 4 / 2019 ',
    '3 4 2019',
    '03-Apr-2019',
    '3 April, 2019',
    '3rd April 2019',
    '03APR2019',
    '2019-04-03',
    '०३/०४/२०१९',
    '\u200e০৩০৪২০১৯',
  ])('reads %j as 3 April 2019', (text) => {
    expect(parseDayFirstDate(text).date).toBe('2019-04-03');
  });

  it.each(['31022019', '29/02/2019', '31/04/2019', '04/13/2019', '00/04/2019', '03/04/0019'])(
    'reports %j as impossible',
    (text) => {
      expect(parseDayFirstDate(text).problem).toBe('impossibleDate');
    },
  );

  it.each(['', '0304', '3042019', '03/04/201', '03/04/20195', 'yesterday'])(
    'reports %j as not a date',
    (text) => {
      expect(parseDayFirstDate(text).problem).toBe('notADate');
    },
  );

  it('reads any date with any separator, padding and year length', () => {
    const separatorArbitrary = fc.constantFrom('/', '-', '.', ' ');
    fc.assert(
      fc.property(
        dateArbitrary,
        separatorArbitrary,
        fc.boolean(),
        fc.boolean(),
        (date, separator, isPadded, isYearShort) => {
          const [year = '', ...monthAndDay] = date.split('-');
          const dayAndMonth = monthAndDay.reverse().map((part) => (isPadded ? part : Number(part)));
          const text = [...dayAndMonth, isYearShort ? year.slice(2) : year].join(separator);

          expect(parseDayFirstDate(text).date).toBe(date);
        },
      ),
    );
  });

  it('accepts a day and month only if the calendar has them', () => {
    const yearArbitrary = fc.integer({ min: 2014, max: 2060 });
    fc.assert(
      fc.property(fc.nat(33), fc.nat(14), yearArbitrary, (day, month, year) => {
        const monthLength = new Date(Date.UTC(year, month, 0)).getUTCDate();
        const exists = month >= 1 && month <= 12 && day >= 1 && day <= monthLength;

        expect(parseDayFirstDate(`${day}/${month}/${year}`).date !== null).toBe(exists);
      }),
    );
  });
});

describe('formatDateInput', () => {
  it('turns any date typed digit by digit into DD/MM/YYYY', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const text = [...toDigits(date)].reduce(
          (typed, digit) => formatDateInput(typed + digit),
          '',
        );

        expect(text).toBe(date.split('-').reverse().join('/'));
      }),
    );
  });

  it.each(['03/04/', '03/', '0/04/2019', '03/4/2019', '3.4.19'])('leaves %j as edited', (text) => {
    expect(formatDateInput(text)).toBe(text);
  });
});

describe('hasAllDateDigits', () => {
  it('waits for the last digit of the year', () => {
    expect(['03/04/20', '03/04/201', '03/04/2019'].map(hasAllDateDigits)).toEqual([
      false,
      false,
      true,
    ]);
  });
});
