import type { PropsWithChildren } from 'react';

import { ConfirmDialog, showToast } from '@/components/ui';
import { useWriteReporter } from '@/features/persistence';
import { useTranslator } from '@/i18n';
import { useStores } from '@/stores';

/** Erases everything once confirmed. `children` warn of what would be lost. */
export function EraseDialog({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const t = useTranslator();
  const { dataStore } = useStores();
  const reportWrite = useWriteReporter();

  async function eraseAll(): Promise<void> {
    const isErased = await reportWrite(dataStore.getState().eraseAll());
    onClose();
    if (isErased) showToast(t('backup.erase.done'));
  }

  return (
    <ConfirmDialog
      title={t('backup.erase.title')}
      message={t('backup.erase.message')}
      confirmLabel={t('backup.erase.confirm')}
      isDestructive
      onConfirm={eraseAll}
      onCancel={onClose}
    >
      {children}
    </ConfirmDialog>
  );
}
