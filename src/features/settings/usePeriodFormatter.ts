import { getMonthIndex, getYear, type IsoDate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import { getQuarterEnd } from './quarters';

export function usePeriodFormatter() {
  const t = useTranslator();
  const { formatShortMonthName } = useDateFormatter();

  /** `Apr to Sep 2016`, or `Apr 2015 to Mar 2016` across years. */
  function formatPeriod(firstDate: IsoDate, lastDate: IsoDate): string {
    const parts = {
      firstMonth: formatShortMonthName(getMonthIndex(firstDate)),
      firstYear: getYear(firstDate),
      lastMonth: formatShortMonthName(getMonthIndex(lastDate)),
      lastYear: getYear(lastDate),
    };
    const isOneYear = parts.firstYear === parts.lastYear;
    return t(isOneYear ? 'settings.rates.periodInYear' : 'settings.rates.period', parts);
  }

  function formatQuarter(quarter: IsoDate): string {
    return formatPeriod(quarter, getQuarterEnd(quarter));
  }

  return { formatPeriod, formatQuarter };
}
