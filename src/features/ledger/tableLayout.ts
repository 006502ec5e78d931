import { getAmountWidthEm } from '@/components/ui/amountWidth';
import { formatNumber, type LedgerRow } from '@/domain';
import { SPACING } from '@/theme/metrics';

export const AMOUNT_KEYS = ['opening', 'deposit', 'interest', 'closing'] as const;
export type AmountKey = (typeof AMOUNT_KEYS)[number];

export const ROW_PADDING = SPACING.md;

const BORDER_WIDTH = 1;
const COLUMN_GAP_EM = 0.45;
/** Separates the FY label from the edge of the pinned column. */
const PINNED_EDGE_PADDING = 6;
/** Fits an FY label, such as `2026-27`. */
const YEAR_WIDTH_EM = 4.4;
/** Fits a column's title. */
const MIN_AMOUNT_WIDTH_EM = 4.2;

export interface TableLayout {
  sideMargin: number;
  /** The width inside the table's border. */
  viewportWidth: number;
  /** At least `viewportWidth`. */
  contentWidth: number;
  isScrollable: boolean;
  yearWidth: number;
  amountWidths: Record<AmountKey, number>;
}

/**
 * Returns the nearest column edge at or after `offset`, else `offset`. Scrolling ends there,
 * because an amount whose first digits are under the pinned column reads as a smaller amount.
 */
function roundUpToColumnEdge(offset: number, columnWidths: readonly number[]): number {
  let leftEdge = 0;
  for (const width of columnWidths) {
    if (leftEdge >= offset) return leftEdge;
    leftEdge += width;
  }
  return offset;
}

/** Sizes each column to its longest amount. `fontSize` includes the system's text scale. */
export function computeTableLayout(
  rows: readonly LedgerRow[],
  screenWidth: number,
  fontSize: number,
): TableLayout {
  function measureColumn(key: AmountKey): number {
    const longestText = formatNumber(Math.max(...rows.map((row) => row[key])));
    return (
      (Math.max(getAmountWidthEm(longestText), MIN_AMOUNT_WIDTH_EM) + COLUMN_GAP_EM) * fontSize
    );
  }

  function getFreeMargin(width: number): number {
    return (screenWidth - width) / 2 - BORDER_WIDTH;
  }

  const minYearWidth = ROW_PADDING + YEAR_WIDTH_EM * fontSize;
  const columnWidths = AMOUNT_KEYS.map(measureColumn);
  const minAmountsWidth = columnWidths.reduce((sum, width) => sum + width, ROW_PADDING);
  const isScrollable = getFreeMargin(minYearWidth + minAmountsWidth) < SPACING.xs;
  const yearWidth = minYearWidth + (isScrollable ? PINNED_EDGE_PADDING : 0);
  const minWidth = yearWidth + minAmountsWidth;
  // The screen's margins narrow to show the whole table or, failing that, its widest amount.
  const visibleWidth = isScrollable ? yearWidth + measureColumn('closing') + ROW_PADDING : minWidth;
  const sideMargin = Math.max(SPACING.xs, Math.min(getFreeMargin(visibleWidth), SPACING.lg));
  const viewportWidth = screenWidth - 2 * (sideMargin + BORDER_WIDTH);
  const overflowWidth = isScrollable ? minWidth - viewportWidth : 0;
  const contentWidth = viewportWidth + roundUpToColumnEdge(overflowWidth, columnWidths);
  const extraWidth = Math.max(0, viewportWidth - minWidth) / AMOUNT_KEYS.length;
  const amountWidths = {
    opening: measureColumn('opening') + extraWidth,
    deposit: measureColumn('deposit') + extraWidth,
    interest: measureColumn('interest') + extraWidth,
    closing: measureColumn('closing') + extraWidth,
  };
  return { sideMargin, viewportWidth, contentWidth, isScrollable, yearWidth, amountWidths };
}
