import type { TFunction } from 'i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { FieldMessage, TextField } from '@/components/forms';
import { useIsLargeText } from '@/components/ui';
import { findOpeningAgeProblem, MAX_PLAN_AGE, MAX_RATE_PERCENT, parsePercent } from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import type { CalculatorStore } from './calculatorStore';
import { MessageSlot } from './MessageSlot';
import { PercentField } from './PercentField';
import { StartYearField } from './StartYearField';
import type { FocusProps } from './useFieldFocus';

/** The widths that each box's text needs at normal size. Together they fit a 360 dp screen. */
const FIELD_WIDTHS = { startYear: 92, rate: 98, age: 86 };
const SINGLE_ROW_MIN_WIDTH = 360;

/** Names the rule that an invalid `rateText` breaks, in one line. */
function describeRateProblem(t: TFunction, rateText: string): string {
  const percent = parsePercent(rateText) ?? 0;
  return percent > 0 && percent <= MAX_RATE_PERCENT
    ? t('calculator.rate.tooPrecise')
    : t('calculator.rate.outOfRange', { maximum: MAX_RATE_PERCENT });
}

interface TermFieldsProps {
  store: CalculatorStore;
  focusProps: FocusProps;
}

/** The start year, the rate and the age. The last two share a row and a message line, or stack. */
export function TermFields({ store, focusProps }: TermFieldsProps) {
  const t = useTranslator();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH;
  const startFy = useStore(store, (state) => state.startFy);
  const rate = useStore(store, (state) => state.rate);
  const rateText = useStore(store, (state) => state.rateText);
  const age = useStore(store, (state) => state.age);
  const ageText = useStore(store, (state) => state.ageText);
  const isAgeInvalid = useStore(store, (state) => state.isAgeInvalid);
  const rateError = rate === null ? describeRateProblem(t, rateText) : undefined;
  const ageError = isAgeInvalid
    ? t('calculator.age.invalid', { maximum: MAX_PLAN_AGE })
    : undefined;
  const ageProblem = age === null ? null : findOpeningAgeProblem(age, startFy, today);
  const ageWarning = ageProblem ? t(`calculator.age.${ageProblem}`) : undefined;
  const rateHint = t('calculator.rate.hint');

  function getFieldStyle(name: keyof typeof FIELD_WIDTHS) {
    const fillsRow = isStacked || (name === 'startYear' && !isSingleRow);
    return fillsRow
      ? styles.fullRow
      : [styles.field, { flexBasis: FIELD_WIDTHS[name] * fontScale }];
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <StartYearField
          value={startFy}
          style={getFieldStyle('startYear')}
          onChange={(fy) => store.changeInputs({ startFy: fy })}
        />
        <PercentField
          {...focusProps}
          label={t('calculator.rate.label')}
          text={rateText}
          percent={rate}
          error={rateError}
          style={getFieldStyle('rate')}
          onChangeText={(text) => store.changeInputs({ rateText: text })}
        />
        {isStacked && (
          <View style={styles.fullRow}>
            <MessageSlot hint={rateHint} error={rateError} />
          </View>
        )}
        <TextField
          {...focusProps}
          label={t('calculator.age.label')}
          accessibilityHint={ageError ?? ageWarning}
          placeholder={t('calculator.age.placeholder')}
          value={ageText}
          isInvalid={isAgeInvalid}
          inputMode="numeric"
          style={getFieldStyle('age')}
          onChangeText={(text) => store.changeInputs({ ageText: text })}
        />
      </View>
      {isStacked ? (
        <FieldMessage error={ageError} warning={ageWarning} />
      ) : (
        <MessageSlot hint={rateHint} error={rateError ?? ageError} warning={ageWarning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  fullRow: { width: '100%' },
});
