import { Controller, type Control } from 'react-hook-form';

import { FieldFrame, FieldRow, TextField } from '@/components/forms';
import { AppText, useIsLargeText } from '@/components/ui';
import { getQuarterStart, type AccountSummary } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import type { ScenarioFormValues } from './scenarioForm';

interface PercentFieldProps {
  control: Control<ScenarioFormValues>;
  name: 'increase' | 'rate';
  error: string | undefined;
}

/** Shows its own error only when stacked. Side by side, the fields share one message line. */
function PercentField({ control, name, error }: PercentFieldProps) {
  const t = useTranslator();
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

interface PercentFieldsProps {
  account: AccountSummary;
  control: Control<ScenarioFormValues>;
  increaseError: string | undefined;
  rateError: string | undefined;
}

/** A scenario's future rate, and its yearly increase while the account accepts deposits. */
export function PercentFields({ account, control, increaseError, rateError }: PercentFieldsProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const isStacked = useIsLargeText();
  const rateStartDate = getQuarterStart(account.ledgerInput.asOfDate, 1);
  return (
    <FieldFrame
      error={isStacked ? undefined : (increaseError ?? rateError)}
      hint={t('planner.editor.rateHint', { date: formatDate(rateStartDate) })}
    >
      <FieldRow>
        {account.phase === 'depositing' && (
          <PercentField control={control} name="increase" error={increaseError} />
        )}
        <PercentField control={control} name="rate" error={rateError} />
      </FieldRow>
    </FieldFrame>
  );
}
