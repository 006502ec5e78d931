import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, TOUCH_TARGET, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  onPress?: PressHandler;
}

export function StatusChip({ label, tone, icon, onPress }: StatusChipProps) {
  const { container, content } = TONES[tone];
  const chip = (
    <View style={[styles.chip, { backgroundColor: useTheme().colors[container] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <AppText variant="captionStrong" color={content} style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-right" size={16} color={content} />}
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
  target: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
});
