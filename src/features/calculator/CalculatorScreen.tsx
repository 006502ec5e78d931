import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { DepositModeControl } from '@/components/forms';
import { Card, Footnote, IconButton, Screen } from '@/components/ui';
import { HREFS } from '@/features/navigation';
import { useRequestedPlan } from '@/features/plans';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { useCalculatorStore } from './calculatorStore';
import { DepositFields } from './DepositFields';
import { InflationCard } from './InflationCard';
import { PlanActions } from './PlanActions';
import { ResultBar } from './ResultBar';
import { ResultCard } from './ResultCard';
import { TermFields } from './TermFields';
import { useFieldFocus } from './useFieldFocus';

export function CalculatorScreen() {
  const t = useTranslator();
  const store = useCalculatorStore();
  const mode = useStore(store, (state) => state.mode);
  const { isEditing, focusProps } = useFieldFocus();
  useRequestedPlan(store.loadPlan);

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
      footer={isEditing && <ResultBar store={store} />}
    >
      <ResultCard store={store} />
      <Card style={styles.inputs}>
        <DepositModeControl
          value={mode}
          onChange={(value) => store.changeInputs({ mode: value })}
        />
        <DepositFields store={store} focusProps={focusProps} />
        <TermFields store={store} focusProps={focusProps} />
      </Card>
      <PlanActions store={store} />
      <InflationCard store={store} focusProps={focusProps} />
      <Footnote>{t(`calculator.assumptions.${mode}`)}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({ inputs: { gap: 0, paddingBottom: SPACING.md } });
