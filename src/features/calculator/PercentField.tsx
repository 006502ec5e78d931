import type { StyleProp, ViewStyle } from 'react-native';

import { TextField } from '@/components/forms';

import type { FocusProps } from './useFieldFocus';

interface PercentFieldProps extends FocusProps {
  label: string;
  text: string;
  /** The value of `text`, or `null` when it is invalid. */
  percent: number | null;
  /** Read by screen readers. The caller displays it. */
  error: string | undefined;
  style: StyleProp<ViewStyle>;
  onChangeText: (text: string) => void;
}

/** Restores the percent sign on blur, because the decimal keypad has none. */
export function PercentField({ text, percent, error, onBlur, ...fieldProps }: PercentFieldProps) {
  return (
    <TextField
      {...fieldProps}
      accessibilityHint={error}
      value={text}
      isInvalid={percent === null}
      inputMode="decimal"
      // Otherwise the first digit would be typed after the percent sign.
      selectTextOnFocus
      onBlur={() => {
        onBlur();
        if (percent !== null && text !== `${percent}%`) fieldProps.onChangeText(`${percent}%`);
      }}
    />
  );
}
