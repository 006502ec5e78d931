import { describe, expect, it } from 'vitest';

import { cleanCoordinates } from './cleanCoordinates';

function createOffice(lat, lng, overrides = {}) {
  const area = { district: 'Pune', state: 'Maharashtra' };
  return {
    name: 'Office',
    pin: '411001',
    officeKind: 'sub',
    point: { lat, lng },
    ...area,
    ...overrides,
  };
}

const NEARBY_OFFICES = [createOffice(18.5, 73.8), createOffice(18.51, 73.81)];

function cleanFirstPoint(...offices) {
  return cleanCoordinates(offices).offices[0].point;
}

describe('cleanCoordinates', () => {
  it('keeps a point near the other offices of its PIN', () => {
    const office = createOffice(18.6, 73.9);
    expect(cleanFirstPoint(office, ...NEARBY_OFFICES)).toEqual(office.point);
  });

  it('fixes swapped axes', () => {
    expect(cleanFirstPoint(createOffice(73.8, 18.5))).toEqual({ lat: 18.5, lng: 73.8 });
  });

  it.each([
    [0, 0],
    [51.5, 73.8],
  ])('drops %d,%d, which is outside India', (lat, lng) => {
    expect(cleanFirstPoint(createOffice(lat, lng))).toBeUndefined();
  });

  it('drops a point shared by five offices', () => {
    expect(cleanFirstPoint(...Array(5).fill(createOffice(18.5, 73.8)))).toBeUndefined();
  });

  it('keeps a point shared by four offices', () => {
    expect(cleanFirstPoint(...Array(4).fill(createOffice(18.5, 73.8)))).toBeDefined();
  });

  it('drops a point 220 km from its district median', () => {
    const office = createOffice(20.5, 73.8, { pin: '411002' });
    expect(cleanFirstPoint(office, ...NEARBY_OFFICES)).toBeUndefined();
  });

  it('keeps a point 220 km from its district median in Ladakh', () => {
    const offices = [createOffice(20.5, 73.8, { pin: '411002' }), ...NEARBY_OFFICES];
    expect(
      cleanFirstPoint(...offices.map((office) => ({ ...office, state: 'Ladakh' }))),
    ).toBeDefined();
  });

  it('drops a point 33 km from its PIN median', () => {
    expect(cleanFirstPoint(createOffice(18.81, 73.8), ...NEARBY_OFFICES)).toBeUndefined();
  });
});
