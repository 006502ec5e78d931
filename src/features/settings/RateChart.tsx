import { View } from 'react-native';

import { AppText, useIsLargeText } from '@/components/ui';
import { countDaysBetween, getYear, SCHEME_START_DATE, type IsoDate } from '@/domain';
import { useTranslator } from '@/i18n';
import { useRates } from '@/stores';
import { createStylesHook, SPACING } from '@/theme';

import { listRatePeriods, type RatePeriod } from './ratePeriods';

const PLOT_HEIGHT = 56;
/** The plot starts this many percentage points under the lowest rate. */
const BASELINE_MARGIN = 1;

/** The rate as a step line, from the scheme's start to `lastDate`. */
export function RateChart({ lastDate }: { lastDate: IsoDate }) {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const periods = listRatePeriods(useRates(), lastDate);
  if (periods.length === 0) return null;

  const percents = periods.map(({ ratePercent }) => ratePercent);
  const range = { lowest: Math.min(...percents), highest: Math.max(...percents) };
  const baseline = range.lowest - BASELINE_MARGIN;
  const firstYear = getYear(SCHEME_START_DATE);

  function getStepSize(period: RatePeriod) {
    return {
      flexGrow: countDaysBetween(period.firstDate, period.lastDate),
      height: (PLOT_HEIGHT * (period.ratePercent - baseline)) / (range.highest - baseline),
    };
  }

  const description = t('settings.rates.chart.description', { ...range, firstYear });
  const labels = [firstYear, t('settings.rates.chart.range', range), getYear(lastDate)];
  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.plot}>
        {periods.map((period) => (
          <View key={period.firstDate} style={[styles.step, getStepSize(period)]} />
        ))}
      </View>
      <View style={styles.axis}>
        {(isLargeText ? [description] : labels).map((label, index) => (
          <AppText key={index} variant="caption" color="onHeroSecondary">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end' },
  step: {
    borderTopWidth: 3,
    borderColor: colors.heroInterest,
    backgroundColor: colors.heroOverlay,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
}));
