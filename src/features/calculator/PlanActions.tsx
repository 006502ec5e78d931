import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button, ButtonRow } from '@/components/ui';
import type { PlanInput } from '@/domain';
import { getLedgerHref } from '@/features/navigation';
import { SavePlanSheet } from '@/features/plans';
import { useTranslator } from '@/i18n';

import type { CalculatorStore } from './calculatorStore';

export function PlanActions({ store }: { store: CalculatorStore }) {
  const t = useTranslator();
  const isDisabled = useStore(store, (state) => state.plan === null);
  const [planToSave, setPlanToSave] = useState<PlanInput | null>(null);

  function openLedger(): void {
    const { plan } = store.getState();
    Keyboard.dismiss();
    if (plan) router.navigate(getLedgerHref(plan));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('plans.save.title')}
          disabled={isDisabled}
          onPress={() => setPlanToSave(store.getState().plan)}
        />
        <Button label={t('calculator.viewLedger')} disabled={isDisabled} onPress={openLedger} />
      </ButtonRow>
      {planToSave && <SavePlanSheet plan={planToSave} onClose={() => setPlanToSave(null)} />}
    </>
  );
}
