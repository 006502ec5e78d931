import { describe, expect, it } from 'vitest';

import { toTitleCase } from './titleCase';

describe('toTitleCase', () => {
  it.each([
    ['words', 'STOCK EXCHANGE', 'Stock Exchange'],
    ['listed acronyms', 'MIDC AREA', 'MIDC Area'],
    ['acronyms with no vowel', 'CRPF CAMP', 'CRPF Camp'],
    ['acronyms that a mixed-case source marks', 'IFTM University', 'IFTM University'],
    ['contractions', 'STN RD', 'Stn Rd'],
    ['Roman numerals', 'PHASE III', 'Phase III'],
    ['ordinals', '8TH MAIN', '8th Main'],
    ['minor words', 'JAMMU AND KASHMIR', 'Jammu and Kashmir'],
    ['possessives', "ST. MARY'S SCHOOL", "St. Mary's School"],
    ['joined words', 'KPColony', 'KP Colony'],
  ])('formats %s', (_, text, expected) => {
    expect(toTitleCase(text)).toBe(expected);
  });
});
