import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useTheme, type TextVariant } from '@/theme';

import { getAmountWidthEm } from './amountWidth';

/** Shrinks `variant` until `text` fits on one line of the view that receives `onLayout`. */
export function useFittedAmountStyle(text: string, variant: TextVariant) {
  const { fontScale, typography } = useTheme();
  const variantStyle = typography[variant];
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const naturalWidth = getAmountWidthEm(text) * variantStyle.fontSize * fontScale;
  const scale = Math.min(1, availableWidth / naturalWidth);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is not shown reports a width of 0.
    if (nativeEvent.layout.width > 0) setAvailableWidth(nativeEvent.layout.width);
  }

  const textStyle = {
    ...variantStyle,
    fontSize: variantStyle.fontSize * scale,
    lineHeight: variantStyle.lineHeight * scale,
  };
  return { textStyle, onLayout };
}
