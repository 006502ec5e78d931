import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore } from 'zustand';

import {
  checkLine,
  findLineDateProblem,
  formatDateInput,
  hasAllDateDigits,
  isBlankLine,
  parseLine,
  splitPastedLines,
  type LineText,
  type Profile,
} from '@/domain';
import { useToday } from '@/stores';

import {
  changeDraft,
  commitDraft,
  EMPTY_LINE_EDITOR,
  getDraftIndex,
  replaceDraft,
  startEditing,
  type TypedLine,
} from './lineEditor';

export type LineEditor = ReturnType<typeof useLineEditor>;

/**
 * Connects the line editor's state to its two inputs: typing, pasting and focus. The state is in a
 * store, so that a keystroke renders only the inputs. `onLineAdded` receives an index in `lines`.
 */
export function useLineEditor(profile: Profile, onLineAdded: (index: number) => void) {
  const today = useToday();
  const dateRef = useRef<TextInput>(null);
  const amountRef = useRef<TextInput>(null);
  const [store] = useState(() => createStore(() => EMPTY_LINE_EDITOR));

  function hasValidDate(line: LineText): boolean {
    return findLineDateProblem(profile, parseLine(line), today) === null;
  }

  /** Replaces the draft with `texts`, and starts a new line. */
  function addLines(texts: readonly LineText[]): void {
    const firstIndex = getDraftIndex(store.getState());
    store.setState((state) => replaceDraft(state, texts));
    dateRef.current?.focus();
    if (texts.length > 0) onLineAdded(firstIndex + texts.length - 1);
  }

  function changeDate(text: string): void {
    const pastedLines = splitPastedLines(text);
    if (pastedLines.length > 1) return addLines(pastedLines);

    const pastedLine = pastedLines.find(({ amountText }) => amountText !== '');
    const dateText = formatDateInput(pastedLine?.dateText ?? text);
    store.setState((state) => changeDraft(state, { ...pastedLine, dateText }));
    const isDateComplete = pastedLine !== undefined || hasAllDateDigits(dateText);
    if (isDateComplete && hasValidDate(store.getState().draft)) amountRef.current?.focus();
  }

  function changeAmount(amountText: string): void {
    store.setState((state) => changeDraft(state, { amountText }));
  }

  /** Tells whether the draft is blank or valid. Otherwise it shows the error and focuses its input. */
  function validateDraft(): boolean {
    const { draft } = store.getState();
    if (isBlankLine(draft) || checkLine(profile, parseLine(draft), today).status === 'valid') {
      return true;
    }
    store.setState({ isDraftRejected: true });
    (hasValidDate(draft) ? amountRef : dateRef).current?.focus();
    return false;
  }

  /** Moves the focus to an empty amount, or else commits the draft. */
  function submitInput(): void {
    const { draft } = store.getState();
    if (hasValidDate(draft) && draft.amountText === '' && !amountRef.current?.isFocused()) {
      amountRef.current?.focus();
    } else if (validateDraft()) {
      addLines(isBlankLine(draft) ? [] : [draft]);
    }
  }

  /** Commits the draft and returns all lines, or `null` when the draft is invalid. */
  function finishLines(): readonly TypedLine[] | null {
    if (!validateDraft()) return null;
    store.setState(commitDraft);
    return store.getState().lines;
  }

  function editLine(line: TypedLine): void {
    store.setState((state) => startEditing(state, line));
    (hasValidDate(line) ? amountRef : dateRef).current?.focus();
  }

  return {
    store,
    dateRef,
    amountRef,
    changeDate,
    changeAmount,
    submitInput,
    finishLines,
    editLine,
    removeEditedLine: () => addLines([]),
  };
}
