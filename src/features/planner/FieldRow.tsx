import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/components/ui';
import { SPACING } from '@/theme';

/** Gives each field an equal column, and stacks them at large text sizes. */
export function FieldRow({ children }: PropsWithChildren) {
  if (useIsLargeText()) return children;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
