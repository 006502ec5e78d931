import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { useIsLargeText } from '../ui';

/** Gives each field an equal column, and stacks them at large text sizes. */
export function FieldRow({ children }: PropsWithChildren) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.group, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
