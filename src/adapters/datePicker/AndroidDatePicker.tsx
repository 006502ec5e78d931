import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toIsoDate } from '@/domain';
import { useTranslator } from '@/i18n';
import type { DatePickerProps } from '@/services';

import { toPickerDates } from './pickerDates';

/**
 * Opens the system dialog once, on mount. The library's own component reopens it, and discards
 * the selection, whenever a callback prop changes.
 */
export function AndroidDatePicker(props: DatePickerProps) {
  const t = useTranslator();

  const getDialogOptions = useEffectEvent(() => ({
    ...toPickerDates(props),
    startOnYearSelection: props.startsWithYear,
    positiveButton: { label: t('common.done') },
    negativeButton: { label: t('common.cancel') },
  }));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? props.onConfirm(toIsoDate(date)) : props.onCancel(),
  );

  useEffect(() => {
    let isOpen = true;
    function handleClose(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode: 'date',
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss('date');
      isOpen = false;
    };
  }, []);

  return null;
}
