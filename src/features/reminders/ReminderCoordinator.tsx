import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/ui';
import { getAccountPhase, toIsoDate } from '@/domain';
import { getProfileHref, getProfileScreenHref } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useStores, useToday } from '@/stores';

import { createReminderSync, type SyncProblem } from './reminderSync';
import { MAX_PENDING_COUNT } from './scheduleUpdater';

function describeSyncProblem(t: TFunction, problem: SyncProblem): string {
  switch (problem.kind) {
    case 'notScheduled':
      return t('reminders.failure.notScheduled', { count: problem.count });
    case 'overLimit':
      return t('reminders.failure.overLimit', { limit: MAX_PENDING_COUNT });
    case 'notUpdated':
      return t('reminders.failure.notUpdated');
  }
}

/** Syncs at launch, in the foreground, and when reminders, profiles, date or language change. */
function useReminderSync(): void {
  const t = useTranslator();
  const services = useServices();
  const { dataStore } = useStores();
  const today = useToday();
  const [syncReminders] = useState(() => createReminderSync(services, dataStore));

  useEffect(() => {
    async function syncAndReport(): Promise<void> {
      const problem = await syncReminders(t);
      if (problem) showToast(describeSyncProblem(t, problem), { isError: true });
    }

    void syncAndReport();
    const unsubscribeFromLifecycle = services.lifecycle.subscribe((isForeground) => {
      if (isForeground) void syncAndReport();
    });
    // A subscription, not an effect dependency: erasing all data unmounts this component.
    const unsubscribeFromData = dataStore.subscribe(({ data }, { data: previousData }) => {
      if (data.reminders !== previousData.reminders || data.profiles !== previousData.profiles) {
        void syncAndReport();
      }
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromData();
    };
  }, [services, dataStore, syncReminders, t, today]);
}

/** Opens Add Deposit for a tapped notification's profile, or the profile if it takes no deposit. */
function useNotificationTaps(): void {
  const { notifications, clock } = useServices();
  const { dataStore } = useStores();

  useEffect(
    () =>
      notifications.subscribeToTaps((profileId) => {
        const profile = dataStore.getState().data.profiles.find(({ id }) => id === profileId);
        if (!profile) return;
        const isDepositing = getAccountPhase(profile, toIsoDate(clock.getNow())) === 'depositing';
        // `navigate` would replace the parameters of an open deposit form, and lose its input.
        router.push(
          isDepositing ? getProfileScreenHref(profileId, 'deposit') : getProfileHref(profileId),
        );
      }),
    [notifications, clock, dataStore],
  );
}

/** Connects the stored reminders to the system's notifications. Mount it once data has loaded. */
export function ReminderCoordinator() {
  useReminderSync();
  useNotificationTaps();
  return null;
}
