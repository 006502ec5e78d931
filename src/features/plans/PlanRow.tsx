import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import type { Plan, Rupees } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { putRecords, removeRecords } from '@/stores';
import { SPACING } from '@/theme';

import { openPlanInCalculator } from './planRequest';
import { PlanSummary } from './PlanSummary';

export interface PlanRowProps {
  plan: Plan;
  formatAmount: (amount: Rupees) => string;
}

export function PlanRow({ plan, formatAmount }: PlanRowProps) {
  const t = useTranslator();
  const { idGenerator } = useServices();
  const commit = useCommit();
  const deposit = t(`common.amountPerPeriod.${plan.mode}`, { amount: formatAmount(plan.amount) });

  function deletePlan(): Promise<boolean> {
    return commit(removeRecords('plans', [plan.id]), {
      successMessage: t('plans.deleted'),
      undo: putRecords('plans', [plan]),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <PlanSummary
          plan={plan}
          formatAmount={formatAmount}
          accessibilityHint={t('plans.openHint')}
          onPress={() =>
            openPlanInCalculator({ planId: plan.id, requestId: idGenerator.createId() })
          }
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('plans.deletePlan', { plan: deposit })}
        onPress={deletePlan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
