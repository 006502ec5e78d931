import { useState } from 'react';

import { SwitchRow } from '@/components/forms';
import { getLastDepositDate, getNextReminderDate, type Profile, type Reminder } from '@/domain';
import { useCommit } from '@/features/persistence';
import { useDateFormatter, useTranslator } from '@/i18n';
import { putRecords } from '@/stores';

import { PermissionSheet } from './PermissionSheet';
import { ReminderOptions } from './ReminderOptions';
import { usePermissionActions } from './usePermissionActions';
import { useReminder } from './useReminder';

const BADGES = {
  annual: { icon: 'calendar-alert', tone: 'primary' },
  monthly: { icon: 'calendar-sync-outline', tone: 'accent' },
  fyStart: { icon: 'sprout-outline', tone: 'success' },
} as const;

interface ReminderRowProps {
  profile: Profile;
  kind: Reminder['kind'];
  now: Date;
  /** The system does not allow notifications. */
  isPaused: boolean;
}

/** Only stores the reminder; `ReminderCoordinator` schedules it. */
export function ReminderRow({ profile, kind, now, isPaused }: ReminderRowProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const commit = useCommit();
  const { checkPermission, requestPermission } = usePermissionActions();
  const reminder = useReminder(profile, kind, now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function saveReminder(nextReminder: Reminder): Promise<boolean> {
    return commit(putRecords('reminders', [nextReminder]));
  }

  async function enableReminder(): Promise<void> {
    const permission = await checkPermission();
    if (permission === 'granted') await saveReminder({ ...reminder, enabled: true });
    if (permission === 'undetermined') setIsSheetOpen(true);
  }

  async function handleContinue(): Promise<void> {
    setIsSheetOpen(false);
    const permission = await requestPermission();
    if (permission === 'granted') await saveReminder({ ...reminder, enabled: true });
  }

  function describeStatus(): string {
    if (!reminder.enabled) return t(`reminders.${kind}.description`);
    const nextDate = getNextReminderDate(reminder, profile, now);
    if (nextDate === null) {
      return t('reminders.noDateLeft', { date: formatDate(getLastDepositDate(profile)) });
    }
    if (isPaused) return t('reminders.paused');
    return t('reminders.nextDate', { date: formatDate(nextDate) });
  }

  return (
    <>
      <SwitchRow
        {...BADGES[kind]}
        title={t(`reminders.${kind}.title`)}
        subtitle={describeStatus()}
        value={reminder.enabled}
        onChange={(enabled) =>
          enabled ? enableReminder() : saveReminder({ ...reminder, enabled })
        }
      />
      {reminder.enabled && <ReminderOptions reminder={reminder} onChange={saveReminder} />}
      {isSheetOpen && (
        <PermissionSheet
          reminder={reminder}
          profile={profile}
          onContinue={handleContinue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
