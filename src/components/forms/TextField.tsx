import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { SPACING, useTheme } from '@/theme';

import { AppText } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A unit, a counter or a button at the end of the box. */
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, error, warning, hint, isInvalid, style, trailing, ...inputProps } = props;
  const { colors, typography, scheme, fontScale } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = typography.bodyStrong;
  // The input extends under its label, so that the whole box is its touch target.
  const labelHeight = typography.caption.lineHeight * fontScale + SPACING.xs + 2;
  // A single-line input takes no `lineHeight`, so this matches the height of a `PressableField`.
  const minHeight = labelHeight + lineHeight * fontScale + SPACING.sm;

  return (
    <FieldFrame error={error} warning={warning} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          (isInvalid || Boolean(error)) && fieldStyles.invalidBox,
        ]}
      >
        <View style={[fieldStyles.content, { minHeight }]}>
          <AppText aria-hidden variant="caption" color="textSecondary" style={fieldStyles.label}>
            {label}
          </AppText>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? warning ?? hint}
            autoComplete="off"
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
            style={[
              styles.input,
              { marginTop: -labelHeight, paddingTop: labelHeight, fontSize, color: colors.text },
              { fontFamily: inputProps.value ? fontFamily : typography.body.fontFamily },
            ]}
          />
        </View>
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, minHeight: 54, paddingHorizontal: 0, paddingBottom: SPACING.xs + 2 },
});
