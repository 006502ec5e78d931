import { isBlankLine, type LineText } from '@/domain';

export interface TypedLine extends LineText {
  key: number;
}

export interface LineEditorState {
  lines: readonly TypedLine[];
  /** The text of the two inputs. */
  draft: LineText;
  /** The draft was submitted with a problem, and has not changed since. */
  isDraftRejected: boolean;
  /** The key of the line that `draft` replaces, or `null` while `draft` is a new line. */
  editedKey: number | null;
  nextKey: number;
}

export const EMPTY_LINE_EDITOR: LineEditorState = {
  lines: [],
  draft: { dateText: '', amountText: '' },
  isDraftRejected: false,
  editedKey: null,
  nextKey: 0,
};

export function changeDraft(state: LineEditorState, changes: Partial<LineText>): LineEditorState {
  return { ...state, draft: { ...state.draft, ...changes }, isDraftRejected: false };
}

/** Returns the index in `lines` that the draft takes when it is committed. */
export function getDraftIndex({ lines, editedKey }: LineEditorState): number {
  return editedKey === null ? lines.length : lines.findIndex(({ key }) => key === editedKey);
}

/** Puts the non-blank `texts` at the draft's index, replacing an edited line, and clears the draft. */
export function replaceDraft(state: LineEditorState, texts: readonly LineText[]): LineEditorState {
  const index = getDraftIndex(state);
  const newLines = texts
    .filter((text) => !isBlankLine(text))
    .map((text, offset) => ({ ...text, key: state.nextKey + offset }));
  return {
    ...EMPTY_LINE_EDITOR,
    lines: [...state.lines.slice(0, index), ...newLines, ...state.lines.slice(index + 1)],
    nextKey: state.nextKey + newLines.length,
  };
}

export function commitDraft(state: LineEditorState): LineEditorState {
  return replaceDraft(state, [state.draft]);
}

/** Loads `line` into the draft. The current draft is committed first, so that it is not lost. */
export function startEditing(state: LineEditorState, line: TypedLine): LineEditorState {
  const { key, ...draft } = line;
  return key === state.editedKey ? state : { ...commitDraft(state), draft, editedKey: key };
}
