import { useState } from 'react';
import { View } from 'react-native';

import { LargeAmountField } from '@/components/forms';
import { AppText, Chip, ChipRow, ListGroup, ListRow, Sheet, useIsLargeText } from '@/components/ui';
import {
  computeGoalDeposit,
  computePlanMaturity,
  formatNumber,
  formatRupees,
  getMaximumPlanAmount,
  parseRupees,
  type DepositMode,
  type Rupees,
} from '@/domain';
import { useTranslator } from '@/i18n';

import type { PlanDeposit } from './calculatorStore';
import { formatResult } from './formatResult';

const RUPEES_PER_LAKH = 100_000;
const SUGGESTED_TARGETS: readonly Rupees[] = [1_000_000, 2_500_000, 5_000_000];
const INITIAL_TARGET: Rupees = 2_500_000;

interface GoalProps {
  rate: number;
  onChoose: (deposit: PlanDeposit) => void;
}

interface GoalOptionProps extends GoalProps {
  mode: DepositMode;
  targetAmount: Rupees | null;
}

/** The smallest deposit that reaches the target, or the mode's maximum when none does. */
function GoalOption({ mode, targetAmount, rate, onChoose }: GoalOptionProps) {
  const t = useTranslator();
  const isLargeText = useIsLargeText();
  if (targetAmount === null) {
    const title = t(`common.amountPerPeriod.${mode}`, { amount: formatResult(undefined) });
    return <ListRow title={title} subtitle={t('calculator.goal.noTarget')} />;
  }

  const goalDeposit = computeGoalDeposit({ targetAmount, mode, rate });
  const amount = goalDeposit ?? getMaximumPlanAmount(mode);
  const maturity = formatRupees(computePlanMaturity({ amount, mode, rate }));
  return (
    <ListRow
      title={t(`common.amountPerPeriod.${mode}`, { amount: formatRupees(amount) })}
      subtitle={t(goalDeposit === null ? 'calculator.goal.fallsShort' : 'plans.growsTo', {
        amount: maturity,
      })}
      trailing={
        isLargeText ? undefined : (
          <AppText variant="label" color="primary">
            {t('calculator.goal.use')}
          </AppText>
        )
      }
      onPress={() => onChoose({ amount, mode })}
    />
  );
}

function GoalForm({ rate, onChoose }: GoalProps) {
  const t = useTranslator();
  const [targetText, setTargetText] = useState(formatNumber(INITIAL_TARGET));
  const targetAmount = parseRupees(targetText) || null;
  const isInvalid = targetAmount === null && targetText !== '';
  const amount = getMaximumPlanAmount('yearly');
  const highestMaturity = computePlanMaturity({ amount, mode: 'yearly', rate });
  const warning =
    targetAmount !== null && targetAmount > highestMaturity
      ? t('calculator.goal.unreachable', { amount: formatRupees(highestMaturity) })
      : undefined;

  return (
    <>
      <View>
        <LargeAmountField
          label={t('calculator.goal.target')}
          value={targetText}
          error={isInvalid ? t('common.amountProblem.notAnAmount') : undefined}
          warning={warning}
          hint={t('calculator.goal.target')}
          isCentered
          onChangeText={setTargetText}
        />
        <ChipRow isCentered>
          {SUGGESTED_TARGETS.map((target) => (
            <Chip
              key={target}
              label={t('calculator.goal.lakh', { lakhCount: target / RUPEES_PER_LAKH })}
              isSelected={target === targetAmount}
              onPress={() => setTargetText(formatNumber(target))}
            />
          ))}
        </ChipRow>
      </View>
      <ListGroup title={t('calculator.goal.options', { rate })}>
        <GoalOption mode="yearly" targetAmount={targetAmount} rate={rate} onChoose={onChoose} />
        <GoalOption mode="monthly" targetAmount={targetAmount} rate={rate} onChoose={onChoose} />
      </ListGroup>
    </>
  );
}

export function GoalSheet({ rate, onChoose, onClose }: GoalProps & { onClose: () => void }) {
  const t = useTranslator();
  return (
    <Sheet title={t('calculator.goal.title')} onClose={onClose}>
      <GoalForm
        rate={rate}
        onChoose={(deposit) => {
          onClose();
          onChoose(deposit);
        }}
      />
    </Sheet>
  );
}
