import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText, useIsLargeText } from '@/components/ui';
import {
  buildBalanceCurve,
  getAccountEndDate,
  getYear,
  type AccountLedger,
  type AccountSummary,
  type BalanceCurve,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';
import { SPACING, useTheme } from '@/theme';

import { CHART_HEIGHT, computeChartGeometry, MARKER_RADIUS } from './chartGeometry';

const TODAY_LABEL_WIDTH = 48;
const SWATCH_WIDTH = 17;

function useStrokes() {
  const { colors } = useTheme();
  const stroke = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return {
    recorded: { ...stroke, stroke: colors.heroInvested },
    projected: { ...stroke, stroke: colors.heroInterest, strokeDasharray: [0.5, 6] },
  };
}

function Plot({ curve, width }: { curve: BalanceCurve; width: number }) {
  const t = useTranslator();
  const { colors, fontScale } = useTheme();
  const strokes = useStrokes();
  const { recordedLine, projectedLine, area, marker } = computeChartGeometry(curve, width);
  const hasProjection = curve.projected.length > 0;
  // At large text sizes the label would cross the line.
  const showsTodayLabel = !useIsLargeText() && hasProjection;
  const labelWidth = TODAY_LABEL_WIDTH * fontScale;
  const isLabelAbove = marker.y > CHART_HEIGHT / 3;
  const labelFrame = {
    width: labelWidth,
    left: Math.min(Math.max(marker.x - labelWidth / 2, 0), width - labelWidth),
    ...(isLabelAbove
      ? { bottom: CHART_HEIGHT - marker.y + SPACING.md }
      : { top: marker.y + SPACING.md }),
  };

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon points={area} fill={colors.heroOverlay} />
        <Polyline points={recordedLine} {...strokes.recorded} />
        {hasProjection && <Polyline points={projectedLine} {...strokes.projected} />}
        <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.onHero} />
      </Svg>
      {showsTodayLabel && (
        <View style={[styles.todayLabel, labelFrame]}>
          <AppText variant="tabLabel" color="onHero" align="center">
            {t('planner.chart.today')}
          </AppText>
        </View>
      )}
    </>
  );
}

function LegendItem({ series }: { series: keyof BalanceCurve }) {
  const t = useTranslator();
  const strokes = useStrokes();
  return (
    <View style={styles.legendItem}>
      <Svg width={SWATCH_WIDTH} height={4}>
        <Line x1={1.5} y1={2} x2={SWATCH_WIDTH - 1.5} y2={2} {...strokes[series]} />
      </Svg>
      <AppText variant="caption" color="onHeroSecondary">
        {t(`planner.chart.${series}`)}
      </AppText>
    </View>
  );
}

function YearLabel({ year }: { year: number }) {
  return (
    <AppText variant="caption" color="onHeroSecondary">
      {year}
    </AppText>
  );
}

interface BalanceChartProps {
  account: AccountSummary;
  finalLedger: AccountLedger;
}

/** The balance from opening to the account's end: solid where recorded, dotted where projected. */
export function BalanceChart({ account, finalLedger }: BalanceChartProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const [width, setWidth] = useState(0);
  const curve = buildBalanceCurve(account, finalLedger);
  const hasProjection = curve.projected.length > 0;
  // At large text sizes the legend takes the whole line.
  const showsYears = !useIsLargeText() || !hasProjection;
  const endDate = getAccountEndDate(account.profile);
  const description = t(`planner.chart.${hasProjection ? 'description' : 'endedDescription'}`, {
    balance: formatAmount(account.ledger.balance),
    finalBalance: formatAmount(finalLedger.balance),
    date: formatDate(endDate),
  });

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <Plot curve={curve} width={width} />}
      </View>
      <View style={styles.axis}>
        {showsYears && <YearLabel year={getYear(account.profile.accountOpenDate)} />}
        {hasProjection && (
          <View style={styles.legend}>
            <LegendItem series="recorded" />
            <LegendItem series="projected" />
          </View>
        )}
        {showsYears && <YearLabel year={getYear(endDate)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, marginTop: -SPACING.sm },
  todayLabel: { position: 'absolute' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACING.xs },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
