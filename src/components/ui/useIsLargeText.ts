import { useTheme } from '@/theme';

const LARGE_FONT_SCALE = 1.4;

/** Tells whether the system's text size is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useTheme().fontScale >= LARGE_FONT_SCALE;
}
