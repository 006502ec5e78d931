import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  DepositModeControl,
  FieldMessage,
  FieldRow,
  TextField,
} from '@/components/forms';
import { AppText, Sheet, useIsLargeText } from '@/components/ui';
import {
  convertScenarioAmount,
  formatNumber,
  formatRupees,
  getMaximumPlanAmount,
  getQuarterStart,
  MINIMUM_DEPOSIT,
  parseRupees,
  type AccountSummary,
  type DepositMode,
  type Scenario,
  type WithdrawalPlan,
} from '@/domain';
import { useDateFormatter } from '@/i18n';

import { parseScenarioForm, toScenarioFormValues, type ScenarioFormValues } from './scenarioForm';
import { SheetResult } from './SheetResult';
import { computeFinalBalance } from './usePlannerResult';

interface ScenarioPercentFieldProps {
  control: Control<ScenarioFormValues>;
  name: 'increase' | 'rate';
  error: string | undefined;
}

/** Shows its own error only when stacked. Side by side, the fields share one message line. */
function ScenarioPercentField({ control, name, error }: ScenarioPercentFieldProps) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <TextField
          label={t(`planner.editor.${name}`)}
          inputMode={name === 'rate' ? 'decimal' : 'numeric'}
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={error !== undefined}
          accessibilityHint={error}
          error={isStacked ? error : undefined}
          trailing={<AppText color="textSecondary">%</AppText>}
        />
      )}
    />
  );
}

interface ScenarioSheetProps {
  account: AccountSummary;
  scenario: Scenario;
  withdrawalPlan: WithdrawalPlan | undefined;
  onApply: (scenario: Scenario) => void;
  onClose: () => void;
}

export function ScenarioSheet(props: ScenarioSheetProps) {
  const { account, scenario, withdrawalPlan, onApply, onClose } = props;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const isStacked = useIsLargeText();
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
  const rateStartDate = getQuarterStart(account.ledgerInput.asOfDate, 1);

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
      <FieldRow>
        {acceptsDeposits && (
          <ScenarioPercentField control={control} name="increase" error={errors.increase} />
        )}
        <ScenarioPercentField control={control} name="rate" error={errors.rate} />
      </FieldRow>
      <FieldMessage
        error={isStacked ? undefined : (errors.increase ?? errors.rate)}
        hint={t('planner.editor.rateHint', { date: formatDate(rateStartDate) })}
      />
    </Sheet>
  );
}
