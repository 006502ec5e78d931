import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { AppText } from './AppText';
import { goBack } from './goBack';
import { IconButton } from './IconButton';

/** `tab` has a large title, `stack` a back arrow, `form` a close button, `plain` neither. */
export type ScreenKind = 'tab' | 'stack' | 'form' | 'plain';

interface ScreenHeaderProps {
  title: string;
  kind: ScreenKind;
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const hasLargeTitle = kind === 'tab' || kind === 'plain';
  return (
    <View style={styles.header}>
      {kind === 'stack' && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      )}
      {kind === 'form' && <IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      <AppText
        role="heading"
        variant={hasLargeTitle ? 'tabTitle' : 'title'}
        numberOfLines={2}
        style={[styles.title, hasLargeTitle && styles.largeTitle]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  largeTitle: { marginLeft: SPACING.md },
});
