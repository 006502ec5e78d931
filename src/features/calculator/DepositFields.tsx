import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { AppText, Button, useIsLargeText } from '@/components/ui';
import { formatRupees } from '@/domain';
import { describeAmountProblem } from '@/i18n';
import { SPACING } from '@/theme';

import { DepositSlider } from './DepositSlider';
import { GoalSheet } from './GoalSheet';
import { MessageSlot } from './MessageSlot';
import type { FocusProps } from './useFieldFocus';
import type { PlanForm } from './usePlanForm';

/** The deposit amount, which the user types, slides or derives from a goal. */
export function DepositFields({ form, focusProps }: { form: PlanForm; focusProps: FocusProps }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isGoalSheetOpen, setIsGoalSheetOpen] = useState(false);
  const { mode, amount, amountRange, rate } = form;
  const error = describeAmountProblem(t, amount, amountRange);
  const hint = t('calculator.deposit.range', {
    minimum: formatRupees(amountRange.minimum),
    maximum: formatRupees(amountRange.maximum),
  });
  const goalButton = (
    <Button
      variant="text"
      label={t('calculator.goal.title')}
      disabled={rate === null}
      style={styles.goalButton}
      onPress={() => setIsGoalSheetOpen(true)}
    />
  );

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {t(`calculator.deposit.caption.${mode}`)}
      </AppText>
      <View style={styles.amountRow}>
        <LargeAmountField
          {...focusProps}
          label={t('calculator.deposit.label')}
          accessibilityHint={error ?? hint}
          value={form.amountText}
          isInvalid={error !== undefined}
          style={styles.amount}
          onChangeText={form.setAmountText}
        />
        {!isLargeText && goalButton}
      </View>
      <MessageSlot hint={hint} error={error} />
      <DepositSlider
        mode={mode}
        amount={amount ?? 0}
        onChange={(sliderAmount) => form.setDeposit({ amount: sliderAmount, mode })}
      />
      {isLargeText && goalButton}
      {isGoalSheetOpen && rate !== null && (
        <GoalSheet
          rate={rate}
          onChoose={form.setDeposit}
          onClose={() => setIsGoalSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.md },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
  },
  amount: { flex: 1 },
  goalButton: { alignSelf: 'flex-end', marginRight: -SPACING.md },
});
