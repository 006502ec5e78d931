import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import amountVectors from '../../tests/fixtures/amount-input.json';
import { formatAmountInput, formatRupees, MAX_RUPEES, parseRupees } from '.';

const amountArbitrary = fc.integer({ min: 0, max: MAX_RUPEES });

describe('parseRupees', () => {
  it.each(amountVectors)('reads $name', ({ input, expected }) => {
    expect(parseRupees(input)).toBe(expected);
  });

  it.each(['INR 500', 'rs500', '500 Rs', 'रु. ५००', '500 रुपये', '\u200e₹\u00a0500', '500.'])(
    'reads %j as 500',
    (text) => {
      expect(parseRupees(text)).toBe(500);
    },
  );

  it.each(['500 INR', '500 रु.', 'रु॰ 500', '₨500', 'Rupees 500', '500/- रुपये', '500 Rs/-'])(
    'reads the currency mark of %j on either side',
    (text) => {
      expect(parseRupees(text)).toBe(500);
    },
  );

  it.each(['500,50', '1.500', '5 00', ',500', '0x10', '+'])('rejects the ambiguous %j', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  it.each(
    'arab arabext beng deva gujr guru knda lepc limb mlym mtei olck orya tamldec telu tibt'.split(
      ' ',
    ),
  )('reads the digits of the numbering system %s', (numberingSystem) => {
    const text = (1_234_567_890).toLocaleString('en', { numberingSystem, useGrouping: false });

    expect(parseRupees(text)).toBe(1_234_567_890);
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(amountArbitrary, (amount) => parseRupees(formatRupees(amount)) === amount),
    );
  });
});

describe('formatRupees', () => {
  it('groups digits as the en-IN locale does', () => {
    fc.assert(
      fc.property(amountArbitrary, (amount) => {
        expect(formatRupees(amount)).toBe(`₹${amount.toLocaleString('en-IN')}`);
      }),
    );
  });

  it('puts a minus sign before the rupee sign', () => {
    expect(formatRupees(-1_025)).toBe('−₹1,025');
  });
});

describe('formatAmountInput', () => {
  it.each([
    ['₹1,5000', '15,000'],
    ['₹1,50,00', '15,000'],
    ['Rs. 12500/-', '12,500'],
    ['५०००', '5,000'],
    ['₹', ''],
  ])('regroups %j as %j', (text, expected) => {
    expect(formatAmountInput(text)).toBe(expected);
  });

  it('takes a digit typed before the rupee sign', () => {
    expect(formatAmountInput('1₹50,000')).toBe('1,50,000');
  });

  it('keeps a decimal point, so that typed paise never become rupees', () => {
    const text = [...'500.50'].reduce((value, key) => formatAmountInput(`₹${value}${key}`), '');

    expect(text).toBe('500.50');
  });

  it('keeps text that is not an amount', () => {
    expect(formatAmountInput('-500')).toBe('-500');
  });
});
