import { Fragment, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Footnote, useIsLargeText } from '@/components/ui';
import { DEPOSIT_YEAR_COUNT, type LedgerRow } from '@/domain';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '@/theme';

import { DepositsEndRow, HeaderRow, YearRow } from './LedgerRows';
import { computeTableLayout } from './tableLayout';

const STICKY_HEADER_INDICES = [1];
/** About one screenful. The other rows mount after the screen has started to open. */
const INITIAL_ROW_COUNT = 12;

interface LedgerTableProps {
  rows: readonly LedgerRow[];
  /** Stays above the table, or scrolls away at large text sizes, where it would fill the screen. */
  summary: ReactNode;
  footer: ReactNode;
}

/** The rows under a pinned header. When too wide, they scroll sideways under the year column. */
export function LedgerTable({ rows, summary, footer }: LedgerTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = useTheme().typography.amountCell.fontSize * fontScale;
  const layout = useMemo(
    () => computeTableLayout(rows, Math.min(width, MAX_CONTENT_WIDTH), fontSize),
    [rows, width, fontSize],
  );

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  const rowProps = { layout, pinnedStyle };
  const rowCount = useDeferredValue(rows.length, INITIAL_ROW_COUNT);

  return (
    <View style={[styles.fill, { paddingHorizontal: layout.sideMargin }]}>
      {!isLargeText && <View style={styles.spaced}>{summary}</View>}
      <ScrollView stickyHeaderIndices={STICKY_HEADER_INDICES} showsVerticalScrollIndicator={false}>
        <View>
          {isLargeText && <View style={styles.spaced}>{summary}</View>}
          {layout.isScrollable && (
            <View aria-hidden style={styles.spaced}>
              <Footnote>{t('ledger.scrollHint')}</Footnote>
            </View>
          )}
        </View>
        <View style={styles.headerBackdrop}>
          <View style={styles.header}>
            <Animated.View style={[{ width: layout.contentWidth }, headerStyle]}>
              <HeaderRow {...rowProps} />
            </Animated.View>
          </View>
        </View>
        <View style={styles.body}>
          <Animated.ScrollView
            horizontal
            bounces={false}
            overScrollMode="never"
            scrollEnabled={layout.isScrollable}
            scrollEventThrottle={1}
            onScroll={handleScroll}
          >
            <View role="list" style={{ width: layout.contentWidth }}>
              {rows.slice(0, rowCount).map((row) => (
                <Fragment key={row.year}>
                  <YearRow row={row} {...rowProps} />
                  {row.year === DEPOSIT_YEAR_COUNT && <DepositsEndRow {...rowProps} />}
                </Fragment>
              ))}
            </View>
          </Animated.ScrollView>
        </View>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const frame = { borderWidth: 1, borderColor: colors.outlineVariant, overflow: 'hidden' } as const;
  return {
    fill: { flex: 1 },
    spaced: { paddingBottom: SPACING.md },
    // Hides the rows that pass behind the header's rounded corners.
    headerBackdrop: { backgroundColor: colors.background },
    header: {
      ...frame,
      borderBottomWidth: 0,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      backgroundColor: colors.field,
    },
    body: {
      ...frame,
      borderTopWidth: 0,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    footer: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  };
});
