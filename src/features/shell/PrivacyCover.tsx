import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand';
import { AppText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { createStylesHook, SPACING } from '@/theme';

/** Hides names and balances from the app switcher. */
export function PrivacyCover() {
  const t = useTranslator();
  const { lifecycle } = useServices();
  const styles = useStyles();
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);

  if (isForeground) return null;
  return (
    <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <BrandMark size={88} />
      <AppText variant="tabTitle">{t('common.appName')}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
