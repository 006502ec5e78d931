import { Controller, useForm, useWatch } from 'react-hook-form';

import { AmountField, FieldRow, SelectField } from '@/components/forms';
import { Button, Chip, ChipRow, Footnote, Sheet } from '@/components/ui';
import {
  applyWithdrawalPlan,
  formatNumber,
  parseRupees,
  type WithdrawalOption,
  type WithdrawalPlan,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { usePrivateAmountFormatter } from '@/stores';

import { SheetResult } from './SheetResult';
import type { PlannerResult } from './usePlannerResult';

interface WithdrawalPlanSheetProps {
  result: PlannerResult;
  /** The first of `result.withdrawalOptions`. */
  firstOption: WithdrawalOption;
  /** `undefined` removes the plan. */
  onApply: (plan: WithdrawalPlan | undefined) => void;
  onClose: () => void;
}

export function WithdrawalPlanSheet(props: WithdrawalPlanSheetProps) {
  const { result, firstOption, onApply, onClose } = props;
  const t = useTranslator();
  const formatAmount = usePrivateAmountFormatter();
  const { projection, withdrawalOptions, outcome: appliedOutcome } = result;
  const defaultValues = {
    amount: formatNumber(appliedOutcome?.withdrawnAmount ?? firstOption.limit),
    firstFy: appliedOutcome?.firstFy ?? firstOption.fy,
    instalmentCount: appliedOutcome?.instalments.length ?? 1,
  };
  const { control, setValue } = useForm({ defaultValues });
  const values = { ...defaultValues, ...useWatch({ control }) };

  const option = withdrawalOptions.find(({ fy }) => fy === values.firstFy) ?? firstOption;
  const instalmentCount = Math.min(values.instalmentCount, option.maxInstalmentCount);
  const amount = parseRupees(values.amount) ?? 0;
  const limitText = formatAmount(option.limit);

  function describeAmountError(): string | undefined {
    if (amount === 0) return t('common.amountProblem.notAnAmount');
    return amount > option.limit ? t('planner.whatIf.aboveLimit', { limit: limitText }) : undefined;
  }

  const amountError = describeAmountError();
  const plan = amountError ? null : { amount, firstFy: option.fy, instalmentCount };
  const outcome = plan && applyWithdrawalPlan(projection, withdrawalOptions, plan);

  return (
    <Sheet
      title={t('planner.whatIf.title')}
      onClose={onClose}
      footer={
        <SheetResult
          label={t('planner.whatIf.result')}
          amount={outcome?.maturityCost}
          onApply={() => plan && onApply(plan)}
        />
      }
    >
      <FieldRow>
        <SelectField
          label={t('planner.whatIf.year')}
          choices={withdrawalOptions.map(({ fy }) => ({ value: fy, label: fy }))}
          value={option.fy}
          onChange={(fy) => setValue('firstFy', fy)}
        />
        <SelectField
          label={t('planner.whatIf.instalments')}
          choices={Array.from({ length: option.maxInstalmentCount }, (_, index) => ({
            value: index + 1,
            label: t('planner.whatIf.instalmentCount', { count: index + 1 }),
          }))}
          value={instalmentCount}
          onChange={(count) => setValue('instalmentCount', count)}
        />
      </FieldRow>
      <Controller
        control={control}
        name="amount"
        render={({ field }) => (
          <AmountField
            label={t('planner.whatIf.amount')}
            selectTextOnFocus
            value={field.value}
            onChangeText={field.onChange}
            error={amountError}
            hint={t('planner.whatIf.limitHint', { limit: limitText, fy: option.fy })}
          />
        )}
      />
      <ChipRow>
        <Chip
          label={t('planner.whatIf.useLimit')}
          isSelected={amount === option.limit}
          onPress={() => setValue('amount', formatNumber(option.limit))}
        />
        {appliedOutcome && (
          <Button
            variant="dangerText"
            label={t('planner.whatIf.remove')}
            onPress={() => onApply(undefined)}
          />
        )}
      </ChipRow>
      <Footnote>
        {outcome
          ? t('planner.whatIf.breakdown', {
              interest: formatAmount(outcome.lostInterest),
              balance: formatAmount(outcome.ledger.balance),
            })
          : t('planner.whatIf.breakdownPrompt')}
      </Footnote>
    </Sheet>
  );
}
