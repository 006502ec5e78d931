import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FieldMessage, TextField } from '@/components/forms';
import { Button, useIsLargeText } from '@/components/ui';
import { SPACING } from '@/theme';

import { parsePin } from './parsePin';

/** Calls `onSearch` with the PIN as six ASCII digits, or with `null` when the input is invalid. */
export function PinSearchBar({ onSearch }: { onSearch: (pin: string | null) => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pin = parsePin(text);
  const error = isSubmitted && pin === null ? t('branches.invalidPin') : undefined;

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
    <View style={styles.container}>
      <View style={isLargeText ? styles.column : styles.row}>
        <TextField
          label={t('branches.pinLabel')}
          value={text}
          isInvalid={error !== undefined}
          accessibilityHint={error}
          inputMode="numeric"
          enterKeyHint="search"
          autoComplete="postal-code"
          submitBehavior="submit"
          onChangeText={handleChange}
          onSubmitEditing={handleSubmit}
          style={!isLargeText && styles.field}
        />
        <Button label={t('branches.search')} onPress={handleSubmit} />
      </View>
      {error !== undefined && (
        <View style={styles.message}>
          <FieldMessage error={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  field: { flex: 1 },
  message: { paddingHorizontal: SPACING.md },
});
