import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextField } from '@/components/forms';
import { exceedsOpeningAge, MAX_PLAN_AGE, MAX_RATE_PERCENT, parsePercent } from '@/domain';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

import { MessageSlot } from './MessageSlot';
import { StartYearField } from './StartYearField';
import type { FocusProps } from './useFieldFocus';
import type { PlanForm } from './usePlanForm';

/** The widths that each box's text needs at normal size. Together they fit a 360 dp screen. */
const FIELD_WIDTHS = { startYear: 92, rate: 98, age: 86 };

/** Names the rule that an invalid `rateText` breaks, in one line. */
function describeRateProblem(t: TFunction, rateText: string): string {
  const percent = parsePercent(rateText) ?? 0;
  return percent > 0 && percent <= MAX_RATE_PERCENT
    ? t('calculator.rate.tooPrecise')
    : t('calculator.rate.outOfRange', { maximum: MAX_RATE_PERCENT });
}

/** The start year, the rate and the age, which share one line for their messages. */
export function TermFields({ form, focusProps }: { form: PlanForm; focusProps: FocusProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { startFy, age } = form;
  const rateError = form.rate === null ? describeRateProblem(t, form.rateText) : undefined;
  const ageError = form.isAgeInvalid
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
          onChange={form.setStartFy}
        />
        <TextField
          label={t('calculator.rate.label')}
          accessibilityHint={rateError}
          value={form.rateText}
          isInvalid={rateError !== undefined}
          inputMode="decimal"
          style={getFieldStyle(FIELD_WIDTHS.rate)}
          onChangeText={form.setRateText}
          onFocus={focusProps.onFocus}
          onBlur={() => {
            focusProps.onBlur();
            form.formatRateText();
          }}
        />
        <TextField
          {...focusProps}
          label={t('calculator.age.label')}
          accessibilityHint={ageError ?? ageWarning}
          placeholder={t('calculator.age.placeholder')}
          value={form.ageText}
          isInvalid={form.isAgeInvalid}
          inputMode="numeric"
          style={getFieldStyle(FIELD_WIDTHS.age)}
          onChangeText={form.setAgeText}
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
