import { View } from 'react-native';

import { AppText, HeroCard, Icon, useIsLargeText } from '@/components/ui';
import {
  formatRupees,
  getFyEndDate,
  getFyMinimum,
  getFyOfDate,
  type IsoDate,
  type UpcomingReminder,
} from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface ReminderHeroProps {
  next?: UpcomingReminder;
  /** The last date on which any account takes a deposit. */
  lastDepositDate: IsoDate;
}

/** Shows the date of `next`, or without one the last day to pay in this FY. */
export function ReminderHero({ next, lastDepositDate }: ReminderHeroProps) {
  const t = useTranslator();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const fy = getFyOfDate(useToday());

  function getContent() {
    if (next) {
      const message = t('reminders.hero.nextMessage', { name: next.profile.name });
      return { label: t('reminders.hero.nextLabel'), date: next.date, message };
    }
    if (lastDepositDate < getFyEndDate(fy)) {
      const message = t('reminders.hero.lastDepositMessage');
      return { label: t('reminders.hero.lastDepositLabel'), date: lastDepositDate, message };
    }
    const minimum = formatRupees(getFyMinimum(fy));
    const message = t('reminders.hero.deadlineMessage', { minimum });
    return { label: t('reminders.hero.deadlineLabel'), date: getFyEndDate(fy), message };
  }

  const { label, date, message } = getContent();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroSecondary">
          {label}
        </AppText>
        <AppText variant={isLargeText ? 'title' : 'tabTitle'} color="onHero">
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
