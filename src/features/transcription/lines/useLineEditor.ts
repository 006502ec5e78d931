import { useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import {
  COPIED_AMOUNT_RANGE,
  findAmountProblem,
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

import { useLineDescriber } from '../batch/useLineDescriber';
import {
  commitDraft,
  EMPTY_LINE_EDITOR,
  getDraftIndex,
  replaceDraft,
  startEditing,
  type LineEditorState,
  type TypedLine,
} from './lineEditor';

/** Connects the line editor's state to its two inputs: focus, pasting and the draft's errors. */
export function useLineEditor(profile: Profile) {
  const today = useToday();
  const { describeProblem } = useLineDescriber(profile);
  const dateRef = useRef<TextInput>(null);
  const amountRef = useRef<TextInput>(null);
  const [state, setState] = useState(EMPTY_LINE_EDITOR);
  /** Errors show for this draft object only, so that the next keystroke clears them. */
  const [rejectedDraft, setRejectedDraft] = useState<LineText | null>(null);
  const { draft } = state;

  const draftLine = parseLine(draft);
  const dateProblem = findLineDateProblem(profile, draftLine, today);
  const hasAmountProblem = findAmountProblem(draftLine.amount, COPIED_AMOUNT_RANGE) !== null;
  const isRejected = draft === rejectedDraft;

  function changeDraft(changes: Partial<LineText>): void {
    setState((current) => ({ ...current, draft: { ...current.draft, ...changes } }));
  }

  function applyState(nextState: LineEditorState): void {
    setState(nextState);
    dateRef.current?.focus();
  }

  /** Returns the index of the last added line when `text` is a paste of several lines. */
  function changeDate(text: string): number | null {
    const pastedLines = splitPastedLines(text);
    const [firstLine] = pastedLines;
    if (pastedLines.length > 1) {
      applyState(replaceDraft(state, pastedLines));
      return getDraftIndex(state) + pastedLines.length - 1;
    }

    const pastedLine = firstLine?.amountText ? firstLine : null;
    const dateText = formatDateInput(pastedLine?.dateText ?? text);
    changeDraft({ dateText });
    if (pastedLine) changeDraft({ amountText: pastedLine.amountText });
    const isValid = !findLineDateProblem(profile, parseLine({ ...draft, dateText }), today);
    if (isValid && (pastedLine || hasAllDateDigits(dateText))) amountRef.current?.focus();
    return null;
  }

  /** Tells whether the draft is blank or valid. Otherwise it shows the error and focuses its input. */
  function validateDraft(): boolean {
    if (isBlankLine(draft) || (!dateProblem && !hasAmountProblem)) return true;
    setRejectedDraft(draft);
    (dateProblem ? dateRef : amountRef).current?.focus();
    return false;
  }

  /** Moves to an empty amount, or commits the draft. Returns the committed line's index. */
  function advance(): number | null {
    if (!dateProblem && draft.amountText === '' && !amountRef.current?.isFocused()) {
      amountRef.current?.focus();
      return null;
    }
    if (!validateDraft()) return null;
    applyState(commitDraft(state));
    return isBlankLine(draft) ? null : getDraftIndex(state);
  }

  /** Commits the draft and returns all lines, or `null` when the draft is invalid. */
  function finishLines(): readonly TypedLine[] | null {
    if (!validateDraft()) return null;
    const nextState = commitDraft(state);
    setState(nextState);
    return nextState.lines;
  }

  const editLine = useCallback((line: TypedLine) => {
    setState((current) => startEditing(current, line));
    (parseLine(line).date === null ? dateRef : amountRef).current?.focus();
  }, []);

  return {
    state,
    dateRef,
    amountRef,
    dateError:
      dateProblem && (isRejected || hasAllDateDigits(draft.dateText))
        ? describeProblem(dateProblem, draft.dateText)
        : undefined,
    amountError:
      isRejected && !dateProblem
        ? describeProblem({ kind: 'invalidAmount', amount: draftLine.amount })
        : undefined,
    changeDate,
    changeAmount: (amountText: string) => changeDraft({ amountText }),
    advance,
    finishLines,
    editLine,
    removeEditedLine: () => applyState(replaceDraft(state, [])),
  };
}
