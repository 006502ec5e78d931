import { useState } from 'react';

import type { IsoDate } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices, type DatePickerProps } from '@/services';

import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface DateFieldProps
  extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'maximumDate' | 'startsWithYear'> {
  value: IsoDate | undefined;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

function clampDate(date: IsoDate, minimumDate = date, maximumDate = date): IsoDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

export function DateField(props: DateFieldProps) {
  const { value, today, onChange, minimumDate, maximumDate, startsWithYear, ...fieldProps } = props;
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value === undefined ? t('common.chooseDate') : formatDate(value);

  return (
    <>
      <PressableField
        {...fieldProps}
        text={value === today ? t('common.todayWithDate', { date: dateText }) : dateText}
        isPlaceholder={value === undefined}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={props.label}
          value={clampDate(value ?? today, minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          startsWithYear={startsWithYear}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
