import { addDays, getLaterDate, SCHEME_START_DATE, type IsoDate, type Rate } from '@/domain';

export interface RatePeriod {
  firstDate: IsoDate;
  lastDate: IsoDate;
  ratePercent: number;
}

/** Lists the periods of `sortedRates` from the scheme's start to `lastDate`, oldest first. */
export function listRatePeriods(sortedRates: readonly Rate[], lastDate: IsoDate): RatePeriod[] {
  const rates = sortedRates.filter(({ effectiveFrom }) => effectiveFrom <= lastDate);
  const periods = rates.map(({ effectiveFrom, ratePercent }, index) => {
    const nextRate = rates[index + 1];
    return {
      firstDate: getLaterDate(effectiveFrom, SCHEME_START_DATE),
      lastDate: nextRate ? addDays(nextRate.effectiveFrom, -1) : lastDate,
      ratePercent,
    };
  });
  return periods.filter((period) => period.lastDate >= SCHEME_START_DATE);
}
