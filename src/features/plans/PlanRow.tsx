import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow } from '@/components/ui';
import { computePlanMaturity, type Plan, type Rupees } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useServices } from '@/services';
import { putRecords, removeRecords } from '@/stores';
import { SPACING } from '@/theme';

import { openPlanInCalculator } from './planRequest';

export interface PlanRowProps {
  plan: Plan;
  formatAmount: (amount: Rupees) => string;
}

export function PlanRow({ plan, formatAmount }: PlanRowProps) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const commit = useCommit();
  const maturity = computePlanMaturity(plan);
  const title = t(`common.amountPerPeriod.${plan.mode}`, { amount: formatAmount(plan.amount) });

  function deletePlan(): Promise<boolean> {
    return commit(removeRecords('plans', [plan.id]), {
      successMessage: t('plans.deleted'),
      undo: putRecords('plans', [plan]),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          icon={plan.mode === 'monthly' ? 'calendar-month-outline' : 'calendar-star-outline'}
          title={title}
          subtitle={t('plans.terms', { rate: plan.rate, fy: plan.startFy })}
          accessibilityHint={t('plans.openHint')}
          trailing={null}
          onPress={() =>
            openPlanInCalculator({ planId: plan.id, requestId: idGenerator.createId() })
          }
        >
          <AppText variant="label" color="primary">
            {t('plans.growsTo', { amount: formatAmount(maturity) })}
          </AppText>
        </ListRow>
      </View>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('plans.deletePlan', { plan: title })}
        onPress={deletePlan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  summary: { flex: 1 },
});
