import {
  buildIsoDate,
  getDateInMonth,
  getMonthIndex,
  getYear,
  MONTHS_PER_YEAR,
  type IsoDate,
  type MonthIndex,
} from './dates';

/** A financial year (FY), 1 April to 31 March, as `2025-26`. Two FYs compare correctly as strings. */
export type Fy = string;

const APRIL_OFFSET = 3;
const MONTHS_PER_QUARTER = 3;

export function formatFy(startYear: number): Fy {
  const endYear = (startYear + 1) % 100;
  return `${startYear}-${endYear < 10 ? '0' : ''}${endYear}`;
}

export function getFyStartYear(fy: Fy): number {
  return getYear(fy);
}

export function getFyStartYearOfMonth(monthIndex: MonthIndex): number {
  return Math.floor((monthIndex - APRIL_OFFSET) / MONTHS_PER_YEAR);
}

export function getAprilIndex(year: number): MonthIndex {
  return year * MONTHS_PER_YEAR + APRIL_OFFSET;
}

export function getFyOfDate(date: IsoDate): Fy {
  return formatFy(getFyStartYearOfMonth(getMonthIndex(date)));
}

export function addFys(fy: Fy, yearCount: number): Fy {
  return formatFy(getFyStartYear(fy) + yearCount);
}

export function getFyStartDate(fy: Fy): IsoDate {
  return buildIsoDate(getFyStartYear(fy), 4, 1);
}

export function getNextFyStartDate(fy: Fy): IsoDate {
  return getFyStartDate(addFys(fy, 1));
}

export function getFyEndDate(fy: Fy): IsoDate {
  return buildIsoDate(getFyStartYear(fy) + 1, 3, 31);
}

/** Returns the first day of the quarter that holds `date`, moved by `quarterOffset` quarters. */
export function getQuarterStart(date: IsoDate, quarterOffset = 0): IsoDate {
  const quarterIndex = Math.floor(getMonthIndex(date) / MONTHS_PER_QUARTER) + quarterOffset;
  return getDateInMonth(quarterIndex * MONTHS_PER_QUARTER, 1);
}
