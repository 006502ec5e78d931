import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, NoteField, PaymentMethodControl } from '@/components/forms';
import { Card } from '@/components/ui';
import type { IsoDate } from '@/domain';
import { useToday } from '@/stores';

import type { DepositFormValues } from './depositFormValues';

interface DepositDetailsCardProps {
  control: Control<DepositFormValues>;
  minimumDate: IsoDate;
  dateError?: string;
}

/** The date, the mode of payment and the note. */
export function DepositDetailsCard({ control, minimumDate, dateError }: DepositDetailsCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card>
      <Controller
        control={control}
        name="chosenDate"
        render={({ field: { value, onChange } }) => (
          <DateField
            label={t('passbook.depositForm.date')}
            value={value ?? today}
            onChange={onChange}
            today={today}
            minimumDate={minimumDate}
            maximumDate={today}
            error={dateError}
          />
        )}
      />
      <Controller
        control={control}
        name="method"
        render={({ field: { value, onChange } }) => (
          <PaymentMethodControl value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field: { value, onChange } }) => (
          <NoteField value={value} onChangeText={onChange} />
        )}
      />
    </Card>
  );
}
