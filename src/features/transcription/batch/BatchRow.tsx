import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { createStylesHook, SPACING, TONES, TOUCH_TARGET } from '@/theme';

import type { LineMessage } from './useLineDescriber';

const MESSAGE_ICONS = { error: 'alert-circle-outline', warning: 'content-duplicate' } as const;

interface BatchRowProps {
  /** A line number or a checkbox. */
  leading: ReactNode;
  dateText: string;
  amountText: string;
  message?: LineMessage;
  isExcluded?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

/** One unsaved deposit. Pressing it edits it. */
export function BatchRow(props: BatchRowProps) {
  const { leading, dateText, amountText, message, isExcluded, isSelected, onPress } = props;
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const color = isExcluded ? 'textSecondary' : 'text';

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <View style={styles.leading}>{leading}</View>
      <Touchable
        aria-label={[dateText, amountText, message?.text].filter(Boolean).join(', ')}
        accessibilityHint={t('transcription.batch.editHint')}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.text}>
          <View style={!isLargeText && styles.cells}>
            <AppText variant="bodyStrong" color={color} style={styles.cell}>
              {dateText}
            </AppText>
            <AppText
              variant="amount"
              color={color}
              style={[styles.cell, isExcluded && styles.excludedAmount]}
            >
              {amountText}
            </AppText>
          </View>
          {message && (
            <View style={styles.message}>
              {message.tone !== 'neutral' && !isLargeText && (
                <Icon name={MESSAGE_ICONS[message.tone]} size={16} color={message.tone} />
              )}
              <AppText variant="caption" color={TONES[message.tone].content} style={styles.text}>
                {message.text}
              </AppText>
            </View>
          )}
        </View>
        {!isLargeText && <Icon name="pencil-outline" size={18} color="textSecondary" />}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  selectedRow: { backgroundColor: colors.field },
  leading: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  cell: { flexShrink: 1 },
  excludedAmount: { textDecorationLine: 'line-through' },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
