import { Controller, useForm, useWatch } from 'react-hook-form';

import { AmountField, DepositModeControl } from '@/components/forms';
import { Sheet } from '@/components/ui';
import {
  convertScenarioAmount,
  formatNumber,
  formatRupees,
  getMaximumPlanAmount,
  MINIMUM_DEPOSIT,
  parseRupees,
  type AccountSummary,
  type DepositMode,
  type Scenario,
  type WithdrawalPlan,
} from '@/domain';
import { useTranslator } from '@/i18n';

import { PercentFields } from './PercentFields';
import { parseScenarioForm, toScenarioFormValues } from './scenarioForm';
import { SheetResult } from './SheetResult';
import { computeFinalBalance } from './usePlannerResult';

interface ScenarioSheetProps {
  account: AccountSummary;
  scenario: Scenario;
  withdrawalPlan: WithdrawalPlan | undefined;
  onApply: (scenario: Scenario) => void;
  onClose: () => void;
}

export function ScenarioSheet(props: ScenarioSheetProps) {
  const { account, scenario, withdrawalPlan, onApply, onClose } = props;
  const t = useTranslator();
  const defaultValues = toScenarioFormValues(scenario);
  const { control, setValue, handleSubmit, formState } = useForm({ defaultValues });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const acceptsDeposits = account.phase === 'depositing';
  const { errors, scenario: draft } = parseScenarioForm(t, values, { scenario, acceptsDeposits });
  const showsAmountError = values.amount !== '' || formState.isSubmitted;
  const amountHint = t('calculator.deposit.range', {
    minimum: formatRupees(MINIMUM_DEPOSIT),
    maximum: formatRupees(getMaximumPlanAmount(values.mode)),
  });

  function changeMode(mode: DepositMode): void {
    if (mode === values.mode) return;
    setValue('mode', mode);
    const amount = parseRupees(values.amount);
    if (amount !== null) setValue('amount', formatNumber(convertScenarioAmount(amount, mode)));
  }

  return (
    <Sheet
      title={t('planner.projection.change')}
      onClose={onClose}
      footer={
        <SheetResult
          label={t('planner.editor.result')}
          amount={draft ? computeFinalBalance(account, draft, withdrawalPlan) : undefined}
          onApply={handleSubmit(() => draft && onApply(draft))}
        />
      }
    >
      {acceptsDeposits && (
        <>
          <DepositModeControl value={values.mode} onChange={changeMode} />
          <Controller
            control={control}
            name="amount"
            render={({ field }) => (
              <AmountField
                label={t(`planner.editor.amount.${values.mode}`)}
                value={field.value}
                onChangeText={field.onChange}
                error={showsAmountError ? errors.amount : undefined}
                hint={amountHint}
              />
            )}
          />
        </>
      )}
      <PercentFields
        account={account}
        control={control}
        increaseError={errors.increase}
        rateError={errors.rate}
      />
    </Sheet>
  );
}
