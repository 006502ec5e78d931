import { StyleSheet, View } from 'react-native';

import { AppText, useIsLargeText } from '@/components/ui';
import { DEPOSIT_YEAR_COUNT, MATURITY_YEAR_COUNT } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

const LAST_DEPOSIT_BAR_CENTER = (DEPOSIT_YEAR_COUNT - 0.5) / MATURITY_YEAR_COUNT;

/** The labels under the bars. At large text sizes only the first and the last year fit. */
export function ChartAxis() {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View aria-hidden style={styles.axis}>
      <AppText variant="caption" color="onHeroSecondary">
        {t('calculator.chart.firstYear')}
      </AppText>
      {!isLargeText && (
        <View style={styles.marker}>
          <View style={styles.tick} />
          <AppText variant="caption" color="onHeroSecondary">
            {t('calculator.chart.depositsEnd')}
          </AppText>
        </View>
      )}
      <AppText variant="caption" color="onHeroSecondary">
        {MATURITY_YEAR_COUNT}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.sm },
  // Its midpoint is under the last bar that has a deposit.
  marker: {
    ...StyleSheet.absoluteFill,
    left: `${(2 * LAST_DEPOSIT_BAR_CENTER - 1) * 100}%`,
    alignItems: 'center',
  },
  tick: {
    width: 1,
    height: SPACING.xs,
    marginVertical: 2,
    backgroundColor: colors.onHeroSecondary,
  },
}));
