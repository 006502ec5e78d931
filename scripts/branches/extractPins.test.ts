import { describe, expect, it } from 'vitest';

import { extractPins } from './extractPins';

describe('extractPins', () => {
  it.each(['FORT, MUMBAI-400001', 'MUMBAI 400 001.', 'MAHARASHTRA400001'])(
    'reads the PIN in %s',
    (address) => {
      expect(extractPins(address)).toEqual(['400001']);
    },
  );

  it('ignores six digits inside a phone number', () => {
    expect(extractPins('FORT, PHONE 9820400001')).toEqual([]);
  });

  it('lists the last candidate first', () => {
    expect(extractPins('PLOT 101 400 001')).toEqual(['400001', '101400']);
  });
});
