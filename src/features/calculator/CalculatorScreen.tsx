import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DepositModeControl } from '@/components/forms';
import { Card, Footnote, IconButton, Screen } from '@/components/ui';
import { accumulatePlanLedger, computePlanLedger } from '@/domain';
import { HREFS } from '@/features/navigation';
import { useRequestedPlan } from '@/features/plans';
import { SPACING } from '@/theme';

import { DepositFields } from './DepositFields';
import { InflationCard } from './InflationCard';
import { PlanActions } from './PlanActions';
import { ResultBar } from './ResultBar';
import { ResultCard } from './ResultCard';
import { TermFields } from './TermFields';
import { useFieldFocus } from './useFieldFocus';
import { usePlanForm } from './usePlanForm';

export function CalculatorScreen() {
  const { t } = useTranslation();
  const form = usePlanForm();
  const { plan, mode, startFy } = form;
  const { isEditing, focusProps } = useFieldFocus();
  const years = useMemo(() => plan && accumulatePlanLedger(computePlanLedger(plan)), [plan]);
  const maturity = years?.at(-1)?.balance;
  useRequestedPlan(form.loadPlan);

  return (
    <Screen
      kind="tab"
      title={t('shell.tabs.calculator')}
      actions={
        <IconButton
          icon="bookmark-multiple-outline"
          label={t('plans.title')}
          onPress={() => router.navigate(HREFS.plans)}
        />
      }
      footer={isEditing && <ResultBar maturity={maturity} />}
    >
      <ResultCard years={years} startFy={startFy} age={form.age} />
      <Card style={styles.inputs}>
        <DepositModeControl value={mode} onChange={form.setMode} />
        <DepositFields form={form} focusProps={focusProps} />
        <TermFields form={form} focusProps={focusProps} />
      </Card>
      <PlanActions plan={plan} />
      <InflationCard maturity={maturity} startFy={startFy} focusProps={focusProps} />
      <Footnote>{t(`calculator.assumptions.${mode}`)}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({ inputs: { gap: 0, paddingBottom: SPACING.md } });
