import {
  addDays,
  getQuarterStart,
  isRateAssumed,
  SCHEME_START_DATE,
  type IsoDate,
  type OfficialRates,
  type Rate,
} from '@/domain';

/** Lists the start of each quarter that overlaps `firstDate` to `lastDate`, newest first. */
function listQuarters(firstDate: IsoDate, lastDate: IsoDate): IsoDate[] {
  const firstQuarter = getQuarterStart(firstDate);
  const quarters: IsoDate[] = [];
  let quarter = getQuarterStart(lastDate);
  while (quarter >= firstQuarter) {
    quarters.push(quarter);
    quarter = getQuarterStart(quarter, -1);
  }
  return quarters;
}

export function getQuarterEnd(quarter: IsoDate): IsoDate {
  return addDays(getQuarterStart(quarter, 1), -1);
}

/** Includes the next quarter, whose rate is announced just before it starts. Newest first. */
export function listSelectableQuarters(today: IsoDate): IsoDate[] {
  return listQuarters(SCHEME_START_DATE, getQuarterStart(today, 1));
}

/** Lists the quarters up to that of `today` whose rate is assumed, newest first. */
export function listAssumedQuarters(
  official: OfficialRates,
  userRates: readonly Rate[],
  today: IsoDate,
): IsoDate[] {
  return listQuarters(official.confirmedThrough, today).filter((quarter) =>
    isRateAssumed(official, userRates, quarter),
  );
}

/** Returns the last day before the first quarter whose rate is assumed. */
export function getConfirmedThrough(official: OfficialRates, userRates: readonly Rate[]): IsoDate {
  let quarter = getQuarterStart(official.confirmedThrough, 1);
  while (!isRateAssumed(official, userRates, quarter)) quarter = getQuarterStart(quarter, 1);
  return addDays(quarter, -1);
}
