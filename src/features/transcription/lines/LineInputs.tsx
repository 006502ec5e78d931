import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountField, FieldMessage, FieldRow, TextField } from '@/components/forms';
import type { LineText } from '@/domain';
import { SPACING } from '@/theme';

/** At large text sizes the inputs scroll within this share of the height above the keyboard. */
const MAX_HEIGHT_RATIO = 0.45;

interface LineInputsProps {
  draft: LineText;
  dateRef: Ref<TextInput>;
  amountRef: Ref<TextInput>;
  dateError?: string;
  amountError?: string;
  batchError?: string;
  onChangeDate: (text: string) => void;
  onChangeAmount: (text: string) => void;
  onSubmit: () => void;
}

/**
 * The only two inputs of the screen. They stay mounted outside the virtualised list, so that focus
 * moves between them without closing the keyboard.
 */
export function LineInputs(props: LineInputsProps) {
  const { draft, dateRef, amountRef, dateError, amountError, batchError } = props;
  const { onChangeDate, onChangeAmount, onSubmit } = props;
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * MAX_HEIGHT_RATIO;
  // `returnKeyType` is not set: iOS would add a toolbar of its own above the number pad.
  const submitProps = { submitBehavior: 'submit', onSubmitEditing: onSubmit } as const;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      style={[styles.frame, { maxHeight }]}
      contentContainerStyle={styles.inputs}
    >
      <FieldMessage error={dateError ?? amountError ?? batchError} />
      <FieldRow>
        <TextField
          {...submitProps}
          ref={dateRef}
          autoFocus
          inputMode="numeric"
          label={t('transcription.batch.date')}
          placeholder={t('transcription.lines.datePlaceholder')}
          value={draft.dateText}
          isInvalid={dateError !== undefined}
          onChangeText={onChangeDate}
        />
        <AmountField
          {...submitProps}
          ref={amountRef}
          label={t('transcription.batch.amount')}
          value={draft.amountText}
          isInvalid={amountError !== undefined}
          onChangeText={onChangeAmount}
        />
      </FieldRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, inputs: { gap: SPACING.sm } });
