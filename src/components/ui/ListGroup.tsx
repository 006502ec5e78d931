import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

export function SectionHeader({ title, value }: { title: string; value?: string }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary">
          {value}
        </AppText>
      )}
    </View>
  );
}

/** A card of `ListRow`s under an optional heading. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Card holdsRows>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flexShrink: 1 },
});
