import { describe, expect, it } from 'vitest';

import { buildDirectionsUrl } from './buildDirectionsUrl';

const OFFICE = {
  name: 'Town Hall',
  pin: '400001',
  lat: 18.9421,
  lng: 72.8354,
  isApproximate: false,
};
const APPROXIMATE_OFFICE = { ...OFFICE, isApproximate: true };

describe('buildDirectionsUrl', () => {
  it.each([
    ['android', 'geo:18.9421,72.8354?q=18.9421,72.8354(Town%20Hall%20Post%20Office)'],
    ['ios', 'https://maps.apple.com/?daddr=18.9421,72.8354'],
  ])("sends a branch's own point on %s", (platform, expected) => {
    expect(buildDirectionsUrl(OFFICE, platform)).toBe(expected);
  });

  it.each([
    ['android', 'geo:0,0?q=Town%20Hall%20Post%20Office%2C%20400001'],
    ['ios', 'https://maps.apple.com/?q=Town%20Hall%20Post%20Office%2C%20400001'],
  ])('sends the name and PIN in place of an approximate point on %s', (platform, expected) => {
    expect(buildDirectionsUrl(APPROXIMATE_OFFICE, platform)).toBe(expected);
  });

  it('sends the name and PIN when the branch has no point', () => {
    const office = { ...OFFICE, lat: undefined, lng: undefined };
    expect(buildDirectionsUrl(office, 'android')).toMatch(/^geo:0,0\?q=Town%20Hall.*400001$/);
  });

  it("keeps an ampersand in the bank's name inside the query", () => {
    const branch = { ...APPROXIMATE_OFFICE, name: 'Fort', bankName: 'Punjab & Sind Bank' };
    const { searchParams } = new URL(buildDirectionsUrl(branch, 'ios'));
    expect([...searchParams]).toEqual([['q', 'Punjab & Sind Bank Fort, 400001']]);
  });

  it('keeps parentheses in the name from ending the Android label', () => {
    const url = buildDirectionsUrl({ ...OFFICE, name: 'Santacruz (West)' }, 'android');
    expect(url).toMatch(/\(Santacruz%20West%20Post%20Office\)$/);
  });
});
