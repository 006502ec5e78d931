import { useController } from 'react-hook-form';

import { AmountField } from '@/components/forms';
import { parseRupees, type IsoDate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';

import type { MatchFormState } from './useMatchForm';

interface PrintedBalanceFieldProps {
  form: MatchFormState;
  closingDate: IsoDate;
  autoFocus: boolean;
}

/** Subscribes to the text and its error, so that a keystroke renders only this field. */
export function PrintedBalanceField({ form, closingDate, autoFocus }: PrintedBalanceFieldProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'balanceText',
    rules: {
      validate: (text) => parseRupees(text) !== null || t('reconciliation.form.invalidBalance'),
    },
  });

  return (
    <AmountField
      ref={ref}
      autoFocus={autoFocus}
      label={t('reconciliation.form.balance', { date: formatDate(closingDate) })}
      value={value}
      error={fieldState.error?.message}
      hint={form.comparison ? undefined : t('reconciliation.form.balanceHint')}
      onChangeText={(text) => {
        onChange(text);
        form.startEditing();
      }}
      onSubmitEditing={form.checkBalance}
    />
  );
}
