import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Card, FittedAmount, useIsLargeText } from '@/components/ui';
import {
  computePresentValue,
  countYearsUntil,
  getPlanAnniversaryMonth,
  MATURITY_YEAR_COUNT,
  MAX_RATE_PERCENT,
  parseInflationRate,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import type { CalculatorStore } from './calculatorStore';
import { formatResult } from './formatResult';
import { MessageSlot } from './MessageSlot';
import { PercentField } from './PercentField';
import type { FocusProps } from './useFieldFocus';

const INITIAL_INFLATION_TEXT = '6%';

interface PresentValueProps {
  store: CalculatorStore;
  inflationRate: number | null;
}

function PresentValue({ store, inflationRate }: PresentValueProps) {
  const maturity = useStore(store, (state) => state.maturity);
  const startFy = useStore(store, (state) => state.startFy);
  const maturityMonth = getPlanAnniversaryMonth(startFy, MATURITY_YEAR_COUNT);
  const yearCount = countYearsUntil(maturityMonth, useToday());
  const presentValue =
    maturity === undefined || inflationRate === null
      ? undefined
      : computePresentValue(maturity, inflationRate, yearCount);
  return <FittedAmount variant="amountTitle">{formatResult(presentValue)}</FittedAmount>;
}

interface InflationCardProps {
  store: CalculatorStore;
  focusProps: FocusProps;
}

/** The maturity amount in today's rupees. */
export function InflationCard({ store, focusProps }: InflationCardProps) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const [inflationText, setInflationText] = useState(INITIAL_INFLATION_TEXT);
  const inflationRate = parseInflationRate(inflationText);
  const error =
    inflationRate === null
      ? t('calculator.inflation.invalid', { maximum: MAX_RATE_PERCENT })
      : undefined;

  return (
    <Card style={styles.card}>
      <View style={[styles.content, !isLargeText && styles.row]}>
        <View accessible style={!isLargeText && styles.result}>
          <AppText variant="caption" color="textSecondary">
            {t('calculator.inflation.title')}
          </AppText>
          <PresentValue store={store} inflationRate={inflationRate} />
        </View>
        <PercentField
          {...focusProps}
          label={t('calculator.inflation.label')}
          text={inflationText}
          percent={inflationRate}
          error={error}
          style={!isLargeText && styles.field}
          onChangeText={setInflationText}
        />
      </View>
      <MessageSlot hint={t('calculator.inflation.hint')} error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  content: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  result: { flex: 1 },
  field: { width: 104 },
});
