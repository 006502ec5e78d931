import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '@/i18n';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useIsLargeText } from './useIsLargeText';

const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Removes the side padding, for rows that bring their own. */
  holdsRows?: boolean;
}

/** A bottom sheet that is open while mounted. Keep a text field's state inside its children. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, subtitle, onClose, footer, holdsRows, children } = props;
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The header does not scroll, so at large text sizes it holds only the title, in smaller type.
  const isLargeText = useIsLargeText();
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color="textSecondary">
      {subtitle}
    </AppText>
  );
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      dragOffset.set(withTiming(0));
    });

  return (
    <Overlay label={title} placement="flex-end" onClose={onClose}>
      <Animated.View
        entering={SlideInDown.duration(220)}
        exiting={SlideOutDown.duration(180)}
        style={[styles.frame, { marginTop: insets.top + SPACING.xl }]}
      >
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" variant={isLargeText ? 'label' : 'title'}>
                    {title}
                  </AppText>
                  {!isLargeText && subtitleText}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={holdsRows ? styles.rows : styles.content}
          >
            {isLargeText && subtitleText && (
              <View style={holdsRows && styles.rowsSubtitle}>{subtitleText}</View>
            )}
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  handle: {
    width: 32,
    height: 4,
    marginTop: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
    opacity: 0.6,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, paddingTop: SPACING.sm + 2 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
  footer: { paddingTop: SPACING.sm },
  rows: { paddingBottom: SPACING.lg },
  rowsSubtitle: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
