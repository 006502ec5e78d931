import { useState } from 'react';

/** A new object scrolls again, even to the same `index`. */
export interface ScrollRequest {
  index: number;
}

/** Scrolling is requested through state, so that a row added in the same event has rendered. */
export function useScrollRequest() {
  const [request, setRequest] = useState<ScrollRequest | null>(null);
  const scrollToRow = (index: number) => setRequest({ index });
  return [request, scrollToRow] as const;
}
