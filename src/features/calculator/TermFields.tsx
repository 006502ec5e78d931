import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '@/components/forms';
import { exceedsOpeningAge, MAX_PLAN_AGE, MAX_RATE_PERCENT, parsePercent } from '@/domain';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import type { CalculatorStore } from './calculatorStore';
import { MessageSlot } from './MessageSlot';
import { PercentField } from './PercentField';
import { StartYearField } from './StartYearField';
import type { FocusProps } from './useFieldFocus';

/** The widths that each box's text needs at normal size. Together they fit a 360 dp screen. */
const FIELD_WIDTHS = { startYear: 92, rate: 98, age: 86 };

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

/** The start year, the rate and the age, which share one line for their messages. */
export function TermFields({ store, focusProps }: TermFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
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
  const isTooOld = age !== null && exceedsOpeningAge(age, startFy, today);
  const ageWarning = isTooOld ? t('calculator.age.tooOld') : undefined;
  const getFieldStyle = (width: number) => [styles.field, { flexBasis: width * fontScale }];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <StartYearField
          value={startFy}
          style={getFieldStyle(FIELD_WIDTHS.startYear)}
          onChange={(fy) => store.changeInputs({ startFy: fy })}
        />
        <PercentField
          {...focusProps}
          label={t('calculator.rate.label')}
          text={rateText}
          percent={rate}
          error={rateError}
          style={getFieldStyle(FIELD_WIDTHS.rate)}
          onChangeText={(text) => store.changeInputs({ rateText: text })}
        />
        <TextField
          {...focusProps}
          label={t('calculator.age.label')}
          accessibilityHint={ageError ?? ageWarning}
          placeholder={t('calculator.age.placeholder')}
          value={ageText}
          isInvalid={isAgeInvalid}
          inputMode="numeric"
          style={getFieldStyle(FIELD_WIDTHS.age)}
          onChangeText={(text) => store.changeInputs({ ageText: text })}
        />
      </View>
      <MessageSlot
        hint={t('calculator.rate.hint')}
        error={rateError ?? ageError}
        warning={ageWarning}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});
