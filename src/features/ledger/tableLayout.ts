import { getAmountWidthEm } from '@/components/ui/amountWidth';
import { formatNumber, type LedgerRow } from '@/domain';
import { SPACING } from '@/theme/metrics';

export const AMOUNT_KEYS = ['opening', 'deposit', 'interest', 'closing'] as const;
export type AmountKey = (typeof AMOUNT_KEYS)[number];

export const ROW_PADDING = SPACING.md;

const BORDER_WIDTH = 1;
const COLUMN_GAP = 6;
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

/** Sizes each column to its longest amount. `fontSize` includes the system's text scale. */
export function computeTableLayout(
  rows: readonly LedgerRow[],
  screenWidth: number,
  fontSize: number,
): TableLayout {
  function measureColumn(key: AmountKey): number {
    const longestText = formatNumber(Math.max(...rows.map((row) => row[key])));
    return Math.max(getAmountWidthEm(longestText), MIN_AMOUNT_WIDTH_EM) * fontSize + COLUMN_GAP;
  }

  const yearWidth = ROW_PADDING + YEAR_WIDTH_EM * fontSize;
  const minWidth = AMOUNT_KEYS.reduce(
    (sum, key) => sum + measureColumn(key),
    yearWidth + ROW_PADDING,
  );
  // A table that almost fits narrows the screen's margins instead of scrolling.
  const freeMargin = (screenWidth - minWidth) / 2 - BORDER_WIDTH;
  const isScrollable = freeMargin < SPACING.xs;
  const sideMargin = isScrollable ? SPACING.lg : Math.min(freeMargin, SPACING.lg);
  const viewportWidth = screenWidth - 2 * (sideMargin + BORDER_WIDTH);
  const contentWidth = isScrollable ? minWidth : viewportWidth;
  const extraWidth = (contentWidth - minWidth) / AMOUNT_KEYS.length;
  const amountWidths = {
    opening: measureColumn('opening') + extraWidth,
    deposit: measureColumn('deposit') + extraWidth,
    interest: measureColumn('interest') + extraWidth,
    closing: measureColumn('closing') + extraWidth,
  };
  return { sideMargin, viewportWidth, contentWidth, isScrollable, yearWidth, amountWidths };
}
