import { router } from 'expo-router';

import { ListGroup, ListRow, Screen } from '@/components/ui';
import { BackupNotice } from '@/features/backup';
import { HREFS } from '@/features/navigation';
import { useNextReminderSummary } from '@/features/reminders';
import { useTranslator } from '@/i18n';

const TOOL_LINKS = [
  { key: 'branches', icon: 'map-marker-outline', tone: 'accent' },
  { key: 'guide', icon: 'file-document-outline', tone: 'warning' },
  { key: 'taxStatement', icon: 'receipt-text-outline', tone: 'success' },
] as const;

const APP_LINKS = [
  { key: 'settings', icon: 'cog-outline', tone: 'primary' },
  { key: 'about', icon: 'information-outline', tone: 'primary' },
] as const;

type Link = (typeof TOOL_LINKS | typeof APP_LINKS)[number];

/** A component of its own, so that a change of permission or hour renders only this row. */
function RemindersRow() {
  const t = useTranslator();
  return (
    <ListRow
      icon="bell-outline"
      title={t('more.reminders')}
      subtitle={useNextReminderSummary()}
      onPress={() => router.navigate(HREFS.reminders)}
    />
  );
}

export function MoreScreen() {
  const t = useTranslator();

  function renderLink({ key, icon, tone }: Link) {
    return (
      <ListRow
        key={key}
        icon={icon}
        tone={tone}
        title={t(`more.${key}.title`)}
        subtitle={t(`more.${key}.subtitle`)}
        onPress={() => router.navigate(HREFS[key])}
      />
    );
  }

  return (
    <Screen kind="tab" title={t('shell.tabs.more')}>
      <ListGroup title={t('more.toolsHeading')}>
        <RemindersRow />
        {TOOL_LINKS.map(renderLink)}
      </ListGroup>
      <ListGroup title={t('more.appHeading')}>{APP_LINKS.map(renderLink)}</ListGroup>
      <BackupNotice />
    </Screen>
  );
}
