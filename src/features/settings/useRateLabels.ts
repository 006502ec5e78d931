import { useTranslation } from 'react-i18next';

import { OFFICIAL_RATES } from '@/data/rates';
import { getMonthIndex, getYear, type IsoDate } from '@/domain';
import { useDateFormatter } from '@/i18n';
import { useCollection } from '@/stores';

import { getConfirmedThrough, getQuarterEnd } from './quarters';

export function useRateLabels() {
  const { t } = useTranslation();
  const { formatDate, formatShortMonthName } = useDateFormatter();
  const confirmedThrough = getConfirmedThrough(OFFICIAL_RATES, useCollection('rateEntries'));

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

  return {
    formatPeriod,
    formatQuarter: (quarter: IsoDate) => formatPeriod(quarter, getQuarterEnd(quarter)),
    confirmedThroughText: t('settings.rates.confirmedThrough', {
      date: formatDate(confirmedThrough),
    }),
  };
}
