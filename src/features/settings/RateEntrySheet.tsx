import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { SelectField } from '@/components/forms';
import { Button, ButtonRow, Sheet } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { getRateOn, type IsoDate, type RateEntry } from '@/domain';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useCollection, useRates, useToday } from '@/stores';

import { listSelectableQuarters } from './quarters';
import { RateField } from './RateField';
import { rateTextSchema } from './rateTextSchema';
import { usePeriodFormatter } from './usePeriodFormatter';
import { useRateActions } from './useRateActions';

export interface RateEntryTarget {
  quarter: IsoDate;
  /** The user's entry for `quarter`, when the form edits one. */
  entry?: RateEntry;
}

export function RateEntrySheet({
  quarter,
  entry,
  onClose,
}: RateEntryTarget & { onClose: () => void }) {
  const t = useTranslator();
  const { idGenerator } = useServices();
  const { formatQuarter } = usePeriodFormatter();
  const { saveRate, deleteRate } = useRateActions();
  const [id] = useState(() => entry?.id ?? idGenerator.createId());
  const otherEntries = useCollection('rateEntries').filter((other) => other.id !== id);
  const quarters = new Set([...listSelectableQuarters(useToday()), quarter]);
  const choices = Array.from(quarters, (value) => ({ value, label: formatQuarter(value) }));

  const formSchema = z.object({
    effectiveFrom: z
      .string()
      .refine((date) => otherEntries.every((other) => other.effectiveFrom !== date)),
    ratePercent: rateTextSchema,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { effectiveFrom: quarter, ratePercent: String(getRateOn(useRates(), quarter)) },
  });

  const submitForm = handleSubmit(async (rate) => {
    if (await saveRate({ id, ...rate }, entry)) onClose();
  });

  async function deleteEntry(): Promise<void> {
    if (entry && (await deleteRate(entry))) onClose();
  }

  function describeOverride(date: IsoDate): string | undefined {
    if (date > OFFICIAL_RATES.confirmedThrough) return undefined;
    return t('settings.rates.form.override', { rate: getRateOn(OFFICIAL_RATES.rates, date) });
  }

  const footer = (
    <ButtonRow>
      {entry && <Button variant="danger" label={t('common.delete')} onPress={deleteEntry} />}
      <Button label={t('common.save')} onPress={submitForm} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={t(entry ? 'settings.rates.edit' : 'settings.rates.add')}
      subtitle={t('settings.rates.form.subtitle')}
      onClose={onClose}
      footer={footer}
    >
      <Controller
        control={control}
        name="effectiveFrom"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('settings.rates.form.quarter')}
            choices={choices}
            value={field.value}
            error={fieldState.invalid ? t('settings.rates.form.duplicateQuarter') : undefined}
            warning={describeOverride(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="ratePercent"
        render={({ field, fieldState }) => (
          <RateField
            value={field.value}
            hasError={fieldState.invalid}
            onChange={field.onChange}
            onSubmit={submitForm}
          />
        )}
      />
    </Sheet>
  );
}
