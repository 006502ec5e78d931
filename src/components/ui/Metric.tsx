import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { FittedAmount } from './FittedAmount';
import { useIsLargeText } from './useIsLargeText';

interface MetricProps {
  label: string;
  /** A formatted amount. */
  value: string;
  valueColor?: ColorName;
  /** `tile` draws its own tinted box; `hero` takes the colours of a `HeroCard`. */
  surface?: 'card' | 'tile' | 'hero';
  /** The colour of this figure's series in a chart. */
  legendColor?: ColorName;
}

export function Metric({ label, value, valueColor, surface = 'card', legendColor }: MetricProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnHero = surface === 'hero';
  return (
    <View
      accessible
      style={[!useIsLargeText() && styles.column, surface === 'tile' && styles.tile]}
    >
      <View style={styles.labelRow}>
        {legendColor && <View style={[styles.legend, { backgroundColor: colors[legendColor] }]} />}
        <AppText
          variant="caption"
          color={isOnHero ? 'onHeroSecondary' : 'textSecondary'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <FittedAmount variant="amount" color={valueColor ?? (isOnHero ? 'onHero' : 'text')}>
        {value}
      </FittedAmount>
    </View>
  );
}

/** Gives each `Metric` an equal column, and stacks them at large text sizes. */
export function MetricRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={[styles.group, !useIsLargeText() && styles.row]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'space-between' },
  tile: {
    backgroundColor: colors.field,
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  legend: { width: 9, height: 9, borderRadius: 3 },
  label: { flexShrink: 1 },
}));
