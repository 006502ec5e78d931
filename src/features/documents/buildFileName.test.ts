import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildFileName } from './buildFileName';

const partsArbitrary = fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));

it.each([
  ['Asha  Rao', 'Tanaya-Asha-Rao.pdf'],
  ['../x', 'Tanaya-x.pdf'],
  ['=1+1', 'Tanaya-1-1.pdf'],
  ['<b>', 'Tanaya-b.pdf'],
  ['🌸', 'Tanaya.pdf'],
  ['लक्ष्मी शर्मा', 'Tanaya-लक्ष्मी-शर्मा.pdf'],
  ['लक्\u200Dष्मी', 'Tanaya-लक्ष्मी.pdf'],
])('names a file for %j %s', (name, expectedFileName) => {
  expect(buildFileName(['Tanaya', name], 'pdf')).toBe(expectedFileName);
});

it('keeps the date after the longest name', () => {
  const parts = ['Tanaya', 'statement', 'आ'.repeat(40), '2027-01-10'];

  expect(buildFileName(parts, 'xlsx')).toMatch(/आ-2027-01-10\.xlsx$/);
});

it('stays within 255 bytes', () => {
  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const fileName = buildFileName([...parts, 'आ'.repeat(100)], 'xlsx');
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});

it('yields only words and hyphens before the extension', () => {
  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      expect(buildFileName(['Tanaya', ...parts], 'pdf')).toMatch(
        /^Tanaya[\p{L}\p{M}\p{N}-]*\.pdf$/u,
      );
    }),
  );
});
