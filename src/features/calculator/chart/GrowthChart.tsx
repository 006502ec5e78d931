import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, useIsLargeText } from '@/components/ui';
import { MATURITY_YEAR_COUNT } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

import type { CalculatorStore } from '../calculatorStore';
import { ChartAxis } from './ChartAxis';
import { BAR_GAP, CHART_HEIGHT, getBarPitch } from './chartGeometry';
import { StackedBars } from './StackedBars';
import { YearSelector } from './YearSelector';

/** Fades the bars after the selected year, or all of them while any input is invalid. */
export function GrowthChart({ store }: { store: CalculatorStore }) {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isValid = useStore(store, (state) => state.plan !== null);
  const selectedYear = useStore(store, (state) => state.selectedYear);
  const [width, setWidth] = useState(0);
  const hasSelection = selectedYear < MATURITY_YEAR_COUNT;
  const scrimOffset = selectedYear * getBarPitch(width) - BAR_GAP / 2;

  return (
    <View
      // A tab that is not shown reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <View aria-hidden style={[styles.bars, !isValid && styles.faded]}>
        {width > 0 && <StackedBars store={store} width={width} />}
        {hasSelection && <View style={[styles.scrim, { left: scrimOffset }]} />}
      </View>
      <ChartAxis />
      <YearSelector store={store} width={width} />
      {hasSelection && (
        <Button
          variant="text"
          color="onHero"
          icon="arrow-u-left-top"
          label={t('calculator.chart.showMaturity')}
          style={!isLargeText && styles.resetButton}
          onPress={() => store.selectYear(MATURITY_YEAR_COUNT)}
        />
      )}
      {!isValid && (
        <AppText variant="bodySmall" color="onHero" style={styles.message}>
          {t('calculator.result.invalid')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  faded: { opacity: 0.12 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.hero, opacity: 0.8 },
  resetButton: { position: 'absolute', top: 0, left: -SPACING.md },
  message: { position: 'absolute', top: SPACING.sm, left: 0, right: 0 },
}));
