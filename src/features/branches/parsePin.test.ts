import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parsePin } from './parsePin';

describe('parsePin', () => {
  it.each(['400001', '400 001', ' 400-001\n', '400\u00a0001', '४००००१', '৪০০ ০০১', '௪௦௦௦௦௧'])(
    'reads %j as 400001',
    (text) => {
      expect(parsePin(text)).toBe('400001');
    },
  );

  it.each(['', '12345', '4000011', '040001', '०४०००१', '40000a', '4000.1', '4e0001'])(
    'rejects %j',
    (text) => {
      expect(parsePin(text)).toBeNull();
    },
  );

  it('accepts every six-digit number', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100_000, max: 999_999 }), (pin) => {
        expect(parsePin(String(pin))).toBe(String(pin));
      }),
    );
  });
});
