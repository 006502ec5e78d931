import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COPIED_AMOUNT_RANGE, findAmountProblem, parseRupees } from '@/domain';
import { describeAmountProblem } from '@/i18n';

/** A form of one copied amount. `amount` is `null` while the text is not a valid deposit. */
export function useAmountForm(defaultText: string) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { amountText: defaultText },
  });
  const { field, fieldState } = useController({
    control,
    name: 'amountText',
    rules: { validate: (text) => describeAmountProblem(t, parseRupees(text), COPIED_AMOUNT_RANGE) },
  });
  const { ref, value, onChange, onBlur } = field;
  const amount = parseRupees(value);

  return {
    amount: findAmountProblem(amount, COPIED_AMOUNT_RANGE) === null ? amount : null,
    amountFieldProps: {
      ref,
      value,
      onChangeText: onChange,
      // An empty field gets its error on submit only, so that the other fields can be set first.
      onBlur: value === '' ? undefined : onBlur,
      error: fieldState.error?.message,
    },
    handleSubmit,
  };
}
