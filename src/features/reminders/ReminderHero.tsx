import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, HeroCard, Icon, useIsLargeText } from '@/components/ui';
import {
  formatRupees,
  getFyEndDate,
  getFyMinimum,
  getFyOfDate,
  type UpcomingReminder,
} from '@/domain';
import { useDateFormatter } from '@/i18n';
import { useToday } from '@/stores';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

/** Shows the date of `next`, or without one the FY's deadline. */
export function ReminderHero({ next }: { next?: UpcomingReminder }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const fy = getFyOfDate(useToday());
  const { label, date, message } = next
    ? {
        label: t('reminders.hero.nextLabel'),
        date: next.date,
        message: t('reminders.hero.nextMessage', { name: next.profile.name }),
      }
    : {
        label: t('reminders.hero.deadlineLabel'),
        date: getFyEndDate(fy),
        message: t('reminders.hero.deadlineMessage', { minimum: formatRupees(getFyMinimum(fy)) }),
      };

  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroSecondary">
          {label}
        </AppText>
        <AppText variant="tabTitle" color="onHero">
          {formatDate(date)}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary">
          {message}
        </AppText>
      </View>
      {!isLargeText && (
        <View style={styles.badge}>
          <Icon name={next ? 'bell-ring-outline' : 'calendar-clock'} size={28} color="onHero" />
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs / 2 },
  badge: { padding: SPACING.md, borderRadius: RADIUS.full, backgroundColor: colors.heroOverlay },
}));
