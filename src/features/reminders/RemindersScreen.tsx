import { router } from 'expo-router';

import { Button, EmptyState, Footnote, ListGroup, ListRow, Notice, Screen } from '@/components/ui';
import {
  getAccountPhase,
  getLastDepositDate,
  getLaterDate,
  listUpcomingReminders,
  REMINDER_HOUR,
  REMINDER_KINDS,
  toIsoDate,
  type Profile,
} from '@/domain';
import { HREFS } from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useCollection } from '@/stores';

import { PermissionNotice } from './PermissionNotice';
import { ReminderHero } from './ReminderHero';
import { ReminderRow } from './ReminderRow';
import { useMissingPermission } from './useMissingPermission';
import { useNow } from './useNow';

function NoProfileState() {
  const t = useTranslator();
  return (
    <EmptyState
      icon="bell-outline"
      title={t('reminders.empty.title')}
      message={t('reminders.empty.message')}
    >
      <Button
        icon="plus"
        label={t('reminders.empty.action')}
        onPress={() => router.navigate(HREFS.newProfile)}
      />
    </EmptyState>
  );
}

function ProfileReminders(props: { profile: Profile; now: Date; isPaused: boolean }) {
  const t = useTranslator();
  const phase = getAccountPhase(props.profile, toIsoDate(props.now));
  return (
    <ListGroup title={props.profile.name}>
      {phase === 'depositing' ? (
        REMINDER_KINDS.map((kind) => <ReminderRow key={kind} kind={kind} {...props} />)
      ) : (
        <ListRow
          icon="bell-check-outline"
          tone="neutral"
          title={t(`reminders.ended.${phase}`)}
          subtitle={t('reminders.ended.message')}
        />
      )}
    </ListGroup>
  );
}

/** `profiles` is not empty. */
function ReminderList({ profiles }: { profiles: Profile[] }) {
  const t = useTranslator();
  const reminders = useCollection('reminders');
  const missingPermission = useMissingPermission();
  const now = useNow();
  const [next] = listUpcomingReminders({ reminders, profiles }, now);
  const isPaused = next !== undefined && missingPermission !== null;
  const lastDepositDate = profiles.map(getLastDepositDate).reduce(getLaterDate);
  const isAnyDepositing = toIsoDate(now) <= lastDepositDate;

  return (
    <>
      {isPaused && <PermissionNotice permission={missingPermission} />}
      {!isPaused && isAnyDepositing && (
        <ReminderHero next={next} lastDepositDate={lastDepositDate} />
      )}
      {profiles.map((profile) => (
        <ProfileReminders key={profile.id} profile={profile} now={now} isPaused={isPaused} />
      ))}
      {isAnyDepositing && (
        <>
          <Notice
            tone="success"
            icon="sprout-outline"
            title={t('reminders.tip.title')}
            message={t('reminders.tip.message')}
          />
          <Footnote>{t('reminders.footnote', { hour: REMINDER_HOUR })}</Footnote>
        </>
      )}
    </>
  );
}

export function RemindersScreen() {
  const t = useTranslator();
  const profiles = useCollection('profiles');
  return (
    <Screen title={t('reminders.title')}>
      {profiles.length === 0 ? <NoProfileState /> : <ReminderList profiles={profiles} />}
    </Screen>
  );
}
