import type { Control } from 'react-hook-form';

import { Button, Screen } from '@/components/ui';
import {
  listScheduleDates,
  type DepositSchedule,
  type PaymentMethod,
  type Profile,
} from '@/domain';
import { useTranslator } from '@/i18n';

import { MainAmountField } from '../MainAmountField';
import { ScheduleCard } from './ScheduleCard';
import { useAmountFieldProps, type AmountFormValues } from './useAmountForm';

interface ScheduleStepProps {
  profile: Profile;
  amountControl: Control<AmountFormValues>;
  schedule: DepositSchedule;
  method: PaymentMethod;
  onChangeSchedule: (schedule: DepositSchedule) => void;
  onChangeMethod: (method: PaymentMethod) => void;
  onSubmit: () => Promise<void>;
}

function RepeatAmountField({ control }: { control: Control<AmountFormValues> }) {
  const t = useTranslator();
  const fieldProps = useAmountFieldProps(control);
  return (
    <MainAmountField
      {...fieldProps}
      autoFocus={fieldProps.value === ''}
      label={t('transcription.repeat.amount')}
    />
  );
}

export function ScheduleStep(props: ScheduleStepProps) {
  const { profile, amountControl, schedule, method } = props;
  const { onChangeSchedule, onChangeMethod, onSubmit } = props;
  const t = useTranslator();
  const count = listScheduleDates(schedule).length;
  const errorKey = schedule.endDate < schedule.startDate ? 'endBeforeStart' : 'noDates';

  return (
    <Screen
      kind="form"
      title={t('transcription.repeat.title')}
      footer={
        <Button
          label={t('transcription.repeat.preview', { count })}
          disabled={count === 0}
          onPress={onSubmit}
        />
      }
    >
      <RepeatAmountField control={amountControl} />
      <ScheduleCard
        profile={profile}
        schedule={schedule}
        method={method}
        error={count === 0 ? t(`transcription.repeat.${errorKey}`) : undefined}
        onChange={onChangeSchedule}
        onChangeMethod={onChangeMethod}
      />
    </Screen>
  );
}
