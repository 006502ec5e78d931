import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { Button, Footnote, Sheet } from '@/components/ui';
import { getRateOn } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { changeSettings, useRates, useSetting, useToday } from '@/stores';

import { RateField } from './RateField';
import { rateTextSchema } from './rateTextSchema';

const formSchema = z.object({ defaultRate: rateTextSchema });

export function DefaultRateSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslator();
  const commit = useCommit();
  const currentRate = getRateOn(useRates(), useToday());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { defaultRate: String(useSetting('defaultRate')) },
  });

  const submitForm = handleSubmit(async ({ defaultRate }) => {
    const successMessage = t('settings.defaultRate.saved', { rate: defaultRate });
    if (await commit(changeSettings({ defaultRate }), { successMessage })) onClose();
  });

  return (
    <Sheet
      title={t('settings.defaultRate.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="defaultRate"
        render={({ field, fieldState }) => (
          <RateField
            value={field.value}
            hasError={fieldState.invalid}
            hint={t('settings.defaultRate.hint', { rate: currentRate })}
            onChange={field.onChange}
            onSubmit={submitForm}
          />
        )}
      />
      <Footnote>{t('settings.defaultRate.explanation')}</Footnote>
    </Sheet>
  );
}
