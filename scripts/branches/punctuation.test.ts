import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizePunctuation, sanitizeText } from './punctuation';

describe('sanitizeText', () => {
  it('returns printable ASCII for any input', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(sanitizeText(text)).toMatch(/^[ -~]*$/);
      }),
    );
  });

  it('removes a wrongly decoded non-breaking space', () => {
    expect(sanitizeText('DHARAPURAM┬á')).toBe('DHARAPURAM');
  });
});

describe('normalizePunctuation', () => {
  it.each([
    ['spaces parentheses', 'Sukadi( Khairi)', 'Sukadi (Khairi)'],
    ['closes a truncated parenthesis', 'Tarapur (Cachar', 'Tarapur (Cachar)'],
    ['spaces commas', 'Fort ,,Mumbai,', 'Fort, Mumbai'],
    ['separates a number from a word', 'Sector46', 'Sector 46'],
    ['punctuates initials', 'R K Puram', 'R.K. Puram'],
    ['separates initials from a word', 'T.Sodam', 'T. Sodam'],
    ['removes a final period', 'Laxmi Puri.', 'Laxmi Puri'],
  ])('%s', (_, text, expected) => {
    expect(normalizePunctuation(text)).toBe(expected);
  });
});
