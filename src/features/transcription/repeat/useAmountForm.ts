import { useController, useForm, type Control } from 'react-hook-form';

import { COPIED_AMOUNT_RANGE, parseRupees } from '@/domain';
import { describeAmountProblem, useTranslator } from '@/i18n';

export interface AmountFormValues {
  amountText: string;
}

/** A form of one copied amount. */
export function useAmountForm(defaultText: string) {
  return useForm<AmountFormValues>({
    mode: 'onTouched',
    defaultValues: { amountText: defaultText },
  });
}

/** Returns the props that bind an amount field to the `control` of `useAmountForm`. */
export function useAmountFieldProps(control: Control<AmountFormValues>) {
  const t = useTranslator();
  const { field, fieldState } = useController({
    control,
    name: 'amountText',
    rules: { validate: (text) => describeAmountProblem(t, parseRupees(text), COPIED_AMOUNT_RANGE) },
  });
  const { ref, value, onChange, onBlur } = field;

  return {
    ref,
    value,
    onChangeText: onChange,
    // An empty field gets its error on submit only, so that the other fields can be set first.
    onBlur: value === '' ? undefined : onBlur,
    error: fieldState.error?.message,
  };
}
