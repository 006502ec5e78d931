import { useState } from 'react';

export interface FocusProps {
  onFocus: () => void;
  onBlur: () => void;
}

/** Tells whether any text field that received `focusProps` has the focus. */
export function useFieldFocus(): { isEditing: boolean; focusProps: FocusProps } {
  // A count, because the next field's focus event can precede the previous field's blur event.
  const [focusCount, setFocusCount] = useState(0);
  return {
    isEditing: focusCount > 0,
    focusProps: {
      onFocus: () => setFocusCount((count) => count + 1),
      onBlur: () => setFocusCount((count) => Math.max(0, count - 1)),
    },
  };
}
