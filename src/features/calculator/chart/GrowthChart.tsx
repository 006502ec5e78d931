import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText, Button, useIsLargeText } from '@/components/ui';
import {
  accumulatePlanLedger,
  computePlanLedger,
  formatRupees,
  FY_MAXIMUM,
  MATURITY_YEAR_COUNT,
  type PlanYearTotals,
} from '@/domain';
import { createStylesHook, SPACING } from '@/theme';

import { ChartAxis } from './ChartAxis';
import {
  CHART_HEIGHT,
  clampYear,
  computeBarHeights,
  getBarPitch,
  getYearAtOffset,
} from './chartGeometry';
import { StackedBars } from './StackedBars';

/** Gives the faint outline that stands in for the chart while the input is invalid. */
const PLACEHOLDER_YEARS = accumulatePlanLedger(
  computePlanLedger({ amount: FY_MAXIMUM, mode: 'yearly', startFy: '2026-27', rate: 8.2 }),
);
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GrowthChartProps {
  years: readonly PlanYearTotals[] | null;
  /** The last year means that no bar is singled out. */
  selectedYear: number;
  onSelectYear: (year: number) => void;
}

/** A tap or a sideways drag selects a year; a screen reader steps through the years. */
export function GrowthChart({ years, selectedYear, onSelectYear }: GrowthChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [width, setWidth] = useState(0);
  const bars = useMemo(() => computeBarHeights(years ?? PLACEHOLDER_YEARS), [years]);
  const totals = years?.[selectedYear - 1];
  const pitch = getBarPitch(width);

  // Each new gesture object is sent to the native handlers.
  const gesture = useMemo(() => {
    const selectYearAt = ({ x }: { x: number }) => onSelectYear(getYearAtOffset(x, width));
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-SPACING.sm, SPACING.sm]).onUpdate(selectYearAt),
      Gesture.Tap().runOnJS(true).maxDistance(SPACING.sm).onStart(selectYearAt),
    );
  }, [onSelectYear, width]);

  return (
    <View>
      <View aria-hidden style={[styles.bars, !totals && styles.placeholder]}>
        {width > 0 && <StackedBars bars={bars} width={width} />}
        {selectedYear < MATURITY_YEAR_COUNT && (
          <>
            <View style={[styles.scrim, { right: width - (selectedYear - 1) * pitch }]} />
            <View style={[styles.scrim, { left: selectedYear * pitch - 1 }]} />
          </>
        )}
      </View>
      <ChartAxis />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-hidden={!totals}
          aria-label={t('calculator.chart.label')}
          aria-valuemin={1}
          aria-valuemax={MATURITY_YEAR_COUNT}
          aria-valuenow={selectedYear}
          aria-valuetext={
            totals &&
            t('calculator.chart.value', {
              year: totals.year,
              balance: formatRupees(totals.balance),
              invested: formatRupees(totals.invested),
              interest: formatRupees(totals.interest),
            })
          }
          accessibilityActions={ADJUSTABLE_ACTIONS}
          style={StyleSheet.absoluteFill}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onSelectYear(clampYear(selectedYear + (actionName === 'increment' ? 1 : -1)))
          }
          // A tab that is not shown reports a width of 0.
          onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
        />
      </GestureDetector>
      {selectedYear < MATURITY_YEAR_COUNT && (
        <Button
          variant="text"
          color="onHero"
          icon="arrow-u-left-top"
          label={t('calculator.chart.showMaturity')}
          style={!isLargeText && styles.resetButton}
          onPress={() => onSelectYear(MATURITY_YEAR_COUNT)}
        />
      )}
      {!totals && (
        <AppText variant="bodySmall" color="onHero" style={styles.message}>
          {t('calculator.result.invalid')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bars: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  placeholder: { opacity: 0.12 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.hero, opacity: 0.6 },
  resetButton: { position: 'absolute', top: 0, left: -SPACING.md },
  message: { position: 'absolute', top: SPACING.sm, left: 0, right: 0 },
}));
