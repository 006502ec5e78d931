import { useEffect, useState } from 'react';

import { useServices, type NotificationPermission } from '@/services';
import { useCollection } from '@/stores';

/**
 * Returns the notification permission unless it is granted or unknown. It is read again after a
 * reminder changes and on each return to the foreground, as when the system's prompt closes.
 */
export function useMissingPermission(): Exclude<NotificationPermission, 'granted'> | null {
  const { notifications, lifecycle } = useServices();
  const reminders = useCollection('reminders');
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(setPermission, () => setPermission(null));
    }

    readPermission();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [notifications, lifecycle, reminders]);

  return permission === 'granted' ? null : permission;
}
