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
  /**
   * The column edges at which a sideways scroll rests. Between them, an amount whose first digits
   * are under the pinned column would read as a smaller amount.
   */
  snapOffsets: number[];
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
  const columnEdges = columnWidths.map((_, index) => sumWidths(columnWidths.slice(0, index)));
  const endOffset = columnEdges.find((edge) => edge >= overflowWidth) ?? overflowWidth;
  const scrollDistance = isScrollable ? endOffset : 0;
  const [opening = 0, deposit = 0, interest = 0, closing = 0] = columnWidths;
  return {
    sideMargin,
    viewportWidth,
    contentWidth: viewportWidth + scrollDistance,
    isScrollable,
    yearWidth,
    amountWidths: { opening, deposit, interest, closing },
    snapOffsets: columnEdges.filter((edge) => edge <= scrollDistance),
  };
}
