import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  danger: { container: 'errorContainer', content: 'error' },
  text: { container: null, content: 'primary' },
  dangerText: { container: null, content: 'error' },
} as const;

const DISABLED_COLORS = { container: 'field', content: 'textSecondary' } as const;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Overrides the label's colour, for a text button on a tinted surface. */
  color?: ColorName;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, it is 48 dp tall and gives large text all its width, wrapped. */
export function Button({ label, variant = 'filled', icon, color, style, ...rest }: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isText = VARIANTS[variant].container === null;
  const { container, content } = rest.disabled ? DISABLED_COLORS : VARIANTS[variant];
  const contentColor = color ?? content;
  const backgroundColor = isText || !container ? undefined : colors[container];
  return (
    <Touchable
      {...rest}
      contentColor={contentColor}
      style={[styles.button, isText && styles.textButton, { backgroundColor }, style]}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant={isText ? 'label' : 'bodyStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Shares a row among its `Button`s, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.hero,
  },
  textButton: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
});
