import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText, Icon } from '@/components/ui';
import { formatNumber, formatRupees, type LedgerRow } from '@/domain';
import { createStylesHook, SPACING } from '@/theme';

import { AMOUNT_KEYS, ROW_PADDING, type TableLayout } from './tableLayout';

interface RowProps {
  layout: TableLayout;
  /** Cancels the horizontal scroll offset, which keeps a cell at the table's left edge. */
  pinnedStyle: ComponentProps<typeof Animated.View>['style'];
}

/** Hidden from screen readers, because each row's label names its columns. */
export function HeaderRow({ layout, pinnedStyle }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <Animated.View
        style={[
          styles.yearCell,
          styles.headerYearCell,
          layout.isScrollable && styles.pinnedEdge,
          { width: layout.yearWidth },
          pinnedStyle,
        ]}
      >
        <AppText variant="captionStrong" color="textSecondary">
          {t('ledger.columns.year')}
        </AppText>
      </Animated.View>
      {AMOUNT_KEYS.map((key) => (
        <View key={key} style={{ width: layout.amountWidths[key] }}>
          <AppText variant="captionStrong" color="textSecondary" align="right">
            {t(`ledger.columns.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function YearRow({ row, layout, pinnedStyle }: RowProps & { row: LedgerRow }) {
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
      <Animated.View
        style={[
          styles.yearCell,
          layout.isScrollable && styles.pinnedEdge,
          { width: layout.yearWidth },
          pinnedStyle,
        ]}
      >
        <AppText variant="amountCellStrong">{row.year}</AppText>
        <AppText variant="amountCell" color="textSecondary">
          {row.fy}
        </AppText>
      </Animated.View>
      {AMOUNT_KEYS.map((key) => (
        <View key={key} style={{ width: layout.amountWidths[key] }}>
          <AppText
            variant={key === 'closing' ? 'amountCellStrong' : 'amountCell'}
            color={key === 'interest' ? 'warning' : 'text'}
            align="right"
          >
            {formatNumber(row[key])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function DepositsEndRow({ layout, pinnedStyle }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.markerRow}>
      <Animated.View style={[styles.marker, { width: layout.viewportWidth }, pinnedStyle]}>
        <Icon name="flag-checkered" size={16} color="onPrimaryContainer" />
        <AppText variant="captionStrong" color="onPrimaryContainer" style={styles.markerText}>
          {t('ledger.depositsEnd')}
        </AppText>
      </Animated.View>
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
