import type { ComponentProps } from 'react';
import { Controller, type Control, type FieldPathByValue } from 'react-hook-form';

import { DateField, SwitchRow, TextField } from '@/components/forms';
import { useToday } from '@/stores';

import type { ProfileFormValues } from './profileFormValues';

/** The props of a kit field, with its value and change handler taken from the form. */
type BoundProps<Props, Value> = Omit<Props, 'value' | 'onChange' | 'today'> & {
  control: Control<ProfileFormValues>;
  name: FieldPathByValue<ProfileFormValues, Value>;
};

export function ProfileTextField(props: BoundProps<ComponentProps<typeof TextField>, string>) {
  const { control, name, ...fieldProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

/** A date up to today. */
export function ProfileDateField(props: BoundProps<ComponentProps<typeof DateField>, string>) {
  const { control, name, error, ...fieldProps } = props;
  const today = useToday();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <DateField
          {...fieldProps}
          value={value === '' ? undefined : value}
          onChange={onChange}
          today={today}
          maximumDate={today}
          error={fieldState.error?.message ?? error}
        />
      )}
    />
  );
}

export function ProfileSwitchRow(props: BoundProps<ComponentProps<typeof SwitchRow>, boolean>) {
  const { control, name, ...rowProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow {...rowProps} value={value} onChange={onChange} />
      )}
    />
  );
}
