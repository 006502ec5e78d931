import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING, type ColorName, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable, type PressHandler } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle, for text that the user typed. */
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  /** A formatted amount or rate at the end of the row. */
  value?: string;
  valueColor?: ColorName;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Extra content under the subtitle. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, titleColor, value, valueColor, ...otherProps } = props;
  const { subtitleLineCount, trailing, onPress, children, ...accessibilityProps } = otherProps;
  const isLargeText = useIsLargeText();
  const hasChevron = trailing === undefined && onPress !== undefined && value === undefined;
  const valueText = value !== undefined && (
    <AppText variant="amount" color={valueColor}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {hasChevron ? <Icon name="chevron-right" size={20} color="textSecondary" /> : trailing}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flex: 1 },
});
