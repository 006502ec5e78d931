import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from '@/theme';

import { ScreenHeader, type ScreenKind } from './ScreenHeader';
import { useToastClearance } from './ToastHost';

/** Keeps a focused field's message visible above the keyboard. */
const FIELD_MESSAGE_CLEARANCE = 56;

export const CONTENT_PADDING: ViewStyle = {
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  kind?: ScreenKind;
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** The child scrolls by itself, such as a `List`, and gets no padding. */
  holdsList?: boolean;
}

export function Screen(props: PropsWithChildren<ScreenProps>) {
  const { title, kind = 'stack', actions, footer, floatingButton, holdsList, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [floatingButtonHeight, setFloatingButtonHeight] = useState(0);
  const floatingClearance = floatingButton ? floatingButtonHeight + SPACING.lg : 0;
  const paddingBottom = kind === 'tab' ? 0 : insets.bottom;
  // The keyboard covers the navigation bar, so a tab's footer rises that much less.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const barHeight = Math.max(insets.bottom, tabBarHeight + (footer ? footerHeight : 0));
  useToastClearance(barHeight - insets.bottom + floatingClearance);
  const footerView = footer && (
    <View
      style={[styles.footer, { paddingBottom }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.column, styles.footerContent]}>{footer}</View>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }, !footer && { paddingBottom }]}>
      {title !== undefined && <ScreenHeader title={title} kind={kind} actions={actions} />}
      {holdsList ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -paddingBottom : 0}
          style={styles.fill}
        >
          <View style={[styles.fill, styles.column]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      ) : (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + FIELD_MESSAGE_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.scrollContent}
          >
            <View style={[styles.column, styles.content, { marginBottom: floatingClearance }]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: paddingBottom + tabBarHeight }}>
            {footerView}
          </KeyboardStickyView>
        </>
      )}
      {floatingButton && (
        <View
          style={[styles.floatingButton, { marginBottom: paddingBottom }]}
          onLayout={(event) => setFloatingButtonHeight(event.nativeEvent.layout.height)}
        >
          {floatingButton}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  content: { ...CONTENT_PADDING, flexGrow: 1, gap: SPACING.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.outlineVariant },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
  floatingButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg, maxWidth: '90%' },
}));
