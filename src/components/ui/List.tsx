import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { CONTENT_PADDING } from './Screen';

/** About three rows. Twice this distance is mounted beyond the viewport. */
const DRAW_DISTANCE = 160;
/** FlashList would otherwise scroll a new first row, or a new filter's results, out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A recycling list that fills a `Screen` with `holdsList`. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_PADDING}
      {...props}
    />
  );
}
