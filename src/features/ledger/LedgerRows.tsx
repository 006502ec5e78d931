import { Fragment, useDeferredValue, type ComponentProps, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Icon } from '@/components/ui';
import { DEPOSIT_YEAR_COUNT, formatNumber, formatRupees, type LedgerRow } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

import { AMOUNT_KEYS, ROW_PADDING, type AmountKey, type TableLayout } from './tableLayout';

/** About one screenful. The other rows mount after the screen has started to open. */
const INITIAL_ROW_COUNT = 14;

interface RowProps {
  layout: TableLayout;
  /** Keeps a cell at the table's left edge. Absent unless the table scrolls sideways. */
  pinnedStyle?: ComponentProps<typeof Animated.View>['style'];
}

function getAmountCellStyle({ amountWidths, contentWidth }: TableLayout, key: AmountKey) {
  return { width: `${(100 * amountWidths[key]) / contentWidth}%` } as const;
}

/** Animated only when pinned, since each animated view is costly to mount. */
function YearCell(props: PropsWithChildren<RowProps & { isHeader?: boolean }>) {
  const { layout, pinnedStyle, isHeader, children } = props;
  const styles = useStyles();
  const style = [isHeader ? styles.headerYearCell : styles.yearCell, { width: layout.yearWidth }];
  if (!pinnedStyle) return <View style={style}>{children}</View>;
  return <Animated.View style={[styles.pinnedCell, style, pinnedStyle]}>{children}</Animated.View>;
}

/** Hidden from screen readers, because each row's label names its columns. */
export function HeaderRow(props: RowProps) {
  const t = useTranslator();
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

function YearRow({ row, label, ...props }: RowProps & { row: LedgerRow; label: string }) {
  const styles = useStyles();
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
}

function DepositsEndRow({ layout, pinnedStyle }: RowProps) {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <Animated.View
      role="listitem"
      style={[styles.marker, { width: layout.viewportWidth }, pinnedStyle]}
    >
      <Icon name="flag-checkered" size={16} color="onPrimaryContainer" />
      <AppText variant="captionStrong" color="onPrimaryContainer" style={styles.markerText}>
        {t('ledger.depositsEnd')}
      </AppText>
    </Animated.View>
  );
}

type RowListProps = RowProps & { rows: readonly LedgerRow[] };

function RowGroup({ rows, ...props }: RowListProps) {
  const t = useTranslator();
  return rows.map((row) => (
    <Fragment key={row.year}>
      <YearRow
        {...props}
        row={row}
        label={t('ledger.rowLabel', {
          year: row.year,
          fy: row.fy,
          opening: formatRupees(row.opening),
          deposit: formatRupees(row.deposit),
          interest: formatRupees(row.interest),
          closing: formatRupees(row.closing),
        })}
      />
      {row.year === DEPOSIT_YEAR_COUNT && <DepositsEndRow {...props} />}
    </Fragment>
  ));
}

export function RowList({ rows, ...props }: RowListProps) {
  const styles = useStyles();
  const isComplete = useDeferredValue(true, false);
  return (
    <View role="list" style={[styles.list, { width: props.layout.contentWidth }]}>
      <RowGroup {...props} rows={rows.slice(0, INITIAL_ROW_COUNT)} />
      {isComplete && <RowGroup {...props} rows={rows.slice(INITIAL_ROW_COUNT)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  yearRow: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  yearCell: { paddingLeft: ROW_PADDING, paddingVertical: SPACING.xs + 1 },
  headerYearCell: {
    paddingLeft: ROW_PADDING,
    paddingVertical: SPACING.sm + 2,
    backgroundColor: colors.field,
  },
  // Opaque, so that the amounts scroll behind it.
  pinnedCell: {
    zIndex: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.card,
  },
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.primaryContainer,
  },
  markerText: { flex: 1 },
}));
