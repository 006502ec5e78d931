import { useState } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
import type { Profile } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { removeProfile } from '@/stores';

interface DeleteProfileButtonProps {
  profile: Profile;
  onDeleted: () => void;
}

export function DeleteProfileButton({
  profile: { id, name },
  onDeleted,
}: DeleteProfileButtonProps) {
  const t = useTranslator();
  const commit = useCommit();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteProfile(): Promise<void> {
    const successMessage = t('passbook.profileForm.delete.done', { name });
    if (await commit(removeProfile(id), { successMessage })) onDeleted();
    else setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={t('passbook.profileForm.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('passbook.profileForm.delete.title', { name })}
          message={t('passbook.profileForm.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteProfile}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
