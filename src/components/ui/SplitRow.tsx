import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme';

/** Puts its children at both ends of a line, and wraps them when they do not fit. */
export function SplitRow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
