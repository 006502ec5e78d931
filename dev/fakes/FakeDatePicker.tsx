import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { TextField } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import type { DatePickerProps } from '@/services';

function DateEntry({ value, minimumDate, maximumDate, onConfirm }: DatePickerProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  // The system's pickers cannot return a date outside their range, and neither can this one.
  const isInRange = text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  const isValid = z.iso.date().safeParse(text).success && isInRange;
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

export function FakeDatePicker(props: DatePickerProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateEntry {...props} />
    </Sheet>
  );
}
