import { Controller, type Control } from 'react-hook-form';

import { DateField, NoteField, PaymentMethodControl } from '@/components/forms';
import { Card } from '@/components/ui';
import { getEarlierDate, getLastDepositDate, type Profile } from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';

import type { DepositFormValues } from './depositFormValues';

interface DepositDetailsCardProps {
  control: Control<DepositFormValues>;
  profile: Profile;
  dateError?: string;
}

/** The date, the mode of payment and the note. */
export function DepositDetailsCard({ control, profile, dateError }: DepositDetailsCardProps) {
  const t = useTranslator();
  const today = useToday();
  const maximumDate = getEarlierDate(today, getLastDepositDate(profile));
  // After the deposit period the user must choose a date.
  const defaultDate = maximumDate === today ? today : undefined;
  return (
    <Card>
      <Controller
        control={control}
        name="chosenDate"
        render={({ field: { value, onChange } }) => (
          <DateField
            label={t('passbook.depositForm.date')}
            value={value ?? defaultDate}
            onChange={onChange}
            today={today}
            minimumDate={profile.accountOpenDate}
            maximumDate={maximumDate}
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
