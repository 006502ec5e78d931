import { describe, expect, it } from 'vitest';

import { parseRate } from '.';

describe('parseRate', () => {
  it.each(['8.2', ' 8.20 %', '8,2', '८.२'])('reads %j as 8.2', (text) => {
    expect(parseRate(text)).toBe(8.2);
  });

  it('accepts every rate from 0.01 to 20 with two decimals', () => {
    const texts = Array.from({ length: 2_000 }, (_, index) => ((index + 1) / 100).toFixed(2));

    expect(texts.filter((text) => parseRate(text) === null)).toEqual([]);
  });

  it.each(['', '0', '20.01', '8.125', '-1', '1e1', '8.2.1'])('rejects %j', (text) => {
    expect(parseRate(text)).toBeNull();
  });
});
