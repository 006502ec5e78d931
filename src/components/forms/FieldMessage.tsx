import type { TextStyle } from 'react-native';

import { AppText, useAnnouncement } from '../ui';

export interface FieldMessages {
  /** Blocks saving. It takes the place of `warning` and `hint`. */
  error?: string;
  warning?: string;
  hint?: string;
}

/** The line under a field. An error or a warning is announced when it appears. */
export function FieldMessage(props: FieldMessages & { align?: TextStyle['textAlign'] }) {
  const { error, warning, hint, align } = props;
  const problem = error ?? warning;
  useAnnouncement(problem);

  const message = problem ?? hint;
  if (!message) return null;
  const problemColor = error ? 'error' : 'warning';
  return (
    <AppText variant="caption" color={problem ? problemColor : 'textSecondary'} align={align}>
      {message}
    </AppText>
  );
}
