import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';

/** A local calendar date, `YYYY-MM-DD`. Two dates compare correctly as strings. */
export type IsoDate = string;

/** Months since January of year 0: `year * 12 + month - 1`. */
export type MonthIndex = number;

export const MONTHS_PER_YEAR = 12;

const MILLISECONDS_PER_DAY = 86_400_000;
const ZERO_CHAR_CODE = 48;

// Reads char codes because the account ledger parses every entry's date without allocating.
function readTwoDigits(text: string, offset: number): number {
  const tens = text.charCodeAt(offset) - ZERO_CHAR_CODE;
  return tens * 10 + text.charCodeAt(offset + 1) - ZERO_CHAR_CODE;
}

export function getYear(date: IsoDate): number {
  return readTwoDigits(date, 0) * 100 + readTwoDigits(date, 2);
}

/** Returns the month, 1 to 12. */
export function getMonth(date: IsoDate): number {
  return readTwoDigits(date, 5);
}

export function getDayOfMonth(date: IsoDate): number {
  return readTwoDigits(date, 8);
}

export function getMonthIndex(date: IsoDate): MonthIndex {
  return getYear(date) * MONTHS_PER_YEAR + getMonth(date) - 1;
}

/** Formats the parts without checking that the date exists. `month` is 1-based. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function getDateInMonth(monthIndex: MonthIndex, day: number): IsoDate {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return buildIsoDate(year, (monthIndex % MONTHS_PER_YEAR) + 1, day);
}

/** Returns the local calendar date of `instant`. */
export function toIsoDate(instant: Date): IsoDate {
  return buildIsoDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns noon of `date` in local time, which no UTC offset change moves to another day. */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDayOfMonth(date), 12);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDaysToDate(toLocalNoon(date), dayCount));
}

/** Clamps the day to the length of the target month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonthsToDate(toLocalNoon(date), monthCount));
}

/** Returns the `yearCount`th anniversary. That of 29 February is 28 February in a common year. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  const month = getMonth(date);
  const day = getDayOfMonth(date);
  if (month === 2 && day === 29) return addMonths(date, yearCount * MONTHS_PER_YEAR);
  return buildIsoDate(getYear(date) + yearCount, month, day);
}

/** Returns the days since 1 January 1970. */
export function getDayIndex(date: IsoDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date)) / MILLISECONDS_PER_DAY;
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return getDayIndex(endDate) - getDayIndex(startDate);
}

export function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

/** Returns the completed years on `date` of a person born on `dob`. */
export function getAge(dob: IsoDate, date: IsoDate): number {
  const yearCount = getYear(date) - getYear(dob);
  return addYears(dob, yearCount) <= date ? yearCount : yearCount - 1;
}

export function compareByDate(left: { date: IsoDate }, right: { date: IsoDate }): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}
