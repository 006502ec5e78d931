import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LargeAmountField } from '@/components/forms';
import { AppText, Button, useIsLargeText } from '@/components/ui';
import { formatRupees } from '@/domain';
import { describeAmountProblem, useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { getAmountRange, type CalculatorStore } from './calculatorStore';
import { DepositSlider } from './DepositSlider';
import { GoalSheet } from './GoalSheet';
import { MessageSlot } from './MessageSlot';
import type { FocusProps } from './useFieldFocus';

interface DepositFieldsProps {
  store: CalculatorStore;
  focusProps: FocusProps;
}

function useAmountMessages(store: CalculatorStore) {
  const t = useTranslator();
  const range = getAmountRange(useStore(store, (state) => state.mode));
  const error = useStore(store, (state) => describeAmountProblem(t, state.amount, range));
  const hint = t('calculator.deposit.range', {
    minimum: formatRupees(range.minimum),
    maximum: formatRupees(range.maximum),
  });
  return { error, hint };
}

function AmountInput(props: DepositFieldsProps & { error: string | undefined; hint: string }) {
  const { store, focusProps, error, hint } = props;
  const t = useTranslator();
  const mode = useStore(store, (state) => state.mode);
  const amountText = useStore(store, (state) => state.amountText);
  return (
    <LargeAmountField
      {...focusProps}
      label={t('calculator.deposit.label')}
      accessibilityHint={error ?? hint}
      value={amountText}
      isInvalid={error !== undefined}
      style={styles.amount}
      onChangeText={(text) => store.setAmountText(mode, text)}
    />
  );
}

/** A link beside the amount, or a button on its own row. */
function GoalAction({ store, isInline }: { store: CalculatorStore; isInline?: boolean }) {
  const t = useTranslator();
  const rate = useStore(store, (state) => state.rate);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={isInline ? 'text' : 'tonal'}
        label={t('calculator.goal.title')}
        disabled={rate === null}
        style={isInline ? styles.goalLink : styles.goalButton}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && rate !== null && (
        <GoalSheet rate={rate} onChoose={store.setDeposit} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** The deposit amount, which the user types, slides or derives from a goal. */
export function DepositFields({ store, focusProps }: DepositFieldsProps) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  const mode = useStore(store, (state) => state.mode);
  const messages = useAmountMessages(store);

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {t(`calculator.deposit.caption.${mode}`)}
      </AppText>
      <View style={styles.amountRow}>
        <AmountInput {...messages} store={store} focusProps={focusProps} />
        {!isLargeText && <GoalAction store={store} isInline />}
      </View>
      <MessageSlot {...messages} />
      <DepositSlider store={store} />
      {isLargeText && <GoalAction store={store} />}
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
  goalLink: { marginRight: -SPACING.md },
  goalButton: { marginBottom: SPACING.lg },
});
