import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import {
  AppText,
  FittedAmount,
  HeroCard,
  Metric,
  MetricRow,
  useIsLargeText,
} from '@/components/ui';
import { estimateAgeInMonth, getPlanAnniversaryMonth, MATURITY_YEAR_COUNT } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING, useTheme } from '@/theme';

import { getSelectedTotals, type CalculatorStore } from './calculatorStore';
import { GrowthChart } from './chart/GrowthChart';
import { formatResult } from './formatResult';

/** The narrowest screen, at normal text size, on which the full age phrase fits on the line. */
const FULL_CAPTION_MIN_WIDTH = 360;

/** Shortens on a narrow screen, so that entering an age adds no line and moves no field. */
function Caption({ store }: { store: CalculatorStore }) {
  const t = useTranslator();
  const { formatMonthYear } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const separator = useIsLargeText() ? '\n' : ' · ';
  const today = useToday();
  const year = useStore(store, (state) => state.selectedYear);
  const startFy = useStore(store, (state) => state.startFy);
  const age = useStore(store, (state) => state.age);
  const month = getPlanAnniversaryMonth(startFy, year);
  const ageInMonth = age === null ? null : estimateAgeInMonth(age, month, today);
  const ageKey = width / fontScale < FULL_CAPTION_MIN_WIDTH ? 'monthAndShortAge' : 'monthAndAge';
  const title =
    year === MATURITY_YEAR_COUNT
      ? t('calculator.result.maturity')
      : t('calculator.result.balance', { year });
  const date =
    ageInMonth === null || ageInMonth < 0
      ? formatMonthYear(month)
      : t(`calculator.result.${ageKey}`, { month: formatMonthYear(month), age: ageInMonth });
  return (
    <AppText variant="caption" color="onHeroSecondary">
      {[title, date].join(separator)}
    </AppText>
  );
}

function Balance({ store }: { store: CalculatorStore }) {
  const balance = useStore(store, (state) => getSelectedTotals(state)?.balance);
  return <FittedAmount color="onHero">{formatResult(balance)}</FittedAmount>;
}

function Total({ store, kind }: { store: CalculatorStore; kind: 'invested' | 'interest' }) {
  const t = useTranslator();
  const isMaturity = useStore(store, (state) => state.selectedYear === MATURITY_YEAR_COUNT);
  const amount = useStore(store, (state) => getSelectedTotals(state)?.[kind]);
  return (
    <Metric
      surface="hero"
      legendColor={kind === 'invested' ? 'heroInvested' : 'heroInterest'}
      label={isMaturity ? t(`calculator.result.${kind}`) : t(`calculator.result.${kind}ByThen`)}
      value={formatResult(amount)}
    />
  );
}

/** Shows the totals at maturity, or after the year that is selected in the chart. */
export function ResultCard({ store }: { store: CalculatorStore }) {
  const { typography, fontScale } = useTheme();
  // A long amount shrinks to fit; its line keeps one height so that the card does not jump.
  const balanceHeight = typography.amountHero.lineHeight * fontScale;
  return (
    <HeroCard testID="result-card" style={styles.card}>
      <View accessible>
        <Caption store={store} />
        <View style={[styles.balance, { minHeight: balanceHeight }]}>
          <Balance store={store} />
        </View>
      </View>
      <MetricRow>
        <Total store={store} kind="invested" />
        <Total store={store} kind="interest" />
      </MetricRow>
      <GrowthChart store={store} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  balance: { justifyContent: 'center' },
});
