import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import type { AccountSummary } from '@/domain';
import { useTranslator } from '@/i18n';
import { useAccount } from '@/stores';

import { HREFS } from './hrefs';

export interface AccountScreenProps {
  account: AccountSummary;
}

function MissingProfileScreen() {
  const t = useTranslator();
  // A screen that slides away after its profile's deletion stays blank.
  if (!useIsFocused()) return <Screen />;
  return (
    <Screen title={t('shell.tabs.passbook')}>
      <EmptyState
        icon="account-question-outline"
        title={t('common.missingProfile.title')}
        message={t('common.missingReason')}
      >
        <Button
          label={t('common.missingProfile.action')}
          onPress={() => router.dismissTo(HREFS.passbook)}
        />
      </EmptyState>
    </Screen>
  );
}

/** Renders `screen` with the account that the route's `profileId` names. */
export function AccountRoute(props: { screen: ComponentType<AccountScreenProps> }) {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const account = useAccount(profileId);
  return account ? <props.screen key={profileId} account={account} /> : <MissingProfileScreen />;
}
