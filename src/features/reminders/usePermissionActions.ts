import { showToast } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices, type NotificationPermission } from '@/services';

export function usePermissionActions() {
  const t = useTranslator();
  const { notifications, links } = useServices();

  async function openSettings(): Promise<void> {
    try {
      await links.openSystemSettings();
    } catch {
      showToast(t('reminders.permission.settingsFailed'), { isError: true });
    }
  }

  /** Shows a toast when `operation` yields `denied`, or rejects, which resolves to `null`. */
  async function reportPermission(
    operation: Promise<NotificationPermission>,
  ): Promise<NotificationPermission | null> {
    const permission = await operation.catch(() => null);
    if (permission === null) {
      showToast(t('reminders.permission.checkFailed'), { isError: true });
    } else if (permission === 'denied') {
      const action = { label: t('reminders.permission.openSettings'), onPress: openSettings };
      showToast(t('reminders.permission.toast'), { isError: true, action });
    }
    return permission;
  }

  async function showSystemPrompt(): Promise<NotificationPermission> {
    await notifications.prepareChannel(t('reminders.notification.channelName'));
    return notifications.requestPermission();
  }

  return {
    openSettings,
    checkPermission: () => reportPermission(notifications.getPermission()),
    requestPermission: () => reportPermission(showSystemPrompt()),
  };
}
