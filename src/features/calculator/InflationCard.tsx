import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms';
import { AppText, Card, FittedAmount, useIsLargeText } from '@/components/ui';
import {
  computePresentValue,
  countYearsUntil,
  getPlanAnniversaryMonth,
  MATURITY_YEAR_COUNT,
  MAX_RATE_PERCENT,
  parseInflationRate,
  type Fy,
  type Rupees,
} from '@/domain';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import { formatResult } from './formatResult';
import { MessageSlot } from './MessageSlot';
import type { FocusProps } from './useFieldFocus';

const INITIAL_INFLATION_TEXT = '6%';

interface InflationCardProps {
  maturity: Rupees | undefined;
  startFy: Fy;
  focusProps: FocusProps;
}

/** The maturity amount in today's rupees. */
export function InflationCard({ maturity, startFy, focusProps }: InflationCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [inflationText, setInflationText] = useState(INITIAL_INFLATION_TEXT);
  const inflationRate = parseInflationRate(inflationText);
  const maturityMonth = getPlanAnniversaryMonth(startFy, MATURITY_YEAR_COUNT);
  const yearCount = countYearsUntil(maturityMonth, useToday());
  const presentValue =
    maturity === undefined || inflationRate === null
      ? undefined
      : computePresentValue(maturity, inflationRate, yearCount);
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
          <FittedAmount variant="amountTitle">{formatResult(presentValue)}</FittedAmount>
        </View>
        <TextField
          label={t('calculator.inflation.label')}
          accessibilityHint={error}
          value={inflationText}
          isInvalid={error !== undefined}
          inputMode="decimal"
          style={!isLargeText && styles.field}
          onChangeText={setInflationText}
          onFocus={focusProps.onFocus}
          onBlur={() => {
            focusProps.onBlur();
            if (inflationRate !== null) setInflationText(`${inflationRate}%`);
          }}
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
