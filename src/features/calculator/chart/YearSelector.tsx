import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { formatRupees, MATURITY_YEAR_COUNT } from '@/domain';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { getSelectedTotals, type CalculatorStore } from '../calculatorStore';
import { clampYear, getYearAtOffset } from './chartGeometry';

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The chart's text alternative, which a screen reader steps through year by year. */
function AdjustableYear({ store, children }: PropsWithChildren<{ store: CalculatorStore }>) {
  const t = useTranslator();
  const selectedYear = useStore(store, (state) => state.selectedYear);
  const totals = useStore(store, getSelectedTotals);
  return (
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
        store.selectYear(clampYear(selectedYear + (actionName === 'increment' ? 1 : -1)))
      }
    >
      {children}
    </View>
  );
}

/** Covers a chart that is `width` wide. A tap or a sideways drag selects a year. */
export function YearSelector({ store, width }: { store: CalculatorStore; width: number }) {
  const selectYearAt = ({ x }: { x: number }) => store.selectYear(getYearAtOffset(x, width));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-SPACING.sm, SPACING.sm]).onUpdate(selectYearAt),
    Gesture.Tap().runOnJS(true).maxDistance(SPACING.sm).onStart(selectYearAt),
  );
  return (
    <AdjustableYear store={store}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </AdjustableYear>
  );
}
