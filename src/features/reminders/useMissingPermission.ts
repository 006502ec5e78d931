import { useEffect, useState } from 'react';

import { useServices, type NotificationPermission } from '@/services';
import { useCollection } from '@/stores';

export type MissingPermission = Exclude<NotificationPermission, 'granted'>;

/**
 * Returns the notification permission unless it is granted or unknown. It is read again after a
 * reminder changes and on each return to the foreground, as when the system's prompt closes.
 */
export function useMissingPermission(): MissingPermission | null {
  const { notifications, lifecycle } = useServices();
  const reminders = useCollection('reminders');
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(
        (permission) => setMissingPermission(permission === 'granted' ? null : permission),
        () => setMissingPermission(null),
      );
    }

    readPermission();
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [notifications, lifecycle, reminders]);

  return missingPermission;
}
