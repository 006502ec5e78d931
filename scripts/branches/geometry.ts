import type { Point } from './types';

const EARTH_RADIUS_KM = 6371;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance. */
export function computeDistanceKm(from: Point, to: Point): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const lngWeight = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latTerm + lngWeight * lngTerm));
}

function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const middleValues = sorted.slice(
    Math.ceil(sorted.length / 2) - 1,
    Math.floor(sorted.length / 2) + 1,
  );
  return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}

/** The median of each axis, or undefined when `points` is empty. */
export function computeMedianPoint(points: readonly Point[]): Point | undefined {
  if (points.length === 0) return undefined;
  return {
    lat: computeMedian(points.map((point) => point.lat)),
    lng: computeMedian(points.map((point) => point.lng)),
  };
}
