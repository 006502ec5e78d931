import { memo, useDeferredValue } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { useTheme } from '@/theme';

import { BAR_GAP, CHART_HEIGHT, getBarPitch, type BarHeights } from './chartGeometry';

const BAR_RADIUS = 3;

interface StackedBarsProps {
  bars: readonly BarHeights[];
  width: number;
}

function arePropsEqual(previous: StackedBarsProps, next: StackedBarsProps): boolean {
  return (
    previous.width === next.width &&
    previous.bars.every(
      ({ invested, interest }, index) =>
        invested === next.bars[index]?.invested && interest === next.bars[index].interest,
    )
  );
}

/**
 * Renders only when a height changes. The bars' proportions depend on the rate and the mode, so
 * typing or sliding an amount normally skips this, the Calculator's costliest component.
 */
const MemoizedBars = memo(function MemoizedBars({ bars, width }: StackedBarsProps) {
  const { colors } = useTheme();
  const stackData = bars.map(({ invested, interest }) => ({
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
}, arePropsEqual);

/** Draws `bars` at a lower priority than the keystroke that changed them. */
export function StackedBars({ bars, width }: StackedBarsProps) {
  return <MemoizedBars bars={useDeferredValue(bars)} width={width} />;
}
