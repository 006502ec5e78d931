import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES, useTheme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const INLINE_ACTION_MAX_LENGTH = 10;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Speaks the notice when it appears or changes, for one that responds to the user's input. */
  isAnnounced?: boolean;
}

/** A tinted banner. A short action stands beside the text, and a long one under it. */
export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'alert-outline',
  action,
  isAnnounced,
}: NoticeProps) {
  const { container, content } = TONES[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  const isLargeText = useIsLargeText();
  const isActionInline = !isLargeText && (action?.label.length ?? 0) <= INLINE_ACTION_MAX_LENGTH;
  const buttonStyle = isActionInline ? styles.inlineAction : styles.stackedAction;
  const button = action && (
    <Button {...action} variant="text" color={content} style={buttonStyle} />
  );
  return (
    <View style={[styles.notice, { backgroundColor: useTheme().colors[container] }]}>
      <View style={styles.row}>
        {!isLargeText && <Icon name={icon} size={22} color={content} />}
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={content}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={content}>
            {message}
          </AppText>
        </View>
        {isActionInline && button}
      </View>
      {!isActionInline && button}
    </View>
  );
}

/** A quiet line of explanation under a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <View style={styles.footnote}>
      {!useIsLargeText() && <Icon name="information-outline" size={18} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  inlineAction: { marginRight: -SPACING.sm },
  stackedAction: { alignSelf: 'flex-end', marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
  footnote: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
