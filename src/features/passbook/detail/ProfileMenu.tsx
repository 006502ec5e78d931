import { router } from 'expo-router';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { hasPastFy } from '@/domain';
import {
  getPlannerHref,
  getProfileScreenHref,
  HREFS,
  type AccountScreenProps,
} from '@/features/navigation';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';

interface ProfileMenuProps extends AccountScreenProps {
  onStatement: () => void;
  onClose: () => void;
}

export function ProfileMenu({ account, onStatement, onClose }: ProfileMenuProps) {
  const t = useTranslator();
  const today = useToday();
  const { profile, phase } = account;
  const isDepositing = phase === 'depositing';

  const actions: (SheetAction | false)[] = [
    {
      icon: 'book-open-page-variant-outline',
      title: t('passbook.menu.copy'),
      onPress: () => router.navigate(getProfileScreenHref(profile.id, 'copy')),
    },
    hasPastFy(profile, today) && {
      icon: 'check-decagram-outline',
      tone: 'success',
      title: t('passbook.menu.match'),
      onPress: () => router.navigate(getProfileScreenHref(profile.id, 'match')),
    },
    !isDepositing && {
      icon: 'plus',
      title: t('passbook.menu.earlierDeposit'),
      onPress: () => router.navigate(getProfileScreenHref(profile.id, 'deposit')),
    },
    {
      icon: 'school-outline',
      tone: 'accent',
      title: t('passbook.menu.withdrawal'),
      onPress: () => router.navigate(getProfileScreenHref(profile.id, 'withdrawal')),
    },
    {
      icon: 'file-document-outline',
      tone: 'warning',
      title: t('passbook.menu.statement'),
      onPress: onStatement,
    },
    {
      icon: 'chart-timeline-variant',
      title: t('passbook.menu.planner'),
      // The Planner is a tab beneath this screen; `navigate` would stack a second set of tabs.
      onPress: () => router.dismissTo(getPlannerHref(profile.id)),
    },
    isDepositing && {
      icon: 'bell-outline',
      title: t('passbook.menu.reminders'),
      onPress: () => router.navigate(HREFS.reminders),
    },
  ];

  return (
    <ActionSheet
      title={profile.name}
      subtitle={profile.branchName}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
