import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment, List, useIsLargeText } from '@/components/ui';
import { SPACING } from '@/theme';

import type { ScrollRequest } from './useScrollRequest';

interface BatchListProps<Row> {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  header: ReactElement;
  scrollRequest: ScrollRequest | null;
}

/** The virtualised card of a batch's rows. */
export function BatchList<Row extends { key: number }>(props: BatchListProps<Row>) {
  const { rows, renderRow, header, scrollRequest } = props;
  const listRef = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    if (!scrollRequest) return;
    void listRef.current?.scrollToIndex({ index: scrollRequest.index, viewPosition: 0.5 });
  }, [scrollRequest]);

  // At large text sizes an amount is under its date, so a divider shows where each row ends.
  const segmentStyle = useIsLargeText() && styles.dividedSegment;
  const lastIndex = rows.length - 1;

  function renderItem({ item, index }: ListRenderItemInfo<Row>) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex} style={segmentStyle}>
        {renderRow(item, index)}
      </CardSegment>
    );
  }

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.key)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  // Without the segment's overlap, in which the next row would cover the divider.
  dividedSegment: { borderBottomWidth: 1, marginBottom: 0 },
});
