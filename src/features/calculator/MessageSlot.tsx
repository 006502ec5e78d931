import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/forms';

interface MessageSlotProps {
  hint: string;
  error?: string;
  warning?: string;
}

/** Draws a problem over the hint, which keeps its space, so that the layout does not jump. */
export function MessageSlot({ hint, error, warning }: MessageSlotProps) {
  const hasProblem = Boolean(error ?? warning);
  return (
    <View style={styles.slot}>
      <View aria-hidden={hasProblem} style={[styles.layer, hasProblem && styles.hidden]}>
        <FieldMessage hint={hint} />
      </View>
      <View style={[styles.layer, styles.overlapping]}>
        <FieldMessage error={error} warning={warning} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  layer: { width: '100%' },
  overlapping: { marginLeft: '-100%' },
  hidden: { opacity: 0 },
});
