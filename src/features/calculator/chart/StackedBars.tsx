import { useDeferredValue } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { useStore } from 'zustand';

import type { DepositMode } from '@/domain';
import { useTheme } from '@/theme';

import type { CalculatorStore } from '../calculatorStore';
import { BAR_GAP, CHART_HEIGHT, computeBarHeights, getBarPitch } from './chartGeometry';

const BAR_RADIUS = 3;

interface BarsProps {
  mode: DepositMode;
  rate: number;
  width: number;
}

function Bars({ mode, rate, width }: BarsProps) {
  const { colors } = useTheme();
  const stackData = computeBarHeights(mode, rate).map(({ invested, interest }) => ({
    // Replaces the empty `Text` that the chart would lay out under each bar.
    labelComponent: () => null,
    stacks: [
      { value: invested, color: colors.heroInvested },
      { value: interest, color: colors.heroInterest },
    ],
  }));
  return (
    <BarChart
      stackData={stackData}
      width={width}
      height={CHART_HEIGHT}
      maxValue={CHART_HEIGHT}
      barWidth={getBarPitch(width) - BAR_GAP}
      spacing={BAR_GAP}
      initialSpacing={0}
      endSpacing={0}
      stackBorderRadius={BAR_RADIUS}
      hideAxesAndRules
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      disablePress
      disableScroll
    />
  );
}

/**
 * The Calculator's costliest component. It does not depend on the amount, and follows the mode and
 * the rate at a lower priority than the input that changed them.
 */
export function StackedBars({ store, width }: { store: CalculatorStore; width: number }) {
  const mode = useStore(store, (state) => state.mode);
  const rate = useStore(store, (state) => state.rate ?? state.inputs.defaultRate);
  return <Bars mode={useDeferredValue(mode)} rate={useDeferredValue(rate)} width={width} />;
}
