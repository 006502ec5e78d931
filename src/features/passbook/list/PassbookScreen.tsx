import { router } from 'expo-router';

import { PassbookIllustration } from '@/components/brand';
import { Button, EmptyState, FloatingButton, Screen } from '@/components/ui';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useAccounts } from '@/stores';

import { FamilyTotalCard } from './FamilyTotalCard';
import { HideAmountsButton } from './HideAmountsButton';
import { ProfileCard } from './ProfileCard';

export function PassbookScreen() {
  const t = useTranslator();
  const accounts = useAccounts();
  const hasProfiles = accounts.length > 0;

  return (
    <Screen
      kind="tab"
      title={t('shell.tabs.passbook')}
      actions={hasProfiles && <HideAmountsButton />}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('passbook.list.addDaughter')}
          onPress={() => router.navigate(HREFS.newProfile)}
        />
      }
    >
      <FamilyTotalCard accounts={accounts} />
      {accounts.map((account, index) => (
        <ProfileCard key={account.profile.id} account={account} index={index} />
      ))}
      {!hasProfiles && (
        <EmptyState
          illustration={<PassbookIllustration />}
          title={t('passbook.list.empty.title')}
          message={t('passbook.list.empty.message')}
        >
          <Button
            variant="text"
            label={t('passbook.list.empty.restore')}
            onPress={() => router.navigate(HREFS.backup)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
