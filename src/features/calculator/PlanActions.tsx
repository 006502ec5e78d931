import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import type { PlanInput } from '@/domain';
import { getLedgerHref } from '@/features/navigation';
import { SavePlanSheet } from '@/features/plans';

export function PlanActions({ plan }: { plan: PlanInput | null }) {
  const { t } = useTranslation();
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

  function openLedger(): void {
    Keyboard.dismiss();
    if (plan) router.navigate(getLedgerHref(plan));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('plans.save.title')}
          disabled={!plan}
          onPress={() => setIsSaveSheetOpen(true)}
        />
        <Button label={t('calculator.viewLedger')} disabled={!plan} onPress={openLedger} />
      </ButtonRow>
      {isSaveSheetOpen && plan && (
        <SavePlanSheet plan={plan} onClose={() => setIsSaveSheetOpen(false)} />
      )}
    </>
  );
}
