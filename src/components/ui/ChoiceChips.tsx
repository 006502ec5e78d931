import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET, type Script } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** The label's script, when it differs from that of the app's language. */
  script?: Script;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface ChipProps {
  label: string;
  onPress: PressHandler;
  isSelected?: boolean;
  /** A `radio` shows a check mark when selected; a `button` is a suggestion. */
  role?: 'radio' | 'button';
}

export function Chip({ label, onPress, isSelected = false, role = 'button' }: ChipProps) {
  const styles = useStyles();
  const isRadio = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={isRadio ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {isRadio && isSelected && <Icon name="check" size={16} color="onPrimaryContainer" />}
        <AppText
          variant="label"
          color={isSelected ? 'onPrimaryContainer' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipRow({ isCentered, children }: PropsWithChildren<{ isCentered?: boolean }>) {
  const styles = useStyles();
  return <View style={[styles.row, isCentered && styles.centeredRow]}>{children}</View>;
}

export function ChoiceChips<Value>({ label, choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().row}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  centeredRow: { justifyContent: 'center' },
  target: {
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selectedChip: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
