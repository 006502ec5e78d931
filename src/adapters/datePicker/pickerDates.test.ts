import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays, toIsoDate } from '@/domain';

import { toPickerDates } from './pickerDates';

const dateArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((count) => addDays('2000-01-01', count));

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('toPickerDates', () => {
  it.each([
    ['Asia/Kolkata', '2018-05-01T06:30:00.000Z'],
    ['America/Los_Angeles', '2018-05-01T19:00:00.000Z'],
  ])('passes local noon in %s', (timeZone, expectedInstant) => {
    vi.stubEnv('TZ', timeZone);
    expect(toPickerDates({ value: '2018-05-01' }).value.toISOString()).toBe(expectedInstant);
  });

  it('keeps every calendar date east of UTC', () => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const dates = toPickerDates({ value: date, minimumDate: date, maximumDate: date });
        expect(Object.values(dates).map(toIsoDate)).toEqual([date, date, date]);
      }),
    );
  });

  it('omits a minimum that is after the maximum', () => {
    const range = { minimumDate: '2027-02-01', maximumDate: '2027-01-10' };
    expect(toPickerDates({ value: '2027-01-10', ...range }).minimumDate).toBeUndefined();
  });
});
