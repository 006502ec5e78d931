import { memo, type ComponentProps, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Icon } from '@/components/ui';
import { formatNumber, formatRupees, type LedgerRow } from '@/domain';
import { createStylesHook, SPACING } from '@/theme';

import { AMOUNT_KEYS, ROW_PADDING, type AmountKey, type TableLayout } from './tableLayout';

interface RowProps {
  layout: TableLayout;
  /** Cancels the horizontal scroll offset, which keeps a cell at the table's left edge. */
  pinnedStyle: ComponentProps<typeof Animated.View>['style'];
}

function getAmountCellStyle({ amountWidths, contentWidth }: TableLayout, key: AmountKey) {
  return { width: `${(100 * amountWidths[key]) / contentWidth}%` } as const;
}

/** Animated only in a table that scrolls sideways, since each animated view is costly to mount. */
function PinnedView(props: PropsWithChildren<RowProps & { style: StyleProp<ViewStyle> }>) {
  const { layout, pinnedStyle, style, children } = props;
  if (!layout.isScrollable) return <View style={style}>{children}</View>;
  return <Animated.View style={[style, pinnedStyle]}>{children}</Animated.View>;
}

function YearCell({ isHeader, ...props }: PropsWithChildren<RowProps & { isHeader?: boolean }>) {
  const styles = useStyles();
  const { isScrollable, yearWidth } = props.layout;
  return (
    <PinnedView
      {...props}
      style={[
        styles.yearCell,
        isHeader && styles.headerYearCell,
        isScrollable && styles.pinnedEdge,
        { width: yearWidth },
      ]}
    />
  );
}

/** Hidden from screen readers, because each row's label names its columns. */
export function HeaderRow(props: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <YearCell {...props} isHeader>
        <AppText variant="captionStrong" color="textSecondary">
          {t('ledger.columns.year')}
        </AppText>
      </YearCell>
      {AMOUNT_KEYS.map((key) => (
        <AppText
          key={key}
          variant="captionStrong"
          color="textSecondary"
          align="right"
          style={getAmountCellStyle(props.layout, key)}
        >
          {t(`ledger.columns.${key}`)}
        </AppText>
      ))}
    </View>
  );
}

export const YearRow = memo(function YearRow({ row, ...props }: RowProps & { row: LedgerRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('ledger.rowLabel', {
    year: row.year,
    fy: row.fy,
    opening: formatRupees(row.opening),
    deposit: formatRupees(row.deposit),
    interest: formatRupees(row.interest),
    closing: formatRupees(row.closing),
  });
  return (
    <View
      accessible
      role="listitem"
      aria-label={label}
      testID={`ledger-row-${row.year}`}
      style={[styles.row, styles.yearRow]}
    >
      <YearCell {...props}>
        <AppText variant="amountCellStrong">{row.year}</AppText>
        <AppText variant="amountCell" color="textSecondary">
          {row.fy}
        </AppText>
      </YearCell>
      {AMOUNT_KEYS.map((key) => (
        <AppText
          key={key}
          variant={key === 'closing' ? 'amountCellStrong' : 'amountCell'}
          color={key === 'interest' ? 'warning' : 'text'}
          align="right"
          style={getAmountCellStyle(props.layout, key)}
        >
          {formatNumber(row[key])}
        </AppText>
      ))}
    </View>
  );
});

export function DepositsEndRow(props: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.markerRow}>
      <PinnedView {...props} style={[styles.marker, { width: props.layout.viewportWidth }]}>
        <Icon name="flag-checkered" size={16} color="onPrimaryContainer" />
        <AppText variant="captionStrong" color="onPrimaryContainer" style={styles.markerText}>
          {t('ledger.depositsEnd')}
        </AppText>
      </PinnedView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  yearRow: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  yearCell: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: ROW_PADDING,
    paddingVertical: SPACING.xs + 1,
    backgroundColor: colors.card,
  },
  headerYearCell: { paddingVertical: SPACING.sm + 2, backgroundColor: colors.field },
  pinnedEdge: { borderRightWidth: 1, borderColor: colors.outlineVariant },
  markerRow: { backgroundColor: colors.primaryContainer },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
  },
  markerText: { flex: 1 },
}));
