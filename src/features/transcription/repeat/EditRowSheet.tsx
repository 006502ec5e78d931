import { useState } from 'react';

import { AmountField, DateField } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import {
  formatNumber,
  getLatestCopyDate,
  parseRupees,
  type Profile,
  type ScheduleOverride,
  type SchedulePreviewRow,
} from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';

import { useAmountFieldProps, useAmountForm, type AmountFormValues } from './useAmountForm';

interface EditRowFormProps {
  profile: Profile;
  row: SchedulePreviewRow;
  /** Receives only the fields that were changed, so that the others still follow the schedule. */
  onConfirm: (override: ScheduleOverride) => void;
}

function EditRowForm({ profile, row, onConfirm }: EditRowFormProps) {
  const t = useTranslator();
  const today = useToday();
  const [date, setDate] = useState(row.date);
  const { control, handleSubmit } = useAmountForm(formatNumber(row.amount));
  const amountFieldProps = useAmountFieldProps(control);

  function confirmChanges({ amountText }: AmountFormValues) {
    const amount = parseRupees(amountText);
    const override: ScheduleOverride = { isIncluded: true };
    if (date !== row.date) override.date = date;
    if (amount !== null && amount !== row.amount) override.amount = amount;
    onConfirm(override);
  }

  return (
    <>
      <AmountField {...amountFieldProps} label={t('transcription.batch.amount')} />
      <DateField
        label={t('transcription.batch.date')}
        value={date}
        today={today}
        minimumDate={profile.accountOpenDate}
        maximumDate={getLatestCopyDate(profile, today)}
        onChange={setDate}
      />
      <Button
        label={t('transcription.repeat.confirmEdit')}
        onPress={handleSubmit(confirmChanges)}
      />
    </>
  );
}

export function EditRowSheet({
  onClose,
  ...formProps
}: EditRowFormProps & { onClose: () => void }) {
  const t = useTranslator();
  return (
    <Sheet title={t('transcription.repeat.editTitle')} onClose={onClose}>
      <EditRowForm {...formProps} />
    </Sheet>
  );
}
