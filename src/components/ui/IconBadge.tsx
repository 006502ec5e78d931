import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 42 }: IconBadgeProps) {
  const backgroundColor = useTheme().colors[TONES[tone].container];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
