import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

import { GrowthChart } from './chart/GrowthChart';
import { formatResult } from './formatResult';

interface ResultCardProps {
  /** `null` while the input is invalid. */
  years: readonly PlanYearTotals[] | null;
  startFy: Fy;
  age: number | null;
}

/** Shows the totals at maturity, or after the year that is selected in the chart. */
export function ResultCard({ years, startFy, age }: ResultCardProps) {
  const { t } = useTranslation();
  const { formatMonthYear } = useDateFormatter();
  const today = useToday();
  // A long amount shrinks to fit; its line keeps one height so that the card does not jump.
  const amountHeight =
    useTheme().typography.amountHero.lineHeight * useWindowDimensions().fontScale;
  // A selection is an element of `years`, so it lapses when the plan changes.
  const [selection, setSelection] = useState<PlanYearTotals>();
  const totals = years?.find((yearTotals) => yearTotals === selection) ?? years?.at(-1);
  const year = totals?.year ?? MATURITY_YEAR_COUNT;
  const isMaturity = year === MATURITY_YEAR_COUNT;

  const month = getPlanAnniversaryMonth(startFy, year);
  const ageInMonth = age === null ? null : estimateAgeInMonth(age, month, today);
  const captionValues = {
    figure: isMaturity ? t('calculator.result.maturity') : t('calculator.result.balance', { year }),
    month: formatMonthYear(month),
  };

  return (
    <HeroCard testID="result-card" style={styles.card}>
      <View accessible>
        <AppText variant="caption" color="onHeroSecondary">
          {ageInMonth === null || ageInMonth < 0
            ? t('calculator.result.caption', captionValues)
            : t('calculator.result.captionWithAge', { ...captionValues, age: ageInMonth })}
        </AppText>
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
      <GrowthChart
        years={years}
        selectedYear={year}
        onSelectYear={(selectedYear) => setSelection(years?.[selectedYear - 1])}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  amount: { justifyContent: 'center' },
});
