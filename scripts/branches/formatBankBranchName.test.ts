import { describe, expect, it } from 'vitest';

import { formatBankBranchName } from './formatBankBranchName';

function formatName(name, city = 'PUNE', district = city) {
  return formatBankBranchName({ name, city, district });
}

describe('formatBankBranchName', () => {
  it.each([
    ['RICHHA BR., DIST. BAREILLY, U.P.', 'Richha'],
    ['KARWAR ┬û KARNATAKA', 'Karwar'],
    ['ALTHAN BRANCH, SURAT', 'Althan, Surat'],
    ['VILLAGE DHIGAWA DISTT-BHIWANI', 'Dhigawa'],
    ['CANARA BANK DINDORI', 'Dindori'],
    ['NOIDA SECTOR 18, NOIDA', 'Noida Sector 18'],
  ])('removes redundant text from %s', (name, expected) => {
    expect(formatName(name)).toBe(expected);
  });

  it.each([
    ['PUNE DISTRICT COURT', 'Pune District Court'],
    ['UNIVERSITY OF RAJASTHAN', 'University of Rajasthan'],
    ['PATNA MAIN BRANCH', 'Patna Main Branch'],
    ['SECTOR 17-C', 'Sector 17-C'],
  ])('keeps every word of %s', (name, expected) => {
    expect(formatName(name)).toBe(expected);
  });

  it('expands abbreviations', () => {
    expect(formatName('RLY. RD EXTN CTR')).toBe('Railway Road Extension Counter');
  });

  it('moves a leading city after the locality', () => {
    expect(formatName('BANGALORE-AKSHAY NAGAR', 'BANGALORE')).toBe('Akshay Nagar, Bangalore');
  });

  it('keeps a village before its district', () => {
    expect(formatName('GUTUA,RANCHI', 'GUTUA', 'RANCHI')).toBe('Gutua, Ranchi');
  });

  it('uses the city when the name has no place in it', () => {
    expect(formatName('BRANCH')).toBe('Pune');
  });
});
