import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/i18n';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { AppText } from './AppText';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { useIsLargeText } from './useIsLargeText';

const TITLE_VARIANTS = { large: 'tabTitle', regular: 'title' } as const;
/** The header does not scroll, so at large text sizes it starts from smaller type. */
const COMPACT_TITLE_VARIANTS = { large: 'title', regular: 'label' } as const;

/** `tab` has a large title, `stack` a back arrow, `form` a close button, `plain` neither. */
export type ScreenKind = 'tab' | 'stack' | 'form' | 'plain';

interface ScreenHeaderProps {
  title: string;
  kind: ScreenKind;
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind, actions }: ScreenHeaderProps) {
  const t = useTranslator();
  const hasLargeTitle = kind === 'tab' || kind === 'plain';
  const variants = useIsLargeText() ? COMPACT_TITLE_VARIANTS : TITLE_VARIANTS;
  return (
    <View style={[styles.header, hasLargeTitle && styles.largeTitleHeader]}>
      {kind === 'stack' && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      )}
      {kind === 'form' && <IconButton icon="close" label={t('common.close')} onPress={goBack} />}
      <AppText
        role="heading"
        variant={hasLargeTitle ? variants.large : variants.regular}
        numberOfLines={2}
        style={[styles.title, !actions && styles.lastTitle]}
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
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  largeTitleHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1, minWidth: 0, marginVertical: SPACING.sm },
  lastTitle: { marginRight: SPACING.md },
});
