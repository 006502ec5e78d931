import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Footnote, useIsLargeText } from '@/components/ui';
import type { LedgerRow } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '@/theme';

import { HeaderRow, RowList } from './LedgerRows';
import { computeTableLayout, type TableLayout } from './tableLayout';

const STICKY_HEADER_INDICES = [1];

interface LedgerTableProps {
  rows: readonly LedgerRow[];
  /** Stays above the table, or scrolls away at large text sizes, where it would fill the screen. */
  summary: ReactNode;
  footer: ReactNode;
}

interface TableFrameProps extends Omit<LedgerTableProps, 'rows'> {
  layout: TableLayout;
  header: ReactNode;
}

/** Scrolls `children` vertically under a sticky `header`. */
function TableFrame(props: PropsWithChildren<TableFrameProps>) {
  const { layout, summary, header, footer, children } = props;
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
          <View style={styles.header}>{header}</View>
        </View>
        <View style={styles.body}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </View>
  );
}

/** The amounts and their titles scroll sideways together, behind the year column. */
function WideTable({ rows, layout, ...frameProps }: LedgerTableProps & { layout: TableLayout }) {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  const header = (
    <Animated.View style={[{ width: layout.contentWidth }, headerStyle]}>
      <HeaderRow layout={layout} pinnedStyle={pinnedStyle} />
    </Animated.View>
  );
  return (
    <TableFrame {...frameProps} layout={layout} header={header}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        snapToOffsets={layout.snapOffsets}
        decelerationRate="fast"
        scrollEventThrottle={1}
        onScroll={handleScroll}
      >
        <RowList rows={rows} layout={layout} pinnedStyle={pinnedStyle} />
      </Animated.ScrollView>
    </TableFrame>
  );
}

export function LedgerTable({ rows, ...frameProps }: LedgerTableProps) {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = useTheme().typography.amountCell.fontSize * fontScale;
  const layout = computeTableLayout(rows, Math.min(width, MAX_CONTENT_WIDTH), fontSize);
  if (layout.isScrollable) return <WideTable {...frameProps} rows={rows} layout={layout} />;
  return (
    <TableFrame {...frameProps} layout={layout} header={<HeaderRow layout={layout} />}>
      <RowList rows={rows} layout={layout} />
    </TableFrame>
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
