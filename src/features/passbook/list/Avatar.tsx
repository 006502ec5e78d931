import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { RADIUS, TONES, useTheme } from '@/theme';

const AVATAR_SIZE = 42;
const AVATAR_TONES = [TONES.primary, TONES.accent, TONES.success];

/** The first letter of `name`, in a colour that differs from that of the neighbouring `index`. */
export function Avatar({ name, index }: { name: string; index: number }) {
  const { container, content } = AVATAR_TONES[index % AVATAR_TONES.length] ?? TONES.primary;
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useTheme().colors[container] }]}>
      <AppText variant="bodyStrong" color={content}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
