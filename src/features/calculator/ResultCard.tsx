import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, FittedAmount, HeroCard, Metric, MetricRow } from '@/components/ui';
import {
  estimateAgeInMonth,
  getPlanAnniversaryMonth,
  MATURITY_YEAR_COUNT,
  type Fy,
  type PlanYearTotals,
} from '@/domain';
import { useDateFormatter } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING, useTheme } from '@/theme';

import type { CalculatorStore } from './calculatorStore';
import { GrowthChart } from './chart/GrowthChart';
import { formatResult } from './formatResult';

/** The narrowest screen, at normal text size, on which the full age phrase fits on the line. */
const FULL_CAPTION_MIN_WIDTH = 360;

interface CaptionProps {
  year: number;
  startFy: Fy;
  age: number | null;
}

/** Shortens on a narrow screen, so that entering an age adds no line and moves no field. */
const Caption = memo(function Caption({ year, startFy, age }: CaptionProps) {
  const { t } = useTranslation();
  const { formatMonthYear } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const month = getPlanAnniversaryMonth(startFy, year);
  const ageInMonth = age === null ? null : estimateAgeInMonth(age, month, today);
  const isMaturity = year === MATURITY_YEAR_COUNT;
  const values = {
    figure: isMaturity ? t('calculator.result.maturity') : t('calculator.result.balance', { year }),
    month: formatMonthYear(month),
  };
  const ageKey =
    width / fontScale < FULL_CAPTION_MIN_WIDTH ? 'captionWithShortAge' : 'captionWithAge';
  return (
    <AppText variant="caption" color="onHeroSecondary">
      {ageInMonth === null || ageInMonth < 0
        ? t('calculator.result.caption', values)
        : t(`calculator.result.${ageKey}`, { ...values, age: ageInMonth })}
    </AppText>
  );
});

/** Shows the totals at maturity, or after the year that is selected in the chart. */
export function ResultCard({ store }: { store: CalculatorStore }) {
  const { t } = useTranslation();
  const { years, startFy, age } = useStore(store);
  // A long amount shrinks to fit; its line keeps one height so that the card does not jump.
  const amountHeight =
    useTheme().typography.amountHero.lineHeight * useWindowDimensions().fontScale;
  // A selection is an element of `years`, so it lapses when an input changes.
  const [selection, setSelection] = useState<PlanYearTotals>();
  const totals = years?.find((yearTotals) => yearTotals === selection) ?? years?.at(-1);
  const year = totals?.year ?? MATURITY_YEAR_COUNT;
  const isMaturity = year === MATURITY_YEAR_COUNT;
  const selectYear = useCallback(
    (selectedYear: number) => setSelection(store.getState().years?.[selectedYear - 1]),
    [store],
  );

  return (
    <HeroCard testID="result-card" style={styles.card}>
      <View accessible>
        <Caption year={year} startFy={startFy} age={age} />
        <View style={[styles.amount, { minHeight: amountHeight }]}>
          <FittedAmount color="onHero">{formatResult(totals?.balance)}</FittedAmount>
        </View>
      </View>
      <MetricRow>
        <Metric
          surface="hero"
          legendColor="heroInvested"
          label={t(isMaturity ? 'calculator.result.invested' : 'calculator.result.investedSoFar')}
          value={formatResult(totals?.invested)}
        />
        <Metric
          surface="hero"
          legendColor="heroInterest"
          label={t(isMaturity ? 'calculator.result.interest' : 'calculator.result.interestSoFar')}
          value={formatResult(totals?.interest)}
        />
      </MetricRow>
      <GrowthChart years={years} selectedYear={year} onSelectYear={selectYear} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  amount: { justifyContent: 'center' },
});
