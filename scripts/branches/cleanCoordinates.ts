import { getAreaKey } from './areas';
import { groupByKey } from './collections';
import { computeDistanceKm, computeMedianPoint } from './geometry';
import type { Counts, Point, PostOffice } from './types';

const INDIA_BOUNDS = { minLat: 6, maxLat: 37.5, minLng: 68, maxLng: 97.5 };
/** A point given to this many offices is a placeholder. */
const PLACEHOLDER_OFFICE_COUNT = 5;
const DISTRICT_RADIUS_KM = 150;
const WIDE_DISTRICT_RADIUS_KM = 300;
const WIDE_DISTRICT_STATES = ['Ladakh', 'Lakshadweep', 'Andaman and Nicobar Islands'];
const PIN_RADIUS_KM = 25;

type CleaningStep = (offices: readonly PostOffice[]) => PostOffice[];

function isInIndia({ lat, lng }: Point): boolean {
  const { minLat, maxLat, minLng, maxLng } = INDIA_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

function listPoints(offices: readonly PostOffice[]): Point[] {
  return offices.flatMap((office) => office.point ?? []);
}

function dropPoints(
  offices: readonly PostOffice[],
  shouldDrop: (point: Point, office: PostOffice) => boolean,
): PostOffice[] {
  return offices.map((office) =>
    office.point && shouldDrop(office.point, office) ? { ...office, point: undefined } : office,
  );
}

/** The median point of the offices that share each key. */
function computeMedianPoints(
  offices: readonly PostOffice[],
  getKey: (office: PostOffice) => string,
): Map<string, Point | undefined> {
  const groups = [...groupByKey(offices, getKey)];
  return new Map(groups.map(([key, group]) => [key, computeMedianPoint(listPoints(group))]));
}

function fixSwappedAxes(office: PostOffice): PostOffice {
  const swappedPoint = office.point && { lat: office.point.lng, lng: office.point.lat };
  return swappedPoint && isInIndia(swappedPoint) ? { ...office, point: swappedPoint } : office;
}

function dropPlaceholderPoints(offices: readonly PostOffice[]): PostOffice[] {
  const getPointKey = (point: Point) => `${point.lat},${point.lng}`;
  const pointsByKey = groupByKey(listPoints(offices), getPointKey);
  return dropPoints(
    offices,
    (point) => (pointsByKey.get(getPointKey(point))?.length ?? 0) >= PLACEHOLDER_OFFICE_COUNT,
  );
}

function dropOutliers(
  offices: readonly PostOffice[],
  getKey: (office: PostOffice) => string,
  getRadiusKm: (office: PostOffice) => number,
): PostOffice[] {
  const medianPoints = computeMedianPoints(offices, getKey);
  return dropPoints(offices, (point, office) => {
    const medianPoint = medianPoints.get(getKey(office)) ?? point;
    return computeDistanceKm(point, medianPoint) > getRadiusKm(office);
  });
}

function getDistrictRadiusKm({ state }: PostOffice): number {
  return WIDE_DISTRICT_STATES.includes(state) ? WIDE_DISTRICT_RADIUS_KM : DISTRICT_RADIUS_KM;
}

/** In order of application. */
const CLEANING_STEPS: Record<string, CleaningStep> = {
  'fixed: axes swapped': (offices) => offices.map(fixSwappedAxes),
  'dropped: zero or outside India': (offices) => dropPoints(offices, (point) => !isInIndia(point)),
  'dropped: shared placeholder': dropPlaceholderPoints,
  'dropped: far from the district median': (offices) =>
    dropOutliers(offices, getAreaKey, getDistrictRadiusKm),
  'dropped: far from the PIN median': (offices) =>
    dropOutliers(
      offices,
      (office) => office.pin,
      () => PIN_RADIUS_KM,
    ),
};

/** Returns every office in `sourceOffices`, with implausible points removed. */
export function cleanCoordinates(sourceOffices: PostOffice[]): {
  offices: PostOffice[];
  counts: Counts;
} {
  const counts: Counts = {};
  let offices = sourceOffices;
  for (const [description, applyStep] of Object.entries(CLEANING_STEPS)) {
    const previousOffices = offices;
    offices = applyStep(previousOffices);
    counts[description] = offices.filter(
      (office, index) => office !== previousOffices[index],
    ).length;
  }
  return { offices, counts: { ...counts, kept: listPoints(offices).length } };
}
