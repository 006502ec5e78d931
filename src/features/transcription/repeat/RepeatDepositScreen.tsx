import { useState } from 'react';

import { useDiscardGuard } from '@/components/forms';
import {
  getDefaultSchedule,
  parseRupees,
  type MonthIndex,
  type PaymentMethod,
  type Rupees,
  type ScheduleOverride,
  type ScheduleOverrides,
} from '@/domain';
import type { AccountScreenProps } from '@/features/navigation';
import { useToday } from '@/stores';

import { returnToOverview } from '../returnToOverview';
import { PreviewStep } from './PreviewStep';
import { ScheduleStep } from './ScheduleStep';
import { useAmountForm } from './useAmountForm';

/** Holds the input of both steps, so that returning to the schedule loses nothing. */
export function RepeatDepositScreen({ account }: AccountScreenProps) {
  const today = useToday();
  const { profile } = account;
  const { control, handleSubmit, formState } = useAmountForm('');
  const [defaultSchedule] = useState(() => getDefaultSchedule(account, today));
  const [schedule, setSchedule] = useState(defaultSchedule);
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [overrides, setOverrides] = useState<ScheduleOverrides>({});
  /** `null` during the schedule step. */
  const [previewAmount, setPreviewAmount] = useState<Rupees | null>(null);
  const { discardDialog, leaveForm } = useDiscardGuard(
    formState.isDirty || schedule !== defaultSchedule,
  );

  function overrideRow(key: MonthIndex, override: ScheduleOverride): void {
    setOverrides((current) => ({ ...current, [key]: { ...current[key], ...override } }));
  }

  return (
    <>
      {previewAmount === null ? (
        <ScheduleStep
          profile={profile}
          amountControl={control}
          schedule={schedule}
          method={method}
          onChangeSchedule={setSchedule}
          onChangeMethod={setMethod}
          onSubmit={handleSubmit(({ amountText }) => setPreviewAmount(parseRupees(amountText)))}
        />
      ) : (
        <PreviewStep
          account={account}
          amount={previewAmount}
          schedule={schedule}
          method={method}
          overrides={overrides}
          onOverride={overrideRow}
          onBack={() => setPreviewAmount(null)}
          onSaved={() => leaveForm(() => returnToOverview(profile.id))}
        />
      )}
      {discardDialog}
    </>
  );
}
