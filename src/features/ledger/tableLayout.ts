import { getAmountWidthEm } from '@/components/ui/amountWidth';
import { formatNumber, type LedgerRow } from '@/domain';
import { SPACING } from '@/theme/metrics';

export const AMOUNT_KEYS = ['opening', 'deposit', 'interest', 'closing'] as const;
export type AmountKey = (typeof AMOUNT_KEYS)[number];

export const ROW_PADDING = SPACING.md;

const BORDER_WIDTH = 1;
const ROUNDING_TOLERANCE = 0.01;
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

function sumWidths(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/**
 * Widens the leading columns that fit in `availableWidth` until they fill it, so that the next
 * column does not show only its first digits.
 */
function stretchColumns(widths: readonly number[], availableWidth: number): number[] {
  const fittingWidths = widths.filter(
    (_, index) => sumWidths(widths.slice(0, index + 1)) <= availableWidth + ROUNDING_TOLERANCE,
  );
  const extraWidth = (availableWidth - sumWidths(fittingWidths)) / fittingWidths.length;
  return widths.map((width, index) => (index < fittingWidths.length ? width + extraWidth : width));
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
  const minColumnWidths = AMOUNT_KEYS.map(measureColumn);
  const minAmountsWidth = sumWidths(minColumnWidths) + ROW_PADDING;
  const isScrollable = getFreeMargin(minYearWidth + minAmountsWidth) < SPACING.xs;
  const yearWidth = minYearWidth + (isScrollable ? PINNED_EDGE_PADDING : 0);
  const minWidth = yearWidth + minAmountsWidth;
  // The screen's margins narrow to show the whole table or, failing that, its widest amount.
  const visibleWidth = isScrollable ? yearWidth + measureColumn('closing') + ROW_PADDING : minWidth;
  const sideMargin = Math.max(SPACING.xs, Math.min(getFreeMargin(visibleWidth), SPACING.lg));
  const viewportWidth = screenWidth - 2 * (sideMargin + BORDER_WIDTH);
  const edgePadding = isScrollable ? COLUMN_GAP_EM * fontSize : ROW_PADDING;
  const columnWidths = stretchColumns(minColumnWidths, viewportWidth - yearWidth - edgePadding);
  const overflowWidth = yearWidth + sumWidths(columnWidths) + ROW_PADDING - viewportWidth;
  const scrollDistance = isScrollable ? roundUpToColumnEdge(overflowWidth, columnWidths) : 0;
  const contentWidth = viewportWidth + scrollDistance;
  const [opening = 0, deposit = 0, interest = 0, closing = 0] = columnWidths;
  const amountWidths = { opening, deposit, interest, closing };
  return { sideMargin, viewportWidth, contentWidth, isScrollable, yearWidth, amountWidths };
}
