import { Notice } from '@/components/ui';
import { useTranslator } from '@/i18n';

import type { MissingPermission } from './useMissingPermission';
import { usePermissionActions } from './usePermissionActions';

/** `undetermined` with enabled reminders follows a backup's import on another phone. */
export function PermissionNotice({ permission }: { permission: MissingPermission }) {
  const t = useTranslator();
  const { openSettings, requestPermission } = usePermissionActions();
  const action =
    permission === 'denied'
      ? { label: t('reminders.permission.openSettings'), onPress: openSettings }
      : { label: t('reminders.permission.allow'), onPress: requestPermission };
  return (
    <Notice
      icon="bell-off-outline"
      title={t('reminders.permission.title')}
      message={t(`reminders.permission.${permission}`)}
      action={action}
    />
  );
}
