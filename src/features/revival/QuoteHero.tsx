import { View } from 'react-native';

import { AppText, FittedAmount, HeroCard, Icon } from '@/components/ui';
import { getLastDepositDate, type Profile, type RevivalQuote } from '@/domain';
import { useDateFormatter, useTranslator } from '@/i18n';
import { usePrivateAmountFormatter, useToday } from '@/stores';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

export function QuoteHero({ profile, quote }: { profile: Profile; quote: RevivalQuote }) {
  const t = useTranslator();
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const formatAmount = usePrivateAmountFormatter();
  const isToday = quote.date === useToday();
  return (
    <HeroCard>
      <View accessible>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t(`revival.quote.${isToday ? 'today' : 'fromDate'}`, { date: formatDate(quote.date) })}
        </AppText>
        <FittedAmount color="onHero">{formatAmount(quote.total)}</FittedAmount>
        <AppText variant="bodySmall" color="onHeroSecondary">
          {t('revival.quote.balanceIncrease', {
            amount: formatAmount(quote.depositTotal),
            name: profile.name,
          })}
        </AppText>
      </View>
      <View style={styles.deadline}>
        <Icon name="calendar-clock-outline" size={20} color="onHero" />
        <AppText variant="label" color="onHero" style={styles.deadlineText}>
          {t('revival.quote.lastDate', { date: formatDate(getLastDepositDate(profile)) })}
        </AppText>
      </View>
    </HeroCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  deadline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.heroOverlay,
  },
  deadlineText: { flex: 1 },
}));
