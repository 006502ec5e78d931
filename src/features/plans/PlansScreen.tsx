import { router } from 'expo-router';

import { Button, EmptyState, Footnote, Screen } from '@/components/ui';
import { formatRupees } from '@/domain';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useCollection } from '@/stores';

import { PlanGroup } from './PlanGroup';

export function PlansScreen() {
  const t = useTranslator();
  const profiles = useCollection('profiles');
  const hasPlans = useCollection('plans').length > 0;

  if (!hasPlans) {
    return (
      <Screen title={t('plans.title')}>
        <EmptyState
          icon="bookmark-multiple-outline"
          title={t('plans.empty.title')}
          message={t('plans.empty.message')}
        >
          <Button label={t('calculator.open')} onPress={() => router.dismissTo(HREFS.calculator)} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={t('plans.title')}>
      {profiles.map(({ id, name }) => (
        <PlanGroup key={id} title={name} profileId={id} formatAmount={formatRupees} />
      ))}
      <PlanGroup
        title={profiles.length > 0 ? t('plans.noProfile') : undefined}
        formatAmount={formatRupees}
      />
      <Footnote>{t('plans.footnote')}</Footnote>
    </Screen>
  );
}
