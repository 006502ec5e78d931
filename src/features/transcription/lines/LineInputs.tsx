import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AmountField, FieldMessage, FieldRow, TextField } from '@/components/forms';
import { checkLine, hasAllDateDigits, parseLine, type Profile } from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import { useLineDescriber } from '../batch/useLineDescriber';
import type { LineEditorState } from './lineEditor';
import type { LineEditor } from './useLineEditor';

/** At large text sizes the inputs scroll within this share of the height above the keyboard. */
const MAX_HEIGHT_RATIO = 0.45;

interface LineInputsProps {
  profile: Profile;
  editor: LineEditor;
  batchError?: string;
}

/** A date's error shows once it has all its digits, and any error once the draft is rejected. */
function useDraftErrors(profile: Profile, { draft, isDraftRejected }: LineEditorState) {
  const today = useToday();
  const { describeProblem } = useLineDescriber(profile);
  const check = checkLine(profile, parseLine(draft), today);
  if (check.status !== 'invalid') return {};
  const { problem } = check;
  if (problem.kind === 'invalidAmount') {
    return isDraftRejected ? { amountError: describeProblem(problem) } : {};
  }
  const isDateFinished = isDraftRejected || hasAllDateDigits(draft.dateText);
  return isDateFinished ? { dateError: describeProblem(problem, draft.dateText) } : {};
}

/**
 * The only two inputs of the screen. They stay mounted outside the virtualised list, so that focus
 * moves between them without closing the keyboard.
 */
export function LineInputs({ profile, editor, batchError }: LineInputsProps) {
  const { store, dateRef, amountRef, changeDate, changeAmount, submitInput } = editor;
  const t = useTranslator();
  const state = useStore(store);
  const { dateError, amountError } = useDraftErrors(profile, state);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = (useWindowDimensions().height - keyboardHeight) * MAX_HEIGHT_RATIO;
  // `returnKeyType` is not set: iOS would add a toolbar of its own above the number pad.
  const submitProps = { submitBehavior: 'submit', onSubmitEditing: submitInput } as const;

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
          value={state.draft.dateText}
          isInvalid={dateError !== undefined}
          onChangeText={changeDate}
        />
        <AmountField
          {...submitProps}
          ref={amountRef}
          label={t('transcription.batch.amount')}
          value={state.draft.amountText}
          isInvalid={amountError !== undefined}
          onChangeText={changeAmount}
        />
      </FieldRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, inputs: { gap: SPACING.sm } });
