import {
  getDayOfMonth,
  getMonth,
  getYear,
  MONTHS_PER_YEAR,
  type IsoDate,
  type MonthIndex,
} from '@/domain';

import type { Language } from './languages';

export type DateFormatter = ReturnType<typeof createDateFormatter>;

export function createDateFormatter(language: Language) {
  const { months, shortMonths } = language.strings.calendar;

  /** `3 Jan`, with a no-break space. */
  function formatDayMonth(date: IsoDate): string {
    return `${getDayOfMonth(date)}\u00A0${shortMonths[getMonth(date) - 1]}`;
  }

  /** `January` */
  function formatMonthName(monthIndex: MonthIndex): string {
    return months[monthIndex % MONTHS_PER_YEAR] ?? '';
  }

  return {
    formatDayMonth,
    formatMonthName,
    /** `3 Jan 2027` */
    formatDate: (date: IsoDate) => `${formatDayMonth(date)} ${getYear(date)}`,
    /** `January 2027` */
    formatMonthYear: (monthIndex: MonthIndex) =>
      `${formatMonthName(monthIndex)} ${Math.floor(monthIndex / MONTHS_PER_YEAR)}`,
    /** `Jan` */
    formatShortMonthName: (monthIndex: MonthIndex) =>
      shortMonths[monthIndex % MONTHS_PER_YEAR] ?? '',
  };
}
