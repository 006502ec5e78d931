import { describe, expect, it } from 'vitest';

import { formatOfficeName } from './formatOfficeName';

describe('formatOfficeName', () => {
  it.each([
    ['Kothimir B.O', 'Kothimir'],
    ['Bazargate SO', 'Bazargate'],
    ['tendua bo', 'Tendua'],
    ['Chinchvan B. O.', 'Chinchvan'],
    ['Hanumpalli B O', 'Hanumpalli'],
    ['Gondal Ram Dwar ND TSO', 'Gondal Ram Dwar'],
    ['Baramuri Sub Post Office', 'Baramuri'],
    ['Barahet (Mihona)B.O', 'Barahet (Mihona)'],
  ])('removes the suffix of %s', (sourceName, expected) => {
    expect(formatOfficeName(sourceName, 'branch')).toBe(expected);
  });

  it.each([
    ['Town Hall SO Mumbai', 'Town Hall'],
    ['Alur S.O (Kurnool)', 'Alur'],
    ['Raun B.O (Alauli S.O)', 'Raun'],
  ])('removes the qualifier after the suffix of %s', (sourceName, expected) => {
    expect(formatOfficeName(sourceName, 'sub')).toBe(expected);
  });

  it.each(['Sohna', 'Bokaro', 'Finger Post', 'Housing Board Colony'])(
    'keeps %s, which only resembles a suffix',
    (sourceName) => {
      expect(formatOfficeName(sourceName, 'sub')).toBe(sourceName);
    },
  );

  it.each([
    ['Leh HO', 'Leh H.O.'],
    ['PRAYAGRAJ HPO', 'Prayagraj H.O.'],
    ['Goalpara Head Post Office', 'Goalpara H.O.'],
    ['Mumbai GPO', 'Mumbai G.P.O.'],
    ['Indore G.P.O.', 'Indore G.P.O.'],
  ])('gives the head office %s a standard suffix', (sourceName, expected) => {
    expect(formatOfficeName(sourceName, 'head')).toBe(expected);
  });
});
