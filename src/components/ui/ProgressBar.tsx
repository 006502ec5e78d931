import { View } from 'react-native';

import { createStylesHook, RADIUS } from '@/theme';

/** Decorative: the text beside it states the figures. `fraction` is clamped to 0..1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />}
    </View>
  );
}

const BAR_HEIGHT = 8;

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.full, backgroundColor: colors.field },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
