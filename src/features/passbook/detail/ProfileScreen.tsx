import { router } from 'expo-router';
import { useState } from 'react';

import { Button, IconButton, Screen } from '@/components/ui';
import { getProfileScreenHref, type AccountScreenProps } from '@/features/navigation';
import { AccountStatementSheet } from '@/features/statements';
import { useTranslator } from '@/i18n';

import { ProfileList } from './ProfileList';
import { ProfileMenu } from './ProfileMenu';

function MainAction({ account, onStatement }: AccountScreenProps & { onStatement: () => void }) {
  const t = useTranslator();
  const { id } = account.profile;
  switch (account.phase) {
    case 'depositing':
      return (
        <Button
          icon="plus"
          label={t('passbook.detail.addDeposit')}
          onPress={() => router.navigate(getProfileScreenHref(id, 'deposit'))}
        />
      );
    case 'depositsEnded':
      return (
        <Button
          variant="tonal"
          icon="school-outline"
          label={t('passbook.menu.withdrawal')}
          onPress={() => router.navigate(getProfileScreenHref(id, 'withdrawal'))}
        />
      );
    default:
      return (
        <Button
          variant="tonal"
          icon="file-document-outline"
          label={t('passbook.menu.statement')}
          onPress={onStatement}
        />
      );
  }
}

export function ProfileScreen({ account }: AccountScreenProps) {
  const t = useTranslator();
  const [openSheet, setOpenSheet] = useState<'menu' | 'statement' | null>(null);
  const { id, name } = account.profile;
  const openStatement = () => setOpenSheet('statement');
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      holdsList
      title={name}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('passbook.profileForm.editTitle')}
            onPress={() => router.navigate(getProfileScreenHref(id, 'edit'))}
          />
          <IconButton
            icon="dots-vertical"
            label={t('common.moreOptions')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
      footer={<MainAction account={account} onStatement={openStatement} />}
    >
      <ProfileList account={account} />
      {openSheet === 'menu' && (
        <ProfileMenu account={account} onStatement={openStatement} onClose={closeSheet} />
      )}
      {openSheet === 'statement' && (
        <AccountStatementSheet account={account} onClose={closeSheet} />
      )}
    </Screen>
  );
}
