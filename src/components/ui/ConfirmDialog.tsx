import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '@/i18n';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import type { PressHandler } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
  onCancel: () => void;
}

/** A Material dialog that is open while mounted. */
export function ConfirmDialog(props: PropsWithChildren<ConfirmDialogProps>) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A long name in the title would otherwise break mid-word at large text sizes.
  const titleVariant = useIsLargeText() ? 'bodyStrong' : 'title';
  const marginVertical = Math.max(insets.top, insets.bottom) + SPACING.lg;
  return (
    <Overlay label={title} placement="center" onClose={onCancel}>
      <Animated.View entering={FadeIn.duration(150)} style={[styles.dialog, { marginVertical }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant={titleVariant}>
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {props.children}
        </ScrollView>
        <View style={styles.actions}>
          <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'dangerText' : 'text'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    padding: SPACING.md,
  },
}));
