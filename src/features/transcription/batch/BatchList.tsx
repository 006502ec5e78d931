import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { CardSegment, LIST_CONTENT_STYLE, useIsLargeText } from '@/components/ui';

/** A new object scrolls again, even to the same `index`. */
export interface ScrollRequest {
  /** `null` is the list's header. */
  index: number | null;
}

interface BatchListProps<Row> extends Pick<ScrollViewProps, 'keyboardDismissMode'> {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  header: ReactElement;
  scrollRequest: ScrollRequest | null;
}

const NO_SCROLL_ANCHORING = { disabled: true };

/** The virtualised card of a batch's rows. */
export function BatchList<Row extends { key: number }>(props: BatchListProps<Row>) {
  const { rows, renderRow, header, scrollRequest, keyboardDismissMode } = props;
  const listRef = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    if (!scrollRequest) return;
    const { index } = scrollRequest;
    if (index === null) listRef.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: true });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [scrollRequest]);

  // At large text sizes an amount wraps under its date, so a divider shows where each row ends.
  const segmentStyle = useIsLargeText() && styles.dividedSegment;
  const lastIndex = rows.length - 1;
  // FlashList renders every mounted row again when `renderItem` changes.
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Row>) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex} style={segmentStyle}>
        {renderRow(item, index)}
      </CardSegment>
    ),
    [renderRow, lastIndex, segmentStyle],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => String(row.key)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      keyboardDismissMode={keyboardDismissMode}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({ dividedSegment: { borderBottomWidth: 1 } });
