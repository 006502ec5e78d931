import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Sheet } from '@/components/ui';
import { toIsoDate } from '@/domain';
import { useLanguage, useTranslator } from '@/i18n';
import type { DatePickerProps } from '@/services';
import { useTheme } from '@/theme';

import { toPickerDates } from './pickerDates';

export function IosDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  startsWithYear,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const t = useTranslator();
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button label={t('common.cancel')} variant="tonal" onPress={onCancel} />
          <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
        </ButtonRow>
      }
    >
      <DateTimePicker
        {...toPickerDates({ value: selectedDate, minimumDate, maximumDate })}
        mode="date"
        display={startsWithYear ? 'spinner' : 'inline'}
        locale={`${language.code}-IN`}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
