import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms';
import { Button, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { parsePin } from './parsePin';

/** Calls `onSearch` with the PIN as six ASCII digits, or with `null` when the input is invalid. */
export function PinSearchBar({ onSearch }: { onSearch: (pin: string | null) => void }) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pin = parsePin(text);

  function handleChange(nextText: string): void {
    setText(nextText);
    setIsSubmitted(false);
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (pin !== null) Keyboard.dismiss();
    onSearch(pin);
  }

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <TextField
        label={t('branches.pinLabel')}
        placeholder={t('branches.pinPlaceholder')}
        value={text}
        error={isSubmitted && pin === null ? t('branches.invalidPin') : undefined}
        inputMode="numeric"
        enterKeyHint="search"
        autoComplete="postal-code"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        style={!isLargeText && styles.rowField}
      />
      <Button
        label={t('branches.search')}
        onPress={handleSubmit}
        style={!isLargeText && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  rowField: { flex: 1 },
  // Centres the button on the field's box, whether or not an error stands under it.
  rowButton: { marginTop: SPACING.xs + 1 },
});
