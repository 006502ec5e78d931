import { StyleSheet, TextInput, View } from 'react-native';

import { formatAmountInput } from '@/domain';
import { TOUCH_TARGET, useTheme } from '@/theme';

import { useFittedAmountStyle } from '../ui';
import { FieldMessage } from './FieldMessage';
import { TextField, type TextFieldProps } from './TextField';

/** `value` is the text without the rupee sign. Read it with `parseRupees`. */
interface AmountFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (text: string) => void;
}

function getAmountInputProps({ value, onChangeText }: AmountFieldProps) {
  return {
    value: value === '' ? '' : `₹${value}`,
    onChangeText: (text: string) => onChangeText(formatAmountInput(text)),
    placeholder: '₹0',
    inputMode: 'numeric',
    autoComplete: 'off',
  } as const;
}

/** An amount in a field box. */
export function AmountField(props: AmountFieldProps) {
  return <TextField {...props} {...getAmountInputProps(props)} />;
}

interface LargeAmountFieldProps extends Omit<AmountFieldProps, 'trailing'> {
  /** A centred field is the main input of a form, and is larger. */
  isCentered?: boolean;
}

/** An unboxed amount. `label` is for screen readers; the screen shows the context. */
export function LargeAmountField(props: LargeAmountFieldProps) {
  const { label, error, warning, hint, isInvalid, isCentered, style, ...inputProps } = props;
  const { colors, scheme } = useTheme();
  const amountProps = getAmountInputProps(props);
  const variant = isCentered ? 'amountHero' : 'amountMetric';
  const { textStyle, onLayout } = useFittedAmountStyle(`${amountProps.value}0`, variant);
  const { fontFamily, fontSize, fontVariant } = textStyle;
  const align = isCentered ? 'center' : 'left';
  const color = isInvalid || error ? colors.error : colors.text;

  return (
    <View style={style} onLayout={onLayout}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? warning ?? hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.outline}
        cursorColor={colors.primary}
        {...inputProps}
        {...amountProps}
        style={[styles.input, { fontFamily, fontSize, fontVariant, color, textAlign: align }]}
      />
      <FieldMessage error={error} warning={warning} hint={hint} align={align} />
    </View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: TOUCH_TARGET, padding: 0 } });
