import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useTranslator } from '@/i18n';

import { ConfirmDialog, goBack } from '../ui';

/**
 * Asks before any navigation leaves a form while `isDirty`. Render `discardDialog` in the form,
 * and call `leaveForm` after a save to navigate without the question.
 */
export function useDiscardGuard(isDirty: boolean) {
  const t = useTranslator();
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  /** Only the first call navigates, so a tap during the exit animation leaves no second screen. */
  function leaveForm(navigate: () => void = goBack): void {
    if (isSaved.current) return;
    isSaved.current = true;
    navigate();
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardDialog, leaveForm };
}
