import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStylesHook, RADIUS } from '@/theme';

import { ListRow, type ListRowProps } from '../ui';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch. Paper's `Switch` is the platform's, not Material 3's. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const transition = {
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : 150,
  };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, transition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
    transform: [{ translateX: 2 }, { scale: 0.67 }],
  },
  checkedThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 22 }, { scale: 1 }],
  },
}));
