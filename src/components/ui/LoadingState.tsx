import { SafeAreaView } from 'react-native-safe-area-context';
import { View } from 'react-native';

import { useTranslator } from '@/i18n';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

/** The outline of a screen, shown while its data loads. It needs no font. */
export function LoadingState() {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <View style={[styles.block, styles.title]} />
        <View style={[styles.block, styles.card]} />
        <View style={[styles.block, styles.card]} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: SPACING.lg, gap: SPACING.md },
  block: { backgroundColor: colors.field, borderRadius: RADIUS.card },
  title: { width: 140, height: 32, marginBottom: SPACING.xs },
  card: { height: 220 },
}));
