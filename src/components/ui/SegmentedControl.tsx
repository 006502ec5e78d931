import { View } from 'react-native';

import { createStylesHook, createTypography, SPACING, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceChips';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const CHECK_MARK_SIZE = 16;

/** Material's segmented button, 48 dp tall, and stacked at large text sizes. */
export function SegmentedControl<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  // A third of a narrow screen is too little for both a label and the check mark.
  const widensSelection = !isStacked && choices.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.row]}>
      {choices.map((choice, index) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              !isStacked && styles.rowSegment,
              index > 0 && (isStacked ? styles.topDivider : styles.leftDivider),
              isSelected && styles.selectedSegment,
              isSelected && widensSelection && styles.widenedSegment,
            ]}
          >
            {isSelected && <Icon name="check" size={CHECK_MARK_SIZE} color="onPrimaryContainer" />}
            <AppText
              variant="label"
              color={isSelected ? 'onPrimaryContainer' : 'text'}
              align="center"
              style={[styles.label, choice.script && createTypography(choice.script).label]}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: TOUCH_TARGET / 2 + 1,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderColor: colors.outline,
  },
  rowSegment: { flexGrow: 1, flexBasis: 0 },
  widenedSegment: { flexBasis: CHECK_MARK_SIZE },
  leftDivider: { borderLeftWidth: 1 },
  topDivider: { borderTopWidth: 1 },
  selectedSegment: { backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
