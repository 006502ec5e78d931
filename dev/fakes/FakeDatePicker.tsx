import { useState, type PropsWithChildren } from 'react';
import * as z from 'zod';

import { TextField } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import { useTranslator } from '@/i18n';
import type { DatePickerProps } from '@/services';

/** The system's pickers cannot return a date outside their range, and neither can the fakes. */
export function isDateInRange(
  date: string,
  { minimumDate, maximumDate }: DatePickerProps,
): boolean {
  return date >= (minimumDate ?? date) && date <= (maximumDate ?? date);
}

function DateEntry(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, onConfirm } = props;
  const t = useTranslator();
  const [text, setText] = useState(value);
  const isValid = z.iso.date().safeParse(text).success && isDateInRange(text, props);
  return (
    <>
      <TextField
        label="YYYY-MM-DD"
        value={text}
        onChangeText={setText}
        hint={`From ${minimumDate ?? 'any date'} to ${maximumDate ?? 'any date'}. A phone shows its own calendar here.`}
        isInvalid={!isValid}
      />
      <Button label={t('common.done')} disabled={!isValid} onPress={() => onConfirm(text)} />
    </>
  );
}

export function FakeDatePicker({ children, ...props }: PropsWithChildren<DatePickerProps>) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      {children}
      <DateEntry {...props} />
    </Sheet>
  );
}
