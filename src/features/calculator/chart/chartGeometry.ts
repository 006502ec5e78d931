import {
  accumulatePlanLedger,
  computePlanLedger,
  getFyOfDate,
  getMaximumPlanAmount,
  MATURITY_YEAR_COUNT,
  SCHEME_START_DATE,
  type DepositMode,
} from '@/domain';

export const CHART_HEIGHT = 104;
export const BAR_GAP = 4;
const MIN_BAR_HEIGHT = 2;

/** The heights of one bar's two segments, in whole dp. */
interface BarHeights {
  invested: number;
  interest: number;
}

/**
 * Scales a plan's years so that the last bar is `CHART_HEIGHT` tall. The amount and the start year
 * do not affect the proportions, so fixed values stand in for them.
 */
export function computeBarHeights(mode: DepositMode, rate: number): BarHeights[] {
  const amount = getMaximumPlanAmount(mode);
  const startFy = getFyOfDate(SCHEME_START_DATE);
  const years = accumulatePlanLedger(computePlanLedger({ amount, mode, startFy, rate }));
  const scale = CHART_HEIGHT / Math.max(...years.map(({ balance }) => balance));
  return years.map((totals) => {
    const invested = Math.max(MIN_BAR_HEIGHT, Math.round(totals.invested * scale));
    return { invested, interest: Math.max(0, Math.round(totals.balance * scale) - invested) };
  });
}

/** Returns the distance from one bar's left edge to the next one's. */
export function getBarPitch(chartWidth: number): number {
  return (chartWidth + BAR_GAP) / MATURITY_YEAR_COUNT;
}

export function clampYear(year: number): number {
  return Math.min(Math.max(year, 1), MATURITY_YEAR_COUNT);
}

/** Returns the year whose bar is nearest to `x`, measured from the chart's left edge. */
export function getYearAtOffset(x: number, chartWidth: number): number {
  return clampYear(Math.ceil((x + BAR_GAP / 2) / getBarPitch(chartWidth)));
}
