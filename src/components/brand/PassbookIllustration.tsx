import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

/** A sprout that grows from an open passbook, for the screens that have no profile yet. */
export function PassbookIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={148} height={148} viewBox="0 0 148 148">
        <Circle cx={74} cy={74} r={74} fill={colors.primaryContainer} />
        <G stroke={colors.primary} strokeWidth={3} strokeLinecap="round">
          <Rect x={18} y={64} width={112} height={68} rx={10} fill={colors.card} />
          <Path d="M74 38v94M32 84h28M32 98h28M32 112h18M88 84h28M88 98h20" />
        </G>
        <Path
          d="M74 54c0-12-9-20-24-20c0 12 9 20 24 20zM74 59c0-11 8-18 22-18c0 11-8 18-22 18z"
          fill={colors.primary}
        />
        <Circle cx={74} cy={23} r={12} fill={colors.heroInterest} />
      </Svg>
    </View>
  );
}
